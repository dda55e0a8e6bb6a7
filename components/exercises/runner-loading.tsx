import type { UseQueryResult } from '@tanstack/react-query';

import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';

interface RunnerLoadingProps<Data> {
  query: UseQueryResult<Data>;
  onExit(): void;
}

/** The runner's loading, error and offline states, for a `query` that has no usable data. */
export function RunnerLoading<Data>({ query, onExit }: RunnerLoadingProps<Data>) {
  const skeleton = (
    <>
      <Skeleton width={96} height={26} />
      <Skeleton width="80%" height={28} />
      <Skeleton width="100%" height={84} />
      <SkeletonRows count={3} />
    </>
  );
  return (
    <Screen variant="modal" onBack={onExit}>
      <QueryState query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    </Screen>
  );
}
