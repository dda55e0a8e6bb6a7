import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrap } from '@/services/api/client';
import { CURSOR_PAGING, listPageItems } from '@/services/api/paging';

export const classKeys = {
  all: ['classes'] as const,
  list: ['classes', 'list'] as const,
};

/** The classes that the user teaches or has joined, newest first. */
export function useClasses() {
  return useInfiniteQuery({
    queryKey: classKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/classes', { params: { query: { cursor } }, signal })),
    ...CURSOR_PAGING,
    select: listPageItems,
  });
}

/** The open classes other than `classId`, for a picker. Every page is loaded. */
export function useOtherOpenClasses(classId: string) {
  const { data, error, fetchStatus, refetch, hasNextPage, fetchNextPage } = useClasses();
  const needsNextPage = hasNextPage && fetchStatus === 'idle' && !error;
  const loadedCount = data?.length;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, loadedCount, fetchNextPage]);

  const classes = data?.filter(({ id, isClosed }) => !isClosed && id !== classId);
  return { data: hasNextPage ? undefined : classes, error, fetchStatus, refetch };
}
