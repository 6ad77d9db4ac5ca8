import type { TFunction } from 'i18next';
import { weekdayOf, type Day } from '../calendar';
import type { Formatter } from '../format';
import { LIMITS } from '../limits';
import {
  FROM_THE_BEGINNING,
  HOUR_KINDS,
  type Correction,
  type Figures,
  type HourKind,
  type PayRules,
  type Shift,
} from '../records/pay';
import { dayOf } from '../timeZone';
import type { Difference } from './differences';
import { hundredthsText } from './hours';
import { clockTimeOf, type ShiftFault } from './shifts';
import { allKinds } from './timesheet';

export const inOneLine = (parts: readonly (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const signed = (amount: number, write: (size: number) => string) =>
  `${amount < 0 ? '−' : '+'}${write(Math.abs(amount))}`;

/** Time and pay rules in words, the same on screen and on a timecard. */
export function createPayWording(t: TFunction, format: Formatter) {
  /** A punch names its day only when that is not the day it is listed under. */
  function punch(instant: number, timeZone: string, under?: Day): string {
    const { day, time, repeat } = clockTimeOf(instant, timeZone);
    const shown = day === under ? format.clockTime(time) : format.dayAndTime(instant, timeZone, 'short');
    return repeat ? t('timesheet.entry.repeatedTime', { time: shown }) : shown;
  }

  function span(start: number, end: number | null, timeZone: string, under?: Day): string {
    const from = punch(start, timeZone, under);
    if (end === null) return t('timesheet.entry.since', { time: from });
    return `${from} – ${punch(end, timeZone, dayOf(start, timeZone))}`;
  }

  const breaks = (shift: Shift, timeZone: string, under = dayOf(shift.clockIn, timeZone)) =>
    shift.breaks.map(({ start, end }) =>
      t('timesheet.entry.break', { span: span(start, end, timeZone, under) }),
    );

  const shift = (worked: Shift, timeZone: string, under?: Day) =>
    inOneLine([
      span(worked.clockIn, worked.clockOut, timeZone, under),
      worked.jobName,
      ...breaks(worked, timeZone),
    ]);

  function amounts(figures: Omit<Figures, 'minutes'>, write: typeof signed = (amount, text) => text(amount)) {
    const { hundredths, breakMinutes } = figures;
    return [
      ...HOUR_KINDS.filter((kind) => hundredths[kind] !== 0).map((kind) =>
        t(`timesheet.amount.${kind}`, { hours: write(hundredths[kind], hundredthsText) }),
      ),
      breakMinutes !== 0 && t('timesheet.amount.breaks', { minutes: write(breakMinutes, String) }),
    ];
  }

  function overtimeRule({ overtimeDailyHours: daily, overtimeWeeklyHours: weekly }: PayRules): string {
    if (daily === null) return t(`timesheet.rule.${weekly === null ? 'noOvertime' : 'weekly'}`, { weekly });
    return t(`timesheet.rule.${weekly === null ? 'daily' : 'dailyAndWeekly'}`, { daily, weekly });
  }

  return {
    span,
    breaks,
    shift,
    hours: (hundredths: number) => t('timesheet.hours', { hours: hundredthsText(hundredths) }),
    figures: (figures: Figures) => inOneLine(amounts(figures)),
    columns: ({ hundredths, breakMinutes }: Figures, kinds: readonly HourKind[]) =>
      (['worked', ...kinds, 'breaks'] as const).map((column) => {
        const amount = { ...hundredths, worked: allKinds(hundredths), breaks: breakMinutes }[column];
        const value = column === 'breaks' ? format.count(amount) : hundredthsText(amount);
        return { column, amount, value, label: t(`timesheet.column.${column}`) };
      }),
    difference({ name, grossCents, ...figures }: Difference): string {
      const pay = grossCents !== 0 && t('timesheet.amount.pay', { pay: signed(grossCents, format.money) });
      const value = inOneLine([...amounts(figures, signed), pay]) || t('timesheet.amount.moved');
      return t('common.labeledValue', { label: name, value });
    },
    correction: ({ kind, madeAt, shiftBefore, shiftAfter }: Correction, timeZone: string, under?: Day) => [
      t(`timesheet.history.${kind}`, { when: format.dayAndTime(madeAt, timeZone) }),
      ...(shiftBefore ? [t('timesheet.history.before', { shift: shift(shiftBefore, timeZone, under) })] : []),
      ...(shiftAfter ? [t('timesheet.history.after', { shift: shift(shiftAfter, timeZone, under) })] : []),
    ],
    fault: (fault: ShiftFault) =>
      t(`timesheet.fault.${fault.kind}`, {
        days: LIMITS.entryDays,
        shift: fault.kind === 'overlap' && shift({ ...fault.other, breaks: [] }, fault.other.timeZone),
      }),
    overtimeRules: (rules: PayRules) => [
      overtimeRule(rules),
      ...(rules.doubleTimeDailyHours
        ? [t('timesheet.rule.double', { hours: rules.doubleTimeDailyHours })]
        : []),
      ...(rules.seventhDay ? [t('timesheet.rule.seventhDay')] : []),
      t(`timesheet.rule.${rules.paidBreakMinutes ? 'paidBreaks' : 'unpaidBreaks'}`, {
        minutes: rules.paidBreakMinutes,
      }),
      ...(rules.overnight === 'startDate' ? [t('timesheet.rule.startDate')] : []),
    ],
    appliesFrom: (day: Day) =>
      day === FROM_THE_BEGINNING
        ? t('timesheet.dated.beginning')
        : t('timesheet.dated.from', { day: format.day(day) }),
    periodRules: ({ payPeriod, payPeriodAnchor }: PayRules) => [
      t(`timesheet.rule.paid.${payPeriod}`),
      t('timesheet.rule.workweek', { weekday: weekdayName(t, payPeriodAnchor) }),
    ],
  };
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export const weekdayName = (t: TFunction, day: Day) =>
  t(`timesheet.weekday.${WEEKDAYS[weekdayOf(day)] ?? 'sunday'}`);
