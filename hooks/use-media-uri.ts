import { useQuery } from '@tanstack/react-query';

import { useSync } from '@/contexts/sync-context';
import { resolveApiUrl } from '@/services/api/client';

/**
 * Returns the downloaded copy of a server file if there is one, and otherwise its URL. `path` may
 * also be a URI with a scheme, which is returned as it is. Undefined while the copy is looked up.
 */
export function useMediaUri(path: string | undefined): string | undefined {
  const { files, userId } = useSync();
  const url = path?.startsWith('/') ? resolveApiUrl(path) : undefined;
  const { data: localUri, isPending } = useQuery({
    queryKey: ['media', url],
    queryFn: () => files.findDownload(userId, url ?? ''),
    enabled: url !== undefined,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });
  if (url === undefined) return path;
  return isPending ? undefined : (localUri ?? url);
}
