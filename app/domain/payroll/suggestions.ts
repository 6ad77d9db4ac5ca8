import { floorToMinute, HOUR_MS, MINUTE_MS } from '../calendar';
import type { Shift } from '../records/pay';
import { dayOf, instantsAt } from '../timeZone';

// Where a correction's time pickers start, so that the usual case needs little turning.
const USUAL_SHIFT_MS = 8.5 * HOUR_MS;
const USUAL_BREAK_MS = 30 * MINUTE_MS;

export function latestPunchOf({ clockIn, breaks }: Shift): number {
  return Math.max(clockIn, ...breaks.map(({ start, end }) => end ?? start));
}

export function suggestClockOut(shift: Shift, now: number): number {
  return floorToMinute(Math.max(latestPunchOf(shift), Math.min(now, shift.clockIn + USUAL_SHIFT_MS)));
}

export function suggestBreakEnd(start: number, latest: number): number {
  return floorToMinute(Math.max(start, Math.min(latest, start + USUAL_BREAK_MS)));
}

/** At noon if that is free, or else halfway through what is left of the shift. */
export function suggestBreak(shift: Shift, timeZone: string, now: number) {
  const [from, until] = [latestPunchOf(shift), shift.clockOut ?? now];
  const [noon] = instantsAt(dayOf(shift.clockIn, timeZone), '12:00', timeZone);
  const start = noon > from && noon + USUAL_BREAK_MS <= until ? noon : floorToMinute((from + until) / 2);
  return { start, end: suggestBreakEnd(start, until) };
}
