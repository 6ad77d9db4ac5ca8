import type { Html } from './html';

/** US Letter, in points. */
export const PAPER = { width: 612, height: 792, margins: { top: 40, right: 36, bottom: 18, left: 36 } };

/** In CSS pixels. The height is what fits on iOS, which prints a pixel larger than Android does. */
export const PAGE = { width: 720, height: 910 };

/** A piece of a page that is printed whole, unless it knows how to split. */
export interface Block {
  html: Html;
  /** The most it can take, with its margins. */
  height: number;
  keepWithNext?: boolean;
  /** What fits in `room`, then anything left over. Null when too little would fit. */
  split?(room: number): [Block, ...Block[]] | null;
}

/**
 * iOS cannot repeat a footer, so pages are filled here and each is given its own.
 * The rooms are the heights left for blocks on the first page and on later ones.
 */
export function fillPages(blocks: readonly Block[], firstRoom: number, laterRoom: number): Block[][] {
  const pages: Block[][] = [];
  const waiting = [...blocks].reverse();
  let page: Block[] = [];
  let room = firstRoom;

  for (let block = waiting.pop(); block; block = waiting.pop()) {
    const parts = block.height > room ? block.split?.(room) : null;
    const hasWholePage = pages.length > 0 && page.every(({ keepWithNext }) => keepWithNext);
    if (block.height <= room || (!parts && hasWholePage)) {
      page.push(block);
      room -= block.height;
      continue;
    }
    if (parts) page.push(parts[0]);
    waiting.push(...(parts ? parts.slice(1) : [block]));
    while (page.at(-1)?.keepWithNext) waiting.push(...page.splice(-1));
    pages.push(page);
    [page, room] = [[], laterRoom];
  }
  return page.length > 0 || pages.length === 0 ? [...pages, page] : pages;
}
