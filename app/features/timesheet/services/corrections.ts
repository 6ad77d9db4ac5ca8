import { inTransaction } from '@/database/connection';
import { addCorrection, putEntry } from '@/database/corrections';
import { findJob } from '@/database/jobs';
import type { Db } from '@/database/schema';
import { listClosedEntries, listOpenEntries, selectEntries, type NamedEntry } from '@/database/timeEntries';
import { newId } from '@/device/ids';
import { MINUTE_MS } from '@/domain/calendar';
import { closedAt, isSameShift, settleShift, shiftOf, type ShiftFault } from '@/domain/payroll/shifts';
import { latestPunchOf } from '@/domain/payroll/suggestions';
import type { Correction, Shift } from '@/domain/records/pay';
import { accept, refuse, type Result } from '@/domain/result';

export async function findEntry(db: Db, entryId: string): Promise<NamedEntry | null> {
  const [entry] = await selectEntries(db, (where) => where('timeEntry.id', '=', entryId));
  return entry ?? null;
}

/** Checks a shift as this entry's new times, beside the same person's other entries. */
export async function checkShift(db: Db, { id, crewId }: NamedEntry, shift: Shift) {
  const span = {
    crewId,
    from: shift.clockIn,
    to: shift.clockOut === null ? Number.MAX_SAFE_INTEGER : shift.clockOut + MINUTE_MS,
  };
  const nearby = [...(await listClosedEntries(db, span)), ...(await listOpenEntries(db))];
  const others = nearby.filter((other) => other.crewId === crewId && other.id !== id);
  return settleShift(shift, others, Date.now());
}

function statusOf({ clockOut, breaks }: Shift) {
  if (clockOut !== null) return 'closed';
  return breaks.some(({ end }) => end === null) ? 'onBreak' : 'open';
}

export function kindOfEdit(entry: NamedEntry, shift: Shift): Correction['kind'] {
  if (entry.voidedAt !== null) return 'restored';
  return entry.clockOut === null && shift.clockOut !== null ? 'closed' : 'edited';
}

/** Stores a checked shift as the entry's, and adds the change to its history. */
export async function recordCorrection(
  db: Db,
  entry: NamedEntry,
  shift: Shift,
  { kind, reason }: Pick<Correction, 'kind' | 'reason'>,
): Promise<void> {
  const { id, crewId, timeZone, inLat, inLng, inAccuracyM } = entry;
  const { jobId, clockIn, clockOut } = shift;
  const madeAt = Date.now();
  await putEntry(
    db,
    {
      ...{ id, crewId, timeZone, inLat, inLng, inAccuracyM, jobId, clockIn, clockOut },
      status: statusOf(shift),
      locationChecked: entry.locationChecked && jobId === entry.jobId,
      editedReason: reason,
      voidedAt: kind === 'voided' ? madeAt : null,
    },
    shift.breaks.map(({ start, end }) => ({ id: newId(), entryId: id, start, end })),
  );
  const shiftBefore = kind === 'added' || kind === 'restored' ? null : shiftOf(entry);
  const shiftAfter = kind === 'voided' ? null : shift;
  await addCorrection(db, { entryId: id, madeAt, kind, reason, shiftBefore, shiftAfter });
}

/** Edits an entry, closes an open one or brings back a voided one. Only a punch can open an entry. */
export function correctEntry(
  entryId: string,
  shift: Shift,
  reason: string,
): Promise<Result<null, ShiftFault>> {
  return inTransaction(async (db) => {
    const entry = await findEntry(db, entryId);
    const job = await findJob(db, shift.jobId);
    if (!entry || !job || (entry.clockOut !== null && shift.clockOut === null))
      return refuse({ kind: 'gone' });
    if (shift.clockOut === null && job.status === 'archived') return refuse({ kind: 'openOnArchivedJob' });
    const checked = await checkShift(db, entry, shift);
    if (!checked.ok) return checked;
    if (entry.voidedAt !== null || !isSameShift(entry, checked.value))
      await recordCorrection(db, entry, checked.value, { kind: kindOfEdit(entry, shift), reason });
    return accept(null);
  });
}

export function voidEntry(entryId: string, reason: string): Promise<Result<null, ShiftFault>> {
  return inTransaction(async (db) => {
    const entry = await findEntry(db, entryId);
    if (!entry || entry.voidedAt !== null) return refuse({ kind: 'gone' });
    const lastPunch = Math.max(entry.clockIn + 1, latestPunchOf(entry));
    await recordCorrection(db, entry, closedAt(entry, entry.clockOut ?? lastPunch), {
      kind: 'voided',
      reason,
    });
    return accept(null);
  });
}
