import { HOUR_KINDS, type ExportedPerson, type Figures, type HourKind } from '../records/pay';
import { compareNames } from '../text';
import { byKind, type PersonSheet } from './timesheet';

/** After less before. With every amount at zero, time has only moved between days or jobs. */
export interface Difference {
  name: string;
  hundredths: Record<HourKind, number>;
  breakMinutes: number;
  grossCents: number;
}

interface Comparable extends Figures {
  crewId: string;
  name: string;
  spread?: string;
  grossCents?: number | null;
}

/** What is kept of a person with an export, to compare the period with later. */
export function asExported(person: PersonSheet, inFile = true): ExportedPerson {
  const { crewId, name, minutes, hundredths, breakMinutes, rows } = person;
  const lines = rows.map((row) =>
    [row.day, row.jobId, ...HOUR_KINDS.map((kind) => row.minutes[kind])].join(),
  );
  return { crewId, name, minutes, hundredths, breakMinutes, inFile, spread: lines.sort().join(' ') };
}

/** One for each person whose figures differ, by name. */
export function differencesBetween(
  before: readonly Comparable[],
  after: readonly Comparable[],
): Difference[] {
  const names = new Map([...before, ...after].map(({ crewId, name }) => [crewId, name]));
  return [...names]
    .flatMap(([crewId, name]) => {
      const [was, is] = [before, after].map((people) => people.find((person) => person.crewId === crewId));
      const change = (read: (person: Comparable) => number) => (is ? read(is) : 0) - (was ? read(was) : 0);
      const hundredths = byKind((kind) => change((person) => person.hundredths[kind]));
      const breakMinutes = change((person) => person.breakMinutes);
      const grossCents = change((person) => person.grossCents ?? 0);
      const differs = [...Object.values(hundredths), breakMinutes, grossCents].some(Boolean);
      return differs || was?.spread !== is?.spread ? [{ name, hundredths, breakMinutes, grossCents }] : [];
    })
    .sort((a, b) => compareNames(a.name, b.name));
}
