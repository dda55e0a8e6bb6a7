import type { TFunction } from 'i18next';

import type { Schemas } from '@/services/api/client';

type Exercise = Schemas['ExerciseContent'];
type Response = Schemas['AnswerResponse'];

/** Returns the response that an objective exercise's key scores in full. */
export function getKeyResponse({ answer, pairs }: Exercise): Response {
  return {
    value: answer?.value,
    optionIndex: answer?.optionIndex,
    words: answer?.orders?.[0],
    matches: pairs?.map((pair) => pair.right),
  };
}

/** Puts a response to an objective exercise on one line. */
export function describeResponse(
  t: TFunction<'assistant'>,
  exercise: Exercise,
  response: Response,
) {
  const { value, optionIndex, matches, words } = response;
  if (value !== undefined) return t(value ? 'askWhy.true' : 'askWhy.false');
  if (optionIndex !== undefined) return exercise.options?.[optionIndex];
  if (!matches) return words?.join('');
  return exercise.pairs
    ?.map(
      ({ left, leftPicture }, index) => `${left || leftPicture || index + 1} = ${matches[index]}`,
    )
    .join(', ');
}
