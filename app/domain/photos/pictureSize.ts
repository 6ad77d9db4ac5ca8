export interface PictureSize {
  width: number;
  height: number;
}

export const megapixelsOf = ({ width, height }: PictureSize) => (width * height) / 1_000_000;

/** The same proportions with no side over `longSide`. A smaller picture keeps its size. */
export function shrunkTo({ width, height }: PictureSize, longSide: number): PictureSize {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
