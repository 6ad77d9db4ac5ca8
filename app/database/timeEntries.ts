import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import { DAY_MS } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import type { EntryWithBreaks } from '@/domain/records/time';
import { compareNames } from '@/domain/text';
import type { Db, Tables } from './schema';

export interface NamedEntry extends EntryWithBreaks {
  crewName: string;
  jobName: string;
}

type EntryFilter = (
  where: ExpressionBuilder<Tables, 'timeEntry'>,
) => ExpressionWrapper<Tables, 'timeEntry', SqlBool>;

/** Entries with their breaks, both in time order. Name columns in full, as `timeEntry.id`. */
export async function selectEntries(db: Db, filter: EntryFilter): Promise<NamedEntry[]> {
  const rows = await db
    .selectFrom('timeEntry')
    .where(filter)
    .innerJoin('crewMember', 'crewMember.id', 'timeEntry.crewId')
    .innerJoin('job', 'job.id', 'timeEntry.jobId')
    .leftJoin('break', 'break.entryId', 'timeEntry.id')
    .selectAll('timeEntry')
    .select(['crewMember.name as crewName', 'job.name as jobName', 'break.id as breakId', 'start', 'end'])
    .execute();

  const entries = new Map<string, NamedEntry>();
  for (const { breakId, start, end, ...row } of rows) {
    const entry: NamedEntry = entries.get(row.id) ?? Object.assign(row, { breaks: [] });
    entries.set(entry.id, entry);
    if (breakId !== null && start !== null) entry.breaks.push({ id: breakId, entryId: entry.id, start, end });
  }
  for (const { breaks } of entries.values()) breaks.sort((a, b) => a.start - b.start);
  // Sorted here, as ORDER BY tempts SQLite to walk every entry in time order.
  return [...entries.values()].sort((a, b) => a.clockIn - b.clockIn || compareNames(a.crewName, b.crewName));
}

export function listOpenEntries(db: Db): Promise<NamedEntry[]> {
  return selectEntries(db, (where) => where('timeEntry.clockOut', 'is', null));
}

export interface EntrySpan {
  from: number;
  to: number;
  jobId?: string;
  crewId?: string;
}

/** Closed entries that overlap the span, without the voided ones. */
export function listClosedEntries(db: Db, { from, to, jobId, crewId }: EntrySpan): Promise<NamedEntry[]> {
  return selectEntries(db, (where) =>
    where.and([
      // No closed entry is longer than the limit, which keeps the search off older years.
      where('timeEntry.clockIn', '>=', from - LIMITS.entryDays * DAY_MS),
      where('timeEntry.clockIn', '<', to),
      where('timeEntry.clockOut', '>', from),
      where('timeEntry.voidedAt', 'is', null),
      where.and({ 'timeEntry.jobId': jobId, 'timeEntry.crewId': crewId }),
    ]),
  );
}
