import type { PhotoFile } from '@/domain/records/photo';
import { idList } from './photos';
import type { Db } from './schema';

/** Deleted photos whose files may still be in storage. */
export function listDeletedPhotos(db: Db): Promise<PhotoFile[]> {
  return db.selectFrom('deletedPhoto').selectAll().execute();
}

export async function forgetDeletedPhotos(db: Db, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('deletedPhoto').where('id', 'in', idList(ids)).execute();
}
