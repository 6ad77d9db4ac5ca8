import { aShift, someRules } from '@test/shifts';
import { daysIn } from '../calendar';
import { presetMatching, PRESETS } from './presets';
import { periodOf } from './schedule';
import { payrollCsv } from './spreadsheets';
import { computeTimesheet } from './timesheet';

const sheetOf = (day, entries, history = [someRules()], rates = []) =>
  computeTimesheet(periodOf(history, day), { history, entries, rates });
const linesOf = (sheet) => payrollCsv(sheet).split('\r\n').slice(1, -1);
const everyDay = (start, end, times) => daysIn({ start, end }).map((day) => aShift(`${day} ${times}`));
const rate = (effectiveFrom, hourlyRate) => ({ crewId: 'Dana Ortiz', effectiveFrom, hourlyRate });

test('thirds of an hour add up to one', () => {
  const thirds = everyDay('2027-01-04', '2027-01-06', '07:00-07:20');
  expect(linesOf(sheetOf('2027-01-04', thirds)).map((line) => line.split(',')[3])).toEqual([
    '0.33',
    '0.34',
    '0.33',
  ]);
});

test('two people with one name, and two jobs with one name, stay apart', () => {
  const entries = [
    aShift('2027-01-04 07:00-13:00', { crewId: 'senior' }),
    aShift('2027-01-04 13:00-14:00', { crewId: 'senior', jobId: 'Next door' }),
    aShift('2027-01-04 07:00-12:00', { crewId: 'junior' }),
  ];
  expect(linesOf(sheetOf('2027-01-04', entries))).toEqual(
    ['5.00', '6.00', '1.00'].map((hours) => `Dana Ortiz,2027-01-04,Kitchen,${hours},0.00,0`),
  );
});

test('an entry is cut at midnight in its own zone, and an open one counts for nothing', () => {
  const entries = [
    aShift('2027-01-04 21:00-23:30', { timeZone: 'America/New_York' }),
    aShift('2027-01-06 07:00-'),
  ];
  expect(linesOf(sheetOf('2027-01-04', entries))).toEqual([
    'Dana Ortiz,2027-01-04,Kitchen,2.00,0.00,0',
    'Dana Ortiz,2027-01-05,Kitchen,0.50,0.00,0',
  ]);
});

test('a day of only break has a row, but is not a day worked for the seventh-day rule', () => {
  const entries = [
    aShift('2027-01-03 22:00-00:30 23:50-00:30'),
    ...everyDay('2027-01-05', '2027-01-10', '07:00-08:00'),
  ];
  const lines = linesOf(sheetOf('2027-01-04', entries, [someRules({ seventhDay: true })]));
  expect(lines[0]).toBe('Dana Ortiz,2027-01-04,Kitchen,0.00,0.00,30,0.00');
  expect(lines[6]).toBe('Dana Ortiz,2027-01-10,Kitchen,1.00,0.00,0,0.00');
});

test('moving the workweek loses no overtime in the short week', () => {
  const weekly = { overtimeDailyHours: null };
  const history = [
    someRules(weekly),
    someRules({ ...weekly, effectiveFrom: '2027-01-11', payPeriodAnchor: '2027-01-14' }),
  ];
  const entries = everyDay('2027-01-08', '2027-01-14', '07:00-17:00');
  const sheets = ['2027-01-10', '2027-01-11', '2027-01-14'].map((day) => sheetOf(day, entries, history));

  expect(sheets[1].period).toEqual({ start: '2027-01-11', end: '2027-01-13' });
  expect(sheets.map(({ people: [{ hundredths }] }) => [hundredths.regular, hundredths.overtime])).toEqual([
    [3000, 0],
    [1000, 2000],
    [1000, 0],
  ]);
});

test('a new overtime rule does not cut a fortnight short, and a new kind of period does', () => {
  const first = someRules({ payPeriod: 'biweekly' });
  const later = { ...first, effectiveFrom: '2027-01-11' };
  expect(sheetOf('2027-01-04', [], [first, { ...later, doubleTimeDailyHours: 12 }])).toMatchObject({
    period: { end: '2027-01-17' },
    hasDoubleTime: true,
  });
  const history = [first, { ...later, payPeriod: 'semimonthly' }];
  expect(
    ['2027-01-04', '2027-01-11', '2028-02-16'].map((day) => Object.values(periodOf(history, day))),
  ).toEqual([
    ['2027-01-04', '2027-01-10'],
    ['2027-01-11', '2027-01-15'],
    ['2028-02-16', '2028-02-29'],
  ]);
});

describe('gross pay', () => {
  const grossOf = (...given) => sheetOf(...given).people[0].grossCents;

  test('is 1.5 times for overtime and 2 times for double time', () => {
    const history = [someRules({ doubleTimeDailyHours: 12 })];
    expect(
      grossOf('2027-01-04', [aShift('2027-01-04 05:00-18:00')], history, [rate('1970-01-01', 2000)]),
    ).toBe(8 * 2000 + 4 * 3000 + 4000);
  });

  test("uses the whole workweek's weighted average, even past the period's end", () => {
    const entries = [aShift('2027-01-15 07:00-17:00'), aShift('2027-01-16 07:00-12:00')];
    const rates = [rate('1970-01-01', 2000), rate('2027-01-16', 3500)];
    expect(grossOf('2027-01-15', entries, [someRules({ payPeriod: 'semimonthly' })], rates)).toBe(
      10 * 2000 + 2500,
    );
  });

  test('is unknown, never zero, once a rate has ended', () => {
    const rates = [rate('1970-01-01', 2000), rate('2027-01-04', null)];
    expect(grossOf('2027-01-04', [aShift('2027-01-04 07:00-08:00')], undefined, rates)).toBeNull();
  });
});

test.each([
  ['standard', 8, 40, null, false, 0],
  ['usFederal', null, 40, null, false, 20],
  ['california', 8, 40, 12, true, 20],
  ['alaska', 8, 40, null, false, 20],
  ['alberta', 8, 44, null, false, 0],
  ['britishColumbia', 8, 40, 12, false, 0],
])(
  'the %s preset',
  (name, overtimeDailyHours, overtimeWeeklyHours, doubleTimeDailyHours, seventhDay, paidBreakMinutes) => {
    const numbers = {
      overtimeDailyHours,
      overtimeWeeklyHours,
      doubleTimeDailyHours,
      seventhDay,
      paidBreakMinutes,
    };
    expect(PRESETS[name]).toMatchObject(numbers);
    expect(presetMatching(numbers)).toBe(name);
  },
);
