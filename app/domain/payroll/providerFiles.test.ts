import { aShift, someRules } from '@test/shifts';
import { providerFile } from './providerFiles';
import { findClashes } from './providers';
import { payrollCsv, totalsCsv } from './spreadsheets';
import { computeTimesheet } from './timesheet';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };
const sheetOf = (entries, rules = {}) =>
  computeTimesheet(WEEK, {
    history: [someRules(rules)],
    entries,
    rates: [{ crewId: 'Dana Ortiz', effectiveFrom: '1970-01-01', hourlyRate: 3000 }],
  });
const SHEET = sheetOf(
  [
    aShift('2027-01-04 05:00-18:50 12:00-12:30'),
    aShift('2027-01-05 07:00-11:05', { name: 'Ben Cole', job: 'Deck' }),
  ],
  { doubleTimeDailyHours: 12 },
);
const SETUP = {
  accountCodes: { companyCode: 'K7', regular: 'Hourly', overtime: 'OT', doubleTime: 'DT' },
  workers: {
    'Ben Cole': { firstName: 'Ben', lastName: 'Cole, Jr.', listedName: 'Cole, Ben', workerId: '007' },
    'Dana Ortiz': { firstName: 'Dana', lastName: 'Ortiz', listedName: 'Dana Ortiz', workerId: '014' },
  },
};

test.each([
  [
    'gusto',
    'gusto-2027-01-04-to-2027-01-10.csv',
    [
      'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours',
      '"Cole, Jr.",Ben,,007,4.08,0.00,0.00',
      'Ortiz,Dana,,014,8.00,4.00,1.33',
    ],
  ],
  [
    'adpWorkforceNow',
    'PRK7_EPI.csv',
    [
      'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount',
      'K7,270110,007,4.08,,,',
      'K7,270110,014,8.00,4.00,DT,1.33',
    ],
  ],
  [
    'adpRun',
    'adp-run-2027-01-04-to-2027-01-10.csv',
    [
      '##GENERIC## V1.0',
      'IID,Pay Frequency,Pay Period Start,Pay Period End,Employee ID,Earnings Code,Pay Hours,Dollars,Separate Check,Worked In Dept,Rate Code',
      'K7,W,01/04/2027,01/10/2027,007,REG,4.08,,0,,BASE',
      'K7,W,01/04/2027,01/10/2027,014,REG,8.00,,0,,BASE',
      'K7,W,01/04/2027,01/10/2027,014,OT,4.00,,0,,BASE',
      'K7,W,01/04/2027,01/10/2027,014,DT,1.33,,0,,BASE',
    ],
  ],
  [
    'paychexFlex',
    'paychex-2027-01-04-to-2027-01-10.csv',
    [
      'Client ID,Worker ID,Org,Job Number,Pay Component,Rate,Rate Number,Hours,Units,Line Date,Amount,Check Seq Number,Override State,Override Local,Override Local Jurisdiction,Labor Assignment',
      'K7,007,,,Hourly,,,4.08,,,,,,,,',
      'K7,014,,,Hourly,,,8.00,,,,,,,,',
      'K7,014,,,OT,,,4.00,,,,,,,,',
      'K7,014,,,DT,,,1.33,,,,,,,,',
    ],
  ],
  [
    'quickBooksDesktop',
    'quickbooks-2027-01-04-to-2027-01-10.iif',
    [
      '!TIMEACT|DATE|JOB|EMP|ITEM|PITEM|DURATION|PROJ|NOTE|XFERTOPAYROLL|BILLINGSTATUS',
      'TIMEACT|01/05/27||Cole, Ben||Hourly|4:05||Deck|Y|0',
      'TIMEACT|01/04/27||Dana Ortiz||Hourly|8:00||Kitchen|Y|0',
      'TIMEACT|01/04/27||Dana Ortiz||OT|4:00||Kitchen|Y|0',
      'TIMEACT|01/04/27||Dana Ortiz||DT|1:20||Kitchen|Y|0',
    ],
  ],
])('%s', (provider, name, lines) => {
  const text = `${lines.join('\r\n')}\r\n`.replaceAll('|', '\t');
  expect(providerFile(SHEET, { provider, ...SETUP })).toEqual({ name, text });
});

test('QuickBooks gets no duration past 23:59, and no tab or formula in a note', () => {
  const shift = aShift('2027-01-04 00:00-01:00', { job: '=Flood\tcleanup' });
  const sheet = sheetOf([{ ...shift, clockOut: shift.clockIn + 86_400_000 }], { overtimeDailyHours: null });
  const { text } = providerFile(sheet, { provider: 'quickBooksDesktop', ...SETUP });
  expect(
    text
      .split('\r\n')
      .slice(1, -1)
      .map((line) => line.split('\t').slice(6, 9)),
  ).toEqual([
    ['23:59', '', "'=Flood cleanup"],
    ['0:01', '', "'=Flood cleanup"],
  ]);
});

test('the totals sheet has a row for each person, with no pay where there is no rate', () => {
  expect(totalsCsv(SHEET).split('\r\n')).toEqual([
    '\uFEFFname,period start,period end,regular hours,overtime hours,double time hours,worked hours,break minutes,estimated gross pay',
    'Ben Cole,2027-01-04,2027-01-10,4.08,0.00,0.00,4.08,0,',
    'Dana Ortiz,2027-01-04,2027-01-10,8.00,4.00,1.33,13.33,30,500.00',
    '',
  ]);
});

test('names stay text in the payroll CSV', () => {
  expect(
    payrollCsv(sheetOf([aShift('2027-01-04 07:00-08:00', { name: '=1+1', job: 'Peña, "la casa"' })])),
  ).toBe(
    `\uFEFFname,date,job,regular hours,overtime hours,break minutes\r\n'=1+1,2027-01-04,"Peña, ""la casa""",1.00,0.00,0\r\n`,
  );
});

test.each([
  [{ workerId: '014' }, { workerId: '14' }, ['sameId', 'sameId']],
  [{ listedName: 'Luis Vega' }, { listedName: 'luis vega' }, ['sameName', 'sameName']],
  [
    { firstName: 'Luis', lastName: 'Vega' },
    { firstName: 'Luis', lastName: 'Vega', workerId: '2' },
    ['namesake'],
  ],
  [{ workerId: '' }, { workerId: '' }, []],
])('%j beside %j', (one, other, kinds) => {
  expect(findClashes({ one, other }).map(({ kind }) => kind)).toEqual(kinds);
});
