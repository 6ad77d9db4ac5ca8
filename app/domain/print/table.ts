import { chunksOf, sumOf } from '../collections';
import { html, withLineBreaks } from './html';
import { PAGE, type Block } from './pages';
import { FONTS } from './styles';
import { linesOf } from './textLines';

export interface Column {
  label: string;
  /** Its share of the width, beside the other columns'. One unless given. */
  weight?: number;
  numeric?: boolean;
}

export interface Table {
  columns: readonly Column[];
  rows: readonly (readonly string[])[];
  total?: readonly string[];
}

const MOST_LINES_IN_A_ROW = 30;
const TALLEST_KEPT_WHOLE = 280;

/** A table that runs over as many pages as it needs, with its head on each. */
export function table({ columns, rows, total }: Table): Block {
  const allWeights = sumOf(columns, ({ weight = 1 }) => weight);
  const shareOf = ({ weight = 1 }: Column) => weight / allWeights;

  // A row that could outgrow a page goes on in further rows.
  function rowBlocks(texts: readonly string[], look: 'head' | 'row' | 'total'): Block[] {
    const font = look === 'row' ? FONTS.small : FONTS.smallBold;
    const parts = columns.map((column, index) =>
      chunksOf(linesOf(texts[index] ?? '', PAGE.width * shareOf(column) - 16, font), MOST_LINES_IN_A_ROW),
    );
    return Array.from({ length: Math.max(...parts.map(({ length }) => length)) }, (_, part) => {
      const cells = columns.map((column, index) => {
        const text = withLineBreaks(parts[index]?.[part]?.join('') ?? '');
        const align = column.numeric && 'numeric';
        return look === 'head'
          ? html`<th class="${align}" style="width: ${(shareOf(column) * 100).toFixed(2)}%">${text}</th>`
          : html`<td class="${align}">${text}</td>`;
      });
      const lineCount = Math.max(...parts.map((cell) => cell[part]?.length ?? 0));
      return {
        html: html`<tr class="${look}">
          ${cells}
        </tr>`,
        height: lineCount * font.lineHeight + 11,
      };
    });
  }

  const head = rowBlocks(
    columns.map(({ label }) => label),
    'head',
  );
  const heightWith = (body: Block[]) => sumOf([...head, ...body], ({ height }) => height) + 12;
  const blockOf = (body: Block[]): Block => ({
    html: html`<table>
      <thead>
        ${head.map((row) => row.html)}
      </thead>
      <tbody>
        ${body.map((row) => row.html)}
      </tbody>
    </table>`,
    height: heightWith(body),
    split(room) {
      if (heightWith(body) <= TALLEST_KEPT_WHOLE) return null;
      const fitting = body.findIndex((_, index) => heightWith(body.slice(0, index + 1)) > room);
      // The total never starts a page alone.
      const count = Math.min(fitting, body.length - (total ? 2 : 1));
      return count > 0 ? [blockOf(body.slice(0, count)), blockOf(body.slice(count))] : null;
    },
  });
  return blockOf([
    ...rows.flatMap((row) => rowBlocks(row, 'row')),
    ...(total ? rowBlocks(total, 'total') : []),
  ]);
}
