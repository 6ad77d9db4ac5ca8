import { addDays, type DayRange } from '@/domain/calendar';
import type { PayrollExport } from '@/domain/records/pay';
import type { Db } from './schema';

const LONGEST_PERIOD_DAYS = 16;

export type KeptExport = Omit<PayrollExport, 'exportedPeople'>;

export async function addExport(db: Db, made: PayrollExport): Promise<void> {
  await db
    .insertInto('payrollExport')
    .values({ ...made, exportedPeople: JSON.stringify(made.exportedPeople) })
    .execute();
}

/** Latest first. */
export function listExports(db: Db, count: number): Promise<KeptExport[]> {
  return db
    .selectFrom('payrollExport')
    .select(['id', 'periodStart', 'periodEnd', 'format', 'filePath', 'createdAt'])
    .orderBy('serial', 'desc')
    .limit(count)
    .execute();
}

/** Latest first. After a change of schedule, an export may share only some days with a period. */
export async function listExportsOver(db: Db, { start, end }: DayRange): Promise<PayrollExport[]> {
  const made = await db
    .selectFrom('payrollExport')
    .selectAll()
    .where((where) => where.between('periodStart', addDays(start, -LONGEST_PERIOD_DAYS), end))
    .where('periodEnd', '>=', start)
    .execute();
  return made.sort((a, b) => b.serial - a.serial);
}
