import { listExportsOver } from '@/database/payrollExports';
import { getRuleHistory } from '@/database/payRules';
import type { Db } from '@/database/schema';
import { groupBy } from '@/domain/collections';
import { asExported, differencesBetween, type Difference } from '@/domain/payroll/differences';
import type { Timesheet } from '@/domain/payroll/timesheet';
import type { PayrollExport } from '@/domain/records/pay';
import { readTimesheet } from '@/features/timesheet/services/periods';

export interface ComparedExport extends PayrollExport {
  /** What has changed on its days since it was made. */
  differences: Difference[];
  /** False when a later export covers the same days. */
  isLatest: boolean;
  /** False when the pay schedule has changed since, so that it shares only some days with the period. */
  isSamePeriod: boolean;
}

export const daysOfExport = ({
  periodStart,
  periodEnd,
}: Pick<PayrollExport, 'periodStart' | 'periodEnd'>) => ({
  start: periodStart,
  end: periodEnd,
});

/** The exports that hold days of this period, each beside those days as they are now. */
export async function compareExports(db: Db, sheet: Timesheet): Promise<ComparedExport[]> {
  const compared: ComparedExport[] = [];
  const kept = await listExportsOver(db, sheet.period);
  for (const [latest, ...earlier] of groupBy(kept, (made) => made.periodStart + made.periodEnd).values()) {
    if (!latest) continue;
    const days = daysOfExport(latest);
    const isSamePeriod = days.start === sheet.period.start && days.end === sheet.period.end;
    const now = isSamePeriod ? sheet : (await readTimesheet(db, days, await getRuleHistory(db))).sheet;
    const people = now.people.map((person) => asExported(person));
    for (const made of [latest, ...earlier]) {
      const differences = differencesBetween(made.exportedPeople, people);
      compared.push({ ...made, differences, isSamePeriod, isLatest: made === latest });
    }
  }
  return compared;
}
