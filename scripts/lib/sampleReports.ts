import { insertRecords } from '@test/records';
import { openSqlJs } from '@test/sqlJsConnection';
import { createDb, type Connection } from '@/database/driver';
import { migrate } from '@/database/migrate';
import type { Day } from '@/domain/calendar';
import { letterheadOf } from '@/domain/print/frame';
import type { Language } from '@/domain/records/language';
import type { ReportChoice } from '@/domain/records/report';
import { reportCsv } from '@/domain/reports/output/csv';
import { reportHtml } from '@/domain/reports/output/document';
import { completeChoice } from '@/features/reports/services/completeChoice';
import { loadReport } from '@/features/reports/services/loadReport';
import { sampleCompany } from '../sample-company';
import { timelineOf } from '../sample-company/timeline';

// Fixed, so that two runs can be compared.
const A_SATURDAY = '2026-10-17';

/** Writes reports of the sample company's main job on its last workday, with the Report Builder's own defaults. */
export async function sampleReports(language: Language, today: Day = A_SATURDAY) {
  const { records, files } = await sampleCompany(today, language);
  const lastWorkday = timelineOf(today, language).day(9);
  const connection = (await openSqlJs()) as Connection;
  await migrate(connection);
  const db = createDb(connection);
  await insertRecords(db, records);

  // The drawn pictures are small and hold no EXIF, so they need no copies.
  const dataUri = (path: string, type: string) =>
    `data:image/${type};base64,${files[path]?.toString('base64')}`;
  const { logoPath } = records.company;
  const letterhead = letterheadOf(records.company, logoPath && dataUri(logoPath, 'png'));
  const pictures = new Map(
    records.photo.map(({ id, filePath, width, height, markup }) => [
      id,
      { dataUri: dataUri(filePath, 'jpeg'), width: Number(width), height: Number(height), markup },
    ]),
  );

  return async (chosen: Partial<ReportChoice>) => {
    const { choice } = await completeChoice(db, { jobId: 'kitchen', ...chosen }, lastWorkday, language);
    const report = await loadReport(db, choice);
    if (!report) throw new Error(`The sample company has no job ${choice.jobId}`);
    return {
      choice,
      report,
      html: reportHtml(report, letterhead, pictures),
      csv: reportCsv(report.facts, report.wording),
    };
  };
}
