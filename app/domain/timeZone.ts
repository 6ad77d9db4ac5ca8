import { DAY_MS, floorToMinute, MINUTE_MS, type Day } from './calendar';

/** A zone's offset from UTC through one UTC day: `before` until `changesAt`, then `after`. */
interface DayOffsets {
  before: number;
  after: number;
  changesAt: number;
}

// Intl is slow on phones, so it is asked about each day once and the rest is arithmetic.
const zones = new Map<string, { clock: Intl.DateTimeFormat; days: Map<number, DayOffsets> }>();

function zoneNamed(timeZone: string) {
  let zone = zones.get(timeZone);
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zone = { clock, days: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

function readOffset(clock: Intl.DateTimeFormat, instant: number): number {
  const [month = 1, day, year = 0, hour = 0, minute] = clock.format(instant).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
}

function readDay(clock: Intl.DateTimeFormat, start: number): DayOffsets {
  let [unchangedAt, changesAt] = [start, start + DAY_MS];
  const [before, after] = [readOffset(clock, unchangedAt), readOffset(clock, changesAt)];
  while (before !== after && changesAt - unchangedAt > MINUTE_MS) {
    const middle = floorToMinute((unchangedAt + changesAt) / 2);
    if (readOffset(clock, middle) === before) unchangedAt = middle;
    else changesAt = middle;
  }
  return { before, after, changesAt };
}

/** Milliseconds that the zone's clocks are ahead of UTC. */
export function offsetAt(instant: number, timeZone: string): number {
  const { clock, days } = zoneNamed(timeZone);
  const dayNumber = Math.floor(instant / DAY_MS);
  let offsets = days.get(dayNumber);
  if (!offsets) {
    offsets = readDay(clock, dayNumber * DAY_MS);
    days.set(dayNumber, offsets);
  }
  return instant < offsets.changesAt ? offsets.before : offsets.after;
}

/** What the zone's clocks show, with the time as `HH:mm`. */
export function wallClockOf(instant: number, timeZone: string): { day: Day; time: string } {
  const text = new Date(instant + offsetAt(instant, timeZone)).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export function dayOf(instant: number, timeZone: string): Day {
  return wallClockOf(instant, timeZone).day;
}

/**
 * The instants at which the zone's clocks show this time, earliest first: two in a repeated hour.
 * A time in a skipped hour is read as if the clocks had not gone forward yet.
 */
export function instantsAt(day: Day, time: string, timeZone: string): [number, ...number[]] {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const byOldOffset = wall - offsetAt(wall - DAY_MS, timeZone);
  const byNewOffset = wall - offsetAt(wall + DAY_MS, timeZone);
  const shows = (instant: number) => instant + offsetAt(instant, timeZone) === wall;
  if (byOldOffset === byNewOffset || !shows(byNewOffset)) return [byOldOffset];
  return shows(byOldOffset) ? [byOldOffset, byNewOffset] : [byNewOffset];
}

export function startOfDay(day: Day, timeZone: string): number {
  return instantsAt(day, '00:00', timeZone)[0];
}
