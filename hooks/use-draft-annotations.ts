import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { listChineseTexts } from '@/utils/exercise-readings';

import { useDebouncedValue } from './use-debounced-value';

export const ANNOTATION_DELAY_MS = 300;

export async function fetchAnnotations(body: Schemas['AnnotationRequest'], signal: AbortSignal) {
  return (await unwrap(api.POST('/annotations', { body, signal }))).annotations;
}

/** The annotations of an exercise that is being edited, shortly after the last keystroke. */
export function useDraftAnnotations(content: Schemas['ExerciseContent']) {
  const settledContent = useDebouncedValue(content, ANNOTATION_DELAY_MS);
  const body = {
    texts: listChineseTexts(settledContent),
    chips: settledContent.answer?.orders?.[0],
    readings: settledContent.readings,
  };
  return useQuery({
    queryKey: ['annotations', body],
    queryFn: ({ signal }) => fetchAnnotations(body, signal),
    enabled: body.texts.length > 0,
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
