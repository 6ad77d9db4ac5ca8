import { inTransaction } from '@/database/connection';
import { countJobRecords, deleteJobRecords } from '@/database/jobs';
import { accept } from '@/domain/result';
import { noteJobDeleted } from '@/features/backup/services/notableChanges';
import { removeReportFiles } from '@/features/reports/services/reportFiles';
import { hoursLostWithJob } from '@/features/timesheet/services/hoursLost';
import { checkNobodyOnTheClock } from './saveJob';

/** What would go with the job. */
export function previewJobDelete(jobId: string) {
  return inTransaction(async (db) => {
    const allowed = await checkNobodyOnTheClock(db, jobId);
    if (!allowed.ok) return allowed;
    return accept({ counts: await countJobRecords(db, jobId), hours: await hoursLostWithJob(db, jobId) });
  });
}

/** The photos' files follow by way of photo upkeep, since thousands take a while. */
export async function deleteJob(jobId: string) {
  await noteJobDeleted();
  const deleted = await inTransaction(async (db) => {
    const allowed = await checkNobodyOnTheClock(db, jobId);
    return allowed.ok ? accept(await deleteJobRecords(db, jobId)) : allowed;
  });
  if (deleted.ok) await removeReportFiles(deleted.value);
  return deleted;
}
