import { at } from '@test/records';
import { seed, setClock } from '@test/seed';
import { aShift, recordsOf, someRules } from '@test/shifts';
import { sql } from 'kysely';
import { database } from '@/database/connection';
import { listExports } from '@/database/payrollExports';
import { passFindings, putProviderSetup } from '@/database/payrollSetup';
import { files } from '@/device/files';
import { correctEntry, voidEntry } from '@/features/timesheet/services/corrections';
import { changeRules } from '@/features/timesheet/services/payChanges';
import { exportPayroll } from './exportPayroll';
import { planExport } from './exportPlan';

const DAY = '2027-01-04';
const dana = aShift('2027-01-04 07:00-17:00 12:00-12:30');
const ben = aShift('2027-01-05 07:00-11:00', { name: 'Ben Cole', job: 'Deck' });
const GUSTO = {
  provider: 'gusto',
  accountCodes: {},
  workers: {
    'Dana Ortiz': { firstName: 'Dana', lastName: 'Ortiz' },
    'Ben Cole': { firstName: 'Ben', lastName: 'Cole' },
  },
};

const plan = (format) => planExport(database(), DAY, format);
const exported = async (format) => files.readText((await exportPayroll(DAY, format)).value.filePath);
const passAll = async (format) =>
  passFindings(
    database(),
    DAY,
    (await plan(format)).findings.map(({ key }) => key),
  );

beforeEach(() => setClock(at('2027-01-08 16:00')));
afterEach(() => jest.restoreAllMocks());

test('the review finds open entries, long shifts and gaps between jobs, and a pass covers only what was seen', async () => {
  const long = aShift('2027-01-06 04:00-20:01');
  await seed(
    recordsOf(
      dana,
      aShift('2027-01-04 17:25-18:00', { job: 'Deck' }),
      aShift('2027-01-04 18:00-19:00'),
      aShift('2027-01-04 20:00-00:00'),
      aShift('2027-01-05 04:00-20:00', { job: 'Deck' }),
      long,
      aShift('2026-12-30 07:00-', { name: 'Ben Cole' }),
    ),
  );
  expect((await plan()).findings).toMatchObject([
    { kind: 'open' },
    { kind: 'long', minutes: 961 },
    { kind: 'gap', minutes: 25 },
  ]);
  expect((await exportPayroll(DAY, 'csv')).refusal).toEqual({ kind: 'needsReview' });

  await passAll();
  expect(await exported('csv')).not.toContain('Ben');
  await correctEntry(long.id, { ...long, clockOut: at('2027-01-06 23:00') }, 'Later');
  expect((await plan()).findings).toMatchObject([{ kind: 'long' }]);
});

test("someone not on payroll is left out of a provider's file only", async () => {
  await seed({ ...recordsOf(dana, ben), providerSetup: [GUSTO] });
  await database().updateTable('crewMember').set({ onPayroll: false }).where('id', '=', ben.crewId).execute();

  expect((await plan('gusto')).leftOut).toMatchObject([
    { why: 'notOnPayroll', person: { hundredths: { regular: 400 } } },
  ]);
  expect(await exported('gusto')).not.toContain('Cole');
  for (const format of ['csv', 'totals', 'timecards']) expect(await exported(format)).toContain('Ben Cole');
});

test('Gusto gets a zero for someone whose exported hours have all gone', async () => {
  await seed({ ...recordsOf(dana, ben), providerSetup: [GUSTO] });
  await exported('gusto');
  await voidEntry(ben.id, 'Wrong person');
  expect(await exported('gusto')).toContain('Cole,Ben,,,0.00,0.00,0.00');
  expect((await plan('gusto')).wouldAddTo).toBeUndefined();
});

test('a provider needs its codes, flags the people it cannot match, and may add imports together', async () => {
  await seed(recordsOf(dana, ben));
  const provider = 'quickBooksDesktop';
  expect((await exportPayroll(DAY, provider)).refusal).toEqual({ kind: 'lacksCodes' });

  const workers = { 'Dana Ortiz': { listedName: 'Dana Ortíz' } };
  await putProviderSetup(database(), {
    provider,
    accountCodes: { regular: 'Hourly', overtime: 'OT' },
    workers,
  });
  expect((await plan(provider)).findings).toMatchObject([
    { kind: 'unknownWorker' },
    { kind: 'accentedName' },
  ]);
  await passAll(provider);
  expect(await exported(provider)).not.toContain('Deck');
  expect(await plan()).toMatchObject({
    format: provider,
    wouldAddTo: { periodStart: DAY },
    leftOut: [{ why: 'unknownWorker' }],
  });

  await changeRules(someRules({ doubleTimeDailyHours: 9 }));
  expect((await plan()).lacksCodes).toBe(true);
});

test('timecards show edits, voids and signature lines, with typed text as text and no open entry', async () => {
  await seed(recordsOf(dana, ben, aShift('2027-01-08 07:00-', { name: 'Zoe Park' })));
  await correctEntry(dana.id, { ...dana, clockOut: at('2027-01-04 17:20') }, '<b>Cleanup</b>');
  await voidEntry(ben.id, 'Wrong person');
  await passAll();
  const printed = await exported('timecards');

  for (const text of [
    'Before: 7:00 AM – 5:00 PM',
    'After: 7:00 AM – 5:20 PM',
    '>1.83<',
    'Signature of Dana Ortiz',
    'Wrong person',
  ])
    expect(printed).toContain(text);
  expect(printed).not.toMatch(/<b>Cleanup|Zoe/);
});

test('an export is compared with its days as they are now, and outlives a deleted job', async () => {
  await seed(recordsOf(dana, ben));
  const text = await exported('csv');
  const differences = async () => (await plan()).kept[0].differences;
  await database()
    .updateTable('crewMember')
    .set({ name: 'Dana Vega' })
    .where('id', '=', dana.crewId)
    .execute();
  await changeRules(someRules({ payPeriod: 'semimonthly' }));
  expect((await plan()).kept).toMatchObject([{ isSamePeriod: false, differences: [] }]);

  await correctEntry(ben.id, aShift('2027-01-06 07:00-11:00', { job: 'Deck' }), 'Wrong day');
  expect(await differences()).toMatchObject([{ name: 'Ben Cole', hundredths: { regular: 0 } }]);

  await database().deleteFrom('job').where('id', '=', 'Kitchen').execute();
  expect((await differences())[1]).toMatchObject({
    hundredths: { regular: -800, overtime: -150 },
    breakMinutes: -30,
  });
  expect(await files.readText((await listExports(database(), 1))[0].filePath)).toBe(text);
});

describe('an export that is cut short keeps nothing', () => {
  const fillDisk = () =>
    sql`CREATE TRIGGER full BEFORE INSERT ON payrollExport BEGIN SELECT RAISE(ROLLBACK, 'disk is full'); END`.execute(
      database(),
    );
  const counts = async () => [
    (await listExports(database(), 9)).length,
    (await files.list('payroll')).length,
  ];

  beforeEach(async () => {
    await seed(recordsOf(dana));
    await exported('totals');
  });

  test('with no room for the file, or for its row', async () => {
    jest.spyOn(files, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(exportPayroll(DAY, 'csv')).rejects.toThrow('ENOSPC');
    await fillDisk();
    await expect(exportPayroll(DAY, 'csv')).rejects.toThrow('disk is full');
    expect([await counts(), (await plan()).format]).toEqual([[1, 1], 'totals']);
  });

  test('when the app dies between the file and its row', async () => {
    await fillDisk();
    jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('killed'));
    await expect(exportPayroll(DAY, 'csv')).rejects.toThrow('killed');
    expect(await counts()).toEqual([1, 2]);

    await sql`DROP TRIGGER full`.execute(database());
    await exported('csv');
    expect(await counts()).toEqual([2, 2]);
  });
});
