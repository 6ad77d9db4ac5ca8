import { sql } from 'kysely';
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

/** Both counts look only at what is newer than the instant. */
export async function countAddedSince(db: Db, instant: number) {
  const lastOlder = await db
    .selectFrom('photo')
    .select(sql<number>`rowid`.as('position'))
    .where('createdAt', '<=', instant)
    .orderBy(sql`rowid`, 'desc')
    .limit(1)
    .executeTakeFirst();
  const count = db.fn.countAll<number>().as('count');
  const photos = db
    .selectFrom('photo')
    .select(count)
    .where(sql`rowid`, '>', lastOlder?.position ?? 0);
  const entries = db.selectFrom('timeEntry').select(count).where('clockIn', '>', instant);
  return [
    { table: 'photo', ...(await photos.executeTakeFirstOrThrow()) },
    { table: 'timeEntry', ...(await entries.executeTakeFirstOrThrow()) },
  ] as const;
}

export async function hasJobs(db: Db): Promise<boolean> {
  return (await db.selectFrom('job').select('id').limit(1).execute()).length > 0;
}
