import type { Day } from '@/domain/calendar';
import type { Db } from './schema';
import { selectEntries } from './timeEntries';

const THUMBNAILS_PER_ROW = 4;

const readyPhotos = (db: Db, jobId: string | undefined) =>
  db.selectFrom('photo').where((where) => where.and({ jobId, state: 'ready' }));

/** How far back each kind of record has to go to give this many. Null for a kind with no more than that. */
export function findLogDepth(db: Db, jobId: string | undefined, count: number) {
  const notes = db.selectFrom('dailyNote').where((where) => where.and({ jobId }));
  const entries = db
    .selectFrom('timeEntry')
    .where((where) => where.and({ jobId }))
    .where('voidedAt', 'is', null);
  return db
    .selectNoFrom([
      readyPhotos(db, jobId)
        .select('takenOn')
        .orderBy('takenOn', 'desc')
        .limit(1)
        .offset(count * THUMBNAILS_PER_ROW)
        .as('photoDay'),
      notes.select('date').orderBy('date', 'desc').limit(1).offset(count).as('noteDay'),
      entries.select('clockIn').orderBy('clockIn', 'desc').limit(1).offset(count).as('clockIn'),
    ])
    .executeTakeFirstOrThrow();
}

/** The latest few photos of each job's day, each with that day's total. */
export function listLogPhotos(db: Db, jobId: string | undefined, since: Day) {
  const ranked = readyPhotos(db, jobId)
    .where('takenOn', '>=', since)
    .select([
      'id',
      'jobId',
      'takenOn',
      'takenAt',
      'timeZone',
      'category',
      'filePath',
      'markup',
      'width',
      'height',
    ])
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .over((day) => day.partitionBy(['takenOn', 'jobId']))
        .as('total'),
      fn
        .agg<number>('row_number')
        .over((day) => day.partitionBy(['takenOn', 'jobId']).orderBy('takenAt', 'desc'))
        .as('place'),
    ]);
  return db
    .selectFrom(ranked.as('ranked'))
    .selectAll('ranked')
    .select(({ selectFrom }) =>
      selectFrom('job')
        .select('name')
        .whereRef('job.id', '=', 'ranked.jobId')
        .$asScalar()
        .$notNull()
        .as('jobName'),
    )
    .where('place', '<=', THUMBNAILS_PER_ROW)
    .orderBy('place')
    .execute();
}

export function listLogNotes(db: Db, jobId: string | undefined, since: Day) {
  return db
    .selectFrom('dailyNote')
    .where((where) => where.and({ jobId }))
    .where('date', '>=', since)
    .innerJoin('job', 'job.id', 'dailyNote.jobId')
    .selectAll('dailyNote')
    .select('job.name as jobName')
    .orderBy('dailyNote.createdAt')
    .execute();
}

export function listLogEntries(db: Db, jobId: string | undefined, since: number) {
  return selectEntries(db, (where) =>
    where.and([
      where('timeEntry.clockIn', '>=', since),
      where('timeEntry.voidedAt', 'is', null),
      where.and({ 'timeEntry.jobId': jobId }),
    ]),
  );
}
