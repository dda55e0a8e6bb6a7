import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/contexts/device-context';
import type { TextScript } from '@/services/device/types';

/** Reads a photo on the device. The result is empty if the photo has no text. */
export function useRecognizedText(imageUri: string, script: TextScript) {
  const { textRecognizer } = useDevice();
  return useQuery({
    queryKey: ['recognized-text', imageUri, script],
    queryFn: async () => (await textRecognizer.recognizeLines(imageUri, script)).join('\n'),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    meta: { persist: false },
  });
}
