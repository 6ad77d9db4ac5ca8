import { findLogDepth, listLogEntries, listLogNotes, listLogPhotos } from '@/database/dailyLog';
import { spanInAnyZone } from '@/database/entryDays';
import type { Db } from '@/database/schema';
import type { NamedEntry } from '@/database/timeEntries';
import type { Day } from '@/domain/calendar';
import { groupBy, sumOf } from '@/domain/collections';
import type { DailyNote } from '@/domain/records/jobNotes';
import { compareNames } from '@/domain/text';
import { dayOf } from '@/domain/timeZone';

type LogPhoto = Awaited<ReturnType<typeof listLogPhotos>>[number];

export type LogRow = { key: string; day: Day; jobId: string; jobName: string } & (
  | { kind: 'day' | 'job' }
  | { kind: 'photos'; photos: LogPhoto[]; total: number }
  | { kind: 'note'; note: DailyNote }
  | { kind: 'entry'; entry: NamedEntry }
);

const EARLIEST_DAY = '0001-01-01';

async function listRecordRows(db: Db, onlyJobId: string | undefined, since: Day): Promise<LogRow[]> {
  const photos = await listLogPhotos(db, onlyJobId, since);
  const notes = await listLogNotes(db, onlyJobId, since);
  const entries = await listLogEntries(db, onlyJobId, spanInAnyZone({ start: since, end: since }).from);
  const rowOf = ({ id, jobId, jobName }: { id: string; jobId: string; jobName: string }, day: Day) => ({
    key: id,
    day,
    jobId,
    jobName,
  });

  return [
    ...[...groupBy(photos, ({ takenOn, jobId }) => takenOn + jobId).values()].flatMap((group): LogRow[] =>
      group.slice(0, 1).map((first) => ({
        ...rowOf(first, first.takenOn),
        kind: 'photos',
        photos: group,
        total: first.total,
      })),
    ),
    ...notes.map((note): LogRow => ({ ...rowOf(note, note.date), kind: 'note', note })),
    ...entries.map((entry): LogRow => ({
      ...rowOf(entry, dayOf(entry.clockIn, entry.timeZone)),
      kind: 'entry',
      entry,
    })),
  ].filter(({ day }) => day >= since);
}

function withHeadings(row: LogRow, previous: LogRow | undefined): LogRow[] {
  const { day, jobId, jobName } = row;
  const heading = (kind: 'day' | 'job'): LogRow => ({
    kind,
    key: `${kind} ${day} ${jobId}`,
    day,
    jobId,
    jobName,
  });
  if (previous?.day !== day) return [heading('day'), heading('job'), row];
  return previous.jobId === jobId ? [row] : [heading('job'), row];
}

/** The latest whole days, enough of them for about this many records, by day and then by job. */
export async function loadLog(db: Db, jobId: string | undefined, count: number, timeZone: string) {
  const { photoDay, noteDay, clockIn } = await findLogDepth(db, jobId, count);
  const since = [photoDay, noteDay, clockIn === null ? null : dayOf(clockIn, timeZone)]
    .filter((day) => day !== null)
    .sort()
    .pop();
  const records = await listRecordRows(db, jobId, since ?? EARLIEST_DAY);
  records.sort(
    (a, b) =>
      compareNames(b.day, a.day) || compareNames(a.jobName, b.jobName) || compareNames(a.jobId, b.jobId),
  );
  return {
    rows: records.flatMap((row, index) => withHeadings(row, records[index - 1])),
    recordCount: sumOf(records, (row) => (row.kind === 'photos' ? row.total : 1)),
    hasMore: since !== undefined,
  };
}
