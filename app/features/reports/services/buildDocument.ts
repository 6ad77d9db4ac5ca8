import { database } from '@/database/connection';
import { files } from '@/device/files';
import { isStorageFull } from '@/device/storageFull';
import { chunksOf, sumOf } from '@/domain/collections';
import type { ReportChoice, ReportFormat } from '@/domain/records/report';
import { obstacleTo, type Obstacle } from '@/domain/reports/obstacles';
import { reportCsv } from '@/domain/reports/output/csv';
import { reportHtml } from '@/domain/reports/output/document';
import type { Picture } from '@/domain/reports/output/figures';
import { fitPictures, pictureBudget } from '@/domain/reports/pictureSizes';
import { accept, refuse, type Result } from '@/domain/result';
import { measurePhoto, photoCopy } from '@/features/photos/services/photoCopies';
import { pictureDataUri, readLetterhead } from '@/utils/letterhead';
import { loadReport, type OpenReport } from './loadReport';

export type BuildRefusal =
  Obstacle | { kind: 'canceled' } | { kind: 'unreadablePhotos'; ids: string[]; numbers: string };

export interface Progress {
  done: number;
  total: number;
}

export interface Watch {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Null when the photo's file cannot be read. */
function unlessUnreadable<Value>(work: Promise<Value>): Promise<Value | null> {
  return work.catch((error: unknown) => (isStorageFull(error) ? Promise.reject(error) : null));
}

/** Makes the copies that a report's file will hold. They are cached, so a second call is quick. */
export async function prepareCopies(
  { contents: { photos }, records }: OpenReport,
  format: 'pdf' | 'html',
  { signal, onProgress }: Watch,
) {
  const { logoPath } = records.company;
  const logoBytes = (logoPath && (await files.sizeOf(logoPath))) || 0;
  const otherBytes = logoBytes + sumOf(photos, ({ markup, note }) => JSON.stringify([markup, note]).length);
  const started = new Set<string>();

  return fitPictures(photos, pictureBudget(format, photos.length, otherBytes), async (photo, size) => {
    const measured = signal.aborted ? null : await unlessUnreadable(measurePhoto(photo));
    const path = measured && (await unlessUnreadable(photoCopy(photo, size, signal)));
    if (!signal.aborted) onProgress({ done: started.add(photo.id).size, total: photos.length });
    return {
      id: photo.id,
      made: measured && path ? { ...measured, path } : null,
      bytes: (path && (await files.sizeOf(path))) || 0,
    };
  });
}

async function inlinePictures(copies: Awaited<ReturnType<typeof prepareCopies>>) {
  const pictures = new Map<string, Picture>();
  for (const some of chunksOf(
    copies.flatMap(({ made }) => made ?? []),
    10,
  )) {
    await Promise.all(
      some.map(async ({ id, path, width, height, markup }) =>
        pictures.set(id, { dataUri: await pictureDataUri(path), width, height, markup }),
      ),
    );
  }
  return pictures;
}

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

  const copies = format === 'csv' ? [] : await prepareCopies(begun, format, watch);
  if (format === 'csv' && choice.audience === 'inspector')
    for (const photo of begun.contents.photos)
      if (!watch.signal.aborted) await unlessUnreadable(measurePhoto(photo));

  // Read again: photos have gained their hashes, and one may have been made private meanwhile.
  const report = await loadReport(database(), choice);
  if (!report || watch.signal.aborted) return refuse({ kind: 'canceled' });
  if (obstacleTo(format, report) || report.written.photoIds.join() !== begun.written.photoIds.join())
    return buildDocument(choice, format, watch);
  if (format === 'csv') return accept({ report, content: reportCsv(report.facts, report.wording) });

  const ids = copies.filter(({ made }) => !made).map(({ id }) => id);
  const { numbers } = report.wording.numbered(report.facts.photos.filter(({ id }) => ids.includes(id)));
  if (ids.length > 0) return refuse({ kind: 'unreadablePhotos', ids, numbers });
  const letterhead = await readLetterhead(report.records.company);
  return accept({ report, content: reportHtml(report, letterhead, await inlinePictures(copies)) });
}
