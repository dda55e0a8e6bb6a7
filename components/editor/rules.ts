import { z } from 'zod';

import type { ExerciseContent, ExerciseFormDefinition } from './types';

import { countCodePoints } from '@/utils/text';

/** The `maxLength` values of ExerciseContent in the API contract. */
export const MAX_LENGTHS = {
  prompt: 1000,
  referenceText: 2000,
  audioText: 1000,
  explanation: 1000,
  option: 200,
  tile: 100,
  chip: 20,
} as const;

export function limitedText(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, 'too_long');
}

export function requiredText(maxLength: number) {
  return z.string('required').trim().min(1, 'required').pipe(limitedText(maxLength));
}

const commonSchema = z.object({
  prompt: limitedText(MAX_LENGTHS.prompt),
  referenceText: limitedText(MAX_LENGTHS.referenceText).optional(),
  audioText: limitedText(MAX_LENGTHS.audioText).optional(),
  explanation: limitedText(MAX_LENGTHS.explanation).optional(),
});

function hasQuestion(content: ExerciseContent): boolean {
  const { prompt, promptKey, referenceText, audioText, promptAudioId } = content;
  return [prompt, promptKey, referenceText, audioText, promptAudioId].some((text) => text?.trim());
}

/** Maps each invalid field's dotted path to the code of its first error. */
export function findErrorCodes(
  form: ExerciseFormDefinition,
  content: ExerciseContent,
): Record<string, string> {
  const codes: Record<string, string> = {};
  if (form.needsQuestion && !hasQuestion(content)) codes.prompt = 'required';
  for (const schema of [commonSchema, form.schema]) {
    for (const issue of schema?.safeParse(content).error?.issues ?? []) {
      codes[issue.path.join('.')] ??= issue.message;
    }
  }
  return codes;
}
