import { StyleSheet, View } from 'react-native';

import { radius, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 26;

interface LevelBarsProps {
  /** One bar per entry, from 0 to 1. */
  levels: number[];
  color: ColorName;
  /** The leading fraction of the bars that is drawn in the primary color. */
  progress?: number;
}

export function LevelBars({ levels, color, progress = 0 }: LevelBarsProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
              backgroundColor: colors[index < progress * levels.length ? 'primary' : color],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 3,
    height: MAX_BAR_HEIGHT,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radius.pill },
});
