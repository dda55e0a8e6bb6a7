import fc from 'fast-check';

import { diffTexts, type DiffSegment } from './text-diff';

const listChanged = (segments: DiffSegment[]) =>
  segments.filter((segment) => segment.isChanged).map((segment) => segment.text);
const joinSegments = (segments: DiffSegment[]) => segments.map(({ text }) => text).join('');

describe('diffTexts', () => {
  it('marks only a replaced character', () => {
    const diff = diffTexts('我买了一个书。', '我买了一本书。');

    expect([listChanged(diff.original), listChanged(diff.suggestion)]).toEqual([['个'], ['本']]);
  });

  it('marks a moved word on both sides', () => {
    const diff = diffTexts('我去了公园星期六。', '我星期六去了公园。');

    expect([listChanged(diff.original), listChanged(diff.suggestion)]).toEqual([
      ['星期六'],
      ['星期六'],
    ]);
  });

  it('keeps a surrogate pair whole', () => {
    expect(listChanged(diffTexts('𠮷家', '𠮶家').suggestion)).toEqual(['𠮶']);
  });

  it('marks all of two long unrelated texts', () => {
    const original = '我'.repeat(2000);

    expect(listChanged(diffTexts(original, '你'.repeat(2000)).original)).toEqual([original]);
  });

  it('loses no character of either text', () => {
    const text = fc.string({ unit: fc.constantFrom('我', '你', '好', '𠮷', '。', ' ') });
    fc.assert(
      fc.property(text, text, (original, suggestion) => {
        const diff = diffTexts(original, suggestion);
        expect(joinSegments(diff.original)).toBe(original);
        expect(joinSegments(diff.suggestion)).toBe(suggestion);
      }),
      { seed: 1 },
    );
  });
});
