import { SubmissionRunner } from '@/components/exercises/submission-runner';
import type { ScreenProps } from '@/navigation/types';

export function PlacementRunnerScreen({ route, navigation }: ScreenProps<'PlacementRunner'>) {
  const { submissionId } = route.params;
  return (
    <SubmissionRunner
      mode="placement"
      submissionId={submissionId}
      onFinish={() => navigation.replace('AbilityReport', { submissionId })}
      onExit={() => navigation.goBack()}
    />
  );
}
