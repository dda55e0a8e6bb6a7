import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { triggerHaptic } from '@/services/haptics';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** One outline around several compact rows, with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && [styles.divided, { borderColor: colors.divider }]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

export interface GroupRowProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Defaults to a chevron in a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function GroupRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  isDestructive,
  ...pressableProps
}: GroupRowProps) {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.wrappingLine}>
          <Text variant="bodyStrong" color={color} style={styles.title}>
            {title}
          </Text>
          {!!value && (
            <Text color="textSecondary" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.panel }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  // A value that does not fit beside the title moves below it.
  wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  texts: { flex: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
