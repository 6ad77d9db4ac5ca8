import { database } from '@/database/connection';
import { deletePhotoRows, findPhoto, updatePhotos } from '@/database/photos';
import { listPendingPhotos } from '@/database/photoUpkeep';
import type { Photo, PhotoFile } from '@/domain/records/photo';
import { isStored, removePhotoFiles } from './photoCopies';

/** Pending photos that this run of the app is still bringing in. Any other was cut off by a kill. */
export const arrivingPhotoIds = new Set<string>();

/** The last step of a shot or an import, once its file is in storage. */
export async function markArrived(photo: PhotoFile): Promise<void> {
  await updatePhotos(database(), [photo.id], { state: 'ready' });
  // Its job may have been deleted while the file was on its way.
  if (!(await findPhoto(database(), photo.id))) await removePhotoFiles([photo]);
}

/** Files each interrupted photo whose picture reached storage, and gives back those that had none. */
export async function finishInterruptedPhotos(): Promise<Photo[]> {
  const db = database();
  const interrupted = (await listPendingPhotos(db)).filter(({ id }) => !arrivingPhotoIds.has(id));
  const empty: Photo[] = [];
  for (const photo of interrupted) {
    if (await isStored(photo.filePath)) await updatePhotos(db, [photo.id], { state: 'ready' });
    else empty.push(photo);
  }
  if (empty.length > 0)
    await deletePhotoRows(
      db,
      empty.map(({ id }) => id),
    );
  return empty;
}
