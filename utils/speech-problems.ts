import type { Schemas } from '@/services/api/client';

type Syllable = Schemas['SyllableResult'];

/** A score below this is a problem. */
export const PROBLEM_THRESHOLD: Schemas['ProblemThreshold'] = 60;
/** A score below this, but not a problem, is worth practising. */
export const GOOD_THRESHOLD = 80;

export type SyllablePart = 'tone' | 'initial' | 'final';
export type Severity = 'danger' | 'warning';

export interface SpeechProblem {
  kind: SyllablePart | 'skipped' | 'pause';
  syllable: Syllable;
  score: number;
}

export function getSeverity(score: number): Severity | undefined {
  if (score < PROBLEM_THRESHOLD) return 'danger';
  return score < GOOD_THRESHOLD ? 'warning' : undefined;
}

export function getLowestScore({ toneScore, initialScore, finalScore }: Syllable): number {
  return Math.min(toneScore, initialScore, finalScore);
}

function listSyllableProblems(syllable: Syllable): SpeechProblem[] {
  if (syllable.skipped) return [{ kind: 'skipped', syllable, score: 0 }];
  const candidates: SpeechProblem[] = [
    { kind: 'tone', syllable, score: syllable.toneScore },
    { kind: 'initial', syllable, score: syllable.initialScore },
    { kind: 'final', syllable, score: syllable.finalScore },
    // A pause has no score. It ranks after wrong sounds and before merely unclear ones.
    { kind: 'pause', syllable, score: syllable.pauseIssue ? PROBLEM_THRESHOLD : 100 },
  ];
  return candidates.filter(({ score }) => score < GOOD_THRESHOLD);
}

/** Lists what needs work, worst first. */
export function listProblems(syllables: Syllable[]): SpeechProblem[] {
  return syllables.flatMap(listSyllableProblems).sort((a, b) => a.score - b.score);
}

/** Returns up to `count` syllables in spoken order, preferring those with the lowest scores. */
export function selectWeakestSyllables(syllables: Syllable[], count: number): Syllable[] {
  const withProblems = listProblems(syllables).map((problem) => problem.syllable);
  const selected = new Set([...new Set([...withProblems, ...syllables])].slice(0, count));
  return syllables.filter((syllable) => selected.has(syllable));
}
