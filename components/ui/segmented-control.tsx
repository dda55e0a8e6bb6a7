import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { triggerHaptic } from '@/services/haptics';

import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.panel }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              triggerHaptic('selection');
              onChange(option.value);
            }}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.segment,
                { borderColor: colors.transparent },
                isSelected && { backgroundColor: colors.surface, borderColor: colors.outline },
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 11,
    borderWidth: OUTLINE_WIDTH,
  },
  label: { fontSize: 14, lineHeight: 19 },
});
