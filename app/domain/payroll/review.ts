import { floorToMinute, MINUTE_MS, type DayRange } from '../calendar';
import { groupBy } from '../collections';
import { dayOf } from '../timeZone';
import { isLongShift } from './shifts';
import type { CardEntry } from './timecards';
import type { PersonSheet } from './timesheet';

/** Something to look at before an export. Its key changes with the facts, so a pass covers only those. */
export type Finding = { key: string } & (
  | { kind: 'open'; entry: CardEntry }
  | { kind: 'long'; entry: CardEntry; minutes: number }
  | { kind: 'gap'; entry: CardEntry; minutes: number; earlier: CardEntry }
  | { kind: 'unknownWorker' | 'accentedName'; person: PersonSheet }
);

const minutesBetween = (from: number, to: number) => (floorToMinute(to) - floorToMinute(from)) / MINUTE_MS;

function findOpen(entry: CardEntry, period: DayRange): Finding[] {
  const hasBegun = dayOf(entry.clockIn, entry.timeZone) <= period.end;
  return hasBegun ? [{ kind: 'open', key: `open ${entry.id}`, entry }] : [];
}

function findLong(entry: CardEntry): Finding[] {
  const minutes = minutesBetween(entry.clockIn, entry.clockOut ?? entry.clockIn);
  return isLongShift(entry) ? [{ kind: 'long', key: `long ${entry.id} ${minutes}`, entry, minutes }] : [];
}

function findGap(earlier: CardEntry | undefined, entry: CardEntry): Finding[] {
  if (!earlier?.clockOut || earlier.jobId === entry.jobId) return [];
  const minutes = minutesBetween(earlier.clockOut, entry.clockIn);
  // A shift that ends on the stroke of midnight has no minute on the new day.
  const lastDay = dayOf(floorToMinute(earlier.clockOut) - 1, earlier.timeZone);
  if (minutes <= 0 || lastDay !== dayOf(entry.clockIn, entry.timeZone)) return [];
  return [{ kind: 'gap', key: `gap ${entry.id} ${minutes}`, entry, minutes, earlier }];
}

/** Takes the period's entries in time order, and every open one, since one forgotten earlier runs into it. */
export function reviewEntries(
  period: DayRange,
  entries: readonly CardEntry[],
  openEntries: readonly CardEntry[],
): Finding[] {
  const counted = entries.filter(({ voidedAt }) => voidedAt === null);
  const perPerson = [...groupBy(counted, ({ crewId }) => crewId).values()];
  return [
    ...openEntries.flatMap((entry) => findOpen(entry, period)),
    ...counted.flatMap(findLong),
    ...perPerson.flatMap((own) => own.flatMap((entry, index) => findGap(own[index - 1], entry))),
  ];
}
