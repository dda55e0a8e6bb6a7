import type { Schemas } from '@/services/api/client';

import { listProblems, type SpeechProblem } from './speech-problems';

type SpeechResult = Schemas['SpeechResult'];

/**
 * Lists each syllable's worst tone, initial or final, worst first. Pauses are left out: stopping to
 * think is part of a conversation.
 */
export function listSoundProblems(results: SpeechResult[]): SpeechProblem[] {
  const bySyllable = new Map<string, SpeechProblem>();
  for (const problem of listProblems(results.flatMap((result) => result.syllables))) {
    const key = problem.syllable.hanzi + problem.syllable.pinyin;
    const isSound = problem.kind !== 'pause' && problem.kind !== 'skipped';
    if (isSound && !bySyllable.has(key)) bySyllable.set(key, problem);
  }
  return [...bySyllable.values()];
}

export function computeMeanScore(results: SpeechResult[]): number {
  return Math.round(results.reduce((sum, result) => sum + result.overall, 0) / results.length);
}
