import { z } from 'zod';

import { listUserTexts, type AnswerDraft } from './attempts';
import { MAX_STORED_LENGTH } from './persisted-store';
import { answerResponseSchema } from './sync-state';
import type { UserSync } from './user-sync';

export const draftsSchema = z.record(z.string(), z.unknown());
export type Drafts = z.infer<typeof draftsSchema>;

/** Only a large paste is longer, and storing it would evict the drafts that were typed. */
export const MAX_DRAFT_LENGTH = 100_000;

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

/** Drops the least recently written drafts, which come first, until the rest fit in one value. */
function evictOldestDrafts(drafts: Drafts): Drafts {
  if (JSON.stringify(drafts).length <= MAX_STORED_LENGTH) return drafts;
  return evictOldestDrafts(Object.fromEntries(Object.entries(drafts).slice(1)));
}

/** A `value` of undefined removes the draft. One over `MAX_DRAFT_LENGTH` leaves the previous one. */
export function writeDraft(sync: UserSync, key: string, value: unknown): Promise<void> {
  return sync.drafts.update((drafts) => {
    const { [key]: previousValue, ...otherDrafts } = drafts;
    if (value === previousValue) return drafts;
    if (value === undefined) return otherDrafts;
    if (JSON.stringify(value).length > MAX_DRAFT_LENGTH) return drafts;
    return evictOldestDrafts({ ...otherDrafts, [key]: value });
  });
}

/** Returns the text in the unfinished answers to `exerciseIds`. */
export function listDraftTexts(drafts: Drafts, scope: string, exerciseIds: string[]): string[] {
  return exerciseIds.flatMap((exerciseId) => {
    const draft = readDraft(drafts, getAnswerDraftKey(scope, exerciseId), answerDraftSchema);
    return draft ? listUserTexts(draft.response) : [];
  });
}
