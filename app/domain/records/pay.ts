import type { Day } from '../calendar';

/** The `effectiveFrom` of the first rules, and of each person's first rate. */
export const FROM_THE_BEGINNING: Day = '1970-01-01';

export const PAY_PERIODS = ['weekly', 'biweekly', 'semimonthly'] as const;

export interface PayRules {
  effectiveFrom: Day;
  payPeriod: (typeof PAY_PERIODS)[number];
  payPeriodAnchor: Day;
  /** A null threshold is off. */
  overtimeDailyHours: number | null;
  overtimeWeeklyHours: number | null;
  doubleTimeDailyHours: number | null;
  seventhDay: boolean;
  paidBreakMinutes: number;
  overnight: 'split' | 'startDate';
}

export const DEFAULT_RULES: Omit<PayRules, 'payPeriodAnchor'> = {
  effectiveFrom: FROM_THE_BEGINNING,
  payPeriod: 'weekly',
  overtimeDailyHours: 8,
  overtimeWeeklyHours: 40,
  doubleTimeDailyHours: null,
  seventhDay: false,
  paidBreakMinutes: 0,
  overnight: 'split',
};

export interface PayRate {
  crewId: string;
  effectiveFrom: Day;
  /** In whole cents. Null ends an earlier rate. */
  hourlyRate: number | null;
}
