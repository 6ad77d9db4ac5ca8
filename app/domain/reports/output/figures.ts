import { chunksOf, sumOf } from '../../collections';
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
  /** Users' own words. */
  remarks: string[];
}

const GAP = 16;
const TALLEST_ROW = 720;
const SHORTEST_PICTURE = 120;

/** `beside` puts each caption to the right of its picture. */
const LAYOUTS = {
  alone: {
    across: 1,
    pictureWidth: PAGE.width,
    captionWidth: PAGE.width,
    tallestPicture: 340,
    tallestCaption: Infinity,
  },
  beside: { across: 1, pictureWidth: 330, captionWidth: 374, tallestPicture: 248, tallestCaption: 500 },
  two: { across: 2, pictureWidth: 352, captionWidth: 352, tallestPicture: 310, tallestCaption: 400 },
  three: { across: 3, pictureWidth: 229, captionWidth: 229, tallestPicture: 260, tallestCaption: 200 },
};
export type FigureLayout = keyof typeof LAYOUTS;

export const FIGURE_STYLES = `
.figures { display: flex; gap: ${GAP}px; padding-bottom: 14px; break-inside: avoid }
.figures figure { flex: 0 1 var(--width) }
.picture { position: relative; height: var(--height); background: ${INKS.box} }
.picture img, .picture svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain }
figcaption { ${cssFont(FONTS.small)}; padding-top: 6px }
figcaption .particular { color: ${INKS.muted} }
figcaption .remark { padding-top: 2px }
.beside figure { display: flex; flex: 1; gap: ${GAP}px }
.beside .picture { flex: 0 0 var(--width) }
.beside figcaption { flex: 1; padding-top: 0 }
${ON_A_PHONE} {
  .figures { gap: 8px }
  .picture { height: auto; aspect-ratio: var(--shape) }
  .three, .beside figure { display: grid; gap: 8px }
}`;

function captionHeight({ title, particulars, remarks }: Figure, layout: FigureLayout): number {
  const width = LAYOUTS[layout].captionWidth;
  const lines = sumOf([...particulars, ...remarks], (text) => heightOf(text, width, FONTS.small));
  return 6 + heightOf(title, width, FONTS.smallBold) + lines + 2 * remarks.length;
}

function figureHtml({ picture: { dataUri, markup, width, height }, title, particulars, remarks }: Figure) {
  return html`<figure>
    <div class="picture">
      <img src="${{ source: dataUri }}" alt="${title}" />${{ source: markupSvg(markup, width, height) }}
    </div>
    <figcaption>
      <b>${title}</b>
      ${particulars.map((text) => html`<p class="particular">${text}</p>`)}
      ${remarks.map((text) => html`<p class="remark">${text}</p>`)}
    </figcaption>
  </figure>`;
}

function row(figures: readonly Figure[], layout: FigureLayout): Block {
  const { pictureWidth, tallestPicture } = LAYOUTS[layout];
  const caption = Math.max(...figures.map((figure) => captionHeight(figure, layout)));
  const atFullWidth = Math.max(
    ...figures.map(({ picture }) => Math.round((pictureWidth * picture.height) / picture.width)),
  );
  const height = Math.min(atFullWidth, tallestPicture, TALLEST_ROW - caption);
  const sizes = `--width: ${pictureWidth}px; --height: ${height}px; --shape: ${pictureWidth} / ${height}`;
  return {
    html: html`<div class="figures ${layout}" style="${sizes}">${figures.map(figureHtml)}</div>`,
    height: (layout === 'beside' ? Math.max(height, caption) : height + caption) + 14,
  };
}

function fullWidth(figure: Figure): Block[] {
  if (captionHeight(figure, 'alone') <= TALLEST_ROW - SHORTEST_PICTURE) return [row([figure], 'alone')];
  // No page could hold this much, so the words start under the picture and run on.
  return [
    { ...row([{ ...figure, remarks: [] }], 'alone'), keepWithNext: true },
    ...figure.remarks.map((text) => paragraph(text, 'note')),
  ];
}

/** Rows that each stay on one page with their captions. A very long caption gets the page's whole width. */
export function figureRows(figures: readonly Figure[], layout: FigureLayout): Block[] {
  const { across, tallestCaption } = LAYOUTS[layout];
  return chunksOf(figures, across).flatMap((group) =>
    group.every((figure) => captionHeight(figure, layout) <= tallestCaption)
      ? row(group, layout)
      : group.flatMap(fullWidth),
  );
}
