/** Returns a generator of numbers in [0, 1) that depends only on `seed`. */
export function createRandom(seed: string): () => number {
  // FNV-1a hashes the seed; a Weyl sequence with MurmurHash3's finalizer produces the output.
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
    return ((value ^ (value >>> 16)) >>> 0) / 2 ** 32;
  };
}

function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

const MAX_SHUFFLE_COUNT = 200;

/**
 * Returns the indexes 0 to `count` - 1 in an order that is fixed by `seed` and for which
 * `isRejected` is false. If every order is rejected, any of them is returned.
 */
export function shuffleIndexes(
  count: number,
  seed: string,
  isRejected: (indexes: number[]) => boolean,
): number[] {
  const random = createRandom(seed);
  let indexes = Array.from({ length: count }, (_, index) => index);
  for (let shuffleCount = 0; shuffleCount < MAX_SHUFFLE_COUNT; shuffleCount++) {
    indexes = shuffleItems(indexes, random);
    if (!isRejected(indexes)) break;
  }
  return indexes;
}
