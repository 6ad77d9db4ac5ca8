import type { Photo, PhotoFile } from '@/domain/records/photo';
import { idList } from './photos';
import type { Db } from './schema';

const selectUnmeasured = (db: Db, state: Photo['state']) =>
  db.selectFrom('photo').selectAll().where('sha256', 'is', null).where('state', '=', state);

export function listPendingPhotos(db: Db): Promise<Photo[]> {
  return selectUnmeasured(db, 'pending').execute();
}

export function findUnmeasuredPhoto(db: Db, exceptIds: readonly string[]): Promise<Photo | undefined> {
  return selectUnmeasured(db, 'ready').where('id', 'not in', idList(exceptIds)).limit(1).executeTakeFirst();
}

/** Deleted photos whose files may still be in storage. */
export function listDeletedPhotos(db: Db): Promise<PhotoFile[]> {
  return db.selectFrom('deletedPhoto').selectAll().execute();
}

export async function forgetDeletedPhotos(db: Db, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('deletedPhoto').where('id', 'in', idList(ids)).execute();
}
