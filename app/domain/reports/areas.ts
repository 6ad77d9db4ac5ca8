import { groupBy } from '../collections';

/** In the order that areas first come up, with what has no area last. */
export function byArea<Item extends { area: string | null }>(
  items: readonly Item[],
): [string | null, Item[]][] {
  return [...groupBy(items, ({ area }) => area)].sort(([a], [b]) => Number(!a) - Number(!b));
}

export const areasOf = (items: readonly { area: string | null }[]) =>
  byArea(items).flatMap(([area]) => area ?? []);
