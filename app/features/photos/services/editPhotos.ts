import { database, inTransaction } from '@/database/connection';
import { listAreas, updatePhotos } from '@/database/photos';
import { settleArea } from '@/domain/photos/areas';
import type { Photo } from '@/domain/records/photo';

export type PhotoLabels = Partial<Pick<Photo, 'category' | 'favorite' | 'isPrivate' | 'note'>>;

export function labelPhotos(ids: readonly string[], labels: PhotoLabels): Promise<void> {
  return updatePhotos(database(), ids, labels);
}

export function describePhotos(
  jobId: string,
  ids: readonly string[],
  { area, note }: { area: string | null; note?: string },
): Promise<void> {
  return inTransaction(async (db) => {
    // Their own spelling is left out, or a "kitchen" could never be corrected to "Kitchen".
    await updatePhotos(db, ids, { area: null, note });
    if (area) await updatePhotos(db, ids, { area: settleArea(area, await listAreas(db, jobId)) });
  });
}

export function movePhotos(ids: readonly string[], jobId: string): Promise<void> {
  return updatePhotos(database(), ids, { jobId, filedBy: 'hand' });
}
