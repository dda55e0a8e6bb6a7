export function replaceAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

export function removeAt<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, currentIndex) => currentIndex !== index);
}

/** Adds `item` at the end, or removes it if it is present. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((current) => current !== item) : [...items, item];
}

/** Moves `item` by `offset` indexes, stopping at either end. */
export function moveItem<Item>(items: readonly Item[], item: Item, offset: number): Item[] {
  const index = items.indexOf(item);
  if (index < 0) return [...items];
  const moved = removeAt(items, index);
  moved.splice(Math.max(0, index + offset), 0, item);
  return moved;
}
