import { SubmissionRunner } from '@/components/exercises/submission-runner';
import type { ScreenProps } from '@/navigation/types';

export function PracticeRunnerScreen({ route, navigation }: ScreenProps<'PracticeRunner'>) {
  const { submissionId } = route.params;
  return (
    <SubmissionRunner
      key={submissionId}
      mode="practice"
      submissionId={submissionId}
      onFinish={() => navigation.replace('Result', { submissionId })}
      onExit={() => navigation.goBack()}
    />
  );
}
