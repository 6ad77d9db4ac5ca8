import { PRINT_PAGE_ENDING } from '@/device/printing.types';
import type { Day } from '@/domain/calendar';
import type { Report, ReportChoice } from '@/domain/records/report';
import { fileNameOf } from '@/domain/reports/output/titles';
import { sampleCompany } from '../sample-company';
import { timelineOf } from '../sample-company/timeline';
import { writeRestorePoint } from './restorePoint';
import { sampleReports } from './sampleReports';

const SENT: [workday: number, time: string, choice: Partial<ReportChoice>][] = [
  [1, '16:40', { audience: 'changeOrder' }],
  [9, '16:45', { audience: 'inspector', template: 'photoLog', jobId: 'water' }],
  [9, '16:50', { audience: 'gc' }],
  [9, '16:55', { audience: 'client', template: 'beforeAfter' }],
  [9, '17:00', { audience: 'client' }],
];

/** The sample company's backup folder, with the reports that it has sent. */
export async function demoBackup(today: Day) {
  const { records, files } = await sampleCompany(today);
  const write = await sampleReports('en', today);
  const report: Report[] = [];

  for (const [workday, time, chosen] of SENT) {
    const { choice, html, report: made } = await write(chosen);
    const id = `sent-${report.length + 1}`;
    const filePath = `reports/${id}/${fileNameOf(made.facts, made.wording)}${PRINT_PAGE_ENDING}`;
    files[filePath] = Buffer.from(html);
    report.push({
      ...choice,
      id,
      filePath,
      format: 'pdf',
      photoIds: made.written.photoIds,
      bodyText: made.body.text,
      changeOrderNumber: made.facts.change?.number ?? null,
      createdAt: timelineOf(today, 'en').at(workday, time),
    });
  }
  return { company: records.company.name, folder: await writeRestorePoint({ ...records, report }, files) };
}
