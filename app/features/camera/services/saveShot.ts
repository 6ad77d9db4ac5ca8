import { database } from '@/database/connection';
import { insertPhoto, type PhotoChanges } from '@/database/photos';
import { files } from '@/device/files';
import { waitingPath } from '@/domain/photos/waitingShot';
import type { Photo } from '@/domain/records/photo';
import { accept, refuse, type Result } from '@/domain/result';
import { deletePhotos } from '@/features/photos/services/deletePhotos';
import { arrivingPhotoIds, givenUpPhotoIds, markArrived } from '@/features/photos/services/pendingPhotos';
import { isOutOfSpace, whenThereIsSpace } from '@/features/photos/services/waitForSpace';

export type ShotRefusal = { kind: 'noSpace' } | { kind: 'failed' };

const unwrittenRows = new Map<string, Photo>();

/** Keeps a shot's filing current while a full disk holds up its row. */
export function changeUnwrittenRows(ids: readonly string[], changes: PhotoChanges): void {
  for (const id of ids) Object.assign(unwrittenRows.get(id) ?? {}, changes);
}

/** Writes the pending row while the camera works, then moves the picture into storage and makes the row ready. */
export async function saveShot(
  photo: Photo,
  pictureUri: Promise<string>,
): Promise<Result<null, ShotRefusal>> {
  const { id, filePath } = photo;
  let storedAt: string | undefined;
  arrivingPhotoIds.add(id);
  unwrittenRows.set(id, { ...photo });

  async function writeRow() {
    const row = unwrittenRows.get(id);
    if (row) await insertPhoto(database(), row);
    unwrittenRows.delete(id);
  }

  async function storePicture(uri: string) {
    const row = unwrittenRows.get(id);
    const path = row ? waitingPath(row) : filePath;
    if (path !== storedAt) await (storedAt ? files.move(storedAt, path) : files.moveIn(uri, path));
    storedAt = path;
  }

  const firstTry = writeRow().catch(() => {});
  try {
    const uri = await pictureUri;
    await whenThereIsSpace([id], async () => {
      // The picture never waits for its row, since a phone that is short of space empties its caches.
      await storePicture(uri).catch(() => {});
      await firstTry;
      await writeRow();
      await storePicture(uri);
      await markArrived(photo);
    });
    return accept(null);
  } catch (error) {
    // With its picture in storage the shot is safe, and upkeep files it.
    if (storedAt) return accept(null);
    await firstTry;
    givenUpPhotoIds.add(id);
    await deletePhotos([id]).catch(() => {});
    return refuse({ kind: (await isOutOfSpace(error)) ? 'noSpace' : 'failed' });
  } finally {
    unwrittenRows.delete(id);
    arrivingPhotoIds.delete(id);
  }
}
