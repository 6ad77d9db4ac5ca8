import { listCrew } from '@/database/crew';
import { findProviderSetup, getPayrollState, listPassedFindings } from '@/database/payrollSetup';
import type { Db, TableName } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import { providerRoster, type Roster } from '@/domain/payroll/providerRoster';
import { isProvider, PROVIDER_NEEDS } from '@/domain/payroll/providers';
import { reviewEntries } from '@/domain/payroll/review';
import type { PayrollFormat } from '@/domain/records/pay';
import { loadPeriod, TIME_TABLES } from '@/features/timesheet/services/periods';
import { compareExports } from './keptExports';

export const EXPORT_TABLES: TableName[] = [
  ...TIME_TABLES,
  'payrollState',
  'providerSetup',
  'payrollExport',
  'passedFinding',
];

/** What an export of the period around this day would hold, and what stands in its way. */
export async function planExport(db: Db, day: Day, chosenFormat?: PayrollFormat) {
  const { lastFormat, rulesConfirmed } = await getPayrollState(db);
  const format = chosenFormat ?? lastFormat;
  const { sheet, placed, openEntries } = await loadPeriod(db, day);
  const kept = await compareExports(db, sheet);
  const inThisFormat = kept.filter((made) => made.format === format);

  const setup = isProvider(format) ? await findProviderSetup(db, format) : null;
  const sentBefore = inThisFormat.flatMap((made) => (made.isSamePeriod ? made.exportedPeople : []));
  const roster: Roster = setup
    ? providerRoster(sheet.people, await listCrew(db), setup, sentBefore)
    : { included: sheet.people, leftOut: [], findings: [], lacksCodes: isProvider(format) };

  const entries = [...new Set(placed.map(({ entry }) => entry))];
  const found = [...roster.findings, ...reviewEntries(sheet.period, entries, openEntries)];
  const passedKeys = await listPassedFindings(db, sheet.period.start);

  return {
    ...roster,
    format,
    setup,
    sheet,
    placed: placed.filter(({ entry }) => entry.clockOut !== null),
    findings: found.filter(({ key }) => !passedKeys.has(key)),
    passed: found.filter(({ key }) => passedKeys.has(key)),
    kept,
    rulesConfirmed,
    /** An earlier file that the provider would add this one to. */
    wouldAddTo: isProvider(format) && PROVIDER_NEEDS[format].addsImports ? inThisFormat[0] : undefined,
  };
}

export type ExportPlan = Awaited<ReturnType<typeof planExport>>;
