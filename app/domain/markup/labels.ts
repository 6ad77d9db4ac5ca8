import { sumOf } from '../collections';
import type { PictureSize } from '../photos/pictureSize';
import type { MarkupPoint } from '../records/markup';

const FONT_SIZE = 38;
/** In ems. */
const [LINE_HEIGHT, BASELINE, PADDING, LONGEST_LINE] = [1.25, 0.97, 0.3, 16];

// Phones, browsers and PDF engines each measure their own font, so a label's box comes from a roomy estimate.
function letterWidth(letter: string): number {
  if (/[ iljíI.,:;'!¡|]/.test(letter)) return 0.31;
  if (/[ftr()"/-]/.test(letter)) return 0.43;
  if (/[MWmw@%]/.test(letter)) return 0.98;
  if (/[A-ZÀ-Þ]/.test(letter)) return 0.73;
  return letter <= '\u024F' ? 0.61 : 1.2;
}

const widthOf = (text: string) => sumOf([...text], letterWidth);

function wrap(text: string): string[] {
  const pieces = (text.match(/\S+ ?/g) ?? []).flatMap((word) =>
    widthOf(word) > LONGEST_LINE ? [...word] : word,
  );
  const lines = [];
  let line = '';
  for (const piece of pieces) {
    if (widthOf(line + piece) > LONGEST_LINE) {
      lines.push(line.trim());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trim()];
}

/** A box of text centered on a point. It moves, or shrinks, only as far as it must to stay in the picture. */
export function layOutLabel(text: string, center: MarkupPoint, sheet: PictureSize) {
  const lines = wrap(text);
  const emsWide = Math.max(...lines.map(widthOf)) + 2 * PADDING;
  const emsHigh = lines.length * LINE_HEIGHT + PADDING;
  const fontSize = Math.min(FONT_SIZE, sheet.width / emsWide, sheet.height / emsHigh);
  const [width, height] = [emsWide * fontSize, emsHigh * fontSize];
  const edge = (fraction: number, length: number, room: number) =>
    Math.max(0, Math.min(fraction * room - length / 2, room - length));
  const [x, y] = [edge(center.x, width, sheet.width), edge(center.y, height, sheet.height)];
  return {
    box: { x, y, width, height, rx: PADDING * fontSize },
    fontSize,
    lines: lines.map((line, index) => ({
      text: line,
      x: x + width / 2,
      y: y + (PADDING / 2 + index * LINE_HEIGHT + BASELINE) * fontSize,
    })),
  };
}
