import { useQuery } from '@tanstack/react-query';

import { api, unwrap, type Schemas } from '@/services/api/client';

import { useAiMutation } from './use-ai-mutation';
import { useRefetchOnFocus } from './use-refetch-on-focus';

export type PracticeRequest = Schemas['PracticeRequest'];

const overviewKey = ['practice'] as const;

export function usePracticeOverview() {
  useRefetchOnFocus(overviewKey);
  return useQuery({
    queryKey: overviewKey,
    queryFn: ({ signal }) => unwrap(api.GET('/ai/practice', { signal })),
  });
}

export function useStartPractice() {
  return useAiMutation((body: PracticeRequest, options) =>
    unwrap(api.POST('/ai/practice', { body, ...options })),
  );
}
