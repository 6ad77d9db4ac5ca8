import type { Db } from './schema';

export function listPhotosToSave(db: Db, jobId: string) {
  return db
    .selectFrom('photo')
    .select(['filePath', 'takenAt', 'timeZone', 'category', 'area', 'note', 'isPrivate'])
    .where('jobId', '=', jobId)
    .where('state', '=', 'ready')
    .orderBy('takenOn')
    .orderBy('takenAt')
    .execute();
}
