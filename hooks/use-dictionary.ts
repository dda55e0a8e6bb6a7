import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { WordReference } from '@/contexts/word-lookup-context';
import { api, unwrap } from '@/services/api/client';

import { aiFetch } from './use-ai-mutation';
import { useLanguage } from './use-language';

export const wordKeys = {
  details: ['words', 'detail'] as const,
  saved: ['words', 'saved'] as const,
};

export function useWordDetail({ text, pinyin }: WordReference) {
  return useQuery({
    queryKey: [...wordKeys.details, text, pinyin],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/dictionary/word', { params: { query: { text, pinyin } }, signal })),
  });
}

/** The word's meanings in the interface language, by entry key. The dictionary itself is in English. */
export function useWordTranslation(text: string) {
  const language = useLanguage();
  return useQuery({
    queryKey: ['words', 'translation', language, text],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/dictionary/translation', {
          params: { query: { text, language } },
          fetch: aiFetch,
          signal,
        }),
      ),
    enabled: language !== 'en',
    staleTime: Infinity,
    retry: false,
  });
}

export function useDictionarySearch(query: string) {
  return useQuery({
    queryKey: ['words', 'search', query],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/dictionary/entries', { params: { query: { query } }, signal })),
    enabled: query !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useCharacterReadings(character: string) {
  return useQuery({
    queryKey: ['characters', character, 'readings'],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/characters/{character}/readings', { params: { path: { character } }, signal }),
      ),
    staleTime: Infinity,
  });
}

export function useCharacterStrokes(character: string) {
  return useQuery({
    queryKey: ['characters', character, 'strokes'],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/characters/{character}/strokes', { params: { path: { character } }, signal }),
      ),
    staleTime: Infinity,
  });
}
