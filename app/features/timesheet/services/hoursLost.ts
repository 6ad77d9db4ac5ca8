import { findDaysWithTime, listEntriesAround } from '@/database/entryDays';
import { getRuleHistory } from '@/database/payRules';
import type { Db } from '@/database/schema';
import { sumOf } from '@/domain/collections';
import { daysBearingOn } from '@/domain/payroll/schedule';
import { computeTimesheet } from '@/domain/payroll/timesheet';
import { workedByPerson, type PayEntry } from '@/domain/payroll/workedTime';
import { listWorkedTime } from './workedTime';

interface HoursLost {
  name: string;
  workedMinutes: number;
  /** Overtime and double time elsewhere that would turn back into regular time. */
  overtimeMinutesOnOtherJobs: number;
}

/** What deleting a job would take from each person who worked on it, by name. */
export async function hoursLostWithJob(db: Db, jobId: string): Promise<HoursLost[]> {
  const days = await findDaysWithTime(db, { jobId });
  if (!days) return [];
  const history = await getRuleHistory(db);
  const isElsewhere = (time: { jobId: string }) => time.jobId !== jobId;
  const overtimeElsewhere = (entries: PayEntry[]) =>
    sumOf(
      computeTimesheet(days, { history, entries, rates: [] }).people[0]?.rows.filter(isElsewhere) ?? [],
      ({ minutes }) => minutes.overtime + minutes.doubleTime,
    );

  const losses: HoursLost[] = [];
  for (const { crewId, name, workedMinutes } of workedByPerson(await listWorkedTime(db, days, jobId))) {
    const entries = await listEntriesAround(db, daysBearingOn(history, days), { crewId });
    const lost = overtimeElsewhere(entries) - overtimeElsewhere(entries.filter(isElsewhere));
    losses.push({ name, workedMinutes, overtimeMinutesOnOtherJobs: lost });
  }
  return losses;
}
