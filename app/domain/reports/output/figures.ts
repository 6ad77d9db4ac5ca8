import { sumOf } from '../../collections';
import { markupSvg } from '../../markup/svg';
import { paragraph } from '../../print/blocks';
import { html } from '../../print/html';
import { PAGE, type Block } from '../../print/pages';
import { cssFont, FONTS, INKS, ON_A_PHONE } from '../../print/styles';
import { heightOf } from '../../print/textLines';
import type { MarkupShape } from '../../records/markup';

export interface Picture {
  /** Of a copy that has no EXIF. */
  dataUri: string;
  width: number;
  height: number;
  markup: MarkupShape[];
}

export interface Figure {
  picture: Picture;
  title: string;
  /** When and where, in gray. */
  particulars: string[];
  hash: string | null;
  /** Users' own words. */
  remarks: string[];
}

const GAP = 16;
const TALLEST_ROW = 720;
const TALLEST_SHARED_CAPTION = 400;
const SHORTEST_PICTURE = 120;
// A row shrinks by up to this much to finish a page, rather than leave a hole.
const MOST_SHRINKAGE = 0.2;
const HASH = { width: 348, lineHeight: 14 };
const BESIDE_WIDTH = 330;

/** A row is full once its pictures' shapes (width over height) add up to `fullAt`. */
const LAYOUTS = {
  alone: { fullAt: 0, tallest: 340 },
  beside: { fullAt: 0, tallest: 248 },
  pairs: { fullAt: Infinity, tallest: 300 },
  large: { fullAt: 2, tallest: 305 },
  small: { fullAt: 3, tallest: 224 },
};
export type FigureLayout = keyof typeof LAYOUTS;

export const FIGURE_STYLES = `
.figures { display: flex; gap: ${GAP}px; padding: 2px 0 12px; break-inside: avoid }
.figures figure { flex: 0 1 var(--column) }
.picture { position: relative; max-width: calc(var(--width) * 1px); aspect-ratio: var(--width) / var(--height); background: ${INKS.box} }
.picture img, .picture svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain }
figcaption { ${cssFont(FONTS.small)}; padding-top: 6px }
.particular, .hash { color: ${INKS.muted} }
.hash { font: 9px/${HASH.lineHeight}px Menlo, monospace }
.remark { padding-top: 2px }
.alone figure, .beside figure { flex: 1 }
.beside figure { display: grid; grid-template-columns: ${BESIDE_WIDTH}px 1fr; align-items: start; gap: 0 ${GAP}px }
${ON_A_PHONE} {
  .figures { gap: 12px 8px }
  .large, .small, .beside figure { display: grid; grid-template-columns: 1fr }
  .picture { max-width: none }
}`;

// A narrower picture would leave its caption no room, and a wider one would flatten its row.
const shapeOf = ({ picture }: Pick<Figure, 'picture'>) =>
  Math.min(Math.max(picture.width / picture.height, 0.75), 1.8);

function captionHeight({ title, particulars, hash, remarks }: Figure, width: number): number {
  const texts = sumOf([...particulars, ...remarks], (text) => heightOf(text, width, FONTS.small));
  const hashHeight = hash ? Math.ceil(HASH.width / width) * HASH.lineHeight : 0;
  return 6 + heightOf(title, width, FONTS.smallBold) + texts + hashHeight + 2 * remarks.length;
}

function figureHtml({ picture, title, particulars, hash, remarks }: Figure, column: number, height: number) {
  const width = Math.min(column, Math.round(shapeOf({ picture }) * height));
  const marks = { source: markupSvg(picture.markup, picture.width, picture.height) };
  return html`<figure style="--column: ${column}px; --width: ${width}">
    <div class="picture"><img src="${{ source: picture.dataUri }}" alt="${title}" />${marks}</div>
    <figcaption>
      <b>${title}</b>
      ${particulars.map((text) => html`<p class="particular">${text}</p>`)}
      ${hash && html`<p class="hash">${hash}</p>`}
      ${remarks.map((text) => html`<p class="remark">${text}</p>`)}
    </figcaption>
  </figure>`;
}

/** The pictures of a row share one height. Pairs share one width too, for comparing. */
function measureRow(figures: readonly Figure[], layout: FigureLayout) {
  const { fullAt, tallest } = LAYOUTS[layout];
  const room = layout === 'beside' ? BESIDE_WIDTH : PAGE.width - GAP * (figures.length - 1);
  const shapes = figures.map(shapeOf);
  const allShapes = sumOf(shapes, (shape) => shape);
  const evenWidth = (layout === 'pairs' || layout === 'beside') && room / figures.length;
  // A row that is not full keeps to the height of a row of landscape pictures.
  const fitting = evenWidth
    ? evenWidth / Math.min(...shapes)
    : room / (allShapes < fullAt ? (fullAt * 4) / 3 : allShapes);

  const widths = shapes.map((shape) => Math.floor(evenWidth || shape * Math.min(fitting, tallest)));
  const captionWidths = {
    alone: [PAGE.width],
    beside: [PAGE.width - BESIDE_WIDTH - GAP],
    pairs: widths,
    large: widths,
    small: widths,
  }[layout];
  const caption = Math.max(
    ...figures.map((figure, index) => captionHeight(figure, captionWidths[index] ?? 0)),
  );
  return { widths, caption, height: Math.floor(Math.min(fitting, tallest, TALLEST_ROW - caption)) };
}

function row(figures: readonly Figure[], layout: FigureLayout): Block {
  const { widths, height, caption } = measureRow(figures, layout);
  const blockAt = (pictureHeight: number): Block => ({
    html: html`<div class="figures ${layout}" style="--height: ${pictureHeight}">
      ${figures.map((figure, index) => figureHtml(figure, widths[index] ?? 0, pictureHeight))}
    </div>`,
    height: (layout === 'beside' ? Math.max(pictureHeight, caption) : pictureHeight + caption) + 14,
  });
  const whole = blockAt(height);
  return {
    ...whole,
    split(room) {
      const shrunk = blockAt(
        Math.max(height - (whole.height - room), Math.ceil(height * (1 - MOST_SHRINKAGE))),
      );
      return shrunk.height <= room ? [shrunk] : null;
    },
  };
}

function fullWidth(figure: Figure): Block[] {
  if (measureRow([figure], 'alone').height >= SHORTEST_PICTURE) return [row([figure], 'alone')];
  // No page could hold this much, so the words start under the picture and run on.
  return [
    { ...row([{ ...figure, remarks: [] }], 'alone'), split: undefined, keepWithNext: true },
    ...figure.remarks.map((text) => paragraph(text, 'note')),
  ];
}

/** Rows that each stay on one page with their captions. A very long caption gets the page's whole width. */
export function figureRows(figures: readonly Figure[], layout: FigureLayout): Block[] {
  const hasRoom = (some: Figure[]) =>
    layout === 'pairs' ? some.length < 2 : sumOf(some, shapeOf) < LAYOUTS[layout].fullAt;
  const rows: Figure[][] = [];
  for (const figure of figures) {
    const last = rows.at(-1);
    if (last && hasRoom(last)) last.push(figure);
    else rows.push([figure]);
  }
  return rows.flatMap((some) =>
    measureRow(some, layout).caption <= TALLEST_SHARED_CAPTION ? row(some, layout) : some.flatMap(fullWidth),
  );
}
