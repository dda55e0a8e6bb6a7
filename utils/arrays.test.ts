import { moveItem } from './arrays';

it.each([
  ['b', -1, ['b', 'a', 'c']],
  ['b', 1, ['a', 'c', 'b']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 1, ['a', 'b', 'c']],
  ['missing', 1, ['a', 'b', 'c']],
])('moves %s by %d', (item, offset, expected) => {
  expect(moveItem(['a', 'b', 'c'], item, offset)).toEqual(expected);
});
