import { useMutation } from '@tanstack/react-query';

import { useDevice } from '@/contexts/device-context';
import type { Schemas } from '@/services/api/client';
import { uploadFile } from '@/services/api/upload-file';

/** Uploads the file at a local URI at once, outside the offline queue. */
export function useUploadFile(kind: Schemas['FileKind']) {
  const { files } = useDevice();
  return useMutation({ mutationFn: (uri: string) => uploadFile(files, kind, uri) });
}
