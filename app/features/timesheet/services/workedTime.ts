import { listEntriesAround } from '@/database/entryDays';
import { getRuleHistory } from '@/database/payRules';
import type { Db } from '@/database/schema';
import type { DayRange } from '@/domain/calendar';
import { workedTimeIn, type WorkedTime } from '@/domain/payroll/workedTime';

/** Minutes per person, day and job, as the timesheet counts them. It holds no rates and no overtime. */
export async function listWorkedTime(db: Db, range: DayRange, jobId?: string): Promise<WorkedTime[]> {
  return workedTimeIn(range, await listEntriesAround(db, range, { jobId }), await getRuleHistory(db));
}
