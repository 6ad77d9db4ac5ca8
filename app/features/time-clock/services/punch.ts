import { getCompany } from '@/database/company';
import { inTransaction } from '@/database/connection';
import { findJob } from '@/database/jobs';
import { listPunchers, reversePunches, writePunches } from '@/database/punches';
import type { Db } from '@/database/schema';
import { listOpenEntries, selectEntries } from '@/database/timeEntries';
import { newId } from '@/device/ids';
import type { Fix } from '@/domain/fences';
import {
  checkFence,
  concerns,
  entriesAfter,
  holdReason,
  UNDO_WINDOW_MS,
  type Arrival,
  type FenceRefusal,
  type HoldReason,
  type PunchKind,
} from '@/domain/punches';
import type { EntryWithBreaks } from '@/domain/records/time';
import { accept, refuse, type Result } from '@/domain/result';

interface PunchRequest {
  kind: PunchKind;
  crewIds: readonly string[];
  /** Only clocking in and switching job need these two. */
  jobId?: string;
  fix?: Fix | null;
}

export type PunchRefusal = FenceRefusal | { kind: 'noJob' };

export interface HeldBack {
  crewId: string;
  name: string;
  reason: HoldReason;
  jobName?: string;
  openEntryId?: string;
}

export interface Punched {
  kind: PunchKind;
  at: number;
  names: string[];
  heldBack: HeldBack[];
  before: EntryWithBreaks[];
  after: EntryWithBreaks[];
}

async function arrive(
  db: Db,
  { kind, jobId, fix = null }: PunchRequest,
  now: number,
): Promise<Result<Arrival | undefined, PunchRefusal>> {
  if (kind !== 'clockIn' && kind !== 'switchJob') return accept(undefined);
  const job = jobId ? await findJob(db, jobId) : null;
  if (job?.status !== 'active') return refuse({ kind: 'noJob' });
  const checked = checkFence(job, fix, now);
  return checked.ok
    ? accept({ jobId: job.id, fix: checked.value, timeZone: (await getCompany(db)).timeZone })
    : checked;
}

/** Punches everyone whom it concerns at one instant. One person's problem does not hold up the rest. */
export function punch(request: PunchRequest): Promise<Result<Punched, PunchRefusal>> {
  const { kind, crewIds, jobId } = request;
  const now = Date.now();
  return inTransaction(async (db) => {
    const arrival = await arrive(db, request, now);
    if (!arrival.ok) return arrival;

    const onTheClock = new Map(
      (await listOpenEntries(db)).map(({ crewName, jobName, ...open }) => [open.crewId, { jobName, open }]),
    );
    const punched: Punched = { kind, at: now, names: [], heldBack: [], before: [], after: [] };
    for (const { id: crewId, name, lastClockOut } of await listPunchers(db, crewIds)) {
      const { open, jobName } = onTheClock.get(crewId) ?? {};
      if (!concerns(kind, open, jobId, now)) continue;
      const reason = holdReason(kind, open, lastClockOut, now);
      if (reason) {
        punched.heldBack.push({ crewId, name, reason, jobName, openEntryId: open?.id });
        continue;
      }
      punched.names.push(name);
      if (open) punched.before.push(open);
      punched.after.push(...entriesAfter({ kind, now, arrival: arrival.value, newId }, crewId, open));
    }
    await writePunches(db, punched.after);
    return accept(punched);
  });
}

const stateOf = (entries: EntryWithBreaks[]) =>
  entries
    .map(({ id, jobId, clockIn, clockOut, voidedAt, breaks }) =>
      JSON.stringify([
        id,
        jobId,
        clockIn,
        clockOut,
        voidedAt,
        breaks.map(({ id, start, end }) => [id, start, end]).sort(),
      ]),
    )
    .sort()
    .join();

/** True while these people's records are still just as the punch left them. */
async function isUntouched(db: Db, { after }: Punched): Promise<boolean> {
  const latest = new Map(after.map((entry) => [entry.crewId, entry]));
  const people = await listPunchers(db, [...latest.keys()]);
  const stored = await selectEntries(db, (where) =>
    where(
      'timeEntry.id',
      'in',
      after.map(({ id }) => id),
    ),
  );
  const jobs = await Promise.all(
    [...new Set(after.map(({ jobId }) => jobId))].map((jobId) => findJob(db, jobId)),
  );
  return (
    stateOf(stored) === stateOf(after) &&
    people.length === latest.size &&
    people.every(({ id, lastClockOut }) => lastClockOut === latest.get(id)?.clockOut) &&
    jobs.every((job) => job?.status === 'active')
  );
}

export function undoPunch(punched: Punched): Promise<Result<null, { kind: 'tooLate' }>> {
  const age = Date.now() - punched.at;
  return inTransaction(async (db) => {
    if (age < 0 || age > UNDO_WINDOW_MS || !(await isUntouched(db, punched)))
      return refuse({ kind: 'tooLate' });
    await reversePunches(db, punched.before, punched.after);
    return accept(null);
  });
}
