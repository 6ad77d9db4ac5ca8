import { DAY_MS, HOUR_MS } from './calendar';
import { distanceM, isInside, isUsable, type Fence, type Fix } from './fences';
import { LIMITS } from './limits';
import type { EntryWithBreaks } from './records/time';
import { accept, refuse, type Result } from './result';

export type PunchKind = 'clockIn' | 'switchJob' | 'startBreak' | 'endBreak' | 'clockOut';

export const UNDO_WINDOW_MS = 10_000;

export type FenceRefusal = { kind: 'noFix' } | { kind: 'mocked' } | { kind: 'outside'; distanceM: number };

/** The check before any clock-in. There is no override. */
export function checkFence(fence: Fence, fix: Fix | null, now: number): Result<Fix, FenceRefusal> {
  if (!fix || !isUsable(fix, now)) return refuse({ kind: 'noFix' });
  if (fix.mocked) return refuse({ kind: 'mocked' });
  return isInside(fence, fix)
    ? accept(fix)
    : refuse({ kind: 'outside', distanceM: Math.round(distanceM(fence, fix)) });
}

/** Open for so long that its clock-out was probably missed. */
export function isOverdue(open: EntryWithBreaks, now: number): boolean {
  return now - open.clockIn > LIMITS.longShiftHours * HOUR_MS;
}

/** Whether a punch means anything for someone with this open entry. Anyone else ticked is passed over. */
export function concerns(
  kind: PunchKind,
  open: EntryWithBreaks | undefined,
  jobId: string | undefined,
  now: number,
): boolean {
  switch (kind) {
    case 'clockIn':
      return !open || open.jobId !== jobId || isOverdue(open, now);
    case 'switchJob':
      return open !== undefined && open.jobId !== jobId;
    case 'startBreak':
      return open?.status === 'open';
    case 'endBreak':
      return open?.status === 'onBreak';
    case 'clockOut':
      return open !== undefined;
  }
}

export type HoldReason = 'onAnotherJob' | 'missedClockOut' | 'clockBehind' | 'openTooLong';

/** What keeps one person from a punch that concerns them. */
export function holdReason(
  kind: PunchKind,
  open: EntryWithBreaks | undefined,
  lastClockOut: number | null,
  now: number,
): HoldReason | null {
  if (!open) return now < (lastClockOut ?? 0) ? 'clockBehind' : null;
  if (kind === 'clockIn') return isOverdue(open, now) ? 'missedClockOut' : 'onAnotherJob';
  if (now <= open.clockIn || open.breaks.some(({ start, end }) => now < (end ?? start))) return 'clockBehind';
  return now - open.clockIn > LIMITS.entryDays * DAY_MS ? 'openTooLong' : null;
}

/** A fence that has been passed. */
export interface Arrival {
  jobId: string;
  fix: Fix;
  timeZone: string;
}

export interface Punch {
  kind: PunchKind;
  now: number;
  /** For clocking in and switching job. */
  arrival?: Arrival;
  newId(): string;
}

function changeOpenEntry(open: EntryWithBreaks, { kind, now, newId }: Punch): EntryWithBreaks {
  if (kind === 'startBreak') {
    return {
      ...open,
      status: 'onBreak',
      breaks: [...open.breaks, { id: newId(), entryId: open.id, start: now, end: null }],
    };
  }
  const breaks = open.breaks.map((pause) => ({ ...pause, end: pause.end ?? now }));
  return kind === 'endBreak'
    ? { ...open, breaks, status: 'open' }
    : { ...open, breaks, status: 'closed', clockOut: now };
}

/** One person's entries as a punch leaves them: the one that was open, then any that it opens. */
export function entriesAfter(
  punch: Punch,
  crewId: string,
  open: EntryWithBreaks | undefined,
): EntryWithBreaks[] {
  const entries = open ? [changeOpenEntry(open, punch)] : [];
  if (!punch.arrival) return entries;
  const { jobId, fix, timeZone } = punch.arrival;
  return entries.concat({
    id: punch.newId(),
    crewId,
    jobId,
    clockIn: punch.now,
    clockOut: null,
    timeZone,
    inLat: fix.lat,
    inLng: fix.lng,
    inAccuracyM: fix.accuracyM,
    locationChecked: true,
    status: 'open',
    editedReason: null,
    voidedAt: null,
    breaks: [],
  });
}
