import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Illustration } from '@/components/ui/illustration';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import type { Schemas } from '@/services/api/client';

const ROLES = [
  { role: 'student', illustration: 'backpack' },
  { role: 'teacher', illustration: 'teacher' },
] as const;

interface RolePickerProps {
  value: Schemas['Role'];
  onChange: (role: Schemas['Role']) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps) {
  const { t } = useTranslation('auth');
  const isStacked = useIsVeryNarrow();
  return (
    <View
      role="radiogroup"
      aria-label={t('roleQuestion')}
      style={[styles.group, !isStacked && styles.row]}
    >
      {ROLES.map(({ role, illustration }) => (
        <RaisedPressable
          key={role}
          role="radio"
          aria-checked={role === value}
          tone={role === value ? 'selected' : 'surface'}
          onPress={() => onChange(role)}
          style={!isStacked && styles.option}
          faceStyle={styles.face}
        >
          <View style={styles.top}>
            <Illustration name={illustration} size={40} />
            <Icon
              name={role === value ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={role === value ? 'text' : 'textSecondary'}
            />
          </View>
          <Text variant="rowTitle">{t(`roles.${role}`)}</Text>
          <Text variant="caption">{t(`roleHints.${role}`)}</Text>
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row' },
  option: { flex: 1 },
  face: { padding: spacing.md },
  top: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
