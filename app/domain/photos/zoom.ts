import type { PictureSize } from './pictureSize';

interface Spot {
  x: number;
  y: number;
}

/** A picture fitted to its frame, then scaled about the center and shifted by `x` and `y`. */
interface Zoom extends Spot {
  scale: number;
}

export interface ZoomChange {
  factor?: number;
  /** The spot of the frame that stays put. Its center unless given. */
  around?: Spot;
  drag?: Spot;
}

export const WHOLE_PICTURE: Zoom = { scale: 1, x: 0, y: 0 };
const CLOSEST = 8;

/** The picture never shrinks inside its frame, nor slides out of it. */
export function zoomed(
  from: Zoom,
  { factor = 1, around, drag }: ZoomChange,
  frame: PictureSize,
  picture: PictureSize,
): Zoom {
  const scale = Math.min(CLOSEST, Math.max(1, from.scale * factor));
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);

  function shift(axis: keyof Spot, side: keyof PictureSize) {
    const anchor = around ? around[axis] - frame[side] / 2 : 0;
    const wanted = anchor + (from[axis] - anchor) * (scale / from.scale) + (drag?.[axis] ?? 0);
    const slack = Math.max(0, (picture[side] * fit * scale - frame[side]) / 2);
    return Math.min(slack, Math.max(-slack, wanted));
  }

  return { scale, x: shift('x', 'width'), y: shift('y', 'height') };
}
