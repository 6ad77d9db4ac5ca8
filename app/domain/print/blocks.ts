import { html, withLineBreaks } from './html';
import { PAGE, type Block } from './pages';
import { FONTS } from './styles';
import { heightOf, linesOf } from './textLines';

export function heading(text: string): Block {
  const height = heightOf(text, PAGE.width, FONTS.heading) + 16;
  return { html: html`<h2>${text}</h2>`, height, keepWithNext: true };
}

const PARAGRAPHS = {
  text: { font: FONTS.body, width: PAGE.width, gap: 8 },
  note: { font: FONTS.small, width: PAGE.width, gap: 8 },
  item: { font: FONTS.body, width: PAGE.width - 20, gap: 4 },
};
const FEWEST_LINES_LEFT_ALONE = 3;

/** A `note` is small and gray, and an `item` has a bullet. Line breaks are kept. */
export function paragraph(text: string, look: keyof typeof PARAGRAPHS = 'text'): Block {
  const { font, width, gap } = PARAGRAPHS[look];
  const blockOf = (lines: string[], classes: string): Block => ({
    html: html`<p class="${classes}">${withLineBreaks(lines.join(''))}</p>`,
    height: lines.length * font.lineHeight + gap,
    split(room) {
      const count = Math.min(
        Math.floor((room - gap) / font.lineHeight),
        lines.length - FEWEST_LINES_LEFT_ALONE,
      );
      if (count < FEWEST_LINES_LEFT_ALONE) return null;
      return [blockOf(lines.slice(0, count), classes), blockOf(lines.slice(count), `${look} continued`)];
    },
  });
  return blockOf(linesOf(text, width, font), look);
}

export interface Stat {
  label: string;
  value: string;
}

/** A row of gray boxes. */
export function statBoxes(stats: readonly Stat[]): Block {
  const width = (PAGE.width + 10) / stats.length - 30;
  const heights = stats.map(
    ({ label, value }) => heightOf(label, width, FONTS.small) + heightOf(value, width, FONTS.figure),
  );
  const boxes = stats.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return { html: html`<dl class="stats">${boxes}</dl>`, height: Math.max(0, ...heights) + 36 };
}

/** A line to sign on, beside a line for the date. */
export function signatureLine(signer: string, dateLabel: string): Block {
  return {
    html: html`<div class="signature">
      <p>${signer}</p>
      <p>${dateLabel}</p>
    </div>`,
    height: heightOf(signer, PAGE.width * 0.7, FONTS.small) + 50,
  };
}

/** Keeps short blocks on one page. */
export function together(blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) => ({ ...block, keepWithNext: index < blocks.length - 1 }));
}
