import type { Language } from '@/domain/records/language';
import type { Report, ReportAudience, ReportFormat, ReportTemplate } from '@/domain/records/report';
import { idList } from './photos';
import type { Db } from './schema';

export type ListedReport = Omit<Report, 'photoIds' | 'bodyText'> & { jobName: string };

/** What one word of a search could mean. A report must match one meaning of every word. */
interface WordMeanings {
  jobIds: string[];
  templates: ReportTemplate[];
  audiences: ReportAudience[];
  formats: ReportFormat[];
}

/** Newest first. */
export function listReports(
  db: Db,
  jobId: string | null,
  words: WordMeanings[],
  limit: number,
): Promise<ListedReport[]> {
  return db
    .selectFrom('report')
    .select(['id', 'jobId', 'template', 'audience', 'language', 'rangeStart', 'rangeEnd'])
    .select(['changeOrderNumber', 'format', 'filePath', 'createdAt'])
    .select((row) =>
      row
        .selectFrom('job')
        .select('name')
        .whereRef('job.id', '=', 'report.jobId')
        .$asScalar()
        .$notNull()
        .as('jobName'),
    )
    .where((where) =>
      where.and([
        where.and(jobId ? { jobId } : {}),
        ...words.map(({ jobIds, templates, audiences, formats }) =>
          where.or([
            where('jobId', 'in', idList(jobIds)),
            where('template', 'in', templates),
            where('audience', 'in', audiences),
            where('format', 'in', formats),
          ]),
        ),
      ]),
    )
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export function listJobNames(db: Db) {
  return db.selectFrom('job').select(['id', 'name', 'clientName']).execute();
}

export async function hasReport(db: Db, id: string): Promise<boolean> {
  return Boolean(await db.selectFrom('report').select('id').where('id', '=', id).executeTakeFirst());
}

export async function findLastLanguage(
  db: Db,
  jobId: string,
  audience: ReportAudience,
): Promise<Language | null> {
  const last = await db
    .selectFrom('report')
    .select('language')
    .where((where) => where.and({ jobId, audience }))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.language ?? null;
}

export async function insertReport(db: Db, report: Report): Promise<void> {
  await db
    .insertInto('report')
    .values({ ...report, photoIds: JSON.stringify(report.photoIds) })
    .execute();
}

export async function deleteReportRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('report').where('id', '=', id).execute();
}
