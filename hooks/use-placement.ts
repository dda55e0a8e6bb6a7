import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrap } from '@/services/api/client';

import { PROFILE_KEY } from './use-account';
import { aiFetch } from './use-ai-mutation';
import { useRefetchOnFocus } from './use-refetch-on-focus';

const placementKey = ['placement'] as const;

export function usePlacement() {
  useRefetchOnFocus(placementKey);
  return useQuery({
    queryKey: placementKey,
    queryFn: ({ signal }) => unwrap(api.GET('/ai/placement', { signal })),
  });
}

export function useStartPlacement() {
  return useMutation({ mutationFn: () => unwrap(api.POST('/ai/placement')) });
}

export function useSetStartingLevel() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (level: number) => unwrap(api.PUT('/me/starting-level', { body: { level } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILE_KEY }),
  });
}

/** The first request makes the server write the report, which also changes the profile's level. */
export function useAbilityReport(submissionId: string, { enabled }: { enabled: boolean }) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['ability-reports', submissionId],
    async queryFn() {
      const detail = await unwrap(
        api.PUT('/ai/placement/{id}/report', {
          params: { path: { id: submissionId } },
          fetch: aiFetch,
        }),
      );
      void queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
      void queryClient.invalidateQueries({ queryKey: placementKey });
      return detail;
    },
    enabled,
    staleTime: Infinity,
    retry: false,
  });
}
