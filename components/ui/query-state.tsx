import type { ReactNode } from 'react';

import { SkeletonRows } from './skeleton';
import { ErrorState, OfflineState } from './states';

/** The part of a React Query result that decides which state to show. */
export interface QueryLike<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryLike;
  skeleton?: ReactNode;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }: QueryFallbackProps) {
  if (query.fetchStatus === 'paused') return <OfflineState />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refetch fails. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
