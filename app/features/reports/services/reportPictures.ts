import { files } from '@/device/files';
import { isStorageFull } from '@/device/storageFull';
import { chunksOf, sumOf } from '@/domain/collections';
import type { Picture } from '@/domain/reports/output/figures';
import { fitPictures, pictureBudget } from '@/domain/reports/pictureSizes';
import { copyPath, measurePhoto, photoCopy } from '@/features/photos/services/photoCopies';
import { pictureDataUri } from '@/utils/letterhead';
import type { OpenReport } from './loadReport';

export interface Progress {
  done: number;
  total: number;
}

export interface Watch {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

const COPIES_READ_AT_ONCE = 20;

// Spares Export from asking the disk again about each copy that the builder has just made.
const bytesByPath = new Map<string, number>();

/** Null when the photo's file cannot be read. */
function unlessUnreadable<Value>(work: Promise<Value>): Promise<Value | null> {
  return work.catch((error: unknown) => (isStorageFull(error) ? Promise.reject(error) : null));
}

/** Makes the copies that a report's file will hold. They are cached, so a second call is quick. */
export async function prepareCopies(
  { contents: { photos }, records }: OpenReport,
  format: 'pdf' | 'html',
  { signal, onProgress }: Watch,
) {
  const { logoPath } = records.company;
  const logoBytes = (logoPath && (await files.sizeOf(logoPath))) || 0;
  const otherBytes = logoBytes + sumOf(photos, ({ markup, note }) => JSON.stringify([markup, note]).length);
  const reached = new Set<string>();

  const copies = await fitPictures(
    photos,
    pictureBudget(format, photos.length, otherBytes),
    async (photo, size) => {
      const measured = signal.aborted ? null : await unlessUnreadable(measurePhoto(photo));
      const path = copyPath(photo, size);
      if (measured && !bytesByPath.has(path)) {
        if (!signal.aborted) onProgress({ done: reached.size, total: photos.length });
        const bytes = await unlessUnreadable(photoCopy(photo, size, signal).then(files.sizeOf));
        if (bytes) bytesByPath.set(path, bytes);
      }
      reached.add(photo.id);
      return { photo: measured, size, bytes: bytesByPath.get(path) ?? 0 };
    },
  );
  if (!signal.aborted) onProgress({ done: photos.length, total: photos.length });
  return copies;
}

/** By photo id. A photo that cannot be read has none. */
export async function inlinePictures(
  copies: Awaited<ReturnType<typeof prepareCopies>>,
): Promise<Map<string, Picture>> {
  const pictures = new Map<string, Picture>();
  for (const some of chunksOf(copies, COPIES_READ_AT_ONCE)) {
    await Promise.all(
      some.map(async ({ photo, size }) => {
        if (!photo) return;
        const dataUri = await unlessUnreadable(photoCopy(photo, size).then(pictureDataUri));
        if (dataUri)
          pictures.set(photo.id, { dataUri, width: photo.width, height: photo.height, markup: photo.markup });
      }),
    );
  }
  return pictures;
}

/** An inspector's CSV needs each photo's hash, and no copies. */
export async function hashPhotos(
  { contents: { photos } }: OpenReport,
  { signal, onProgress }: Watch,
): Promise<void> {
  const unhashed = photos.filter(({ sha256 }) => !sha256);
  for (const [done, photo] of unhashed.entries()) {
    if (signal.aborted) return;
    onProgress({ done, total: unhashed.length });
    await unlessUnreadable(measurePhoto(photo));
  }
}
