import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseEditor } from '@/components/editor/exercise-editor';
import { EXERCISE_FORMS } from '@/components/editor/exercise-forms';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useExercise, useSaveExercise } from '@/hooks/use-library';
import { useChangeExerciseIds } from '@/hooks/use-teacher-assignments';
import type { ScreenProps } from '@/navigation/types';
import type { Schemas } from '@/services/api/client';
import { showToast } from '@/services/toast';
import { exerciseDraftSchema } from '@/utils/exercise-content';

export function ExerciseEditorScreen({ route: { params } }: ScreenProps<'ExerciseEditor'>) {
  if ('exerciseId' in params) return <StoredExerciseEditor exerciseId={params.exerciseId} />;
  return <SavingEditor type={params.type} assignmentId={params.assignmentId} />;
}

function StoredExerciseEditor({ exerciseId }: { exerciseId: string }) {
  const query = useExercise(exerciseId);
  if (query.data) return <SavingEditor type={query.data.type} exercise={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}

interface SavingEditorProps {
  type: Schemas['ExerciseType'];
  /** Absent for a new exercise. */
  exercise?: Schemas['Exercise'];
  /** The draft assignment that a new exercise is added to. */
  assignmentId?: string;
}

function SavingEditor({ type, exercise, assignmentId }: SavingEditorProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const save = useSaveExercise();
  const changeExerciseIds = useChangeExerciseIds();
  // Set once created, so that a retry after a failed addition to the assignment creates no duplicate.
  const [exerciseId, setExerciseId] = useState(exercise?.id);
  const [discardCount, setDiscardCount] = useState(0);

  const form = EXERCISE_FORMS[type];
  if (!form) {
    return (
      <Screen>
        <EmptyState pose="think" title={t('common:errors.not_found')} />
      </Screen>
    );
  }

  async function saveExercise(body: Schemas['ExerciseContent']) {
    const { id } = await save.mutateAsync({ exerciseId, body });
    setExerciseId(id);
    if (assignmentId) {
      await changeExerciseIds.mutateAsync({ assignmentId, change: (ids) => [...ids, id] });
    }
  }

  return (
    <ExerciseEditor
      key={discardCount}
      form={form}
      savedContent={
        exercise
          ? exerciseDraftSchema.parse(exercise)
          : { type, skill: form.skills[0], prompt: '', ...form.initialContent }
      }
      annotations={exercise?.annotations}
      draftKey={`exercise-editor/${exercise?.id ?? type}`}
      isSaving={save.isPending || changeExerciseIds.isPending}
      onSave={saveExercise}
      onSaved={() => {
        showToast(t('common:saved'));
        navigation.goBack();
      }}
      onDiscard={() => setDiscardCount(discardCount + 1)}
    />
  );
}
