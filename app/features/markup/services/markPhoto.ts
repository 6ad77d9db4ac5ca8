import { inTransaction } from '@/database/connection';
import { updateMarkup } from '@/database/markup';
import { findPhoto } from '@/database/photos';
import type { Db } from '@/database/schema';
import type { MarkupShape } from '@/domain/records/markup';
import type { Photo, PhotoMeasures } from '@/domain/records/photo';
import { isStored, measurePhoto } from '@/features/photos/services/photoCopies';

export type MeasuredPhoto = Photo & PhotoMeasures;

/** Marks need the picture's proportions, which a fresh shot does not have yet. Null once the photo is deleted. */
export async function findPhotoToMark(db: Db, photoId: string): Promise<MeasuredPhoto | 'unreadable' | null> {
  const photo = await findPhoto(db, photoId);
  if (!photo) return null;
  if (!(await isStored(photo.filePath))) return 'unreadable';
  return measurePhoto(photo).catch(() => 'unreadable' as const);
}

export function saveMarkup(photoId: string, shapes: readonly MarkupShape[]): Promise<void> {
  return inTransaction((db) => updateMarkup(db, photoId, shapes));
}
