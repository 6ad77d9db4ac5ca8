import { addDays, floorToMinute, MINUTE_MS, type Day, type DayRange } from '../calendar';
import { groupBy, sumOf } from '../collections';
import type { Shift } from '../records/pay';
import { compareNames } from '../text';
import { dayOf, startOfDay } from '../timeZone';
import { rulesOn, type RuleHistory } from './schedule';

/** What pay arithmetic reads of an entry. One that is still open counts for nothing. */
export interface PayEntry extends Shift {
  crewId: string;
  crewName: string;
  timeZone: string;
}

export interface WorkedTime {
  crewId: string;
  crewName: string;
  day: Day;
  jobId: string;
  jobName: string;
  /** Paid breaks count here, and not as break minutes. */
  workedMinutes: number;
  breakMinutes: number;
}

interface Span {
  start: number;
  end: number;
}

const minutesOf = ({ start, end }: Span) => Math.max(0, end - start) / MINUTE_MS;

const sharedMinutes = (a: Span, b: Span) =>
  minutesOf({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) });

export const isWithin = ({ start, end }: DayRange, day: Day) => day >= start && day <= end;

/** For days and ids, which have no language. */
export const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

function cutAtMidnights(shift: Span, firstDay: Day, timeZone: string): (Span & { day: Day })[] {
  const pieces = [];
  for (let [day, start] = [firstDay, shift.start]; start < shift.end;) {
    const nextDay = addDays(day, 1);
    const end = Math.min(shift.end, startOfDay(nextDay, timeZone));
    if (end > start) pieces.push({ day, start, end });
    [day, start] = [nextDay, Math.max(start, end)];
  }
  return pieces;
}

/** An entry's minutes on each day that it counts on, in its own time zone. */
export function splitByDay(entry: PayEntry, history: RuleHistory): WorkedTime[] {
  const { crewId, crewName, jobId, jobName, clockIn, clockOut, timeZone } = entry;
  if (clockOut === null) return [];
  const shift = { start: floorToMinute(clockIn), end: floorToMinute(clockOut) };
  const firstDay = dayOf(clockIn, timeZone);
  const pieces =
    rulesOn(history, firstDay).overnight === 'split'
      ? cutAtMidnights(shift, firstDay, timeZone)
      : [{ ...shift, day: firstDay }].filter(minutesOf);

  // A break is paid or not as a whole, so midnight cannot turn a lunch into two short paid breaks.
  const unpaidBreaks = entry.breaks
    .map(({ start, end }) => ({ start: floorToMinute(start), end: floorToMinute(end ?? clockOut) }))
    .filter((pause) => {
      const day = pieces.find(({ end }) => pause.start < end)?.day ?? firstDay;
      return minutesOf(pause) > rulesOn(history, day).paidBreakMinutes;
    });

  return pieces.map((piece) => {
    const breakMinutes = sumOf(unpaidBreaks, (pause) => sharedMinutes(pause, piece));
    const workedMinutes = minutesOf(piece) - breakMinutes;
    return { crewId, crewName, day: piece.day, jobId, jobName, workedMinutes, breakMinutes };
  });
}

/** The entries' pieces that count in the range, by day and then in time order. */
export function piecesIn(range: DayRange, entries: readonly PayEntry[], history: RuleHistory): WorkedTime[] {
  return [...entries]
    .sort((a, b) => a.clockIn - b.clockIn)
    .flatMap((entry) => splitByDay(entry, history))
    .filter(({ day }) => isWithin(range, day))
    .sort((a, b) => compareText(a.day, b.day));
}

/** Gathers the pieces of each person, day and job, in that order. Namesakes stay apart. */
export function groupIntoRows<Piece extends WorkedTime>(pieces: readonly Piece[]): [Piece, ...Piece[]][] {
  const groups = groupBy(pieces, ({ crewId, day, jobId }) => `${crewId}\n${day}\n${jobId}`).values();
  return ([...groups] as [Piece, ...Piece[]][]).sort(([a], [b]) =>
    a.crewId === b.crewId
      ? compareText(a.day, b.day) || compareNames(a.jobName, b.jobName) || compareText(a.jobId, b.jobId)
      : compareNames(a.crewName, b.crewName) || compareText(a.crewId, b.crewId),
  );
}

/** One row for each person, day and job that has any minutes, in that order. */
export function workedTimeIn(
  range: DayRange,
  entries: readonly PayEntry[],
  history: RuleHistory,
): WorkedTime[] {
  return groupIntoRows(piecesIn(range, entries, history)).map((pieces) => ({
    ...pieces[0],
    workedMinutes: sumOf(pieces, (piece) => piece.workedMinutes),
    breakMinutes: sumOf(pieces, (piece) => piece.breakMinutes),
  }));
}

export function workedByPerson(rows: readonly WorkedTime[]) {
  return [...groupBy(rows, ({ crewId }) => crewId)].map(([crewId, own]) => ({
    crewId,
    name: own[0]?.crewName ?? '',
    workedMinutes: sumOf(own, (row) => row.workedMinutes),
  }));
}
