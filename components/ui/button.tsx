import { Children, type PropsWithChildren } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, edgeHeights, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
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

const MUTED_PRIMARY = { tone: 'selected', color: 'text' } as const;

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
  const { colors, scheme } = useTheme();
  // Ink on a dimmed primary face is illegible on the dark background.
  const isMuted = disabled && variant === 'primary' && scheme === 'dark';
  const { tone, color } = isMuted ? MUTED_PRIMARY : VARIANTS[variant];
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

/** Lays buttons side by side at equal widths. In a narrow line they fit their labels and wrap. */
export function ButtonRow({ children }: PropsWithChildren) {
  const cellStyle = useIsNarrow() ? styles.fittedCell : styles.equalCell;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1, flexShrink: 1 },
});
