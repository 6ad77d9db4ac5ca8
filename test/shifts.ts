import { addDays } from '@/domain/calendar';
import { DEFAULT_RULES, type PayRules } from '@/domain/records/pay';
import { aBreak, aCrewMember, aJob, anEntry, at } from './records';

export const someRules = (fields: Partial<PayRules> = {}): PayRules => ({
  ...DEFAULT_RULES,
  payPeriodAnchor: '2027-01-04',
  ...fields,
});

/**
 * From `2027-01-04 07:00-17:00 12:00-12:30`: a day, the shift, then its breaks. An end left off is open,
 * and a time before the clock-in is on the next day. Names serve as ids.
 */
export function aShift(text: string, { name = 'Dana Ortiz', job = 'Kitchen', ...fields } = {}) {
  const [day, ...spans] = text.split(' ');
  const instant = (time) =>
    time ? at(`${time < spans[0].slice(0, 5) ? addDays(day, 1) : day} ${time}`) : null;
  const [[clockIn, clockOut], ...breaks] = spans.map((span) => span.split('-').map(instant));
  const entry = anEntry({ crewId: name, jobId: job, clockIn, clockOut, ...fields });
  if (breaks.some(([, end]) => end === null)) entry.status = 'onBreak';
  return {
    ...entry,
    crewName: name,
    jobName: job,
    breaks: breaks.map(([start, end]) => aBreak({ entryId: entry.id, start, end })),
  };
}

/** The shifts with their people and jobs, as `Records`. */
export function recordsOf(...shifts: ReturnType<typeof aShift>[]) {
  const named = (id, name) => [
    ...new Map(shifts.map((shift) => [shift[id], { id: shift[id], name: shift[name] }])).values(),
  ];
  return {
    job: named('jobId', 'jobName').map(aJob),
    crewMember: named('crewId', 'crewName').map(aCrewMember),
    timeEntry: shifts.map(({ crewName: _crewName, jobName: _jobName, breaks: _breaks, ...entry }) => entry),
    break: shifts.flatMap(({ breaks }) => breaks),
  };
}
