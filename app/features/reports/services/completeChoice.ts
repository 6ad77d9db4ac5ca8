import { getCompany } from '@/database/company';
import { listChangeOrders, listPunchItems } from '@/database/jobNotes';
import { findLastLanguage } from '@/database/reports';
import { findRecordedDays } from '@/database/reportSources';
import type { Db } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import type { Language } from '@/domain/records/language';
import type { ReportChoice } from '@/domain/records/report';
import { dayOf } from '@/domain/timeZone';

type PartialChoice = Pick<ReportChoice, 'jobId'> & Partial<ReportChoice>;

/**
 * Fills in what the user has not chosen: a daily report is today's, or its change order's day; the
 * others cover the whole job; and each reader keeps the language they last got.
 */
export async function completeChoice(db: Db, chosen: PartialChoice, today: Day, appLanguage: Language) {
  const { jobId, template = 'daily', audience = 'client' } = chosen;
  const recorded = await findRecordedDays(db, jobId);
  const [firstItem] = await listPunchItems(db, jobId);
  const firstListed = firstItem && dayOf(firstItem.createdAt, (await getCompany(db)).timeZone);
  const days = [today, recorded?.start, recorded?.end, firstListed].flatMap((day) => day ?? []).sort();
  const wholeJob = { start: days[0] ?? today, end: days.at(-1) ?? today };

  const day = (audience === 'changeOrder' && (await listChangeOrders(db, jobId)).at(-1)?.date) || today;
  const range = template === 'daily' ? { start: day, end: day } : wholeJob;
  const choice: ReportChoice = {
    jobId,
    template,
    audience,
    language: chosen.language ?? (await findLastLanguage(db, jobId, audience)) ?? appLanguage,
    rangeStart: chosen.rangeStart ?? range.start,
    rangeEnd: chosen.rangeEnd ?? range.end,
  };
  return { choice, wholeJob, lastRecordedDay: recorded?.end ?? null };
}
