import { getCompany } from '@/database/company';
import { listEntriesAround } from '@/database/entryDays';
import { listChangeOrders, listNotes, listPunchItems } from '@/database/jobNotes';
import { findJob } from '@/database/jobs';
import { getDraft } from '@/database/reportDrafts';
import { listPhotosInRange, listPhotosWithIds } from '@/database/reportSources';
import type { Db } from '@/database/schema';
import { rangeOf, type ReportChoice, type ReportDraft } from '@/domain/records/report';
import { composeReport } from '@/domain/reports/compose';
import type { ReportRecords } from '@/domain/reports/contents';
import { listWorkedTime } from '@/features/timesheet/services/workedTime';
import { i18n } from '@/locales/i18n';

/** Null once the job is deleted. */
export async function loadRecords(db: Db, choice: ReportChoice): Promise<ReportRecords | null> {
  const { jobId, audience } = choice;
  const range = rangeOf(choice);
  const job = await findJob(db, jobId);
  if (!job) return null;

  const [punchItems, changeOrders] = [await listPunchItems(db, jobId), await listChangeOrders(db, jobId)];
  const attached = await listPhotosWithIds(db, jobId, [
    ...punchItems.flatMap(({ photoId }) => photoId ?? []),
    ...changeOrders.flatMap(({ photoIds }) => photoIds),
  ]);
  const photos = new Map(
    [...(await listPhotosInRange(db, jobId, range)), ...attached].map((photo) => [photo.id, photo]),
  );
  return {
    company: await getCompany(db),
    job,
    photos: [...photos.values()].sort((a, b) => a.takenAt - b.takenAt),
    notes: await listNotes(db, jobId, range),
    punchItems,
    changeOrders,
    workedTime: audience === 'gc' ? await listWorkedTime(db, range, jobId) : [],
    entries: audience === 'gc' ? await listEntriesAround(db, range, { jobId }) : [],
  };
}

export function reportFrom(records: ReportRecords, draft: ReportDraft) {
  const say = i18n.getFixedT(draft.language, 'translation', 'reportText');
  return { records, draft, ...composeReport(draft, records, say) };
}

export type OpenReport = ReturnType<typeof reportFrom>;

/** The report as it stands now. Null once the job is deleted. */
export async function loadReport(db: Db, choice: ReportChoice): Promise<OpenReport | null> {
  const records = await loadRecords(db, choice);
  return records && reportFrom(records, await getDraft(db, choice));
}
