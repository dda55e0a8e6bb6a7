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

/** Puts a response to an objective exercise on one line. Of a wrong matching, only the wrong pairs. */
export function describeResponse(
  t: TFunction<'assistant'>,
  exercise: Exercise,
  response: Response,
) {
  const { value, optionIndex, matches, words } = response;
  if (value !== undefined) return t(value ? 'askWhy.true' : 'askWhy.false');
  if (optionIndex !== undefined) return exercise.options?.[optionIndex];
  if (!matches) return words?.join('');
  const pairs = (exercise.pairs ?? []).map((pair, index) => ({
    text: `${pair.left || t('askWhy.picture', { number: index + 1 })} = ${matches[index]}`,
    isCorrect: pair.right === matches[index],
  }));
  const wrongPairs = pairs.filter(({ isCorrect }) => !isCorrect);
  return (wrongPairs.length > 0 ? wrongPairs : pairs).map(({ text }) => text).join(', ');
}
