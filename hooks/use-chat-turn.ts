import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { api, unwrap } from '@/services/api/client';
import { readTurn } from '@/services/api/turn-stream';

import { useAiMutation } from './use-ai-mutation';
import { useAddTurn } from './use-chat-threads';

/** Sends a question; `partialAnswer` grows while the model writes. */
export function useChatTurn(threadId: string) {
  const addTurn = useAddTurn(threadId);
  const [partialAnswer, setPartialAnswer] = useState('');
  // A retry keeps its id, so an answer that was stored but never arrived is not asked for twice.
  const unanswered = useRef<{ messageId: string; text: string }>(undefined);

  const mutation = useAiMutation(async (text: string, options) => {
    setPartialAnswer('');
    if (unanswered.current?.text !== text) unanswered.current = { messageId: randomUUID(), text };
    const body = { threadId, ...unanswered.current };
    const stream = await unwrap(api.POST('/ai/chat', { body, parseAs: 'stream', ...options }));
    const turn = await readTurn(stream, ({ delta }) => {
      if (delta) setPartialAnswer((answer) => answer + delta);
    });
    unanswered.current = undefined;
    addTurn(turn);
  });
  return { ...mutation, partialAnswer };
}
