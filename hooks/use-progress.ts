import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { api, unwrap } from '@/services/api/client';
import { homeworkKeys } from '@/services/sync/query-keys';

// Under this prefix, a submit or a mark that refreshes the homework list refreshes these too.
const PROGRESS_KEY = [...homeworkKeys.all, 'progress'];
const RESULTS_KEY = [...homeworkKeys.all, 'results'];

/** A tab stays mounted, so returning to it would not refetch by itself. */
function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>) {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}

export function useProgress() {
  const query = useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/me/progress', { signal })),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

export function useResults() {
  const query = useInfiniteQuery({
    queryKey: RESULTS_KEY,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/me/results', { params: { query: { cursor } }, signal })),
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
