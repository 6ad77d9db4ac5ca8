import type { Job, JobSite, JobStatus } from '@/domain/records/job';
import type { Db } from './schema';

/** Null once the job is deleted. */
export async function findJob(db: Db, id: string): Promise<Job | null> {
  return (await db.selectFrom('job').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

/** Latest activity first. */
export function listJobs(db: Db, status: JobStatus): Promise<Job[]> {
  return db
    .selectFrom('job')
    .selectAll()
    .where('status', '=', status)
    .orderBy('lastActivityAt', 'desc')
    .execute();
}

/** The live fences, latest activity first. */
export function listJobSites(db: Db): Promise<JobSite[]> {
  return db
    .selectFrom('job')
    .select(['id', 'name', 'lat', 'lng', 'radiusM'])
    .where('status', '=', 'active')
    .orderBy('lastActivityAt', 'desc')
    .execute();
}

export async function insertJob(db: Db, job: Job): Promise<void> {
  await db
    .insertInto('job')
    .values({ ...job, referenceLines: JSON.stringify(job.referenceLines) })
    .execute();
}

export async function updateJob(
  db: Db,
  id: string,
  { referenceLines, ...changes }: Partial<Job>,
): Promise<void> {
  await db
    .updateTable('job')
    .set({ ...changes, referenceLines: referenceLines && JSON.stringify(referenceLines) })
    .where('id', '=', id)
    .execute();
}

/** Active jobs and then archived ones, latest activity first. A null limit gives them all. */
export function listJobsByActivity(db: Db, limit: number | null): Promise<Job[]> {
  return db
    .selectFrom('job')
    .selectAll()
    .orderBy('status')
    .orderBy('lastActivityAt', 'desc')
    .limit(limit ?? -1)
    .execute();
}

export function countJobRecords(db: Db, jobId: string) {
  const count = (table: 'photo' | 'timeEntry' | 'dailyNote' | 'punchItem' | 'changeOrder' | 'report') =>
    db
      .selectFrom(table)
      .select(db.fn.countAll<number>().as('count'))
      .where('jobId', '=', jobId)
      .$asScalar()
      .$notNull();
  return db
    .selectNoFrom([
      count('photo').as('photos'),
      count('timeEntry').as('entries'),
      count('dailyNote').as('notes'),
      count('punchItem').as('punchItems'),
      count('changeOrder').as('changeOrders'),
      count('report').as('reports'),
    ])
    .executeTakeFirstOrThrow();
}

/** Deletes the job with all that is filed under it, and gives the reports whose files can now go. */
export async function deleteJobRecords(db: Db, jobId: string) {
  const reports = await db
    .deleteFrom('report')
    .where('jobId', '=', jobId)
    .returning(['id', 'filePath'])
    .execute();
  await db.deleteFrom('job').where('id', '=', jobId).execute();
  return reports;
}
