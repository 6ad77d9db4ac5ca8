import { database } from '@/database/connection';
import { updatePhotos } from '@/database/photos';
import { files } from '@/device/files';
import { pictures } from '@/device/pictures';
import { sha256 } from '@/device/sha256';
import { createLock } from '@/domain/lock';
import { pause } from '@/domain/pause';
import type { Photo, PhotoFile, PhotoMeasures } from '@/domain/records/photo';

export interface CopySize {
  longSide: number;
  /** From 0 to 1. */
  quality: number;
}

export const THUMBNAIL: CopySize = { longSide: 480, quality: 0.7 };

// Keeps one original in memory at a time, and a delete from crossing a copy of the same photo.
const originals = createLock();

const copiesFolder = ({ id }: PhotoFile) => `copies/${id}`;

export const copyPath = (photo: PhotoFile, { longSide, quality }: CopySize) =>
  `${copiesFolder(photo)}/${longSide}-${Math.round(quality * 100)}.jpg`;

export const isStored = async (path: string) => (await files.sizeOf(path)) !== null;

async function withOriginal<Value>(photo: PhotoFile, work: (uri: string) => Promise<Value>): Promise<Value> {
  const { uri, release } = await files.openUri(photo.filePath);
  return work(uri).finally(release);
}

/**
 * The stored path of an upright JPEG with no EXIF, made when first asked for. Throws when the original
 * cannot be read, or when the signal aborts before this copy's turn.
 */
export async function photoCopy(photo: PhotoFile, size: CopySize, signal?: AbortSignal): Promise<string> {
  const path = copyPath(photo, size);
  if (await isStored(path)) return path;
  await originals.run(async () => {
    if (signal?.aborted) throw new Error('The copy is no longer wanted');
    if (await isStored(path)) return;
    const copy = await withOriginal(photo, (uri) => pictures.resize(uri, { ...size, format: 'jpeg' }));
    await files.moveIn(copy.uri, path);
  });
  return path;
}

type Measurable = PhotoFile & Pick<Photo, keyof PhotoMeasures>;

const isMeasured = <Given extends Measurable>(photo: Given): photo is Given & PhotoMeasures =>
  [photo.width, photo.height, photo.sha256, photo.sizeBytes].every((measure) => measure !== null);

/** Measures the original once and keeps the result. Throws when it cannot be read. */
export async function measurePhoto<Given extends Measurable>(photo: Given): Promise<Given & PhotoMeasures> {
  if (isMeasured(photo)) return photo;
  const measures = await originals.run(async (): Promise<PhotoMeasures> => {
    const { width, height } = await withOriginal(photo, pictures.measure);
    const bytes = await files.readBytes(photo.filePath);
    return { width, height, sha256: await sha256(bytes), sizeBytes: bytes.length };
  });
  await updatePhotos(database(), [photo.id], measures);
  return { ...photo, ...measures };
}

/** For photos whose rows are already deleted. */
export async function removePhotoFiles(photos: readonly PhotoFile[]): Promise<void> {
  for (const [index, photo] of photos.entries()) {
    // Removing a file blocks JavaScript, and a job can have thousands.
    if (index % 20 === 19) await pause();
    await originals.run(async () => {
      await files.remove(photo.filePath);
      await files.remove(copiesFolder(photo));
    });
  }
}
