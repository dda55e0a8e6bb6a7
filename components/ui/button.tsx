import { Children, type PropsWithChildren } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, edgeHeights, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { RaisedPressable } from './raised-pressable';
import { Text } from './text';

const VARIANTS = {
  primary: { tone: 'primary', color: 'onPrimary' },
  secondary: { tone: 'surface', color: 'text' },
  danger: { tone: 'danger', color: 'danger' },
  text: { tone: undefined, color: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { tone, color } = VARIANTS[variant];
  const isRegular = size === 'regular' && variant !== 'text';
  const controlProps = {
    'aria-label': accessibilityLabel,
    'aria-busy': loading,
    disabled: disabled || loading,
    onPress: () => onPress(),
    testID,
  };
  const content = (
    <>
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={isRegular ? 21 : 18} color={color} />}
      <Text
        variant={isRegular ? 'button' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (variant === 'text') {
    return (
      <Pressable
        role="button"
        {...controlProps}
        style={({ pressed }) => [
          styles.face,
          styles.text,
          (pressed || disabled) && styles.dimmed,
          style,
        ]}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <RaisedPressable
      {...controlProps}
      tone={tone}
      isDimmed={disabled}
      edgeHeight={isRegular ? edgeHeights.button : edgeHeights.row}
      style={style}
      faceStyle={[styles.face, isRegular ? styles.regular : styles.small]}
    >
      {content}
    </RaisedPressable>
  );
}

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Lays buttons side by side at equal widths, and stacks them under large text. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  if (isStacked) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: 54, paddingHorizontal: spacing.md },
  small: { minHeight: 40, paddingHorizontal: 14 },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  dimmed: { opacity: DISABLED_OPACITY },
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  cell: { flex: 1 },
});
