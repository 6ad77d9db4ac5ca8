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

export const RULE_RANGES = {
  dailyHours: { min: 1, max: 24 },
  weeklyHours: { min: 1, max: 7 * 24 },
  breakMinutes: { min: 0, max: 24 * 60 },
};

export interface PayRate {
  crewId: string;
  effectiveFrom: Day;
  /** In whole cents. Null ends an earlier rate. */
  hourlyRate: number | null;
}

export const HOUR_KINDS = ['regular', 'overtime', 'doubleTime'] as const;
export type HourKind = (typeof HOUR_KINDS)[number];

export interface Figures {
  minutes: Record<HourKind, number>;
  /** The hours as they are shown and exported. */
  hundredths: Record<HourKind, number>;
  breakMinutes: number;
}

/** The part of an entry that a correction can change. The job's name is kept, as the job can be deleted. */
export interface Shift {
  jobId: string;
  jobName: string;
  clockIn: number;
  clockOut: number | null;
  breaks: { start: number; end: number | null }[];
}

export interface Correction {
  /** Counts up, so that history keeps its order when the phone's clock is set back. */
  id: number;
  entryId: string;
  madeAt: number;
  kind: 'added' | 'edited' | 'closed' | 'voided' | 'restored';
  reason: string;
  shiftBefore: Shift | null;
  shiftAfter: Shift | null;
}

export const PROVIDERS = ['gusto', 'adpRun', 'adpWorkforceNow', 'paychexFlex', 'quickBooksDesktop'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PAYROLL_FORMATS = ['csv', 'totals', 'timecards', ...PROVIDERS] as const;
export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

export type AccountField = 'companyCode' | HourKind;
export type WorkerField = 'firstName' | 'lastName' | 'listedName' | 'workerId';

/** What a provider calls the company, each kind of hours and each person, as the user confirmed it. */
export interface ProviderSetup {
  provider: Provider;
  accountCodes: Partial<Record<AccountField, string>>;
  /** By crew member's id. */
  workers: Record<string, Partial<Record<WorkerField, string>>>;
}

export interface ExportedPerson extends Figures {
  crewId: string;
  name: string;
  /** False for someone left out of a provider's file. */
  inFile: boolean;
  /** Differs when minutes have moved between days or jobs, though the totals have not. */
  spread: string;
}

export interface PayrollExport {
  id: string;
  periodStart: Day;
  periodEnd: Day;
  format: PayrollFormat;
  filePath: string;
  exportedPeople: ExportedPerson[];
  createdAt: number;
}

export interface PayrollState {
  /** Until the user has chosen rules, the first choice applies from the beginning. */
  rulesChosen: boolean;
  rulesConfirmed: boolean;
  lastFormat: PayrollFormat;
  /** The folder of an export that was begun and is not kept yet. */
  unfinishedFolder: string | null;
}
