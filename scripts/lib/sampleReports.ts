import { insertRecords } from '@test/records';
import { openSqlJs } from '@test/sqlJsConnection';
import { createDb, type Connection } from '@/database/driver';
import { migrate } from '@/database/migrate';
import { letterheadOf } from '@/domain/print/frame';
import type { Language } from '@/domain/records/language';
import type { ReportChoice } from '@/domain/records/report';
import { reportCsv } from '@/domain/reports/output/csv';
import { reportHtml } from '@/domain/reports/output/document';
import { completeChoice } from '@/features/reports/services/completeChoice';
import { loadReport } from '@/features/reports/services/loadReport';
import { sampleCompany } from '../sample-company';

// Fixed, so that two runs can be compared. The reports are made on the story's last workday.
const [LAST_WORKDAY, DAY_AFTER] = ['2026-10-16', '2026-10-17'];

/** Writes reports of the sample company's main job, on the Report Builder's own defaults. */
export async function sampleReports(language: Language) {
  const { records, files } = await sampleCompany(DAY_AFTER, language);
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
    const { choice } = await completeChoice(db, { jobId: 'kitchen', ...chosen }, LAST_WORKDAY, language);
    const report = await loadReport(db, choice);
    if (!report) throw new Error(`The sample company has no job ${choice.jobId}`);
    return {
      text: report.body.text,
      html: reportHtml(report, letterhead, pictures),
      csv: reportCsv(report.facts, report.wording),
    };
  };
}
