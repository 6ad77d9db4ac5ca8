import type { Day, DayRange } from '../calendar';
import { groupBy } from '../collections';
import type { Figures } from '../records/pay';
import type { TimeEntry } from '../records/time';
import { compareNames } from '../text';
import { dayOf } from '../timeZone';
import type { RuleHistory } from './schedule';
import { isLongShift } from './shifts';
import { sumFigures, type PersonSheet, type Timesheet, type TimesheetRow } from './timesheet';
import { compareText, isWithin, splitByDay, type PayEntry } from './workedTime';

export type CardEntry = PayEntry & Pick<TimeEntry, 'id' | 'locationChecked' | 'editedReason' | 'voidedAt'>;

type EntryFlag = 'voided' | 'open' | 'long' | 'edited' | 'unchecked';

export function flagsOf(entry: CardEntry): EntryFlag[] {
  if (entry.voidedAt !== null) return ['voided'];
  const flags = [
    entry.clockOut === null && 'open',
    isLongShift(entry) && 'long',
    entry.editedReason !== null && 'edited',
    !entry.locationChecked && 'unchecked',
  ] as const;
  return flags.filter((flag) => flag !== false);
}

/** An entry under one day. A shift that is cut at midnight stands under each of its days. */
interface PlacedEntry {
  day: Day;
  entry: CardEntry;
}

export interface CardDay extends Figures {
  day: Day;
  rows: TimesheetRow[];
  entries: CardEntry[];
}

/** A person's figures beside the entries behind them. */
export interface Timecard extends PersonSheet {
  days: CardDay[];
}

/** An entry that counts on no day, such as an open or a voided one, stands under the day it began. */
export function placeEntries(
  period: DayRange,
  entries: readonly CardEntry[],
  history: RuleHistory,
): PlacedEntry[] {
  return [...entries]
    .sort((a, b) => a.clockIn - b.clockIn)
    .flatMap((entry) => {
      const days = entry.voidedAt === null ? splitByDay(entry, history).map(({ day }) => day) : [];
      return (days.length > 0 ? days : [dayOf(entry.clockIn, entry.timeZone)]).map((day) => ({ day, entry }));
    })
    .filter(({ day }) => isWithin(period, day));
}

/** With a job, only its rows and entries, and no pay. Their overtime still comes from all jobs. */
export function timecardsOf(
  { people }: Timesheet,
  placed: readonly PlacedEntry[],
  jobId?: string,
): Timecard[] {
  const isWanted = (time: { jobId: string }) => jobId === undefined || time.jobId === jobId;
  const wanted = placed.filter(({ entry }) => isWanted(entry));

  const cards = [...groupBy(wanted, ({ entry }) => entry.crewId)].map(([crewId, own]) => {
    const person = people.find((other) => other.crewId === crewId);
    const rows = person?.rows.filter(isWanted) ?? [];
    const days = [...groupBy(own, ({ day }) => day)]
      .sort(([a], [b]) => compareText(a, b))
      .map(([day, onDay]) => {
        const dayRows = rows.filter((row) => row.day === day);
        return { day, rows: dayRows, entries: onDay.map(({ entry }) => entry), ...sumFigures(dayRows) };
      });
    const grossCents = person && jobId === undefined ? person.grossCents : null;
    return { crewId, name: own[0]?.entry.crewName ?? '', rows, days, grossCents, ...sumFigures(rows) };
  });
  return cards.sort((a, b) => compareNames(a.name, b.name) || compareText(a.crewId, b.crewId));
}

export interface JobHours extends Figures {
  jobId: string;
  name: string;
}

export function hoursByJob({ people }: Timesheet): JobHours[] {
  const rows = people.flatMap((person) => person.rows);
  return [...groupBy(rows, ({ jobId }) => jobId)]
    .map(([jobId, own]) => ({ jobId, name: own[0]?.jobName ?? '', ...sumFigures(own) }))
    .sort((a, b) => compareNames(a.name, b.name));
}
