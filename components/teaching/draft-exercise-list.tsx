import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleLabel } from '@/components/feedback/sample-label';
import { ExerciseTypeSheet } from '@/components/library/exercise-type-sheet';
import { Button, ButtonRow } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import {
  useAssignmentSource,
  useChangeExerciseIds,
  useDropExercise,
  useRegenerateExercise,
} from '@/hooks/use-teacher-assignments';
import type { Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';
import { moveItem } from '@/utils/arrays';
import { MAX_ASSIGNMENT_EXERCISES } from '@/utils/assignment-rules';

import { DraftExerciseRow } from './draft-exercise-row';

interface DraftExerciseListProps {
  detail: Schemas['AssignmentDetail'];
  header: ReactNode;
}

export function DraftExerciseList({ detail, header }: DraftExerciseListProps) {
  const { assignment, exercises } = detail;
  const assignmentId = assignment.id;
  const { t } = useTranslation('teaching');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const source = useAssignmentSource(assignmentId).data;
  const changeExerciseIds = useChangeExerciseIds();
  const dropExercise = useDropExercise(assignmentId);
  const regenerateExercise = useRegenerateExercise(assignmentId);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [busyIds, setBusyIds] = useState<string[]>([]);

  function trackChange(exerciseId: string, change: Promise<unknown>) {
    setBusyIds((ids) => [...ids, exerciseId]);
    void change
      .catch(showErrorToast)
      .finally(() => setBusyIds((ids) => ids.filter((id) => id !== exerciseId)));
  }

  const moveExercise = (id: string, offset: number) =>
    trackChange(
      id,
      changeExerciseIds.mutateAsync({ assignmentId, change: (ids) => moveItem(ids, id, offset) }),
    );

  async function confirmDrop(id: string) {
    const staysInLibrary = source !== undefined && !source.generatedExerciseIds.includes(id);
    const isConfirmed =
      staysInLibrary ||
      (await confirm({
        title: t('builder.dropTitle'),
        message: t('builder.dropMessage'),
        confirmLabel: t('builder.drop'),
        isDestructive: true,
      }));
    if (isConfirmed) trackChange(id, dropExercise.mutateAsync(id));
  }

  const canRegenerate = (id: string) =>
    source?.kind === 'ai' && source.generatedExerciseIds.includes(id);

  return (
    <>
      <List
        data={exercises}
        keyExtractor={(exercise) => exercise.id}
        header={
          <>
            {header}
            {source?.kind === 'ai' && (
              <>
                <Notice tone="info" icon="sparkles" message={t('builder.aiNotice')} />
                <SampleLabel />
              </>
            )}
            <SectionLabel label={t('builder.exercises')} count={exercises.length} />
          </>
        }
        renderItem={({ item: exercise, index }) => (
          <DraftExerciseRow
            exercise={exercise}
            number={index + 1}
            isBusy={busyIds.includes(exercise.id)}
            actions={{
              regenerate: canRegenerate(exercise.id)
                ? () => trackChange(exercise.id, regenerateExercise.mutateAsync(exercise.id))
                : undefined,
              moveUp: index > 0 ? () => moveExercise(exercise.id, -1) : undefined,
              moveDown:
                index < exercises.length - 1 ? () => moveExercise(exercise.id, 1) : undefined,
            }}
            onDrop={() => void confirmDrop(exercise.id)}
          />
        )}
        empty={<Notice pose="think" message={t('builder.empty')} />}
        footer={
          exercises.length < MAX_ASSIGNMENT_EXERCISES && (
            <ButtonRow>
              <Button
                variant="secondary"
                size="small"
                icon="add"
                label={t('builder.writeNew')}
                onPress={() => setIsChoosingType(true)}
              />
              <Button
                variant="secondary"
                size="small"
                icon="library-outline"
                label={t('builder.fromLibrary')}
                onPress={() => navigation.navigate('ExercisePicker', { assignmentId })}
              />
            </ButtonRow>
          )
        }
      />
      <ExerciseTypeSheet
        visible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        onSelect={(type) => navigation.navigate('ExerciseEditor', { type, assignmentId })}
      />
    </>
  );
}
