import { database } from '@/database/connection';
import { findPhoto, updatePhotos } from '@/database/photos';
import type { PhotoFile } from '@/domain/records/photo';
import { removePhotoFiles } from './photoCopies';

/** Pending photos that this run of the app is still bringing in. Any other was cut off by a kill. */
export const arrivingPhotoIds = new Set<string>();

/** Photos that the user knows weren't saved. A full disk can keep their rows from going. */
export const givenUpPhotoIds = new Set<string>();

/** The last step of a shot or an import, once its file is in storage. */
export async function markArrived(photo: PhotoFile): Promise<void> {
  await updatePhotos(database(), [photo.id], { state: 'ready' });
  // Its job may have been deleted while the file was on its way.
  if (!(await findPhoto(database(), photo.id))) await removePhotoFiles([photo]);
}
