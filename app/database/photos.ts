import { sql } from 'kysely';
import type { Photo } from '@/domain/records/photo';
import type { Db } from './schema';

/** One parameter however many ids there are, since SQLite limits their number. */
export const idList = (ids: readonly string[]) =>
  sql<string>`(select value from json_each(${JSON.stringify(ids)}))`;

/** Null once the photo is deleted, and while it is pending. */
export async function findPhoto(db: Db, id: string): Promise<Photo | null> {
  const photo = await db.selectFrom('photo').selectAll().where('id', '=', id).executeTakeFirst();
  return photo?.state === 'ready' ? photo : null;
}

export async function hasPhotoRow(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('photo').select('id').where('id', '=', id).execute()).length > 0;
}

export async function insertPhoto(db: Db, photo: Photo): Promise<void> {
  await db
    .insertInto('photo')
    .values({ ...photo, markup: JSON.stringify(photo.markup) })
    .execute();
}

export type PhotoChanges = Partial<Omit<Photo, 'id' | 'filePath' | 'markup'>>;

const updateListed = (db: Db, ids: readonly string[], changes: PhotoChanges) =>
  db.updateTable('photo').set(changes).where('id', 'in', idList(ids));

export async function updatePhotos(db: Db, ids: readonly string[], changes: PhotoChanges): Promise<void> {
  await updateListed(db, ids, changes).execute();
}

/** Gives the number changed. */
export async function updatePhotosNotFiledByHand(
  db: Db,
  ids: readonly string[],
  changes: PhotoChanges,
): Promise<number> {
  const changed = await updateListed(db, ids, changes)
    .where('filedBy', '<>', 'hand')
    .returning('id')
    .execute();
  return changed.length;
}

export async function deletePhotoRows(db: Db, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('photo').where('id', 'in', idList(ids)).execute();
}

/** Every area that the job's photos and notes name. */
export async function listAreas(db: Db, jobId: string): Promise<string[]> {
  const areasOf = (table: 'photo' | 'dailyNote') =>
    db.selectFrom(table).select('area').where('jobId', '=', jobId).where('area', 'is not', null);
  const rows = await areasOf('photo').union(areasOf('dailyNote')).execute();
  return rows.flatMap(({ area }) => area ?? []);
}
