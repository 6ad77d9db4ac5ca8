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
