import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { payrollCsv } from '@/domain/payroll/spreadsheets';
import { timesheetOfPunchFile } from './lib/punchFile';

const CASES = 'scripts/payroll-cases';
const readCase = (name) => JSON.parse(readFileSync(join(CASES, name), 'utf8'));
const rowsOf = (file) => payrollCsv(timesheetOfPunchFile(file)).split('\r\n').slice(1, -1);
const run = (path) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/payroll.ts', join(process.cwd(), path)], {
    encoding: 'utf8',
  });

const BASE = readCase('several-people.json');
const SHIFT = { name: 'Ben Cole', job: 'Deck', in: '2027-01-04T07:00-06:00', out: '2027-01-04T12:00-06:00' };

test.each(readdirSync(CASES))('%s gives its rows', (name) => {
  expect(rowsOf(readCase(name))).toEqual(readCase(name).expectedRows);
});

test('the command prints only the CSV, or only what is wrong', () => {
  const stdout = payrollCsv(timesheetOfPunchFile(BASE));
  expect(run(`${CASES}/several-people.json`)).toMatchObject({ status: 0, stdout, stderr: '' });
  expect(run('index.ts')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('is not valid JSON'),
  });
});

test('stray spaces make no second person, and an open entry is left out', () => {
  const entries = [
    SHIFT,
    { name: ' Ben  Cole ', job: 'Deck ', in: '2027-01-04T18:00:00.000Z', out: '2027-01-04 16:00-0600' },
    { ...SHIFT, in: '2027-01-05T07:00-06:00', out: null },
  ];
  expect(rowsOf({ ...BASE, entries })).toEqual(['Ben Cole,2027-01-04,Deck,8.00,1.00,0']);
});

test.each([
  [{ entries: [{ ...SHIFT, in: '2027-01-04T07:00' }] }, /with its offset.*\n.*entries\[0\]\.in/],
  [{ entries: [{ ...SHIFT, out: SHIFT.in }] }, /later than clock-in.*\n.*entries\[0\], Ben Cole/],
  [{ entries: [SHIFT, SHIFT] }, /overlap another entry.*\n.*entries\[1\]/],
  [
    { entries: [{ ...SHIFT, breaks: [[SHIFT.out, '2027-01-04T12:30-06:00']] }] },
    /between clock-in and clock-out/,
  ],
  [{ entries: [{ ...SHIFT, out: '2072-01-04T12:00-06:00' }] }, /at most 31 days/],
  [{ periodOf: '2027-02-30' }, /Expected a date.*\n.*periodOf/],
  [{ company: { ...BASE.company, timeZone: 'Chicago' } }, /Expected a time zone/],
  [{ company: { ...BASE.company, overtimeDailyHour: 10 } }, /overtimeDailyHour/],
])('refuses %j', (changes, message) => {
  expect(() => timesheetOfPunchFile({ ...BASE, ...changes })).toThrow(message);
});
