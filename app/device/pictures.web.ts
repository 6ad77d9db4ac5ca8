import { createLock } from '@/domain/lock';
import { shrunkTo } from '@/domain/photos/pictureSize';
import type { Pictures, ResizeOptions } from './pictures.types';

const decoding = createLock();

async function resize(sourceUri: string, { longSide, quality, format }: ResizeOptions) {
  // A blob: URI, so this never reaches the network.
  const source = await createImageBitmap(await (await fetch(sourceUri)).blob());
  try {
    const { width, height } = shrunkTo(source, longSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The picture is too large to draw');
    if (format === 'jpeg') {
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, width, height);
    const uri = URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}`, quality }));
    return { uri, width, height, sourceWidth: source.width, sourceHeight: source.height };
  } finally {
    source.close();
  }
}

export const pictures: Pictures = {
  measure: (sourceUri) =>
    new Promise((resolve, reject) => {
      const image = new Image();
      image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
      image.onerror = () => reject(new Error('The file is not a picture'));
      image.src = sourceUri;
    }),
  resize: (sourceUri, options) => decoding.run(() => resize(sourceUri, options)),
};
