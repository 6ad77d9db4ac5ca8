import { database } from '@/database/connection';
import { deleteReportRow, hasReport } from '@/database/reports';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { Report } from '@/domain/records/report';
import { notNeededForUndo } from '@/features/backup/services/setAside';

// An export leaves its id here while it runs, so that what a kill strands can be found.
const UNFINISHED = 'reports/unfinished';

const running = new Set<string>();

/** Each report has a folder to itself, so that its file can have the name that a reader sees. */
export const reportFolder = (id: string) => `reports/${id}`;

/** For reports whose rows are already deleted. */
export async function removeReportFiles(reports: readonly Pick<Report, 'id' | 'filePath'>[]): Promise<void> {
  for (const { id, filePath } of await notNeededForUndo(reports)) {
    await files.remove(filePath);
    await files.remove(reportFolder(id));
  }
}

export async function deleteReport(report: Pick<Report, 'id' | 'filePath'>): Promise<void> {
  await deleteReportRow(database(), report.id);
  await removeReportFiles([report]);
}

/** Says whether the report had reached History. */
async function closeExport(id: string): Promise<boolean> {
  const isKept = await hasReport(database(), id);
  if (!isKept) await files.remove(reportFolder(id));
  await files.remove(`${UNFINISHED}/${id}`);
  return isKept;
}

/** Runs an export under a new id. Its folder stays only if it adds its row. */
export async function wholeOrNothing<Value>(work: (id: string) => Promise<Value>): Promise<Value> {
  const id = newId();
  running.add(id);
  try {
    await files.write(`${UNFINISHED}/${id}`, id);
    return await work(id);
  } finally {
    await closeExport(id).finally(() => running.delete(id));
  }
}

/** Clears up after exports that the app did not live to finish, and says whether one was lost. */
export async function clearInterruptedExports(): Promise<boolean> {
  const interrupted = (await files.list(UNFINISHED)).filter((id) => !running.has(id));
  return (await Promise.all(interrupted.map(closeExport))).includes(false);
}
