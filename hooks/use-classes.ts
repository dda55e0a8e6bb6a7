import { useInfiniteQuery } from '@tanstack/react-query';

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
