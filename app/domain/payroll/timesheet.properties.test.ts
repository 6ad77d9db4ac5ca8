import { someRules } from '@test/shifts';
import fc from 'fast-check';
import { addDays, daysIn, MINUTE_MS } from '../calendar';
import { sumOf } from '../collections';
import { HOUR_KINDS, PAY_PERIODS } from '../records/pay';
import { offsetAt } from '../timeZone';
import { hundredthsOf } from './hours';
import { periodOf, rulesOn, withChange, workweekOf } from './schedule';
import { allKinds, computeTimesheet } from './timesheet';

// The entries start a week before the clocks go back, and all lie inside these days.
const FIRST_PUNCH = Date.parse('2026-10-25T12:00Z');
const ALL_DAYS = { start: '2026-10-24', end: '2026-12-10' };

const aDay = fc.integer({ min: 0, max: 20 }).map((count) => addDays('2026-10-25', count));
const rules = fc.record({
  payPeriod: fc.constantFrom(...PAY_PERIODS),
  payPeriodAnchor: aDay,
  overtimeDailyHours: fc.constantFrom(8, 7.5, null),
  overtimeWeeklyHours: fc.constantFrom(40, 20, null),
  doubleTimeDailyHours: fc.constantFrom(null, 12),
  seventhDay: fc.boolean(),
  paidBreakMinutes: fc.constantFrom(0, 20),
  overnight: fc.constantFrom('split', 'startDate'),
});
const histories = fc
  .tuple(rules, fc.array(fc.tuple(rules, aDay), { maxLength: 2 }))
  .map(([first, changes]) =>
    changes.reduce(
      (history, [next, day]) =>
        withChange(history, { ...next, effectiveFrom: workweekOf(history, day).start }),
      [someRules(first)],
    ),
  );

const seconds = (minutes) =>
  fc.noBias(fc.integer({ min: 1, max: minutes * 60 })).map((count) => count * 1000);
const shift = fc.record({
  rest: fc.oneof(fc.constant(0), seconds(900), seconds(1200)),
  stretches: fc.array(fc.tuple(seconds(240), seconds(45)), { maxLength: 2 }),
  last: seconds(500),
  job: fc.constantFrom('Deck', 'Roof', 'Bath'),
  timeZone: fc.constantFrom('America/Chicago', 'America/Chicago', 'America/Los_Angeles'),
});
const entriesOf = (name) =>
  fc.array(shift, { maxLength: 24, size: 'max' }).map((shifts) => {
    let clock = FIRST_PUNCH;
    return shifts.map(({ rest, stretches, last, job, timeZone }) => ({
      ...{ crewId: name, crewName: name, jobId: job, jobName: job, timeZone },
      clockIn: (clock += rest),
      breaks: stretches.map(([work, pause]) => ({ start: (clock += work), end: (clock += pause) })),
      clockOut: (clock += last),
    }));
  });
const records = fc.record({
  history: histories,
  entries: fc.tuple(entriesOf('Ben'), entriesOf('Zoe')).map((people) => people.flat()),
  rates: fc.constant([
    { crewId: 'Ben', effectiveFrom: '1970-01-01', hourlyRate: 2000 },
    { crewId: 'Ben', effectiveFrom: '2026-11-01', hourlyRate: 3100 },
  ]),
});

function rangesOver(history, rangeOf) {
  const ranges = [rangeOf(history, ALL_DAYS.start)];
  while (ranges.at(-1).end < ALL_DAYS.end) ranges.push(rangeOf(history, addDays(ranges.at(-1).end, 1)));
  return ranges;
}

const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);

function tally({ people }) {
  const cells = people.flatMap(({ name, rows }) =>
    rows.flatMap(({ day, jobId, minutes, breakMinutes }) =>
      Object.entries({ ...minutes, breakMinutes }).map(([kind, count]) => [
        `${name} ${day} ${jobId} ${kind}`,
        count,
      ]),
    ),
  );
  return Object.fromEntries(cells.filter(([, count]) => count > 0));
}

/** The rules applied the slow way, one minute at a time. */
function tallyEachMinute({ history, entries }) {
  const counts = {};
  const days = daysIn(ALL_DAYS);
  const dayNumber = (minute, zone) =>
    Math.floor((minute + minuteOf(offsetAt(minute * MINUTE_MS, zone) - firstMidnight)) / 1440);
  const firstMidnight = Date.parse(days[0]);

  for (const name of ['Ben', 'Zoe']) {
    const count = (day, job, kind) => {
      const key = `${name} ${days[day]} ${job} ${kind}`;
      counts[key] = (counts[key] ?? 0) + 1;
    };
    const worked = days.map(() => []);
    for (const { clockIn, clockOut, breaks, jobId, timeZone } of entries.filter(
      ({ crewId }) => crewId === name,
    )) {
      const began = dayNumber(minuteOf(clockIn), timeZone);
      const splits = rulesOn(history, days[began]).overnight === 'split';
      const countsOn = (minute) => (splits ? dayNumber(minute, timeZone) : began);
      const unpaid = breaks
        .map(({ start, end }) => [minuteOf(start), minuteOf(end)])
        .filter(([start, end]) => end - start > rulesOn(history, days[countsOn(start)]).paidBreakMinutes);
      for (let minute = minuteOf(clockIn); minute < minuteOf(clockOut); minute++) {
        if (unpaid.some(([start, end]) => minute >= start && minute < end))
          count(countsOn(minute), jobId, 'breakMinutes');
        else worked[countsOn(minute)].push(jobId);
      }
    }

    const regular = days.map(() => 0);
    worked.forEach((jobs, day) => {
      const terms = rulesOn(history, days[day]);
      const place = (new Date(days[day]).getUTCDay() - new Date(terms.payPeriodAnchor).getUTCDay() + 7) % 7;
      const earlier = (list) => list.slice(Math.max(0, day - place), day);
      const isSeventh = terms.seventhDay && earlier(worked).filter(({ length }) => length).length === 6;
      const inWeek = sumOf(earlier(regular), Number);
      const past = (minutes, hours) => hours !== null && minutes >= hours * 60;
      jobs.forEach((job, soFar) => {
        if (past(soFar, isSeventh ? 8 : terms.doubleTimeDailyHours)) return count(day, job, 'doubleTime');
        if (
          isSeventh ||
          past(soFar, terms.overtimeDailyHours) ||
          past(inWeek + regular[day], terms.overtimeWeeklyHours)
        )
          return count(day, job, 'overtime');
        regular[day]++;
        count(day, job, 'regular');
      });
    });
  }
  return counts;
}

test('each minute is counted once, as the kind and on the day and job that a minute-by-minute count gives', () => {
  fc.assert(
    fc.property(records, (given) => {
      const sheet = computeTimesheet(ALL_DAYS, given);
      expect(sumOf(sheet.people, ({ minutes, breakMinutes }) => allKinds(minutes) + breakMinutes)).toBe(
        sumOf(given.entries, ({ clockIn, clockOut }) => minuteOf(clockOut) - minuteOf(clockIn)),
      );
      expect(tally(sheet)).toEqual(tallyEachMinute(given));
    }),
    { numRuns: 40 },
  );
});

test("rows add up to each person's exact minutes rounded once, and none strays by a hundredth", () => {
  fc.assert(
    fc.property(records, aDay, (given, day) => {
      for (const { rows, hundredths } of computeTimesheet(periodOf(given.history, day), given).people) {
        for (const kind of HOUR_KINDS) {
          const exact = hundredthsOf(sumOf(rows, (row) => row.minutes[kind]));
          expect([hundredths[kind], sumOf(rows, (row) => row.hundredths[kind])]).toEqual([exact, exact]);
          expect(rows.filter((row) => Math.abs(row.hundredths[kind] - row.minutes[kind] / 0.6) >= 1)).toEqual(
            [],
          );
        }
      }
    }),
  );
});

test('the order of entries does not matter', () => {
  fc.assert(
    fc.property(records, fc.gen(), (given, pick) => {
      const entries = pick(fc.shuffledSubarray, given.entries, { minLength: given.entries.length });
      expect(computeTimesheet(ALL_DAYS, { ...given, entries })).toEqual(computeTimesheet(ALL_DAYS, given));
    }),
    { numRuns: 40 },
  );
});

test('neighboring periods add up to the whole, in minutes and in pay', () => {
  const payOf = ({ people }) => sumOf(people, ({ grossCents }) => grossCents ?? 0);
  fc.assert(
    fc.property(records, (given) => {
      const whole = computeTimesheet(ALL_DAYS, given);
      const parts = rangesOver(given.history, periodOf).map((period) => computeTimesheet(period, given));
      expect(parts.flatMap((part) => Object.entries(tally(part))).sort()).toEqual(
        Object.entries(tally(whole)).sort(),
      );
      expect(Math.abs(sumOf(parts, payOf) - payOf(whole))).toBeLessThanOrEqual(parts.length / 2);
    }),
  );
});

test.each([
  ['period', periodOf],
  ['workweek', workweekOf],
])('through any change of schedule, every day is in exactly one %s', (_name, rangeOf) => {
  fc.assert(
    fc.property(histories, (history) => {
      const ranges = rangesOver(history, rangeOf);
      const days = ranges.flatMap(daysIn);
      expect(days).toEqual(daysIn({ start: days[0], end: days.at(-1) }));
      expect(days.map((day) => rangeOf(history, day))).toEqual(
        ranges.flatMap((range) => daysIn(range).fill(range)),
      );
    }),
    { numRuns: 40 },
  );
});

test('new rules leave the days before them alone', () => {
  fc.assert(
    fc.property(records, rules, aDay, (given, next, day) => {
      const effectiveFrom = workweekOf(given.history, day).start;
      const past = { start: '2026-10-01', end: addDays(effectiveFrom, -1) };
      const history = withChange(given.history, { ...next, effectiveFrom });
      expect(tally(computeTimesheet(past, { ...given, history }))).toEqual(
        tally(computeTimesheet(past, given)),
      );
    }),
    { numRuns: 40 },
  );
});
