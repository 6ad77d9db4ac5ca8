import * as z from 'zod/mini';
import type { Preset } from '@/domain/payroll/presets';
import { RULE_RANGES } from '@/domain/records/pay';
import { i18n } from '@/locales/i18n';
import { optionalNumber } from '@/utils/inputs';

/** A blank threshold is off. */
export const overtimeForm = z
  .object({
    overtimeDailyHours: optionalNumber(RULE_RANGES.dailyHours),
    overtimeWeeklyHours: optionalNumber(RULE_RANGES.weeklyHours),
    doubleTimeDailyHours: optionalNumber(RULE_RANGES.dailyHours),
    paidBreakMinutes: z.pipe(
      optionalNumber({ ...RULE_RANGES.breakMinutes, whole: true }),
      z.transform((minutes: number | null) => minutes ?? 0),
    ),
    seventhDay: z.boolean(),
  })
  .check(
    z.refine((rules) => (rules.doubleTimeDailyHours ?? Infinity) >= (rules.overtimeDailyHours ?? 0), {
      path: ['doubleTimeDailyHours'],
      error: () => i18n.t('timesheet.rules.doubleTooEarly'),
    }),
  );

export function typedPreset(preset: Preset): z.input<typeof overtimeForm> {
  const typed = (value: number | null) => (value ? String(value) : '');
  return {
    overtimeDailyHours: typed(preset.overtimeDailyHours),
    overtimeWeeklyHours: typed(preset.overtimeWeeklyHours),
    doubleTimeDailyHours: typed(preset.doubleTimeDailyHours),
    paidBreakMinutes: typed(preset.paidBreakMinutes),
    seventhDay: preset.seventhDay,
  };
}
