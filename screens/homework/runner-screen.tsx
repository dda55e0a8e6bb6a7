import { HomeworkRunner } from '@/components/homework/homework-runner';
import { RunnerLoading } from '@/components/exercises/runner-loading';
import { useAssignmentDetail } from '@/hooks/use-homework';
import type { ScreenProps } from '@/navigation/types';
import { isHandedIn } from '@/services/sync/homework-entries';

export function RunnerScreen({ route, navigation }: ScreenProps<'Runner'>) {
  const query = useAssignmentDetail(route.params.assignmentId);
  const exit = () => navigation.goBack();
  // A cached submit may since have been reopened, so only this case waits for the server.
  const mayBeReopened =
    isHandedIn(query.data?.submission) && query.isFetching && !query.isFetchedAfterMount;

  if (!query.data || mayBeReopened) return <RunnerLoading query={query} onExit={exit} />;
  return (
    <HomeworkRunner
      key={query.data.assignment.id}
      detail={query.data}
      onShowResult={(submissionId) => navigation.replace('Result', { submissionId })}
      onExit={exit}
    />
  );
}
