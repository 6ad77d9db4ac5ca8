import { database } from '@/database/connection';
import { listImportedAssets } from '@/database/importedAssets';
import { photoLibrary } from '@/device/photoLibrary';
import type { LibraryPhoto } from '@/device/photoLibrary.types';

/** A camera roll's id can name another photo after a restore on a new phone, so there the time must match too. */
export async function notYetFiled(photos: LibraryPhoto[]): Promise<LibraryPhoto[]> {
  const imported = await listImportedAssets(
    database(),
    photos.map(({ id }) => id),
  );
  return photos.filter(
    (photo) =>
      !imported.some(
        ({ sourceAssetId, takenAt }) =>
          sourceAssetId === photo.id && (takenAt === photo.takenAt || !photoLibrary.isCameraRoll),
      ),
  );
}
