import { at } from '@test/records';
import { seed, setClock } from '@test/seed';
import { aShift, recordsOf, someRules } from '@test/shifts';
import { updateCompany } from '@/database/company';
import { database } from '@/database/connection';
import { listCorrections, listRecentReasons } from '@/database/corrections';
import { payrollCsv } from '@/domain/payroll/spreadsheets';
import { correctEntry, findEntry, voidEntry } from './corrections';
import { correctCrew } from './crewCorrections';
import { hoursLostWithJob } from './hoursLost';
import { changeRate, changeRules, previewRate, previewRules } from './payChanges';
import { loadPeriod } from './periods';
import { currentRate, setFirstRate } from './rates';
import { listWorkedTime } from './workedTime';

const [DANA, BEN] = ['Dana Ortiz', 'Ben Cole'];
const sheetOn = async (day = '2027-01-04') => (await loadPeriod(database(), day)).sheet;
const lines = async (day) =>
  payrollCsv(await sheetOn(day))
    .split('\r\n')
    .slice(1, -1);
const clock = (time) => ({ time, repeat: false });

beforeEach(() => setClock(at('2027-01-08 16:00')));

describe('correcting an entry', () => {
  const monday = aShift('2027-01-04 07:00-15:00 12:00-12:30');

  test('keeps each before and after, and another job is not location-checked', async () => {
    await seed(recordsOf(monday, aShift('2027-01-05 07:00-08:00', { job: 'Deck' })));
    const later = { ...monday, clockOut: at('2027-01-04 17:00') };
    await correctEntry(monday.id, later, 'Stayed late');
    expect(await findEntry(database(), monday.id)).toMatchObject({
      locationChecked: true,
      editedReason: 'Stayed late',
    });
    await correctEntry(monday.id, { ...later, jobId: 'Deck', jobName: 'Deck' }, 'Wrong job');

    expect((await lines())[0]).toBe('Dana Ortiz,2027-01-04,Deck,8.00,1.50,30');
    expect((await findEntry(database(), monday.id)).locationChecked).toBe(false);
    expect(await listCorrections(database(), [monday.id])).toMatchObject([
      {
        kind: 'edited',
        shiftBefore: { clockOut: monday.clockOut },
        shiftAfter: { clockOut: later.clockOut },
      },
      { shiftBefore: { jobName: 'Kitchen' }, shiftAfter: { jobName: 'Deck' } },
    ]);
    expect(await listRecentReasons(database())).toEqual(['Wrong job', 'Stayed late']);
  });

  test('refuses impossible times, and changes nothing', async () => {
    await seed(recordsOf(monday, aShift('2027-01-04 16:00-17:00'), aShift('2027-01-07 07:00-')));
    const withBreaks = (breaks) => ({ breaks: aShift(`2027-01-04 00:00-23:00 ${breaks}`).breaks });
    for (const [kind, changes] of [
      ['outBeforeIn', { clockOut: monday.clockIn }],
      ['inFuture', { clockOut: at('2027-01-08 16:01') }],
      ['tooLong', { clockIn: at('2026-12-04 14:59') }],
      ['overlap', { clockOut: at('2027-01-04 16:01') }],
      ['overlap', aShift('2027-01-08 07:00-08:00')],
      ['breakOutside', withBreaks('06:59-07:30')],
      ['breakOutside', withBreaks('14:45-15:01')],
      ['breakBackwards', withBreaks('12:30-12:00')],
      ['breaksOverlap', withBreaks('12:00-12:30 12:29-12:45')],
      ['gone', { clockOut: null }],
    ])
      expect((await correctEntry(monday.id, { ...monday, ...changes }, 'Why')).refusal?.kind).toBe(kind);
    expect(await findEntry(database(), monday.id)).toEqual(monday);
  });

  test('an entry of exactly 31 days counts in the last period it reaches', async () => {
    await seed(recordsOf(monday));
    await correctEntry(monday.id, { ...monday, clockIn: at('2026-12-04 15:00') }, 'Why');
    expect(await lines()).toEqual(['Dana Ortiz,2027-01-04,Kitchen,8.00,6.50,30']);
  });

  test('a picked minute meets a punch with seconds, and the other end stays put', async () => {
    const first = aShift('2027-01-04 07:00-12:00', { clockOut: at('2027-01-04 12:00') + 40_000 });
    const second = aShift('2027-01-04 12:25-15:00', {
      job: 'Deck',
      clockOut: at('2027-01-04 15:00') + 17_000,
    });
    await seed(recordsOf(first, second));
    await correctEntry(second.id, { ...second, clockIn: at('2027-01-04 12:00') }, 'Paid travel');
    expect(await findEntry(database(), second.id)).toMatchObject({
      clockIn: first.clockOut,
      clockOut: second.clockOut,
    });
  });

  test('closing a forgotten entry ends its open break', async () => {
    const forgotten = aShift('2027-01-04 07:00- 14:45-');
    await seed(recordsOf(forgotten));
    await correctEntry(forgotten.id, { ...forgotten, clockOut: at('2027-01-04 15:00') }, 'Forgot');
    expect(await lines()).toEqual(['Dana Ortiz,2027-01-04,Kitchen,7.75,0.00,15']);
    expect(await listCorrections(database(), [forgotten.id])).toMatchObject([{ kind: 'closed' }]);
  });

  test('a voided entry counts nowhere until it is restored, with the clock set back too', async () => {
    const open = aShift('2027-01-08 07:00- 09:00-');
    await seed(recordsOf(monday, open));
    setClock(at('2027-01-06 08:00'));
    await voidEntry(monday.id, 'Wrong person');
    await voidEntry(open.id, 'Wrong person');
    expect(await loadPeriod(database(), '2027-01-04')).toMatchObject({
      sheet: { people: [] },
      openEntries: [],
      placed: { length: 2 },
    });

    await correctEntry(monday.id, monday, 'Right after all');
    expect(await lines()).toEqual(['Dana Ortiz,2027-01-04,Kitchen,7.50,0.00,30']);
  });
});

describe('correcting several people', () => {
  const lunch = { kind: 'break', day: '2027-01-04', from: clock('12:00'), until: clock('12:30') };

  test('sets a break, a clock-out and an overnight shift for all of them', async () => {
    await seed(recordsOf(aShift('2027-01-04 07:00-15:00'), aShift('2027-01-04 08:00-', { name: BEN })));
    const night = {
      day: '2027-01-05',
      from: clock('22:00'),
      until: clock('01:00'),
      job: { id: 'Kitchen', name: 'Kitchen' },
    };
    await correctCrew([DANA, BEN], lunch, 'Lunch');
    await correctCrew([DANA, BEN], { kind: 'clockOut', day: '2027-01-04', until: clock('16:00') }, 'Rain');
    await correctCrew([BEN], { kind: 'shift', ...night }, 'Call-out');

    expect(await lines()).toEqual([
      'Ben Cole,2027-01-04,Kitchen,7.50,0.00,30',
      'Ben Cole,2027-01-05,Kitchen,2.00,0.00,0',
      'Ben Cole,2027-01-06,Kitchen,1.00,0.00,0',
      'Dana Ortiz,2027-01-04,Kitchen,8.00,0.50,30',
    ]);
    const { entry } = (await loadPeriod(database(), '2027-01-04')).placed.at(-1);
    expect(entry).toMatchObject({
      status: 'closed',
      locationChecked: false,
      inLat: null,
      editedReason: 'Call-out',
    });
  });

  test('changes nobody when it does not fit someone, and says who', async () => {
    const zoe = aShift('2027-01-04 13:00-15:00', { name: 'Zoe' });
    await seed(
      recordsOf(
        aShift('2027-01-04 07:00-15:00', { name: BEN }),
        aShift('2027-01-04 07:00-15:00 12:15-12:45'),
        zoe,
      ),
    );
    const before = await lines();
    expect((await correctCrew([BEN, DANA, 'Zoe'], lunch, 'Lunch')).refusal.faults).toEqual([
      { name: DANA, fault: { kind: 'breaksOverlap' } },
      { name: 'Zoe', fault: { kind: 'noEntry' } },
    ]);
    expect(await lines()).toEqual(before);
  });
});

describe('past periods', () => {
  beforeEach(() => seed(recordsOf(aShift('2026-12-28 13:00-23:30'), aShift('2027-01-04 07:00-17:00'))));

  test('stay as they are after a new rule, a raise, a new zone, archiving and deactivating', async () => {
    await setFirstRate(database(), DANA, 2000);
    const past = await sheetOn('2026-12-28');
    await changeRules(someRules({ effectiveFrom: '2027-01-04', overtimeDailyHours: null }));
    await changeRate({ crewId: DANA, effectiveFrom: '2027-01-04', hourlyRate: 3000 });
    await updateCompany(database(), { timeZone: 'Asia/Tokyo' });
    await database().updateTable('job').set({ status: 'archived' }).execute();
    await database().updateTable('crewMember').set({ active: false }).execute();

    expect(await sheetOn('2026-12-28')).toEqual(past);
    expect((await sheetOn()).people).toMatchObject([{ hundredths: { regular: 1000 }, grossCents: 30_000 }]);
    expect(await currentRate(database(), DANA)).toBe(3000);
  });

  test('show what a back-dated change would do to them', async () => {
    await setFirstRate(database(), DANA, 2000);
    expect(await previewRules(database(), someRules({ overtimeDailyHours: null }))).toMatchObject([
      { name: DANA, hundredths: { regular: 450, overtime: -450 }, grossCents: -4500 },
    ]);
    expect(
      await previewRate(database(), { crewId: DANA, effectiveFrom: '2027-01-04', hourlyRate: 2100 }),
    ).toMatchObject([{ grossCents: 1100 }]);
  });
});

test('deleting a job would take its hours, and the overtime that they caused elsewhere', async () => {
  const deck = [5, 6, 7, 8, 9].map((date) => aShift(`2027-01-0${date} 07:00-14:00`, { job: 'Deck' }));
  await seed(
    recordsOf(
      aShift('2027-01-04 07:00-15:30 12:00-12:30'),
      ...deck,
      aShift('2027-01-04 07:00-09:00', { name: BEN, job: 'Deck' }),
    ),
  );
  expect(await hoursLostWithJob(database(), 'Kitchen')).toEqual([
    { name: DANA, workedMinutes: 480, overtimeMinutesOnOtherJobs: 180 },
  ]);
  expect(await listWorkedTime(database(), { start: '2027-01-04', end: '2027-01-04' })).toMatchObject([
    { crewName: BEN, jobName: 'Deck', workedMinutes: 120 },
    { crewName: DANA, workedMinutes: 480, breakMinutes: 30 },
  ]);
});
