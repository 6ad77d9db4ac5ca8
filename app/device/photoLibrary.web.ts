import { parse } from 'exifr';
import { instantOfExif } from '@/domain/exifTime';
import { newId } from './ids';
import type { LibraryPhoto, PhotoLibrary } from './photoLibrary.types';
import { sha256 } from './sha256';

/** With its size, this much of a file tells it from any other. */
const TELLING_BYTES = 1_000_000;

let picked: File[] = [];

async function idOf(file: File): Promise<string> {
  return `${file.size}-${await sha256(new Uint8Array(await file.slice(0, TELLING_BYTES).arrayBuffer()))}`;
}

async function read(file: File, timeZone: string): Promise<LibraryPhoto> {
  // A file that cannot be read is still listed, and is named when the user tries to file it.
  const [id, tags] = await Promise.all([
    idOf(file).catch(() => newId()),
    parse(file, { reviveValues: false }).catch(() => null),
  ]);
  const capturedAt = instantOfExif(tags?.DateTimeOriginal, tags?.OffsetTimeOriginal, timeZone);
  const place = tags?.latitude === undefined ? null : { lat: tags.latitude, lng: tags.longitude };
  let uri: string | undefined;
  const previewUri = () => (uri ??= URL.createObjectURL(file));
  return {
    id,
    fileName: file.name,
    takenAt: capturedAt ?? file.lastModified,
    place,
    previewUri,
    openOriginal: async () => ({
      uri: previewUri(),
      place,
      timeSource: capturedAt === null ? 'file' : 'capture',
    }),
  };
}

export const photoLibrary: PhotoLibrary = {
  isCameraRoll: false,
  access: async () => 'limited',
  requestAccess: async () => {},
  // expo-image-picker would load every picked picture before answering.
  choosePhotos: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*,.heic,.heif',
        multiple: true,
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        const files = Array.from(input.files ?? []);
        if (files.length > 0) picked = files;
        input.remove();
        resolve(files.length > 0);
      };
      document.body.appendChild(input).click();
    }),
  watch: () => () => {},
  async *list(_span, timeZone) {
    yield picked.map((file) => () => read(file, timeZone));
  },
};
