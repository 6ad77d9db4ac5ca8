export interface Font {
  size: number;
  lineHeight: number;
  bold?: boolean;
}

// In ems, and never less than in Helvetica, Arial or Roboto.
const WIDTHS: [RegExp, number][] = [
  [/[ ijlíI.,:;!'’]/, 0.28],
  [/[frt()-]/, 0.35],
  [/[cksvxyz]/, 0.53],
  [/[mM%]/, 0.89],
  [/[wA-VX-ZÁÉÍÓÚÑ&#]/, 0.78],
  [/[a-z0-9áéóúüñ]/, 0.57],
  [/[!-?[-~“”·–]/, 0.68],
  [/[\0-\u024F\u2010-\u2027]/, 1.02],
];
const OTHER_WIDTH = 1.4;
const BOLD_WIDENING = 1.1;

const knownWidths = new Map<string, number>();

function widthOf(text: string): number {
  let total = 0;
  for (const character of text) {
    let width = knownWidths.get(character);
    if (width === undefined) {
      width = WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? OTHER_WIDTH;
      knownWidths.set(character, width);
    }
    total += width;
  }
  return total;
}

/** Cuts a text into at least as many lines as any print engine needs. Joined, they give the text back. */
export function linesOf(
  text: string,
  widthPx: number,
  font: Font,
  boldLength = font.bold ? text.length : 0,
): string[] {
  const room = widthPx / font.size;
  const lines: string[] = [];
  let [line, used, placed] = ['', 0, 0];

  function endLine() {
    lines.push(line);
    [line, used] = ['', 0];
  }

  function place(piece: string): void {
    const width = widthOf(piece) * (placed < boldLength ? BOLD_WIDENING : 1);
    const isSpace = piece === ' ' || piece === '\n';
    if (line && !isSpace && used + width > room) endLine();
    if (width > room && piece.length > 2) return [...piece].forEach(place);
    line += piece;
    used += width;
    placed += piece.length;
    if (piece === '\n') endLine();
  }

  text.match(/[^ \n]+|[ \n]/g)?.forEach(place);
  if (line) endLine();
  return lines;
}

export function heightOf(text: string, widthPx: number, font: Font): number {
  return linesOf(text, widthPx, font).length * font.lineHeight;
}
