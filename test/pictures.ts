import sharp from 'sharp';

/** A plain JPEG. */
export function aPicture({ width = 640, height = 480, color = '#8899AA' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
