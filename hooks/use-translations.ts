import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING } from '@/services/api/paging';
import { showErrorToast } from '@/services/toast';

import { useAiMutation } from './use-ai-mutation';

const TRANSLATIONS_KEY = ['translations'];

export function useTranslateText() {
  const queryClient = useQueryClient();
  return useAiMutation(async (body: Schemas['TranslationRequest'], options) => {
    const translation = await unwrap(api.POST('/ai/translate', { body, ...options }));
    void queryClient.invalidateQueries({ queryKey: TRANSLATIONS_KEY });
    return translation;
  });
}

export function useTranslationHistory(query: string) {
  return useInfiniteQuery({
    queryKey: [...TRANSLATIONS_KEY, query],
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { query: { query: query || undefined, cursor, limit: 20 } };
      return unwrap(api.GET('/translations', { params, signal }));
    },
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    meta: { persist: query === '' },
  });
}

export function useDeleteTranslation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/translations/{id}', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TRANSLATIONS_KEY }),
    onError: showErrorToast,
  });
}
