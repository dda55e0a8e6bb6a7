import { buildChips, listSplits, mergeWithNext } from './word-chips';

it('joins punctuation to the word before it', () => {
  expect(buildChips(['你好', '，', '你', '去', '吗', '？'])).toEqual([
    '你好，',
    '你',
    '去',
    '吗？',
  ]);
});

it('drops a final full stop', () => {
  expect(buildChips(['我', '去', '。'])).toEqual(['我', '去']);
});

it('merges a chip with the next', () => {
  expect(mergeWithNext(['我', '爱', '我', '家'], 2)).toEqual(['我', '爱', '我家']);
});

it('never splits inside a character outside the BMP', () => {
  expect(listSplits('𧒽岗')).toEqual([['𧒽', '岗']]);
});
