import { html, withLineBreaks } from './html';
import { PAGE, type Block } from './pages';
import { FONTS } from './styles';
import { heightOf, linesOf } from './textLines';

export function heading(text: string): Block {
  const height = heightOf(text, PAGE.width, FONTS.heading) + 16;
  return { html: html`<h2>${text}</h2>`, height, keepWithNext: true };
}

const PARAGRAPHS = {
  text: { font: FONTS.body, width: PAGE.width, gap: 6 },
  note: { font: FONTS.small, width: PAGE.width, gap: 8 },
  item: { font: FONTS.body, width: PAGE.width - 20, gap: 4 },
};
const FEWEST_LINES_LEFT_ALONE = 3;

function runningText(text: string, look: keyof typeof PARAGRAPHS, mark = '', boldLead = ''): Block {
  const { font, width, gap } = PARAGRAPHS[look];

  function blockOf(lines: string[], isStart: boolean): Block {
    const whole = lines.join('');
    const lead = whole.slice(0, isStart ? boldLead.length : 0);
    const content = [lead && html`<b>${lead}</b>`, withLineBreaks(whole.slice(lead.length))];
    return {
      html: html`<p class="${look} ${isStart && mark}">${content}</p>`,
      height: lines.length * font.lineHeight + gap,
      split(room) {
        const count = Math.min(
          Math.floor((room - gap) / font.lineHeight),
          lines.length - FEWEST_LINES_LEFT_ALONE,
        );
        if (count < FEWEST_LINES_LEFT_ALONE) return null;
        return [blockOf(lines.slice(0, count), isStart), blockOf(lines.slice(count), false)];
      },
    };
  }
  return blockOf(linesOf(boldLead + text, width, font, boldLead.length), true);
}

/** A `note` is small and gray. Line breaks are kept, and a long text runs on to the next page. */
export function paragraph(text: string, look: keyof typeof PARAGRAPHS = 'text'): Block {
  return runningText(text, look, look === 'item' ? 'bullet' : '');
}

export interface ListItem {
  mark: 'bullet' | 'open' | 'done';
  /** Set in bold before the text. */
  label: string | null;
  text: string;
}

export function listItem({ mark, label, text }: ListItem): Block {
  return runningText(text, 'item', mark, label ? `${label}: ` : '');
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
export function signatureLine(signer: string, dateLabel: string, width = PAGE.width): Block {
  return {
    html: html`<div class="signature">
      <p>${withLineBreaks(signer)}</p>
      <p>${dateLabel}</p>
    </div>`,
    height: heightOf(signer, width * 0.75 - 24, FONTS.small) + 50,
  };
}

/** Keeps short blocks on one page. */
export function together(blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) => ({ ...block, keepWithNext: index < blocks.length - 1 }));
}
