import { addDays, DAY_MS, floorToMinute, HOUR_MS, type Day } from '../calendar';
import { LIMITS } from '../limits';
import type { Shift } from '../records/pay';
import { accept, refuse, type Result } from '../result';
import { instantsAt, wallClockOf } from '../timeZone';
import type { PayEntry } from './workedTime';

/** A time of day as someone picks it. `repeat` means its second coming, after the clocks went back. */
export interface ClockTime {
  time: string;
  repeat: boolean;
}

export function clockTimeOf(instant: number, timeZone: string): ClockTime & { day: Day } {
  const { day, time } = wallClockOf(instant, timeZone);
  return { day, time, repeat: floorToMinute(instant) > instantsAt(day, time, timeZone)[0] };
}

export function instantOn(day: Day, { time, repeat }: ClockTime, timeZone: string): number {
  const [first, second = first] = instantsAt(day, time, timeZone);
  return repeat ? second : first;
}

/** An end that is earlier on the clock than its start belongs to the next day. */
export function spanOn(day: Day, from: ClockTime, until: ClockTime, timeZone: string) {
  const start = instantOn(day, from, timeZone);
  const endDay = instantOn(day, until, timeZone) < start ? addDays(day, 1) : day;
  return { start, end: instantOn(endDay, until, timeZone), endDay };
}

export function shiftOf({ jobId, jobName, clockIn, clockOut, breaks }: Shift): Shift {
  return { jobId, jobName, clockIn, clockOut, breaks: breaks.map(({ start, end }) => ({ start, end })) };
}

export function isSameShift(a: Shift, b: Shift): boolean {
  return JSON.stringify(shiftOf(a)) === JSON.stringify(shiftOf(b));
}

/** A clock-out ends an open break first. */
export function closedAt(shift: Shift, clockOut: number): Shift {
  const breaks = shift.breaks.map(({ start, end }) => ({ start, end: end ?? Math.max(start, clockOut) }));
  return { ...shift, clockOut, breaks };
}

export function isLongShift({ clockIn, clockOut }: Shift): boolean {
  return floorToMinute(clockOut ?? clockIn) - floorToMinute(clockIn) > LIMITS.longShiftHours * HOUR_MS;
}

export type ShiftFault =
  | { kind: 'outBeforeIn' | 'inFuture' | 'tooLong' | 'breakBackwards' | 'breakOutside' | 'breaksOverlap' }
  | { kind: 'gone' | 'openOnArchivedJob' }
  | { kind: 'overlap'; other: PayEntry };

/** Punches have seconds and picked times have none, so a picked 12:00 waits for a punch at 12:00:40. */
function keepOrderWithinMinutes(shift: Shift, others: readonly PayEntry[]): Shift {
  const startMinute = floorToMinute(shift.clockIn);
  const endsInThatMinute = others.flatMap(({ clockIn, clockOut }) =>
    clockOut && floorToMinute(clockOut) === startMinute && clockIn < (shift.clockOut ?? Infinity)
      ? [clockOut]
      : [],
  );
  const clockIn = Math.max(shift.clockIn, ...endsInThatMinute);
  let previous = clockIn;
  const follow = (punch: number) =>
    (previous = floorToMinute(punch) === floorToMinute(previous) ? Math.max(punch, previous) : punch);

  const breaks = [...shift.breaks]
    .sort(
      (a, b) => floorToMinute(a.start) - floorToMinute(b.start) || (a.end ?? Infinity) - (b.end ?? Infinity),
    )
    .map(({ start, end }) => ({ start: follow(start), end: end && follow(end) }));
  return { ...shiftOf(shift), clockIn, breaks, clockOut: shift.clockOut && follow(shift.clockOut) };
}

function findFault(shift: Shift, others: readonly PayEntry[], now: number): ShiftFault | undefined {
  const { clockIn, clockOut, breaks } = shift;
  const until = clockOut ?? Infinity;
  const punches = [clockIn, clockOut, ...breaks.flatMap(({ start, end }) => [start, end])];
  const pauses = breaks.map(({ start, end }) => ({ start, end: end ?? Infinity }));

  if (until <= clockIn) return { kind: 'outBeforeIn' };
  if (punches.some((punch) => punch !== null && punch > now)) return { kind: 'inFuture' };
  if (clockOut !== null && clockOut - clockIn > LIMITS.entryDays * DAY_MS) return { kind: 'tooLong' };
  if (pauses.some(({ start, end }) => end < start)) return { kind: 'breakBackwards' };
  if (pauses.some(({ start, end }) => start < clockIn || end > until)) return { kind: 'breakOutside' };
  if (pauses.some(({ start }, index) => start < (pauses[index - 1]?.end ?? 0)))
    return { kind: 'breaksOverlap' };
  const other = others.find((entry) => entry.clockIn < until && (entry.clockOut ?? Infinity) > clockIn);
  return other && { kind: 'overlap', other };
}

/** A corrected shift as it is to be stored, given that person's other entries near it. */
export function settleShift(
  picked: Shift,
  others: readonly PayEntry[],
  now: number,
): Result<Shift, ShiftFault> {
  const shift = keepOrderWithinMinutes(picked.clockOut ? closedAt(picked, picked.clockOut) : picked, others);
  const fault = findFault(shift, others, now);
  return fault ? refuse(fault) : accept(shift);
}
