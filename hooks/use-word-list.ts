import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/contexts/device-context';
import { api, createFetch, unwrap, type Schemas } from '@/services/api/client';

const UPLOAD_TIMEOUT_MS = 60_000;

export type WordListSource = { text: string } | { fileUri: string };

/** The teacher's corrections to what the import inferred. */
export interface ImportOptions {
  roles?: Schemas['ColumnRole'][];
  encoding?: string;
  sheet?: string;
}

export function useWordList(source: WordListSource, options: ImportOptions) {
  const { files } = useDevice();

  async function parseSource(signal: AbortSignal) {
    if ('text' in source) {
      const body = { text: source.text, roles: options.roles };
      return unwrap(api.POST('/word-lists/text', { body, signal }));
    }
    const form = new FormData();
    form.append('file', await files.getUploadPart(source.fileUri));
    return unwrap(
      api.POST('/word-lists/file', {
        params: { query: options },
        body: { file: source.fileUri },
        bodySerializer: () => form,
        fetch: createFetch({ timeoutMs: UPLOAD_TIMEOUT_MS }),
        signal,
      }),
    );
  }

  return useQuery({
    queryKey: ['word-list', source, options],
    queryFn: ({ signal }) => parseSource(signal),
    placeholderData: (previousList) => previousList,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}
