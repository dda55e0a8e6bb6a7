import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useDevice } from '@/contexts/device-context';
import { api, createFetch, unwrap } from '@/services/api/client';

const UPLOAD_TIMEOUT_MS = 60_000;

export function useUploadPhoto() {
  const { files } = useDevice();
  return useMutation({
    mutationFn: async (uri: string) => {
      const form = new FormData();
      form.append('kind', 'image');
      form.append('file', await files.getUploadPart(uri));
      return unwrap(
        api.PUT('/files/{id}', {
          params: { path: { id: randomUUID() } },
          body: { kind: 'image', file: uri },
          bodySerializer: () => form,
          fetch: createFetch({ timeoutMs: UPLOAD_TIMEOUT_MS }),
        }),
      );
    },
  });
}
