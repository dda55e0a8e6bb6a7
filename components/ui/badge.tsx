import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, toneColorNames, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Illustration, type IllustrationName } from './illustration';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  illustration?: IllustrationName;
  /** `large` is the pill beside a tab's title. */
  size?: 'regular' | 'large';
  isUppercase?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'info',
  icon,
  illustration,
  size = 'regular',
  isUppercase,
  accessibilityLabel,
  style,
}: BadgeProps) {
  const { colors } = useTheme();
  const { text, background } = toneColorNames[tone];
  const isLarge = size === 'large';
  return (
    <View
      {...(accessibilityLabel && {
        accessible: true,
        role: 'img',
        'aria-label': accessibilityLabel,
      })}
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isLarge ? 18 : 15} color={text} />}
      {illustration && <Illustration name={illustration} size={isLarge ? 20 : 15} />}
      <Text
        variant="badge"
        isLocalized
        color={text}
        style={[styles.label, isLarge && styles.largeLabel, isUppercase && styles.uppercase]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  large: { minHeight: 34, paddingHorizontal: spacing.md, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 15, lineHeight: 21 },
  uppercase: { textTransform: 'uppercase' },
});
