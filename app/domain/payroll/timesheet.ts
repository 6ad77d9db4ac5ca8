import { daysIn, type Day, type DayRange } from '../calendar';
import { groupBy, sumOf } from '../collections';
import { HOUR_KINDS, type Figures, type HourKind, type PayRate } from '../records/pay';
import { estimateGrossPay } from './grossPay';
import { createRunningRounder } from './hours';
import { classifyMinutes, type ClassifiedTime } from './overtime';
import { daysBearingOn, fullWeekOf, rulesDuring, type RuleHistory } from './schedule';
import { groupIntoRows, isWithin, piecesIn, type PayEntry } from './workedTime';

export interface TimesheetRow extends Figures {
  day: Day;
  jobId: string;
  jobName: string;
}

export interface PersonSheet extends Figures {
  crewId: string;
  name: string;
  rows: TimesheetRow[];
  grossCents: number | null;
}

/** The one value that the screen, the timecards and every file are views of. */
export interface Timesheet {
  period: DayRange;
  rules: RuleHistory;
  /** Whether the period's rules can produce double time, even if nobody has any. */
  hasDoubleTime: boolean;
  people: PersonSheet[];
}

export interface PayRecords {
  history: RuleHistory;
  /** At least those that count on `daysBearingOn` the period. */
  entries: readonly PayEntry[];
  /** Earliest first. */
  rates: readonly PayRate[];
}

export function byKind<Value>(valueOf: (kind: HourKind) => Value): Record<HourKind, Value> {
  return { regular: valueOf('regular'), overtime: valueOf('overtime'), doubleTime: valueOf('doubleTime') };
}

export function allKinds({ regular, overtime, doubleTime }: Record<HourKind, number>): number {
  return regular + overtime + doubleTime;
}

/** The kinds of hours that get a column. */
export function kindsIn({ hasDoubleTime }: Timesheet): HourKind[] {
  return HOUR_KINDS.filter((kind) => hasDoubleTime || kind !== 'doubleTime');
}

export function sumFigures(parts: readonly Figures[]): Figures {
  return {
    minutes: byKind((kind) => sumOf(parts, ({ minutes }) => minutes[kind])),
    hundredths: byKind((kind) => sumOf(parts, ({ hundredths }) => hundredths[kind])),
    breakMinutes: sumOf(parts, ({ breakMinutes }) => breakMinutes),
  };
}

function roundRows(groups: readonly [ClassifiedTime, ...ClassifiedTime[]][]): TimesheetRow[] {
  const round = byKind(createRunningRounder);
  return groups.map((pieces) => {
    const [{ day, jobId, jobName }] = pieces;
    const minutes = byKind((kind) => sumOf(pieces, (piece) => piece.minutes[kind]));
    const hundredths = byKind((kind) => round[kind](minutes[kind]));
    const breakMinutes = sumOf(pieces, (piece) => piece.breakMinutes);
    return { day, jobId, jobName, minutes, hundredths, breakMinutes };
  });
}

/** Works out whole workweeks, and only then cuts them to the period, which can be any run of days. */
export function computeTimesheet(period: DayRange, { history, entries, rates }: PayRecords): Timesheet {
  const reach = daysBearingOn(history, period);
  const weekStarts = new Map(daysIn(reach).map((day) => [day, fullWeekOf(history, day).start]));
  const pieces = classifyMinutes(piecesIn(reach, entries, history), weekStarts, history);
  const piecesOf = groupBy(pieces, ({ crewId }) => crewId);
  const ratesOf = groupBy(rates, ({ crewId }) => crewId);

  const rowGroups = groupIntoRows(pieces.filter(({ day }) => isWithin(period, day)));

  const people = [...groupBy(rowGroups, ([{ crewId }]) => crewId)].map(([crewId, groups]) => {
    const own = piecesOf.get(crewId) ?? [];
    const rows = roundRows(groups);
    const grossCents = estimateGrossPay(own, ratesOf.get(crewId) ?? [], period, weekStarts);
    return { crewId, name: own[0]?.crewName ?? '', rows, grossCents, ...sumFigures(rows) };
  });

  const rules = rulesDuring(history, period);
  const hasDoubleTime = rules.some((rule) => rule.seventhDay || rule.doubleTimeDailyHours !== null);
  return { period, rules, hasDoubleTime, people };
}
