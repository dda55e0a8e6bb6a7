/**
 * Returns, for each of `texts`, the index of a distinct tile with that text, or undefined if none
 * is left. It restores tile positions from a saved response, which holds only texts.
 */
export function findTileIndexes(tiles: string[], texts: string[]): (number | undefined)[] {
  const usedIndexes = new Set<number>();
  return texts.map((text) => {
    const index = tiles.findIndex((tile, other) => tile === text && !usedIndexes.has(other));
    usedIndexes.add(index);
    return index === -1 ? undefined : index;
  });
}

export interface MatchSelection {
  /** Entry i is the index of the right tile that is paired with left tile i. */
  links: (number | undefined)[];
  /** The tile that is waiting for a partner. */
  active?: TileAddress;
}

export interface TileAddress {
  side: 'left' | 'right';
  index: number;
}

/** A tap pairs `tile` with the active tile of the other side; otherwise it unpairs and activates. */
export function selectMatchTile(
  { links, active }: MatchSelection,
  tile: TileAddress,
): MatchSelection {
  const freedLinks = links.map((rightIndex, leftIndex) =>
    (tile.side === 'left' ? leftIndex : rightIndex) === tile.index ? undefined : rightIndex,
  );
  if (!active || active.side === tile.side) {
    return { links: freedLinks, active: active?.index === tile.index ? undefined : tile };
  }
  const [left, right] = tile.side === 'left' ? [tile, active] : [active, tile];
  return { links: freedLinks.map((link, index) => (index === left.index ? right.index : link)) };
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Returns where a chip dropped at `point` goes among `chips`, which wrap from left to right. */
export function findInsertionIndex(chips: Rect[], point: Point): number {
  const rowTop = chips.find((chip) => point.y <= chip.y + chip.height)?.y;
  if (rowTop === undefined) return chips.length;

  const isInRow = (chip: Rect) => Math.abs(chip.y - rowTop) < chip.height / 2;
  const isBeforePoint = (chip: Rect) =>
    isInRow(chip) ? chip.x + chip.width / 2 < point.x : chip.y < rowTop;
  return chips.filter(isBeforePoint).length;
}
