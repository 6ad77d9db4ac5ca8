import { database } from '@/database/connection';
import type { ReportChoice, ReportFormat } from '@/domain/records/report';
import { obstacleTo, type Obstacle } from '@/domain/reports/obstacles';
import { reportCsv } from '@/domain/reports/output/csv';
import { reportHtml } from '@/domain/reports/output/document';
import { accept, refuse, type Result } from '@/domain/result';
import { readLetterhead } from '@/utils/letterhead';
import { loadReport, type OpenReport } from './loadReport';
import { hashPhotos, inlinePictures, prepareCopies, type Watch } from './reportPictures';

export type BuildRefusal =
  Obstacle | { kind: 'canceled' } | { kind: 'unreadablePhotos'; ids: string[]; numbers: string };

/** A report's file as text, made from the records as they are once its photos are ready. */
export async function buildDocument(
  choice: ReportChoice,
  format: ReportFormat,
  watch: Watch,
): Promise<Result<{ report: OpenReport; content: string }, BuildRefusal>> {
  const begun = await loadReport(database(), choice);
  if (!begun) return refuse({ kind: 'canceled' });
  const obstacle = obstacleTo(format, begun);
  if (obstacle) return refuse(obstacle);

  if (format === 'csv' && choice.audience === 'inspector') await hashPhotos(begun, watch);
  const copies = format === 'csv' ? [] : await prepareCopies(begun, format, watch);

  // Read again: photos have gained their hashes, and one may have been made private meanwhile.
  const report = await loadReport(database(), choice);
  if (!report || watch.signal.aborted) return refuse({ kind: 'canceled' });
  if (obstacleTo(format, report) || report.written.photoIds.join() !== begun.written.photoIds.join())
    return buildDocument(choice, format, watch);
  if (format === 'csv') return accept({ report, content: reportCsv(report.facts, report.wording) });

  const pictures = await inlinePictures(copies);
  const unreadable = report.facts.photos.filter(({ id }) => !pictures.has(id));
  const { numbers } = report.wording.numbered(unreadable);
  if (unreadable.length > 0)
    return refuse({ kind: 'unreadablePhotos', ids: unreadable.map(({ id }) => id), numbers });
  return accept({
    report,
    content: reportHtml(report, await readLetterhead(report.records.company), pictures),
  });
}
