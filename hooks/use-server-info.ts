import { useQuery } from '@tanstack/react-query';

import { api, unwrap, type Schemas } from '@/services/api/client';

const STALE_TIME_MS = 5 * 60_000;

export function useServerInfo(): Schemas['ServerInfo'] | undefined {
  return useQuery({
    queryKey: ['info'],
    queryFn: ({ signal }) => unwrap(api.GET('/info', { signal })),
    staleTime: STALE_TIME_MS,
  }).data;
}
