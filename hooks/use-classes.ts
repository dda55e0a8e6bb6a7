import { useInfiniteQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/services/api/client';

export const classKeys = {
  all: ['classes'] as const,
  list: ['classes', 'list'] as const,
};

/** The classes that the user teaches or has joined, newest first. */
export function useClasses() {
  return useInfiniteQuery({
    queryKey: classKeys.list,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/classes', { params: { query: { cursor } }, signal })),
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}
