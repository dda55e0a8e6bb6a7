import { listProblems, selectWeakestSyllables } from './speech-problems';

import { buildSyllable } from '@/test/speech-results';

it('lists nothing for scores of 80 and above', () => {
  expect(listProblems([buildSyllable({ toneScore: 80 })])).toEqual([]);
});

it('ranks a wrong sound, then a pause, then an unclear sound', () => {
  const problems = listProblems([
    buildSyllable({ initialScore: 70 }),
    buildSyllable({ pauseIssue: true }),
    buildSyllable({ toneScore: 59 }),
  ]);
  expect(problems.map((problem) => problem.kind)).toEqual(['tone', 'pause', 'initial']);
});

it('counts a skipped syllable as one problem', () => {
  const skipped = buildSyllable({ skipped: true, toneScore: 0, initialScore: 0, finalScore: 0 });
  expect(listProblems([skipped]).map((problem) => problem.kind)).toEqual(['skipped']);
});

it('selects the weakest syllables and keeps their spoken order', () => {
  const syllables = [95, 70, 95, 20].map((toneScore, index) => buildSyllable({ index, toneScore }));
  expect(selectWeakestSyllables(syllables, 2).map((syllable) => syllable.index)).toEqual([1, 3]);
});
