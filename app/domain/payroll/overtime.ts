import type { Day } from '../calendar';
import { groupBy, sumOf } from '../collections';
import type { HourKind, PayRules } from '../records/pay';
import { rulesOn, type RuleHistory } from './schedule';
import type { WorkedTime } from './workedTime';

const SEVENTH_DAY_OVERTIME_MINUTES = 8 * 60;

export interface ClassifiedTime extends WorkedTime {
  minutes: Record<HourKind, number>;
}

const thresholdOf = (hours: number | null) => (hours === null ? Infinity : Math.round(hours * 60));

function termsOn(rules: PayRules, day: Day, earlierDays: Day[]) {
  return {
    day,
    earlierDays,
    daily: thresholdOf(rules.overtimeDailyHours),
    weekly: thresholdOf(rules.overtimeWeeklyHours),
    double: thresholdOf(rules.doubleTimeDailyHours),
    mayBeSeventh: rules.seventhDay && earlierDays.length === 6,
  };
}

type DayTerms = ReturnType<typeof termsOn>;

function classifyPerson(pieces: readonly WorkedTime[], calendar: readonly DayTerms[]): ClassifiedTime[] {
  const piecesByDay = groupBy(pieces, ({ day }) => day);
  const regularOnDaysWorked = new Map<Day, number>();

  return calendar.flatMap(({ day, earlierDays, daily, weekly, double, mayBeSeventh }) => {
    const isSeventh = mayBeSeventh && earlierDays.every((earlier) => regularOnDaysWorked.has(earlier));
    const leftInWeek = weekly - sumOf(earlierDays, (earlier) => regularOnDaysWorked.get(earlier) ?? 0);
    const regularUntil = isSeventh ? 0 : Math.max(0, Math.min(daily, double, leftInWeek));
    const doubleFrom = isSeventh ? SEVENTH_DAY_OVERTIME_MINUTES : double;
    let worked = 0;

    return (piecesByDay.get(day) ?? []).map((piece) => {
      const before = worked;
      worked += piece.workedMinutes;
      if (worked > 0) regularOnDaysWorked.set(day, Math.min(worked, regularUntil));
      const regular = Math.min(worked, regularUntil) - Math.min(before, regularUntil);
      const doubleTime = Math.max(0, worked - Math.max(before, doubleFrom));
      const overtime = piece.workedMinutes - regular - doubleTime;
      return { ...piece, minutes: { regular, overtime, doubleTime } };
    });
  });
}

/**
 * Gives each worked minute its one kind, per person, across jobs and in the order of the pieces.
 * A workweek cut short by a new start day counts the regular minutes of a full seven days, so moving
 * the workweek takes away no overtime.
 */
export function classifyMinutes(
  pieces: readonly WorkedTime[],
  weekStarts: ReadonlyMap<Day, Day>,
  history: RuleHistory,
): ClassifiedTime[] {
  const days = [...weekStarts.keys()];
  const calendar = [...weekStarts].map(([day, weekStart], index) => {
    const earlierDays = days.slice(Math.max(0, index - 6), index).filter((earlier) => earlier >= weekStart);
    return termsOn(rulesOn(history, day), day, earlierDays);
  });
  return [...groupBy(pieces, ({ crewId }) => crewId).values()].flatMap((own) =>
    classifyPerson(own, calendar),
  );
}
