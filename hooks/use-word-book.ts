import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING } from '@/services/api/paging';
import { showErrorToast } from '@/services/toast';

import { wordKeys } from './use-dictionary';

export function useSavedWords(query: string) {
  return useInfiniteQuery({
    queryKey: [...wordKeys.saved, query],
    queryFn: ({ pageParam, signal }) =>
      unwrap(api.GET('/saved-words', { params: { query: { query, cursor: pageParam } }, signal })),
    ...CURSOR_PAGING,
    select: ({ pages }) => ({
      words: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
    placeholderData: keepPreviousData,
    meta: { persist: query === '' },
  });
}

/** A mutation that returns this stays pending until the sheet and the list show its result. */
function useReloadWords() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: wordKeys.details }),
      queryClient.invalidateQueries({ queryKey: wordKeys.saved }),
    ]);
}

export function useSaveWord() {
  return useMutation({
    mutationFn: (body: Schemas['SavedWordInput']) => unwrap(api.POST('/saved-words', { body })),
    onSuccess: useReloadWords(),
    onError: showErrorToast,
  });
}

export function useRemoveSavedWord() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/saved-words/{id}', { params: { path: { id } } })),
    onSuccess: useReloadWords(),
    onError: showErrorToast,
  });
}
