import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/services/api/client';
import { CURSOR_PAGING, listPageItems } from '@/services/api/paging';
import { homeworkKeys } from '@/services/sync/query-keys';

import { useRefetchOnFocus } from './use-refetch-on-focus';

// Under this prefix, a submit or a mark that refreshes the homework list refreshes these too.
const PROGRESS_KEY = [...homeworkKeys.all, 'progress'];
const RESULTS_KEY = [...homeworkKeys.all, 'results'];

export function useProgress() {
  useRefetchOnFocus(PROGRESS_KEY);
  return useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/me/progress', { signal })),
  });
}

export function useResults() {
  useRefetchOnFocus(RESULTS_KEY);
  return useInfiniteQuery({
    queryKey: RESULTS_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/me/results', { params: { query: { cursor } }, signal })),
    ...CURSOR_PAGING,
    select: listPageItems,
  });
}
