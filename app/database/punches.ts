import { HOUR_MS } from '@/domain/calendar';
import type { EntryWithBreaks } from '@/domain/records/time';
import type { Db } from './schema';

/** The active ones among these people, each with the end of their latest entry. */
export function listPunchers(db: Db, crewIds: readonly string[]) {
  return db
    .selectFrom('crewMember')
    .select(['id', 'name'])
    .select(({ selectFrom }) =>
      selectFrom('timeEntry')
        .select('clockOut')
        .whereRef('crewId', '=', 'crewMember.id')
        .where('voidedAt', 'is', null)
        .orderBy('clockIn', 'desc')
        .limit(1)
        .as('lastClockOut'),
    )
    .where('id', 'in', crewIds)
    .where('active', '=', true)
    .orderBy('name')
    .execute();
}

/** Writes what punches can change: new entries and breaks, and the ends of existing ones. */
export async function writePunches(db: Db, entries: EntryWithBreaks[]): Promise<void> {
  if (entries.length === 0) return;
  await db
    .insertInto('timeEntry')
    .values(entries.map(({ breaks, ...entry }) => entry))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({ clockOut: ref('excluded.clockOut'), status: ref('excluded.status') })),
    )
    .execute();

  const breaks = entries.flatMap((entry) => entry.breaks);
  if (breaks.length === 0) return;
  await db
    .insertInto('break')
    .values(breaks)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(({ ref }) => ({ end: ref('excluded.end') })))
    .execute();
}

/** Takes entries from `after` back to `before`. */
export async function reversePunches(
  db: Db,
  before: EntryWithBreaks[],
  after: EntryWithBreaks[],
): Promise<void> {
  const idsIn = (entries: EntryWithBreaks[]) =>
    entries.flatMap((entry) => [entry, ...entry.breaks]).map(({ id }) => id);
  const kept = new Set(idsIn(before));
  const added = idsIn(after).filter((id) => !kept.has(id));
  await db.deleteFrom('break').where('id', 'in', added).execute();
  await db.deleteFrom('timeEntry').where('id', 'in', added).execute();
  await writePunches(db, before);
}

const ONE_VISIT_MS = 12 * HOUR_MS;

/** Who clocked in at a job the last time that anyone did. */
export async function listLastCrewIds(db: Db, jobId: string | undefined): Promise<string[]> {
  if (!jobId) return [];
  const atJob = db.selectFrom('timeEntry').where('jobId', '=', jobId).where('voidedAt', 'is', null);
  const visitStart = atJob
    .select((column) => column('clockIn', '-', ONE_VISIT_MS).as('start'))
    .orderBy('clockIn', 'desc')
    .limit(1);
  const rows = await atJob.select('crewId').distinct().where('clockIn', '>=', visitStart).execute();
  return rows.map(({ crewId }) => crewId);
}
