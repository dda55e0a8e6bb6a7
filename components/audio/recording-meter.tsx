import { StyleSheet, View } from 'react-native';

import { LevelBars } from './level-bars';

import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { LEVEL_HISTORY_LENGTH } from '@/hooks/use-recorder';
import { useTheme } from '@/hooks/use-theme';
import { formatDuration } from '@/utils/duration';

export const METER_HEIGHT = 42;

/** The timer and the recent input levels of a running recording. */
export function RecordingMeter({ durationMs, levels }: { durationMs: number; levels: number[] }) {
  const { colors } = useTheme();
  const padding = new Array<number>(LEVEL_HISTORY_LENGTH - levels.length).fill(0);
  return (
    <View style={[styles.pill, { backgroundColor: colors.ink, borderColor: colors.outline }]}>
      <View style={[styles.dot, { backgroundColor: colors.record }]} />
      <Text testID="recording-timer" variant="bodyStrong" color="paper" style={styles.time}>
        {formatDuration(durationMs)}
      </Text>
      <LevelBars levels={[...padding, ...levels]} color="accentGreen" />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 230,
    minHeight: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  time: { fontVariant: ['tabular-nums'] },
});
