import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING } from '@/services/api/paging';
import { showErrorToast } from '@/services/toast';

type MessagePages = InfiniteData<Schemas['ChatMessagePage'], string | undefined>;

const MESSAGE_PAGE_SIZE = 20;
const THREADS_KEY = ['chat-threads'];
const getMessagesKey = (threadId: string) => ['chat-messages', threadId];

export function useChatThreads(mode: Schemas['ChatMode']) {
  return useInfiniteQuery({
    queryKey: [...THREADS_KEY, mode],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/chat-threads', { params: { query: { mode, cursor } }, signal })),
    ...CURSOR_PAGING,
    meta: { persist: false },
  });
}

/**
 * `messages` is oldest first. A thread that starts on this screen (`isNew`) is never fetched: the
 * server does not have it until its first answer, and each turn is added to the cache.
 */
export function useThreadMessages(threadId: string, isNew = false) {
  const query = useInfiniteQuery({
    queryKey: getMessagesKey(threadId),
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { path: { id: threadId }, query: { cursor, limit: MESSAGE_PAGE_SIZE } };
      return unwrap(api.GET('/chat-threads/{id}/messages', { params, signal }));
    },
    ...CURSOR_PAGING,
    enabled: !isNew,
    meta: { persist: false },
  });
  const pages = query.data?.pages;
  const messages = useMemo(() => pages?.flatMap((page) => page.items).reverse() ?? [], [pages]);
  return { query, messages };
}

/** Returns a function that adds a stored turn, oldest message first, to a thread's cache. */
export function useAddTurn(threadId: string) {
  const queryClient = useQueryClient();
  return (turn: Schemas['ChatMessage'][]) => {
    queryClient.setQueryData<MessagePages>(getMessagesKey(threadId), (data) => {
      const [newestPage = { items: [] }, ...olderPages] = data?.pages ?? [];
      const earlier = newestPage.items.filter(({ id }) => !turn.some((added) => added.id === id));
      const items = [...[...turn].reverse(), ...earlier];
      return {
        pages: [{ ...newestPage, items }, ...olderPages],
        pageParams: data?.pageParams ?? [undefined],
      };
    });
    void queryClient.invalidateQueries({ queryKey: THREADS_KEY });
  };
}

export function useDeleteThread() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/chat-threads/{id}', { params: { path: { id } } })),
    onSuccess: (_, id) => {
      void queryClient.resetQueries({ queryKey: getMessagesKey(id) });
      return queryClient.invalidateQueries({ queryKey: THREADS_KEY });
    },
    onError: showErrorToast,
  });
}
