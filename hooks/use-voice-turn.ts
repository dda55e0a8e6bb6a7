import { useState } from 'react';

import { useDevice } from '@/contexts/device-context';
import { api, unwrap, type Schemas } from '@/services/api/client';
import { readTurn } from '@/services/api/turn-stream';
import { buildUploadOptions } from '@/services/api/upload-file';

import { useAiMutation } from './use-ai-mutation';
import { useAddTurn } from './use-chat-threads';

export function useStartVoiceThread() {
  return useAiMutation((topic: Schemas['VoiceTopic'], options) =>
    unwrap(api.POST('/voice-threads', { body: { topic }, ...options })),
  );
}

/** Sends a recording and resolves to the reply. `scoredTurn` is set before the reply arrives. */
export function useVoiceTurn(threadId: string) {
  const { files } = useDevice();
  const addTurn = useAddTurn(threadId);
  const [scoredTurn, setScoredTurn] = useState<Schemas['ChatMessage']>();

  const mutation = useAiMutation(async (input: { messageId: string; file: string }, options) => {
    const upload = await buildUploadOptions(files, { threadId, ...input });
    const request = api.POST('/ai/voice', { ...upload, ...options, parseAs: 'stream' });
    const turn = await readTurn(await unwrap(request), ({ message }) => {
      if (message?.role === 'user') setScoredTurn(message);
    });
    addTurn(turn);
    return turn.at(-1);
  });
  const isUnanswered = !mutation.isSuccess && scoredTurn?.id === mutation.variables?.messageId;
  return { ...mutation, scoredTurn: isUnanswered ? scoredTurn : undefined };
}
