import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseRow } from '@/components/library/exercise-row';
import { ExerciseTypeSheet } from '@/components/library/exercise-type-sheet';
import { LibraryList } from '@/components/library/library-list';
import { useActionSheet } from '@/components/ui/action-sheet';
import { useConfirm } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { FieldButton } from '@/components/ui/text-field';
import { useDeleteExercise, useDuplicateExercise } from '@/hooks/use-library';
import { showErrorToast, showToast } from '@/services/toast';
import { getExerciseHeadline } from '@/utils/exercise-content';

export function LibraryScreen() {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const duplicateExercise = useDuplicateExercise();
  const deleteExercise = useDeleteExercise();
  const [isChoosingType, setIsChoosingType] = useState(false);

  const openEditor = (exerciseId: string) => navigation.navigate('ExerciseEditor', { exerciseId });

  async function confirmDeletion(exerciseId: string) {
    const isConfirmed = await confirm({
      title: t('library.deleteTitle'),
      message: t('library.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteExercise.mutate(exerciseId, { onError: showErrorToast });
  }

  const showMenu = (exerciseId: string, title: string) =>
    showActionSheet({
      title,
      actions: [
        { label: t('common:actions.edit'), onPress: () => openEditor(exerciseId) },
        {
          label: t('library.duplicate'),
          onPress: () =>
            duplicateExercise.mutate(exerciseId, {
              onSuccess: () => showToast(t('library.duplicated')),
              onError: showErrorToast,
            }),
        },
        {
          label: t('common:actions.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion(exerciseId),
        },
      ],
    });

  const addAction = { label: t('newExercise'), onPress: () => setIsChoosingType(true) };
  return (
    <Screen
      variant="tab"
      title={t('common:tabs.library')}
      scroll={false}
      headerEnd={<IconButton icon="add" {...addAction} />}
    >
      <LibraryList
        emptyAction={addAction}
        renderExercise={(exercise) => (
          <ExerciseRow
            exercise={exercise}
            onPress={() => openEditor(exercise.id)}
            accessory={
              <FieldButton
                icon="ellipsis-vertical"
                label={t('library.exerciseMenu', { name: getExerciseHeadline(exercise) })}
                onPress={() => showMenu(exercise.id, getExerciseHeadline(exercise))}
              />
            }
          />
        )}
      />
      <ExerciseTypeSheet
        visible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        onSelect={(type) => navigation.navigate('ExerciseEditor', { type })}
      />
    </Screen>
  );
}
