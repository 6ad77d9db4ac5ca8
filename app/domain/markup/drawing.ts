import type { PictureSize } from '../photos/pictureSize';
import type { MarkupColor, MarkupShape } from '../records/markup';
import { layOutLabel } from './labels';
import { strokePath } from './strokes';

export const INKS: Record<MarkupColor, { color: string; textColor: string }> = {
  red: { color: '#DC2626', textColor: '#FFFFFF' },
  yellow: { color: '#FACC15', textColor: '#111827' },
  blue: { color: '#2563EB', textColor: '#FFFFFF' },
};

/** Each line is drawn twice: a rim in the contrasting color keeps it visible on a picture of its own color. */
export const coatsOf = (colour: MarkupColor) => [
  { color: INKS[colour].textColor, width: 13 },
  { color: INKS[colour].color, width: 9 },
];

/** Marks are laid out on a sheet of the picture's shape, 1,000 units long, so they look alike at any size. */
export function sheetOf({ width, height }: PictureSize): PictureSize {
  const scale = 1000 / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

/** What the editor, the thumbnails and the reports all draw: the strokes, then the labels above them. */
export function drawingOf(shapes: readonly MarkupShape[], picture: PictureSize) {
  const sheet = sheetOf(picture);
  return {
    viewBox: `0 0 ${sheet.width} ${sheet.height}`,
    strokes: shapes.flatMap((shape) => {
      const path = strokePath(shape, sheet);
      return path ? coatsOf(shape.colour).map((coat) => ({ path, ...coat })) : [];
    }),
    labels: shapes.flatMap(({ text, points: [center], colour }) =>
      text && center ? [{ ...layOutLabel(text, center, sheet), ...INKS[colour] }] : [],
    ),
  };
}
