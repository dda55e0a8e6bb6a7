import { api, unwrap, type Schemas } from '@/services/api/client';

import { useAiMutation } from './use-ai-mutation';

/** Marks an answer at once without storing it. */
export function useMarkAnswer() {
  return useAiMutation((body: Schemas['MarkRequest'], options) =>
    unwrap(api.POST('/ai/mark', { body, ...options })),
  );
}
