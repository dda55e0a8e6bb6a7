import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, getToneColors, OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { toastStore } from '@/services/toast';

import { Icon } from './icon';
import { Text } from './text';

const ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

export function ToastView() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.get);

  useEffect(() => {
    if (!toast) return;
    const duration = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => toastStore.set(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const borderColor = getToneColors(colors, toast.tone).text;
  return (
    <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
      <Animated.View
        key={toast.message}
        role="status"
        entering={FadeInUp.duration(durations.normal)}
        style={[styles.toast, { backgroundColor: colors.surface, borderColor }]}
      >
        <Icon name={ICONS[toast.tone]} color={toast.tone} />
        <Text variant="bodyStrong" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: OUTLINE_WIDTH,
  },
  message: { flexShrink: 1 },
});
