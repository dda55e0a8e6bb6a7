import { useTranslation } from 'react-i18next';

import { ExerciseRunner } from '@/components/exercises/exercise-runner';
import { RunnerLoading } from '@/components/exercises/runner-loading';
import type { Exercise } from '@/components/exercises/types';
import { useAssignmentDetail } from '@/hooks/use-homework';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/services/toast';

function PreviewRunner({ exercises, onExit }: { exercises: Exercise[]; onExit(): void }) {
  const { t } = useTranslation('exercise');
  function finishPreview() {
    showToast(t('previewFinished'));
    onExit();
  }
  return (
    <ExerciseRunner mode="preview" exercises={exercises} onFinish={finishPreview} onExit={onExit} />
  );
}

function AssignmentPreview({ assignmentId, onExit }: { assignmentId: string; onExit(): void }) {
  const query = useAssignmentDetail(assignmentId);
  if (!query.data) return <RunnerLoading query={query} onExit={onExit} />;
  return <PreviewRunner exercises={query.data.exercises} onExit={onExit} />;
}

/** The teacher's run through an assignment as a student. It stores nothing. */
export function AssignmentPreviewScreen({ route, navigation }: ScreenProps<'AssignmentPreview'>) {
  const exit = () => navigation.goBack();
  return 'exercises' in route.params ? (
    <PreviewRunner exercises={route.params.exercises} onExit={exit} />
  ) : (
    <AssignmentPreview assignmentId={route.params.assignmentId} onExit={exit} />
  );
}
