import { z } from 'zod';

import { listUserTexts, type AnswerDraft } from './attempts';
import { answerResponseSchema } from './sync-state';
import type { Drafts, UserSync } from './user-sync';

export const answerDraftSchema: z.ZodType<AnswerDraft> = z.object({
  response: answerResponseSchema,
  audioUri: z.string().optional(),
});

export function getAnswerDraftKey(scope: string, exerciseId: string): string {
  return `answers/${scope}/${exerciseId}`;
}

/** Returns undefined if there is no draft under `key` or it fails `schema`. */
export function readDraft<Value>(
  drafts: Drafts,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(drafts[key]).data;
}

/** A `value` of undefined removes the draft. */
export function writeDraft(sync: UserSync, key: string, value: unknown): Promise<void> {
  return sync.drafts.update((drafts) => {
    const { [key]: previousValue, ...otherDrafts } = drafts;
    if (value === previousValue) return drafts;
    return value === undefined ? otherDrafts : { ...otherDrafts, [key]: value };
  });
}

/** Returns the text in the unfinished answers to `exerciseIds`. */
export function listDraftTexts(drafts: Drafts, scope: string, exerciseIds: string[]): string[] {
  return exerciseIds.flatMap((exerciseId) => {
    const draft = readDraft(drafts, getAnswerDraftKey(scope, exerciseId), answerDraftSchema);
    return draft ? listUserTexts(draft.response) : [];
  });
}
