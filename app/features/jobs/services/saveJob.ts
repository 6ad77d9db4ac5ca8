import { database, inTransaction } from '@/database/connection';
import { insertJob, updateJob } from '@/database/jobs';
import type { Db } from '@/database/schema';
import { listOpenEntries } from '@/database/timeEntries';
import { newId } from '@/device/ids';
import { FENCE_RADIUS_M, type Point } from '@/domain/fences';
import type { Job } from '@/domain/records/job';
import { accept, refuse, type Result } from '@/domain/result';

type JobDetails = Omit<Job, 'id' | 'createdAt' | 'updatedAt' | 'photoCount' | 'lastActivityAt'>;

export interface CrewOnTheClock {
  kind: 'crewOnTheClock';
  names: string[];
}

export async function createJob(details: JobDetails): Promise<Job> {
  const now = Date.now();
  const job = { ...details, id: newId(), createdAt: now, updatedAt: now, photoCount: 0, lastActivityAt: now };
  await insertJob(database(), job);
  return job;
}

export function createJobAt(name: string, { lat, lng }: Point): Promise<Job> {
  const radiusM = FENCE_RADIUS_M.usual;
  return createJob({
    name,
    lat,
    lng,
    radiusM,
    clientName: null,
    address: null,
    referenceLines: [],
    status: 'active',
  });
}

/** A job can be neither archived nor deleted while this refuses. */
export async function checkNobodyOnTheClock(db: Db, jobId: string): Promise<Result<null, CrewOnTheClock>> {
  const names = (await listOpenEntries(db))
    .filter((entry) => entry.jobId === jobId)
    .map(({ crewName }) => crewName);
  return names.length > 0 ? refuse({ kind: 'crewOnTheClock', names }) : accept(null);
}

export function changeJob(
  jobId: string,
  changes: Partial<JobDetails>,
): Promise<Result<null, CrewOnTheClock>> {
  return inTransaction(async (db) => {
    const allowed = changes.status === 'archived' ? await checkNobodyOnTheClock(db, jobId) : accept(null);
    if (allowed.ok) await updateJob(db, jobId, { ...changes, updatedAt: Date.now() });
    return allowed;
  });
}
