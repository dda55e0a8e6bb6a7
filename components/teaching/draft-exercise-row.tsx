import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ExerciseRow } from '@/components/library/exercise-row';
import { useActionSheet } from '@/components/ui/action-sheet';
import { FieldButton } from '@/components/ui/text-field';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';
import { getExerciseHeadline } from '@/utils/exercise-content';

interface DraftExerciseRowProps {
  exercise: Schemas['Exercise'];
  number: number;
  isBusy: boolean;
  /** An absent action is left out of the menu. */
  actions: Partial<Record<'regenerate' | 'moveUp' | 'moveDown', () => void>>;
  onDrop: () => void;
}

export function DraftExerciseRow({
  exercise,
  number,
  isBusy,
  actions,
  onDrop,
}: DraftExerciseRowProps) {
  const { t } = useTranslation(['teaching', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const openEditor = () => navigation.navigate('ExerciseEditor', { exerciseId: exercise.id });

  const showMenu = () =>
    showActionSheet({
      title: getExerciseHeadline(exercise),
      actions: [
        { label: t('common:actions.edit'), onPress: openEditor },
        ...(['regenerate', 'moveUp', 'moveDown'] as const).flatMap((name) => {
          const onPress = actions[name];
          return onPress ? [{ label: t(`builder.${name}`), onPress }] : [];
        }),
        { label: t('builder.drop'), isDestructive: true, onPress: onDrop },
      ],
    });

  return (
    <ExerciseRow
      testID="draft-exercise"
      exercise={exercise}
      number={number}
      disabled={isBusy}
      onPress={openEditor}
      accessory={
        isBusy ? (
          <ActivityIndicator color={colors.text} aria-label={t('common:loading')} />
        ) : (
          <FieldButton
            icon="ellipsis-vertical"
            label={t('builder.exerciseMenu', { number })}
            onPress={showMenu}
          />
        )
      }
    />
  );
}
