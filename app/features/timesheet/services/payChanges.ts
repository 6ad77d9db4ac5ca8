import { inTransaction } from '@/database/connection';
import { listCrew } from '@/database/crew';
import { findDaysWithTime, listEntriesAround } from '@/database/entryDays';
import { listRates, putRate } from '@/database/payRates';
import { updatePayrollState } from '@/database/payrollSetup';
import { getRuleHistory, putRules } from '@/database/payRules';
import type { Db } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import { asExported, differencesBetween, type Difference } from '@/domain/payroll/differences';
import { daysBearingOn, withChange } from '@/domain/payroll/schedule';
import { computeTimesheet, type PayRecords } from '@/domain/payroll/timesheet';
import type { PayRate, PayRules } from '@/domain/records/pay';
import { hasHadRate } from './rates';

async function differencesFor(
  db: Db,
  crewId: string,
  from: Day,
  change: (records: PayRecords) => PayRecords,
): Promise<Difference[]> {
  const days = await findDaysWithTime(db, { crewId });
  if (!days || days.end < from) return [];
  const range = { ...days, start: from > days.start ? from : days.start };
  const terms = { history: await getRuleHistory(db), rates: await listRates(db, crewId), entries: [] };
  const reach = daysBearingOn(change(terms).history, daysBearingOn(terms.history, range));
  const records = { ...terms, entries: await listEntriesAround(db, reach, { crewId }) };
  const peopleUnder = (under: PayRecords) =>
    computeTimesheet(range, under).people.map((person) => ({ ...person, ...asExported(person) }));
  return differencesBetween(peopleUnder(records), peopleUnder(change(records)));
}

/** What new rules would do to the time recorded since their date. One person is in memory at a time. */
export async function previewRules(db: Db, rules: PayRules): Promise<Difference[]> {
  const change = (records: PayRecords) => ({ ...records, history: withChange(records.history, rules) });
  const differences: Difference[] = [];
  for (const { id } of await listCrew(db))
    differences.push(...(await differencesFor(db, id, rules.effectiveFrom, change)));
  return differences;
}

export function previewRate(db: Db, rate: PayRate): Promise<Difference[]> {
  const change = (records: PayRecords) => ({ ...records, rates: withChange(records.rates, rate) });
  return differencesFor(db, rate.crewId, rate.effectiveFrom, change);
}

export function changeRules(rules: PayRules): Promise<void> {
  return inTransaction(async (db) => {
    await putRules(db, rules);
    await updatePayrollState(db, { rulesChosen: true });
  });
}

export function changeRate(rate: PayRate): Promise<void> {
  return inTransaction(async (db) => {
    // A blank is no first rate: the real one must still apply from the beginning.
    if (rate.hourlyRate !== null || (await hasHadRate(db, rate.crewId))) await putRate(db, rate);
  });
}
