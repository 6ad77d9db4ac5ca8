import type { Day, DayRange } from '@/domain/calendar';
import type { Photo } from '@/domain/records/photo';
import { findClockInDays } from './entryDays';
import { idList } from './photos';
import type { Db } from './schema';

const photosOf = (db: Db, jobId: string) =>
  db.selectFrom('photo').where('jobId', '=', jobId).where('state', '=', 'ready');

/** Those of the photos that are still the job's, in time order. */
export async function listPhotosWithIds(db: Db, jobId: string, ids: readonly string[]): Promise<Photo[]> {
  const photos = await db
    .selectFrom('photo')
    .selectAll()
    .where('id', 'in', idList(ids))
    .orderBy('takenAt')
    .execute();
  return photos.filter((photo) => photo.jobId === jobId && photo.state === 'ready');
}

export function listPhotosInRange(db: Db, jobId: string, { start, end }: DayRange): Promise<Photo[]> {
  return photosOf(db, jobId)
    .selectAll()
    .where((where) => where.between('takenOn', start, end))
    .execute();
}

/** Newest first. */
export function listShowablePhotos(db: Db, jobId: string, limit: number): Promise<Photo[]> {
  return photosOf(db, jobId)
    .selectAll()
    .where('isPrivate', '=', false)
    .orderBy('takenOn', 'desc')
    .orderBy('takenAt', 'desc')
    .limit(limit)
    .execute();
}

/** From the job's first photo, note or shift to its last. Null when it has none. */
export async function findRecordedDays(db: Db, jobId: string): Promise<DayRange | null> {
  const days: Day[] = Object.values((await findClockInDays(db, { jobId })) ?? {});
  for (const order of ['asc', 'desc'] as const) {
    const { photo, note } = await db
      .selectNoFrom([
        photosOf(db, jobId).select('takenOn').orderBy('takenOn', order).limit(1).as('photo'),
        db
          .selectFrom('dailyNote')
          .select('date')
          .where('jobId', '=', jobId)
          .orderBy('date', order)
          .limit(1)
          .as('note'),
      ])
      .executeTakeFirstOrThrow();
    days.push(...[photo, note].filter((day) => day !== null));
  }
  const [start, end] = [days.sort()[0], days.at(-1)];
  return start && end ? { start, end } : null;
}
