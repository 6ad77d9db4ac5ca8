import type { PictureSize } from '../photos/pictureSize';
import type { MarkupPoint, MarkupShape } from '../records/markup';

const ARROW_HEAD = { length: 44, angle: Math.PI / 6.5 };

/** SVG path data for a pen line, arrow or rectangle. A worklet, so that a line follows the finger off the JavaScript thread. */
export function strokePath(
  { type, points }: Pick<MarkupShape, 'type' | 'points'>,
  sheet: PictureSize,
): string {
  'worklet';
  const onSheet = points.map(({ x, y }) => ({ x: x * sheet.width, y: y * sheet.height }));
  const [from, to] = [onSheet[0], onSheet[onSheet.length - 1]];
  if (!from || !to || type === 'text') return '';
  const through = (corners: MarkupPoint[]) =>
    `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

  // Skia draws nothing for a line of no length, and a tap should leave a dot.
  if (type === 'pen') return through([{ x: from.x - 0.1, y: from.y }, ...onSheet]);
  if (type === 'rectangle') return `${through([from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }])}Z`;

  const backward = Math.atan2(from.y - to.y, from.x - to.x);
  const length = Math.min(ARROW_HEAD.length, Math.hypot(to.x - from.x, to.y - from.y) / 2);
  const barb = (angle: number) => ({
    x: to.x + length * Math.cos(angle),
    y: to.y + length * Math.sin(angle),
  });
  return (
    through([from, to]) + through([barb(backward - ARROW_HEAD.angle), to, barb(backward + ARROW_HEAD.angle)])
  );
}
