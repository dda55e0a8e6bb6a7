import fc from 'fast-check';

import {
  computeTotalScore,
  isAcceptedOrder,
  scoreResponse,
  shuffleChips,
  shuffleRightTiles,
} from './objective-scoring';

import scoringCases from '@/server/internal/exercise/testdata/scoring-cases.json';
import type { Schemas } from '@/services/api/client';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

it.each(scoringCases.items)('scores $name', ({ exercise, response, score }) => {
  expect(
    scoreResponse(exercise as Schemas['Exercise'], response as Schemas['AnswerResponse']),
  ).toBe(score);
});

it.each(scoringCases.totals)('totals $name', ({ scores, total }) => {
  expect(computeTotalScore(scores)).toBe(total);
});

it('leaves an exercise without its key to the server', () => {
  expect(scoreResponse({ type: 'choice', isKeyWithheld: true }, { optionIndex: 0 })).toBeNull();
});

it('leaves a composition to the server', () => {
  expect(scoreResponse({ type: 'composition' }, { text: '我去了公园。' })).toBeNull();
});

describe('shuffling', () => {
  const words = fc
    .array(fc.constantFrom('我', '爱', '家', '去'), { minLength: 2, maxLength: 20 })
    .filter((items) => new Set(items).size > 1);

  it('keeps every chip', () => {
    fc.assert(
      fc.property(fc.uuid(), words, (id, order) => {
        const chips = shuffleChips({ id, type: 'order', answer: { orders: [order] } });
        expect([...chips].sort()).toEqual([...order].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never deals the chips in an accepted order', () => {
    const orders = [
      ['我', '明天', '去'],
      ['明天', '我', '去'],
    ];
    fc.assert(
      fc.property(fc.uuid(), (id) => {
        const exercise = { id, type: 'order' as const, answer: { orders } };
        expect(isAcceptedOrder(exercise, shuffleChips(exercise))).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never lines every right tile up with its pair', () => {
    fc.assert(
      fc.property(fc.uuid(), words, (id, texts) => {
        const pairs = texts.map((right) => ({ left: '', right }));
        expect(shuffleRightTiles({ id, type: 'match', pairs })).not.toEqual(texts);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
