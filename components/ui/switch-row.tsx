import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { GroupRow, type GroupRowProps } from './row-group';

interface SwitchRowProps extends Pick<GroupRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch. Place it in a RowGroup. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const borderColor = colors.outline;
  return (
    <GroupRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { borderColor, backgroundColor: value ? colors.primary : colors.panel },
            value && styles.trackOn,
          ]}
        >
          <View style={[styles.thumb, { borderColor, backgroundColor: colors.paper }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radius.pill, borderWidth: OUTLINE_WIDTH },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, borderWidth: OUTLINE_WIDTH },
});
