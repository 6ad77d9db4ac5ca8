import { chunksOf } from '@/domain/collections';
import type { Correction } from '@/domain/records/pay';
import type { Break, TimeEntry } from '@/domain/records/time';
import type { Db } from './schema';

const IDS_PER_QUERY = 500;
const CORRECTIONS_SEARCHED_FOR_REASONS = 300;

/** Adds the entry, or replaces it and all its breaks. */
export async function putEntry(db: Db, entry: TimeEntry, breaks: Break[]): Promise<void> {
  const { id, ...changes } = entry;
  await db
    .insertInto('timeEntry')
    .values(entry)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
  await db.deleteFrom('break').where('entryId', '=', id).execute();
  if (breaks.length > 0) await db.insertInto('break').values(breaks).execute();
}

export async function addCorrection(db: Db, correction: Omit<Correction, 'id'>): Promise<void> {
  const { shiftBefore, shiftAfter } = correction;
  await db
    .insertInto('correction')
    .values({
      ...correction,
      shiftBefore: shiftBefore && JSON.stringify(shiftBefore),
      shiftAfter: shiftAfter && JSON.stringify(shiftAfter),
    })
    .execute();
}

/** Earliest first. */
export async function listCorrections(db: Db, entryIds: string[]): Promise<Correction[]> {
  const corrections: Correction[] = [];
  for (const ids of chunksOf(entryIds, IDS_PER_QUERY))
    corrections.push(
      ...(await db.selectFrom('correction').selectAll().where('entryId', 'in', ids).execute()),
    );
  return corrections.sort((a, b) => a.id - b.id);
}

/** Latest first, each once. */
export async function listRecentReasons(db: Db): Promise<string[]> {
  const latest = await db
    .selectFrom('correction')
    .select('reason')
    .orderBy('id', 'desc')
    .limit(CORRECTIONS_SEARCHED_FOR_REASONS)
    .execute();
  return [...new Set(latest.map(({ reason }) => reason))];
}
