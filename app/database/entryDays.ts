import { addDays, DAY_MS, HOUR_MS, type DayRange } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { dayOf } from '@/domain/timeZone';
import type { Db } from './schema';
import { listClosedEntries, selectEntries, type EntrySpan, type NamedEntry } from './timeEntries';

type Whose = Pick<EntrySpan, 'jobId' | 'crewId'>;

/** Entries keep their own zones, which run from 14 hours ahead of UTC to 12 behind. */
export function spanInAnyZone({ start, end }: DayRange): EntrySpan {
  return { from: Date.parse(start) - 14 * HOUR_MS, to: Date.parse(end) + DAY_MS + 12 * HOUR_MS };
}

/** Every closed entry that can count on these days, and a few beside them that do not. */
export function listEntriesAround(db: Db, range: DayRange, whose: Whose = {}): Promise<NamedEntry[]> {
  return listClosedEntries(db, { ...spanInAnyZone(range), ...whose });
}

export function listVoidedEntriesAround(db: Db, range: DayRange): Promise<NamedEntry[]> {
  const { from, to } = spanInAnyZone(range);
  return selectEntries(db, (where) =>
    where.and([where.between('timeEntry.clockIn', from, to), where('timeEntry.voidedAt', 'is not', null)]),
  );
}

function findEndEntry(db: Db, whose: Whose, order: 'asc' | 'desc') {
  return db
    .selectFrom('timeEntry')
    .select(['clockIn', 'timeZone'])
    .where((where) => where.and(whose))
    .where('voidedAt', 'is', null)
    .orderBy('clockIn', order)
    .limit(1)
    .executeTakeFirst();
}

/** The days on which the first and the latest entry began. Null when there are none. */
export async function findClockInDays(db: Db, whose: Whose): Promise<DayRange | null> {
  const [first, last] = [await findEndEntry(db, whose, 'asc'), await findEndEntry(db, whose, 'desc')];
  if (!first || !last) return null;
  return { start: dayOf(first.clockIn, first.timeZone), end: dayOf(last.clockIn, last.timeZone) };
}

/** A run of days that holds all the time of a job or a person. Null when there is none. */
export async function findDaysWithTime(db: Db, whose: Whose): Promise<DayRange | null> {
  const days = await findClockInDays(db, whose);
  return days && { start: addDays(days.start, -2), end: addDays(days.end, LIMITS.entryDays + 2) };
}
