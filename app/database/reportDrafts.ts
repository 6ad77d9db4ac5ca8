import { NO_PICKS, type ReportChoice, type ReportDraft } from '@/domain/records/report';
import type { Db } from './schema';

/** An untouched report has an empty draft. */
export async function getDraft(db: Db, choice: ReportChoice): Promise<ReportDraft> {
  const { jobId, template, audience, language, rangeStart, rangeEnd } = choice;
  const key = { jobId, template, audience, language, rangeStart, rangeEnd };
  const draft = await db
    .selectFrom('reportDraft')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirst();
  return draft ?? { ...key, picks: NO_PICKS, textEdit: null, unsentSince: null };
}

export async function putDraft(db: Db, { picks, textEdit, ...draft }: ReportDraft): Promise<void> {
  await db
    .replaceInto('reportDraft')
    .values({ ...draft, picks: JSON.stringify(picks), textEdit: textEdit && JSON.stringify(textEdit) })
    .execute();
}

/** Latest first. */
export function listUnsentDrafts(db: Db, jobId: string, limit: number): Promise<ReportChoice[]> {
  return db
    .selectFrom('reportDraft')
    .select(['jobId', 'template', 'audience', 'language', 'rangeStart', 'rangeEnd'])
    .where('jobId', '=', jobId)
    .where('unsentSince', 'is not', null)
    .orderBy('unsentSince', 'desc')
    .limit(limit)
    .execute();
}
