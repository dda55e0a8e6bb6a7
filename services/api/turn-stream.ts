import type { Schemas } from './client';
import { ApiError } from './errors';

type TurnEvent = Schemas['TurnEvent'];

const STATUS_UNAVAILABLE = 503;

async function* readLines(stream: ReadableStream<Uint8Array>): AsyncGenerator<string> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let partialLine = '';
  for (;;) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new ApiError(0, { code: 'network', message: String(cause) });
    });
    if (done) return;
    const lines = (partialLine + decoder.decode(value, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
}

/**
 * Reads the reply of `/ai/chat` or `/ai/voice` and resolves to its two messages, the user's first.
 * It rejects with an ApiError if the stream reports a failure or ends early.
 */
export async function readTurn(
  stream: ReadableStream<Uint8Array> | null,
  onEvent: (event: TurnEvent) => void,
): Promise<Schemas['ChatMessage'][]> {
  const messages: Schemas['ChatMessage'][] = [];
  for await (const line of stream ? readLines(stream) : []) {
    const event: TurnEvent = JSON.parse(line);
    if (event.failure) throw new ApiError(STATUS_UNAVAILABLE, event.failure);
    onEvent(event);
    if (event.message) messages.push(event.message);
  }
  if (messages.at(-1)?.role !== 'ai') {
    throw new ApiError(0, { code: 'network', message: 'the stream ended before the reply' });
  }
  return messages;
}
