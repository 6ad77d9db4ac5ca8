import { create } from 'zustand';
import { database } from '@/database/connection';
import { insertPhoto, type PhotoChanges } from '@/database/photos';
import { files } from '@/device/files';
import { isStorageFull } from '@/device/storageFull';
import { pause } from '@/domain/pause';
import type { Photo } from '@/domain/records/photo';
import { accept, refuse, type Result } from '@/domain/result';
import { deletePhotos } from '@/features/photos/services/deletePhotos';
import { arrivingPhotoIds, markArrived } from '@/features/photos/services/pendingPhotos';
import { isStored } from '@/features/photos/services/photoCopies';

export type ShotRefusal = { kind: 'noSpace' } | { kind: 'failed' };

const ROOM_FOR_A_SHOT_BYTES = 20_000_000;
const RETRY_MS = 1000;

/** How many shots were taken but found the disk full. They keep trying. */
export const useShotsWaitingForSpace = create(() => 0);

const unwrittenRows = new Map<string, Photo>();

/** Keeps a shot's filing current while a full disk holds up its row. */
export function changeUnwrittenRows(ids: readonly string[], changes: PhotoChanges): void {
  for (const id of ids) Object.assign(unwrittenRows.get(id) ?? {}, changes);
}

// The camera words a full disk like any other failure.
const isOutOfSpace = async (error: unknown) =>
  isStorageFull(error) || (await files.freeBytes()) < ROOM_FOR_A_SHOT_BYTES;

async function whenThereIsSpace(write: () => Promise<void>): Promise<void> {
  const fits = () =>
    write().then(
      () => true,
      async (error) => ((await isOutOfSpace(error)) ? false : Promise.reject(error)),
    );
  if (await fits()) return;
  useShotsWaitingForSpace.setState((count) => count + 1);
  try {
    do await pause(RETRY_MS);
    while (!(await fits()));
  } finally {
    useShotsWaitingForSpace.setState((count) => count - 1);
  }
}

/** Writes the pending row while the camera works, then moves the picture into storage and makes the row ready. */
export async function saveShot(
  photo: Photo,
  pictureUri: Promise<string>,
): Promise<Result<null, ShotRefusal>> {
  const { id, filePath } = photo;
  arrivingPhotoIds.add(id);
  unwrittenRows.set(id, { ...photo });

  async function writeRow() {
    const row = unwrittenRows.get(id);
    if (row) await insertPhoto(database(), row);
    unwrittenRows.delete(id);
  }

  const firstTry = writeRow().catch(() => {});
  try {
    const uri = await pictureUri.finally(() => firstTry);
    await whenThereIsSpace(async () => {
      await writeRow();
      if (!(await isStored(filePath))) await files.moveIn(uri, filePath);
      await markArrived(photo);
    });
    return accept(null);
  } catch (error) {
    // With its picture in storage the shot is safe, and upkeep makes it ready.
    if (await isStored(filePath)) return accept(null);
    await deletePhotos([id]).catch(() => {});
    return refuse({ kind: (await isOutOfSpace(error)) ? 'noSpace' : 'failed' });
  } finally {
    unwrittenRows.delete(id);
    arrivingPhotoIds.delete(id);
  }
}
