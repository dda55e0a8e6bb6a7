import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useAiMutation } from './use-ai-mutation';
import { fetchAnnotations } from './use-draft-annotations';

import { useDevice } from '@/contexts/device-context';
import { api, unwrap, type Schemas } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { buildUploadOptions, uploadFile } from '@/services/api/upload-file';
import type { FileStore } from '@/services/device/types';

export interface SpeechTarget {
  mode: Schemas['SpeakingMode'];
  text?: string;
  /** Pinyin that overrides the server's reading, by code point index in `text`. */
  readings?: Record<number, string>;
}

async function scoreSpeech(
  files: FileStore,
  audioUri: string,
  { mode, text = '', readings = {} }: SpeechTarget,
  signal?: AbortSignal,
) {
  const fields = { mode, text, readings: JSON.stringify(readings), file: audioUri };
  const options = await buildUploadOptions(files, fields);
  return unwrap(api.POST('/ai/speech', { ...options, signal }));
}

/** True if the server refused the recording itself, so that sending it again cannot succeed. */
export function isRecordingRejected(error: unknown): boolean {
  return error instanceof ApiError && error.status === 400;
}

/** Scores the recording at `audioUri`. Offline, it waits and resumes by itself. */
export function useSpeechResult(audioUri: string | undefined, target: SpeechTarget | undefined) {
  const { files } = useDevice();
  return useQuery({
    queryKey: ['speech', audioUri, target],
    queryFn:
      audioUri && target ? ({ signal }) => scoreSpeech(files, audioUri, target, signal) : skipToken,
    staleTime: Infinity,
    retry: false,
    refetchOnWindowFocus: false,
    meta: { persist: false },
  });
}

export type SpokenTurn = Omit<Schemas['DialogueTurn'], 'role'>;

/** Transcribes a recorded dialogue turn. With `keepsAudio`, the recording is stored for the review. */
export function useSpokenTurn({ keepsAudio }: { keepsAudio: boolean }) {
  const { files } = useDevice();
  return useMutation({
    async mutationFn(uri: string): Promise<SpokenTurn> {
      const { text } = await scoreSpeech(files, uri, { mode: 'free' });
      if (!keepsAudio) return { text, audioUrl: uri };
      const file = await uploadFile(files, 'audio', uri);
      return { text, audioFileId: file.id, audioUrl: file.url };
    },
  });
}

export function useSynthesizeSpeech() {
  return useAiMutation((text: string, options) =>
    unwrap(api.POST('/ai/synthesis', { body: { text }, ...options })),
  );
}

/** Returns `knownWords`, or else the words of `text` once the server has annotated it. */
export function useAnnotatedWords(text: string, knownWords?: Schemas['AnnotatedWord'][]) {
  const { data } = useQuery({
    queryKey: ['annotations', text],
    queryFn: ({ signal }) => fetchAnnotations({ texts: [text] }, signal),
    enabled: knownWords === undefined,
    staleTime: Infinity,
    meta: { persist: false },
  });
  return knownWords ?? data?.[text];
}
