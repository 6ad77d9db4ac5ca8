import { html } from '../print/html';
import type { MarkupShape } from '../records/markup';
import { drawingOf } from './drawing';

/** The marks as an inline SVG element, to lay over the picture's box. Empty when there are none. */
export function markupSvg(shapes: readonly MarkupShape[], width: number, height: number): string {
  if (shapes.length === 0) return '';
  const { viewBox, strokes, labels } = drawingOf(shapes, { width, height });
  return [
    `<svg viewBox="${viewBox}" width="100%" height="100%" font-family="Helvetica, Arial, sans-serif" font-weight="700" text-anchor="middle" stroke-linecap="round" stroke-linejoin="round">`,
    ...strokes.map(
      (stroke) =>
        `<path d="${stroke.path}" fill="none" stroke="${stroke.color}" stroke-width="${stroke.width}"/>`,
    ),
    ...labels.flatMap(({ box, lines, fontSize, color, textColor }) => [
      `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" rx="${box.rx}" fill="${color}"/>`,
      ...lines.map(
        ({ text, x, y }) =>
          `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${textColor}">${html`${text}`.source}</text>`,
      ),
    ]),
    '</svg>',
  ].join('');
}
