import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  radius,
  spacing,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { triggerHaptic } from '@/services/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, selected, icon, disabled, accessibilityLabel }: ChipProps) {
  const { colors } = useTheme();
  const iconName = selected ? 'checkmark' : icon;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.selected, borderColor: colors.outline }
            : { backgroundColor: colors.panel, borderColor: colors.divider },
        ]}
      >
        {iconName && <Icon name={iconName} size={16} />}
        <Text variant="captionStrong" style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls sideways across the page's gutter, or wraps onto more lines. */
export function ChipRow({ wraps = false, children }: PropsWithChildren<{ wraps?: boolean }>) {
  if (wraps) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: DISABLED_OPACITY },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
