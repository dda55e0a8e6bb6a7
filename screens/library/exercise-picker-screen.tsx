import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseRow } from '@/components/library/exercise-row';
import { LibraryList } from '@/components/library/library-list';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { useAssignmentDetail } from '@/hooks/use-homework';
import { useChangeExerciseIds } from '@/hooks/use-teacher-assignments';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast, showToast } from '@/services/toast';
import { toggleItem } from '@/utils/arrays';
import { MAX_ASSIGNMENT_EXERCISES } from '@/utils/assignment-rules';

export function ExercisePickerScreen({ route }: ScreenProps<'ExercisePicker'>) {
  const { assignmentId } = route.params;
  const { t } = useTranslation(['teaching', 'common']);
  const navigation = useNavigation();
  const includedIds = useAssignmentDetail(assignmentId).data?.exerciseIds ?? [];
  const changeExerciseIds = useChangeExerciseIds();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleExercise(exerciseId: string) {
    const nextIds = toggleItem(selectedIds, exerciseId);
    if (includedIds.length + nextIds.length <= MAX_ASSIGNMENT_EXERCISES) setSelectedIds(nextIds);
    else showToast(t('builder.full', { limit: MAX_ASSIGNMENT_EXERCISES }), 'warning');
  }

  const addExercises = () =>
    changeExerciseIds.mutate(
      { assignmentId, change: (ids) => [...ids, ...selectedIds] },
      { onSuccess: () => navigation.goBack(), onError: showErrorToast },
    );

  return (
    <Screen
      variant="modal"
      title={t('builder.fromLibrary')}
      scroll={false}
      footer={
        <Button
          label={
            selectedIds.length > 0
              ? t('builder.addSelected', { count: selectedIds.length })
              : t('common:actions.add')
          }
          disabled={selectedIds.length === 0}
          loading={changeExerciseIds.isPending}
          onPress={addExercises}
        />
      }
    >
      <LibraryList
        emptyAction={{
          label: t('common:actions.back'),
          variant: 'secondary',
          onPress: () => navigation.goBack(),
        }}
        renderExercise={(exercise) => {
          const isIncluded = includedIds.includes(exercise.id);
          const isChecked = isIncluded || selectedIds.includes(exercise.id);
          return (
            <ExerciseRow
              exercise={exercise}
              role="checkbox"
              aria-checked={isChecked}
              disabled={isIncluded}
              tone={isChecked ? 'selected' : 'surface'}
              onPress={() => toggleExercise(exercise.id)}
              accessory={
                <View style={styles.mark}>
                  <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={26} />
                </View>
              }
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
