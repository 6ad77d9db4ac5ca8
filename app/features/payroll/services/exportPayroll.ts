import { getCompany } from '@/database/company';
import { database, inTransaction } from '@/database/connection';
import { listCorrections } from '@/database/corrections';
import { addExport } from '@/database/payrollExports';
import { getPayrollState, updatePayrollState } from '@/database/payrollSetup';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { printing } from '@/device/printing';
import type { Day } from '@/domain/calendar';
import { createLock } from '@/domain/lock';
import { asExported } from '@/domain/payroll/differences';
import { providerFile, type TextFile } from '@/domain/payroll/providerFiles';
import { fileStem, payrollCsv, totalsCsv } from '@/domain/payroll/spreadsheets';
import { timecardDocument } from '@/domain/payroll/timecardDocument';
import { timecardsOf } from '@/domain/payroll/timecards';
import type { Language } from '@/domain/records/language';
import type { PayrollExport, PayrollFormat } from '@/domain/records/pay';
import { accept, refuse, type Result } from '@/domain/result';
import { i18n } from '@/locales/i18n';
import { readLetterhead } from '@/utils/letterhead';
import { planExport, type ExportPlan } from './exportPlan';

function textFileOf({ format, sheet, setup, included }: ExportPlan): TextFile {
  if (setup) return providerFile({ ...sheet, people: included }, setup);
  return format === 'totals'
    ? { name: `${fileStem('payroll-totals', sheet.period)}.csv`, text: totalsCsv(sheet) }
    : { name: `${fileStem('payroll', sheet.period)}.csv`, text: payrollCsv(sheet) };
}

async function saveTimecards({ sheet, placed }: ExportPlan, folder: string): Promise<string> {
  const corrections = await listCorrections(database(), [...new Set(placed.map(({ entry }) => entry.id))]);
  const letterhead = await readLetterhead(await getCompany(database()));
  const facts = { sheet, cards: timecardsOf(sheet, placed), corrections, letterhead };
  const html = timecardDocument(facts, i18n.language as Language, i18n.t);
  return printing.savePdf(html, `${folder}/${fileStem('timecards', sheet.period)}`);
}

async function saveFile(plan: ExportPlan, folder: string): Promise<string> {
  if (plan.format === 'timecards') return saveTimecards(plan, folder);
  const { name, text } = textFileOf(plan);
  await files.write(`${folder}/${name}`, text);
  return `${folder}/${name}`;
}

/** The row is written last, so an export that was cut short is never listed. The next one clears its file. */
async function keep(plan: ExportPlan): Promise<PayrollExport> {
  const { format, sheet, included } = plan;
  const id = newId();
  // A folder each, since ADP wants the same file name every time.
  const folder = `payroll/${id}`;
  const { unfinishedFolder } = await getPayrollState(database());
  if (unfinishedFolder) await files.remove(unfinishedFolder);
  await updatePayrollState(database(), { unfinishedFolder: folder });
  try {
    const made: PayrollExport = {
      id,
      format,
      periodStart: sheet.period.start,
      periodEnd: sheet.period.end,
      filePath: await saveFile(plan, folder),
      exportedPeople: sheet.people.map((person) => asExported(person, included.includes(person))),
      createdAt: Date.now(),
    };
    await inTransaction(async (db) => {
      await addExport(db, made);
      const settled = { rulesChosen: true, rulesConfirmed: true };
      await updatePayrollState(db, { ...settled, lastFormat: format, unfinishedFolder: null });
    });
    return made;
  } catch (error) {
    await files.remove(folder);
    throw error;
  }
}

const oneAtATime = createLock();

/** Writes and keeps the file for the pay period around this day. */
export function exportPayroll(
  day: Day,
  format: PayrollFormat,
): Promise<Result<PayrollExport, { kind: 'lacksCodes' | 'needsReview' | 'nothingToExport' }>> {
  return oneAtATime.run(async () => {
    const plan = await inTransaction((db) => planExport(db, day, format));
    if (plan.lacksCodes) return refuse({ kind: 'lacksCodes' });
    if (plan.findings.length > 0) return refuse({ kind: 'needsReview' });
    if (plan.included.length === 0) return refuse({ kind: 'nothingToExport' });
    return accept(await keep(plan));
  });
}
