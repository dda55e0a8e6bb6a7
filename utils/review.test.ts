import { FREE } from '@/test/open-exercises';

import { parseScore, splitReviewItems, stepScore } from './review';

function splitScores(autoScores: (number | undefined)[]) {
  const exercises = autoScores.map((_, index) => ({ ...FREE, id: String(index) }));
  const answers = exercises.map(({ id }, index) => ({
    id,
    submissionId: 'submission',
    exerciseId: id,
    response: {},
    state: 'scored' as const,
    autoScore: autoScores[index],
    annotations: {},
  }));
  const { problems, correct } = splitReviewItems({ exercises, answers });
  return [problems, correct].map((items) => items.map(({ index }) => index));
}

it('orders unmarked answers first, then the weakest, and sets full marks apart', () => {
  expect(splitScores([100, 78, 0, undefined, 100])).toEqual([
    [3, 2, 1],
    [0, 4],
  ]);
});

it.each([
  ['0', 0],
  ['100', 100],
  [' ９０ ', 90],
  ['٩٠', 90],
  ['', undefined],
  ['101', undefined],
  ['-5', undefined],
  ['8.5', undefined],
  ['1e2', undefined],
])('parses the score %j as %s', (text, expected) => {
  expect(parseScore(text)).toBe(expected);
});

it.each([
  [84, 1, 85],
  [85, 1, 90],
  [84, -1, 80],
  [85, -1, 80],
  [100, 1, 100],
  [0, -1, 0],
] as const)('steps %i by %i to %i', (score, direction, expected) => {
  expect(stepScore(score, direction)).toBe(expected);
});
