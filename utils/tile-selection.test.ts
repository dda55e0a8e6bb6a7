import { findInsertionIndex, findTileIndexes, selectMatchTile } from './tile-selection';

it('gives repeated texts distinct tiles', () => {
  expect(findTileIndexes(['我', '爱', '我'], ['我', '我', ''])).toEqual([0, 2, undefined]);
});

describe('selectMatchTile', () => {
  it('pairs a right tile with a left tile tapped after it', () => {
    const selection = selectMatchTile(
      { links: [undefined, undefined] },
      { side: 'right', index: 0 },
    );
    expect(selectMatchTile(selection, { side: 'left', index: 1 })).toEqual({
      links: [undefined, 0],
    });
  });

  it('unpairs a paired tile', () => {
    expect(selectMatchTile({ links: [1, 0] }, { side: 'right', index: 1 }).links).toEqual([
      undefined,
      0,
    ]);
  });

  it('takes a right tile away from its earlier partner', () => {
    const selection = { links: [0, undefined], active: { side: 'left' as const, index: 1 } };
    expect(selectMatchTile(selection, { side: 'right', index: 0 }).links).toEqual([undefined, 0]);
  });
});

describe('findInsertionIndex', () => {
  const chips = [
    { x: 0, y: 0, width: 60, height: 50 },
    { x: 70, y: 0, width: 60, height: 50 },
    { x: 0, y: 60, width: 60, height: 50 },
  ];

  it.each([
    ['before the first chip', { x: 10, y: -20 }, 0],
    ['between two chips', { x: 65, y: 25 }, 1],
    ['at the start of the second row', { x: 5, y: 80 }, 2],
    ['below the last row', { x: 5, y: 200 }, 3],
  ])('inserts %s', (_name, point, expected) => {
    expect(findInsertionIndex(chips, point)).toBe(expected);
  });
});
