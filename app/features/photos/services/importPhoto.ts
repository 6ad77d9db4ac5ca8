import { getCompany } from '@/database/company';
import { database } from '@/database/connection';
import { insertPhoto } from '@/database/photos';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { pictures } from '@/device/pictures';
import { isStorageFull } from '@/device/storageFull';
import { hasLocation } from '@/domain/fences';
import { pendingPhoto } from '@/domain/photos/newPhoto';
import type { Photo } from '@/domain/records/photo';
import { accept, refuse, type Result } from '@/domain/result';
import { deletePhotos } from './deletePhotos';
import { arrivingPhotoIds, givenUpPhotoIds, markArrived } from './pendingPhotos';
import { copyPath, THUMBNAIL } from './photoCopies';
import { isTooLarge } from './pictureLimits';

interface PhotoImport extends Pick<
  Photo,
  'jobId' | 'takenAt' | 'timeSource' | 'lat' | 'lng' | 'sourceAssetId' | 'filedBy'
> {
  sourceUri: string;
}

export type ImportRefusal = { kind: 'unreadable' } | { kind: 'tooLarge' };

// Wide enough to keep every pixel of a 48-megapixel HEIC.
const AS_JPEG = { longSide: 8192, quality: 0.92, format: 'jpeg' } as const;

const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;

/** Proves that the picture decodes, and gives the step that puts it in storage. */
async function readPicture(
  sourceUri: string,
): Promise<Result<(photo: Photo) => Promise<void>, ImportRefusal>> {
  try {
    if (await isTooLarge(sourceUri)) return refuse({ kind: 'tooLarge' });

    const source = await files.openSource(sourceUri);
    if (!isJpeg(await source.bytes())) {
      const converted = await pictures.resize(sourceUri, AS_JPEG);
      return accept((photo: Photo) => files.moveIn(converted.uri, photo.filePath));
    }
    const thumbnail = await pictures.resize(sourceUri, { ...THUMBNAIL, format: 'jpeg' });
    return accept(async (photo: Photo) => {
      await files.moveIn(thumbnail.uri, copyPath(photo, THUMBNAIL));
      await files.copyIn(sourceUri, photo.filePath);
    });
  } catch (error) {
    if (isStorageFull(error)) throw error;
    return refuse({ kind: 'unreadable' });
  }
}

/** Files a copy of a picture. A JPEG keeps its bytes; any other kind becomes one, so that every device opens it. */
export async function importPhoto({
  sourceUri,
  jobId,
  takenAt,
  timeSource,
  lat,
  lng,
  sourceAssetId,
  filedBy,
}: PhotoImport): Promise<Result<Photo, ImportRefusal>> {
  const picture = await readPicture(sourceUri);
  if (!picture.ok) return picture;

  const db = database();
  const photo = pendingPhoto({
    id: newId(),
    jobId,
    filedBy,
    source: 'sifter',
    sourceAssetId,
    takenAt,
    timeSource,
    timeZone: (await getCompany(db)).timeZone,
    createdAt: Date.now(),
    ...(hasLocation({ lat, lng }) && { lat, lng }),
  });
  arrivingPhotoIds.add(photo.id);
  try {
    await insertPhoto(db, photo);
    await picture.value(photo);
    await markArrived(photo);
  } catch (error) {
    givenUpPhotoIds.add(photo.id);
    await deletePhotos([photo.id]);
    throw error;
  } finally {
    arrivingPhotoIds.delete(photo.id);
  }
  return accept({ ...photo, state: 'ready' });
}
