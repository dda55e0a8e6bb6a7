import { shuffleIndexes } from './shuffle';

import type { Schemas } from '@/services/api/client';

type Exercise = Pick<Schemas['Exercise'], 'type' | 'answer' | 'pairs' | 'isKeyWithheld'>;
type Response = Schemas['AnswerResponse'];

export const FULL_SCORE = 100;

const OBJECTIVE_TYPES: Schemas['ExerciseType'][] = ['truefalse', 'choice', 'match', 'order'];

export function isObjectiveType(type: Schemas['ExerciseType']): boolean {
  return OBJECTIVE_TYPES.includes(type);
}

/** Compares sentences, not chips, so that repeated words are interchangeable. */
export function isAcceptedOrder(exercise: Exercise, words: string[]): boolean {
  return (exercise.answer?.orders ?? []).some((order) => order.join('') === words.join(''));
}

function getCorrectFraction(exercise: Exercise, response: Response): number {
  const { answer, pairs = [] } = exercise;
  switch (exercise.type) {
    case 'truefalse':
      return Number(response.value !== undefined && response.value === answer?.value);
    case 'choice':
      return Number(
        response.optionIndex !== undefined && response.optionIndex === answer?.optionIndex,
      );
    case 'match': {
      const correctPairs = pairs.filter((pair, index) => pair.right === response.matches?.[index]);
      return correctPairs.length / Math.max(pairs.length, 1);
    }
    default:
      return Number(isAcceptedOrder(exercise, response.words ?? []));
  }
}

/** Returns a score from 0 to 100, or null if only the server can score `response`. */
export function scoreResponse(exercise: Exercise, response: Response): number | null {
  if (exercise.isKeyWithheld) return null;
  if (response.skipped) return 0;
  if (!isObjectiveType(exercise.type)) return null;
  return Math.round(FULL_SCORE * getCorrectFraction(exercise, response));
}

export function computeTotalScore(scores: number[]): number {
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
}

/** Returns the chips of a sentence-building exercise in an order that is not an answer. */
export function shuffleChips(exercise: Exercise & { id: string; options?: string[] }): string[] {
  const words = exercise.answer?.orders?.[0];
  // The server has already shuffled the chips of an exercise whose key it withholds.
  if (!words) return exercise.options ?? [];

  const pickWords = (indexes: number[]) => indexes.map((index) => words[index] ?? '');
  const isSolved = (indexes: number[]) => isAcceptedOrder(exercise, pickWords(indexes));
  return pickWords(shuffleIndexes(words.length, exercise.id, isSolved));
}

/** Returns the right-hand tiles of a matching exercise, with at most one beside its own pair. */
export function shuffleRightTiles(exercise: Exercise & { id: string }): string[] {
  const texts = (exercise.pairs ?? []).map((pair) => pair.right);
  const revealsPairs = (indexes: number[]) =>
    indexes.filter((index, row) => index === row).length > 1 ||
    indexes.every((index, row) => texts[index] === texts[row]);
  return shuffleIndexes(texts.length, exercise.id, revealsPairs).map((index) => texts[index] ?? '');
}
