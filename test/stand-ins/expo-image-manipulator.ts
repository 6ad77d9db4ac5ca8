import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Image, Platform } from 'react-native';
import sharp from 'sharp';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Each file decoded whole, and the most pictures that were in memory at once. */
export const decoder = { decoded: [] as string[], held: 0, mostHeld: 0 };

export const encoder = { diskIsFull: false };

const open = async (uri: string) =>
  sharp(Buffer.from(await new File(uri).bytes()), { limitInputPixels: false });

// React Native's own header reader, which the presets leave answering 320 by 240 for any file.
Image.getSize = async (uri: string) => {
  const picture = await open(uri);
  try {
    return (await picture.metadata()).autoOrient;
  } catch (error) {
    if (Platform.OS === 'ios') return { width: 0, height: 0 };
    throw error;
  }
};

function imageRef({ data, info: { width, height, channels } }) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
      const bytes = await sharp(data, { raw: { width, height, channels } })
        .toFormat(format, format === SaveFormat.JPEG ? { quality: Math.round(compress * 100) } : {})
        .toBuffer();
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      if (encoder.diskIsFull && Platform.OS === 'ios') throw new Error('The volume is out of space.');
      file.write(new Uint8Array(encoder.diskIsFull ? bytes.subarray(0, bytes.length / 2) : bytes));
      return { uri: file.uri, width, height };
    },
  };
}

export const ImageManipulator = {
  /** As on a phone: the picture is turned upright, loses its EXIF, and can be enlarged or stretched. */
  manipulate(source) {
    let size;
    if (typeof source === 'string') decoder.decoded.push(source);
    decoder.mostHeld = Math.max(decoder.mostHeld, ++decoder.held);
    return {
      resize(wanted) {
        size = wanted;
        return this;
      },
      async renderAsync() {
        const picture = (typeof source === 'string' ? await open(source) : sharp(source.bytes)).autoOrient();
        if (size) picture.resize({ ...size, fit: 'fill' });
        return imageRef(await picture.raw().toBuffer({ resolveWithObject: true }));
      },
      release() {
        decoder.held--;
      },
    };
  },
};

export function resetStandIn() {
  encoder.diskIsFull = false;
  Object.assign(decoder, { decoded: [], mostHeld: 0 });
}
