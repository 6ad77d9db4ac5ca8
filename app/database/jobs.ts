import type { Job, JobStatus } from '@/domain/records/job';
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
