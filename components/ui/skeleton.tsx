import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 16, borderRadius, style }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.slow * 2 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isBlock = typeof height !== 'number' || height > 40;
  return (
    <Animated.View
      style={[
        { width, height, backgroundColor: colors.divider },
        { borderRadius: borderRadius ?? (isBlock ? radius.control : radius.badge) },
        style,
        pulseStyle,
      ]}
    />
  );
}

/** Stands in for a list of Row components. */
export function SkeletonRows({ count = 5 }: { count?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.row, { borderColor: colors.divider }]}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '50%' : '70%'} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: OUTLINE_WIDTH,
  },
  lines: { flex: 1, gap: spacing.sm },
});
