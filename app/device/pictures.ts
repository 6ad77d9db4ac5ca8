import { File } from 'expo-file-system';
import { Image as SampledImage } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';
import { createLock } from '@/domain/lock';
import { megapixelsOf, shrunkTo } from '@/domain/photos/pictureSize';
import type { Pictures, ResizeOptions } from './pictures.types';

// The manipulator decodes every pixel, at 4 MB a megapixel. expo-image can skip pixels as it reads.
const MOST_MEGAPIXELS_DECODED = 50;
const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const LAST_BYTES = { jpeg: [0xff, 0xd9], png: [0x60, 0x82] };

const decoding = createLock();

async function measure(sourceUri: string) {
  const size = await Image.getSize(sourceUri);
  // Where Android throws, iOS answers 0 by 0.
  if (!size.width || !size.height) throw new Error('The file is not a picture');
  return size;
}

/** On a full disk, Android's encoder leaves part of a picture and reports no error. */
async function checkWhole(saved: File, format: ResizeOptions['format']): Promise<void> {
  if ((await saved.bytes()).slice(-2).join() === LAST_BYTES[format].join()) return;
  saved.delete();
  throw new Error('No space left for the whole picture');
}

async function resize(sourceUri: string, { longSide, quality, format }: ResizeOptions) {
  // Native bitmaps otherwise stay until JavaScript's next garbage collection.
  const held: { release(): void }[] = [];
  const hold = <Native extends { release(): void }>(native: Native) => {
    held.push(native);
    return native;
  };

  try {
    const stated = await measure(sourceUri);
    const sampled =
      megapixelsOf(stated) > MOST_MEGAPIXELS_DECODED
        ? hold(await SampledImage.loadAsync(sourceUri, { maxWidth: longSide, maxHeight: longSide }))
        : null;
    const context = hold(ImageManipulator.manipulate(sampled ?? sourceUri));
    const decoded = hold(await context.renderAsync());
    const resized = hold(await context.resize(shrunkTo(decoded, longSide)).renderAsync());
    const { uri, width, height } = await resized.saveAsync({ format: FORMATS[format], compress: quality });
    if (Platform.OS === 'android') await checkWhole(new File(uri), format);
    const source = sampled ? stated : decoded;
    return { uri, width, height, sourceWidth: source.width, sourceHeight: source.height };
  } finally {
    held.forEach((native) => native.release());
  }
}

export const pictures: Pictures = {
  measure,
  resize: (sourceUri, options) => decoding.run(() => resize(sourceUri, options)),
};
