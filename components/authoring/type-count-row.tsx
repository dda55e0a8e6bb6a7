import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TYPE_ILLUSTRATIONS } from '@/components/exercises/type-illustrations';
import { IconButton } from '@/components/ui/icon-button';
import { Illustration } from '@/components/ui/illustration';
import { GroupRow } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { Schemas } from '@/services/api/client';

interface TypeCountRowProps {
  type: Schemas['ExerciseType'];
  count: number;
  canIncrease: boolean;
  onChange: (count: number) => void;
}

export function TypeCountRow({ type, count, canIncrease, onChange }: TypeCountRowProps) {
  const { t } = useTranslation(['authoring', 'editor']);
  const isNarrow = useIsNarrow();
  const name = t(`editor:types.${type}.name`);
  return (
    <GroupRow
      leading={!isNarrow && <Illustration name={TYPE_ILLUSTRATIONS[type]} />}
      title={name}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            size={36}
            label={t('ai.fewer', { name })}
            disabled={count === 0}
            onPress={() => onChange(count - 1)}
          />
          <Text variant="button" align="center" aria-live="polite" style={styles.count}>
            {count}
          </Text>
          <IconButton
            icon="add"
            size={36}
            label={t('ai.more', { name })}
            disabled={!canIncrease}
            onPress={() => onChange(count + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { minWidth: 26 },
});
