import { randomUUID } from 'node:crypto';
import { letterheadOf } from '@/domain/print/frame';
import { LANGUAGES } from '@/domain/records/language';
import { NO_PICKS, REPORT_AUDIENCES, REPORT_TEMPLATES } from '@/domain/records/report';
import { composeReport } from '@/domain/reports/compose';
import { reportCsv } from '@/domain/reports/output/csv';
import { reportHtml } from '@/domain/reports/output/document';
import { i18n } from '@/locales/i18n';
import { aCompany, aJob, aNote, aPhoto, at } from './records';

export const DAY = '2027-03-09';
export const ROOF = aJob({ name: 'Mill Lane roof', clientName: 'Nora Quill' });

export const roofPhoto = (time: string, fields = {}) =>
  aPhoto({ jobId: ROOF.id, takenAt: at(time.includes(' ') ? time : `${DAY} ${time}`), ...fields });

export const roofNote = (text: string, fields = {}) => aNote({ jobId: ROOF.id, date: DAY, text, ...fields });

export const roofItem = (text: string, { doneAt = null, ...fields }: Record<string, unknown> = {}) => ({
  id: randomUUID(),
  jobId: ROOF.id,
  text,
  photoId: null,
  done: doneAt !== null,
  doneAt,
  createdAt: at(`${DAY} 08:00`),
  ...fields,
});

export const roofChange = (fields = {}) => ({
  id: randomUUID(),
  jobId: ROOF.id,
  number: 1,
  date: DAY,
  scopeChange: 'Replace three sheets of plywood.',
  reason: 'Too soft to hold nails.',
  addedCostCents: null,
  addedDays: null,
  photoIds: [],
  createdAt: at(`${DAY} 11:00`),
  ...fields,
});

export const aChoice = (fields = {}) => ({
  jobId: ROOF.id,
  template: 'daily',
  audience: 'client',
  language: 'en',
  rangeStart: DAY,
  rangeEnd: DAY,
  ...fields,
});

export const EVERY_KIND = LANGUAGES.flatMap((language) =>
  REPORT_TEMPLATES.flatMap((template) =>
    REPORT_AUDIENCES.map((audience) => ({ language, template, audience })),
  ),
);

/** A report of the roof job, made from these records with no database. */
export function aReport(given = {}, { picks = {}, textEdit = null, ...choice } = {}) {
  const empty = { photos: [], notes: [], punchItems: [], changeOrders: [], workedTime: [], entries: [] };
  const records = { company: aCompany(), job: ROOF, ...empty, ...given };
  const draft = { ...aChoice(choice), picks: { ...NO_PICKS, ...picks }, textEdit, unsentSince: null };
  const report = composeReport(draft, records, i18n.getFixedT(draft.language, 'translation', 'reportText'));
  const pictures = new Map(
    records.photos.map(({ id, markup, width, height }) => [
      id,
      { dataUri: `data:,${id}`, width: width ?? 4, height: height ?? 3, markup },
    ]),
  );
  return {
    ...report,
    text: report.body.text,
    html: () => reportHtml(report, letterheadOf(records.company, null), pictures),
    csv: () => reportCsv(report.facts, report.wording),
  };
}
