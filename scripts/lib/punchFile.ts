import * as z from 'zod';
import { formatters } from '@/domain/format';
import { periodOf } from '@/domain/payroll/schedule';
import { settleShift } from '@/domain/payroll/shifts';
import { computeTimesheet, type Timesheet } from '@/domain/payroll/timesheet';
import { createPayWording } from '@/domain/payroll/wording';
import type { PayEntry } from '@/domain/payroll/workedTime';
import { DEFAULT_RULES, PAY_PERIODS, RULE_RANGES } from '@/domain/records/pay';
import { offsetAt } from '@/domain/timeZone';
import { i18n } from '@/locales/i18n';

function isTimeZone(zone: string): boolean {
  try {
    return Number.isFinite(offsetAt(0, zone));
  } catch {
    return false;
  }
}

const text = z.string().trim();
const day = text.pipe(z.iso.date('Expected a date such as 2026-06-01'));
const timeZone = text.refine(isTimeZone, 'Expected a time zone such as America/Chicago');
const name = z
  .string()
  .regex(/\S/, 'Expected a name')
  .transform((typed) =>
    typed
      .normalize()
      .replace(/[ \u00a0]+/g, ' ')
      .replace(/^ | $/g, ''),
  );
const instant = text
  .overwrite((typed) => typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'Expected a time with its offset, such as 2026-06-01T07:00-04:00',
    ),
  )
  .transform(Date.parse);
const threshold = ({ max }: { max: number }) =>
  z.number().positive('Expected hours above 0, or null for off').max(max).nullable().optional();

const punchFile = z.object({
  // Strict, since a misspelled rule would quietly fall back to the default.
  company: z.strictObject({
    name: z.string().optional(),
    timeZone,
    payPeriod: z.enum(PAY_PERIODS),
    payPeriodAnchor: day,
    overtimeDailyHours: threshold(RULE_RANGES.dailyHours),
    overtimeWeeklyHours: threshold(RULE_RANGES.weeklyHours),
    doubleTimeDailyHours: threshold(RULE_RANGES.dailyHours),
    seventhDay: z.boolean().optional(),
    paidBreakMinutes: z.int().nonnegative().optional(),
    overnight: z.enum(['split', 'startDate']).optional(),
  }),
  periodOf: day,
  entries: z.array(
    z.object({
      name,
      job: name,
      in: instant,
      out: instant.nullish(),
      breaks: z.array(z.tuple([instant, instant.nullable()], 'Expected a pair: [start, end]')).nullish(),
    }),
  ),
});

const words = createPayWording(i18n.t, formatters.en);

/** Checks each entry as the app checks a correction, and throws with every fault and its place. */
export function timesheetOfPunchFile(json: unknown): Timesheet {
  const parsed = punchFile.safeParse(json);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { company } = parsed.data;
  const entries: PayEntry[] = [];
  const latestOf = new Map<string, PayEntry[]>();
  const faults: string[] = [];

  for (const [index, punched] of [...parsed.data.entries.entries()].sort(([, a], [, b]) => a.in - b.in)) {
    // An open entry is in no export.
    if (!punched.out) continue;
    const entry: PayEntry = {
      crewId: punched.name,
      crewName: punched.name,
      jobId: punched.job,
      jobName: punched.job,
      timeZone: company.timeZone,
      clockIn: punched.in,
      clockOut: punched.out,
      breaks: (punched.breaks ?? []).map(([start, end]) => ({ start, end })),
    };
    const checked = settleShift(entry, latestOf.get(entry.crewId) ?? [], Infinity);
    latestOf.set(entry.crewId, [entry]);
    if (checked.ok) entries.push({ ...entry, ...checked.value });
    else faults.push(`✖ ${words.fault(checked.refusal)}\n  → at entries[${index}], ${entry.crewName}`);
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));

  const history = [{ ...DEFAULT_RULES, ...company }] as const;

  return computeTimesheet(periodOf(history, parsed.data.periodOf), { history, entries, rates: [] });
}
