import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, OUTLINE_WIDTH, radius, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  variant?: 'outlined' | 'thin';
  color?: ColorName;
  /** The accessible name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  variant = 'outlined',
  color = 'primary',
  label,
  style,
}: ProgressBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durations.normal }),
  }));
  const isThin = variant === 'thin';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        isThin
          ? [styles.thin, { backgroundColor: colors.divider }]
          : [styles.outlined, { backgroundColor: colors.surface, borderColor: colors.outline }],
        style,
      ]}
    >
      <Animated.View
        style={[styles.fill, isThin && styles.track, { backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  outlined: { height: 14, borderWidth: OUTLINE_WIDTH },
  thin: { height: 8 },
  fill: { height: '100%' },
});
