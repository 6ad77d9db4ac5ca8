import { addDays, daysBetween, daysIn, type Day, type DayRange } from '../calendar';
import type { PayRate, PayRules } from '../records/pay';

/** Every set of rules that the company has had, earliest first. */
export type RuleHistory = readonly [PayRules, ...PayRules[]];

function inForceOn<Dated extends { effectiveFrom: Day }>(history: readonly Dated[], day: Day) {
  return history.findLast(({ effectiveFrom }) => effectiveFrom <= day);
}

export function rulesOn(history: RuleHistory, day: Day): PayRules {
  return inForceOn(history, day) ?? history[0];
}

/** In cents, from one person's rates, earliest first. */
export function rateOn(rates: readonly PayRate[], day: Day): number | null {
  return inForceOn(rates, day)?.hourlyRate ?? null;
}

/** A change holds from its date on, so it takes the place of any that were dated later. */
export function withChange<Dated extends { effectiveFrom: Day }>(
  history: readonly Dated[],
  change: Dated,
): [Dated, ...Dated[]] {
  const [first, ...rest] = history.filter(({ effectiveFrom }) => effectiveFrom < change.effectiveFrom);
  return first ? [first, ...rest, change] : [change];
}

function cycleAround(day: Day, anchor: Day, length: number): DayRange {
  const start = addDays(anchor, Math.floor(daysBetween(anchor, day) / length) * length);
  return { start, end: addDays(start, length - 1) };
}

function halfMonthAround(day: Day): DayRange {
  const month = day.slice(0, 8);
  if (day <= `${month}15`) return { start: `${month}01`, end: `${month}15` };
  const nextMonth = addDays(`${month}01`, 31).slice(0, 8);
  return { start: `${month}16`, end: addDays(`${nextMonth}01`, -1) };
}

/** The period around a day, had these rules always applied. */
export function fullPeriodOf(rules: Pick<PayRules, 'payPeriod' | 'payPeriodAnchor'>, day: Day): DayRange {
  if (rules.payPeriod === 'semimonthly') return halfMonthAround(day);
  return cycleAround(day, rules.payPeriodAnchor, rules.payPeriod === 'weekly' ? 7 : 14);
}

/** Always seven days. Just after the workweek has moved, it reaches back into the last of the old ones. */
export function fullWeekOf(history: RuleHistory, day: Day): DayRange {
  return cycleAround(day, rulesOn(history, day).payPeriodAnchor, 7);
}

/** Keeps the days next to this one that agree on the range, which cuts it short where the schedule changed. */
function agreedRange(day: Day, rangeOf: (day: Day) => DayRange): DayRange {
  const full = rangeOf(day);
  const agrees = (other: Day) => {
    const { start, end } = rangeOf(other);
    return start === full.start && end === full.end;
  };
  let [start, end] = [day, day];
  while (agrees(addDays(start, -1))) start = addDays(start, -1);
  while (agrees(addDays(end, 1))) end = addDays(end, 1);
  return { start, end };
}

export function periodOf(history: RuleHistory, day: Day): DayRange {
  return agreedRange(day, (other) => fullPeriodOf(rulesOn(history, other), other));
}

export function workweekOf(history: RuleHistory, day: Day): DayRange {
  return agreedRange(day, (other) => fullWeekOf(history, other));
}

/** Every day whose work can bear on the overtime or the pay of these days. */
export function daysBearingOn(history: RuleHistory, range: DayRange): DayRange {
  const [earlier] = daysIn({ start: range.start, end: addDays(range.start, 6) })
    .map((day) => fullWeekOf(history, day).start)
    .filter((start) => start < range.start);
  if (earlier) return daysBearingOn(history, { ...range, start: earlier });
  return { start: range.start, end: workweekOf(history, range.end).end };
}

/** The rules that apply on some day of the range, earliest first. */
export function rulesDuring(history: RuleHistory, { start, end }: DayRange): RuleHistory {
  const later = history.filter(({ effectiveFrom }) => effectiveFrom > start && effectiveFrom <= end);
  return [rulesOn(history, start), ...later];
}

export function nearestDayIn({ start, end }: DayRange, day: Day): Day {
  if (day < start) return start;
  return day > end ? end : day;
}
