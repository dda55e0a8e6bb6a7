/** Spread these into an infinite query whose route takes `cursor` and returns `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

export function listPageItems<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
