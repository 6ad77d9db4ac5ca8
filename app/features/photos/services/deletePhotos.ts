import { database } from '@/database/connection';
import { deletePhotoRows } from '@/database/photos';
import { forgetDeletedPhotos, listDeletedPhotos } from '@/database/photoUpkeep';
import { createLock } from '@/domain/lock';
import { notNeededForUndo } from '@/features/backup/services/setAside';
import { removePhotoFiles } from './photoCopies';

const clearing = createLock();

/** Once it resolves, no earlier delete is still removing files. */
export function clearDeletedPhotos(): Promise<void> {
  return clearing.run(async () => {
    const db = database();
    const deleted = await listDeletedPhotos(db);
    if (deleted.length === 0) return;
    await removePhotoFiles(await notNeededForUndo(deleted));
    await forgetDeletedPhotos(
      db,
      deleted.map(({ id }) => id),
    );
  });
}

/** The rows go first, so that none is ever left without its file. */
export async function deletePhotos(ids: readonly string[]): Promise<void> {
  await deletePhotoRows(database(), ids);
  // For the user the photos are gone. Upkeep comes back for any file that would not go now.
  await clearDeletedPhotos().catch(() => {});
}
