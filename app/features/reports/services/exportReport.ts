import { inTransaction } from '@/database/connection';
import { getDraft, putDraft } from '@/database/reportDrafts';
import { insertReport } from '@/database/reports';
import { files } from '@/device/files';
import { printing } from '@/device/printing';
import type { ReportChoice, ReportFormat } from '@/domain/records/report';
import { fileNameOf } from '@/domain/reports/output/titles';
import { accept, refuse, type Result } from '@/domain/result';
import { buildDocument, type BuildRefusal } from './buildDocument';
import { reportFolder, wholeOrNothing } from './reportFiles';
import type { Watch } from './reportPictures';

async function saveFile(
  content: string,
  pathWithoutExtension: string,
  format: ReportFormat,
): Promise<string> {
  if (format === 'pdf') return printing.savePdf(content, pathWithoutExtension);
  const path = `${pathWithoutExtension}.${format}`;
  await files.write(path, content);
  return path;
}

/** Writes the report's file and adds it to History, or leaves no trace. Gives the file's path. */
export function exportReport(
  choice: ReportChoice,
  format: ReportFormat,
  watch: Watch,
): Promise<Result<string, BuildRefusal>> {
  return wholeOrNothing(async (id) => {
    const built = await buildDocument(choice, format, watch);
    if (!built.ok) return built;
    const { facts, wording, body, written } = built.value.report;
    const filePath = await saveFile(
      built.value.content,
      `${reportFolder(id)}/${fileNameOf(facts, wording)}`,
      format,
    );
    if (watch.signal.aborted) return refuse({ kind: 'canceled' });

    await inTransaction(async (db) => {
      const { picks, textEdit, unsentSince, ...key } = await getDraft(db, choice);
      if (unsentSince !== null) await putDraft(db, { ...key, picks, textEdit, unsentSince: null });
      await insertReport(db, {
        ...key,
        id,
        format,
        filePath,
        photoIds: written.photoIds,
        bodyText: body.text,
        changeOrderNumber: facts.change?.number ?? null,
        createdAt: Date.now(),
      });
    });
    return accept(filePath);
  });
}
