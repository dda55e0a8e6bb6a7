import type { TFunction } from 'i18next';

import type { Schemas } from '@/services/api/client';

import { describeResponse, getKeyResponse } from './response-text';

type Exercise = Schemas['ExerciseContent'];
type Response = Schemas['AnswerResponse'];
type Translate = TFunction<'assistant'>;

/** A wrong answer to an objective exercise, or one corrected sentence. */
export type Mistake =
  { exercise: Exercise; response: Response } | { original: string; suggestion: string };

/** Five parts of this length, with their labels, fit in one chat message. */
const MAX_PART_LENGTH = 350;

function truncatePart(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_PART_LENGTH) return text;
  return `${characters.slice(0, MAX_PART_LENGTH - 1).join('')}…`;
}

function listParts(t: Translate, mistake: Mistake) {
  if ('original' in mistake) {
    return [
      ['mine', mistake.original],
      ['correction', mistake.suggestion],
    ] as const;
  }
  const { exercise, response } = mistake;
  return [
    ['question', exercise.prompt],
    ['text', exercise.referenceText ?? exercise.audioText],
    ['options', exercise.options?.join(' / ')],
    ['mine', describeResponse(t, exercise, response)],
    ['correct', describeResponse(t, exercise, getKeyResponse(exercise))],
  ] as const;
}

export function buildAskWhyQuestion(t: Translate, mistake: Mistake): string {
  const lines = listParts(t, mistake).flatMap(([label, text]) =>
    text ? [t(`askWhy.parts.${label}`, { text: truncatePart(text) })] : [],
  );
  return [t('askWhy.question'), ...lines].join('\n');
}
