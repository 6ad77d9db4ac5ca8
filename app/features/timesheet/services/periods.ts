import { listEntriesAround, listVoidedEntriesAround } from '@/database/entryDays';
import { listRates } from '@/database/payRates';
import { getRuleHistory } from '@/database/payRules';
import type { Db, TableName } from '@/database/schema';
import { listOpenEntries } from '@/database/timeEntries';
import type { Day, DayRange } from '@/domain/calendar';
import { daysBearingOn, periodOf, type RuleHistory } from '@/domain/payroll/schedule';
import { placeEntries } from '@/domain/payroll/timecards';
import { computeTimesheet } from '@/domain/payroll/timesheet';

/** Every table that a timesheet is made from. */
export const TIME_TABLES: TableName[] = ['timeEntry', 'break', 'crewMember', 'job', 'payRules', 'payRate'];

export async function readTimesheet(db: Db, range: DayRange, history: RuleHistory) {
  const entries = await listEntriesAround(db, daysBearingOn(history, range));
  return { entries, sheet: computeTimesheet(range, { history, entries, rates: await listRates(db) }) };
}

/** The pay period around a day: its timesheet, and its entries, the open and voided ones too. */
export async function loadPeriod(db: Db, day: Day) {
  const history = await getRuleHistory(db);
  const period = periodOf(history, day);
  const { sheet, entries } = await readTimesheet(db, period, history);
  const openEntries = await listOpenEntries(db);
  const voided = await listVoidedEntriesAround(db, period);
  return {
    sheet,
    openEntries,
    placed: placeEntries(period, [...entries, ...openEntries, ...voided], history),
  };
}
