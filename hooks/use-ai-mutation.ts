import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { createFetch } from '@/services/api/client';

/** Longer than the server's default provider timeout, so that the server's error arrives first. */
const AI_TIMEOUT_MS = 120_000;

export const aiFetch = createFetch({ timeoutMs: AI_TIMEOUT_MS });

/** Spread these into the options of the API call. */
export interface AiRequestOptions {
  signal: AbortSignal;
  fetch: typeof aiFetch;
}

/**
 * A request that waits for a model. It is never queued or retried by itself, and `cancel`, a newer
 * request or unmounting aborts it, which also stops the provider call.
 */
export function useAiMutation<Input, Output>(
  send: (input: Input, options: AiRequestOptions) => Promise<Output>,
) {
  const controller = useRef<AbortController>(undefined);
  const mutation = useMutation({
    retry: false,
    mutationFn: (input: Input) => {
      controller.current?.abort();
      controller.current = new AbortController();
      return send(input, { signal: controller.current.signal, fetch: aiFetch });
    },
  });
  const { reset } = mutation;
  const cancel = useCallback(() => {
    reset();
    controller.current?.abort();
  }, [reset]);
  useEffect(() => () => controller.current?.abort(), []);
  return { ...mutation, cancel };
}
