import { sql } from 'kysely';
import { NO_PICKS, type ReportChoice, type ReportDraft } from '@/domain/records/report';
import type { Db } from './schema';

/**
 * Text belongs to the exact choice. Unticks and pairs are the latest for its job, template and audience,
 * so that another language or range does not bring back what the user left out.
 */
export async function getDraft(db: Db, choice: ReportChoice): Promise<ReportDraft> {
  const { jobId, template, audience, language, rangeStart, rangeEnd } = choice;
  const key = { jobId, template, audience, language, rangeStart, rangeEnd };
  const draft = await db
    .selectFrom('reportDraft')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirst();
  const latest = await db
    .selectFrom('reportDraft')
    .select('picks')
    .where((where) => where.and({ jobId, template, audience }))
    .orderBy(sql`rowid`, 'desc')
    .limit(1)
    .executeTakeFirst();
  const picks = { ...(latest?.picks ?? NO_PICKS), changeOrderId: draft?.picks.changeOrderId ?? null };
  return { ...key, textEdit: null, unsentSince: null, ...draft, picks };
}

/** Replacing gives the row a new rowid, which marks it as the latest. */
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
