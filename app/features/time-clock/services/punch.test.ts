import { aCrewMember, aJob, anEntry, at, metersNorth, SITE } from '@test/records';
import { seed, setClock } from '@test/seed';
import { sql } from 'kysely';
import { updateCompany } from '@/database/company';
import { database } from '@/database/connection';
import { selectEntries } from '@/database/timeEntries';
import { punch, undoPunch } from './punch';

const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000) });
const [dana, luis] = [aCrewMember(), aCrewMember({ name: 'Luis Peña' })];

const entries = () => selectEntries(database(), (where) => where.and([]));
const fixAt = (place, fields = {}) => ({ ...place, accuracyM: 5, at: Date.now(), mocked: false, ...fields });

function punchAt(time, kind, { job = kitchen, crew = [dana], place = job, fix = {} } = {}) {
  setClock(at(time.length > 5 ? time : `2027-01-05 ${time}`));
  return punch({ kind, crewIds: crew.map(({ id }) => id), jobId: job.id, fix: fix && fixAt(place, fix) });
}

beforeEach(() => seed({ job: [kitchen, roof], crewMember: [dana, luis] }));

test.each([
  [{ place: metersNorth(400) }, { kind: 'outside', distanceM: 400 }],
  [{ fix: { accuracyM: 101 } }, { kind: 'noFix' }],
  [{ fix: { at: at('2027-01-05 06:58') } }, { kind: 'noFix' }],
  [{ fix: null }, { kind: 'noFix' }],
  [{ fix: { mocked: true } }, { kind: 'mocked' }],
  [{ job: aJob() }, { kind: 'noJob' }],
])('clock-in %# is refused', async (situation, refusal) => {
  expect(await punchAt('07:00', 'clockIn', situation)).toEqual({ ok: false, refusal });
  expect(await entries()).toEqual([]);
});

test('breaks and clock-out need no fix, and clocking out ends an open break', async () => {
  await punchAt('07:00', 'clockIn');
  await punchAt('12:00', 'startBreak', { fix: null });
  await punchAt('12:30', 'clockOut', { fix: null });
  const out = at('2027-01-05 12:30');
  expect(await entries()).toMatchObject([
    {
      status: 'closed',
      clockOut: out,
      inLat: SITE.lat,
      breaks: [{ start: at('2027-01-05 12:00'), end: out }],
    },
  ]);
});

test('two taps at once make one punch', async () => {
  await Promise.all([punchAt('07:00', 'clockIn'), punchAt('07:00', 'clockIn')]);
  await Promise.all([punchAt('09:00', 'startBreak'), punchAt('09:00', 'startBreak')]);
  expect(await entries()).toMatchObject([{ breaks: [{ end: null }] }]);
});

test('one person on another job does not hold up the rest', async () => {
  await punchAt('07:00', 'clockIn', { job: roof });
  const { value } = await punchAt('08:00', 'clockIn', { crew: [dana, luis] });
  expect(value).toMatchObject({
    names: ['Luis Peña'],
    heldBack: [{ name: 'Dana Ortiz', reason: 'onAnotherJob' }],
  });
});

test("switching job is behind the new job's fence", async () => {
  await punchAt('07:00', 'clockIn');
  expect((await punchAt('09:00', 'switchJob', { job: roof, place: kitchen })).refusal.kind).toBe('outside');
  expect(await entries()).toMatchObject([{ jobId: kitchen.id, status: 'open' }]);
});

test('a switch that fails halfway changes nothing', async () => {
  await punchAt('07:00', 'clockIn');
  await punchAt('08:00', 'startBreak');
  const before = await entries();
  await sql`CREATE TRIGGER dies BEFORE UPDATE ON break BEGIN SELECT RAISE(ABORT, 'killed'); END`.execute(
    database(),
  );
  await expect(punchAt('09:00', 'switchJob', { job: roof })).rejects.toThrow('killed');
  expect(await entries()).toEqual(before);
});

test.each([
  ['clockIn', []],
  ['startBreak', ['clockIn']],
  ['endBreak', ['clockIn', 'startBreak']],
  ['clockOut', ['clockIn', 'startBreak']],
  ['switchJob', ['clockIn', 'startBreak']],
])('Undo reverses %s whole', async (kind, earlier) => {
  const crew = [dana, luis];
  for (const [hour, step] of earlier.entries()) await punchAt(`0${hour + 7}:00`, step, { crew });
  const before = await entries();
  const { value } = await punchAt('10:00', kind, { crew, job: roof });
  expect(await entries()).not.toEqual(before);
  setClock(value.at + 10_000);
  expect((await undoPunch(value)).ok).toBe(true);
  expect(await entries()).toEqual(before);
});

test('Undo is refused after ten seconds, or once the person has a later entry', async () => {
  await punchAt('07:00', 'clockIn');
  const { value } = await punchAt('09:00', 'clockOut');
  setClock(value.at + 10_001);
  expect((await undoPunch(value)).ok).toBe(false);
  setClock(value.at + 5000);
  await seed({
    timeEntry: [anEntry({ crewId: dana.id, jobId: roof.id, clockIn: value.at + 1, clockOut: value.at + 2 })],
  });
  expect((await undoPunch(value)).ok).toBe(false);
});

test('a clock set back makes no punch that would overlap or run backward', async () => {
  const heldFor = async (...step) => (await punchAt(...step)).value.heldBack[0]?.reason;
  await punchAt('07:00', 'clockIn');
  await punchAt('12:00', 'startBreak');
  expect(await heldFor('11:00', 'endBreak')).toBe('clockBehind');
  expect(await heldFor('11:00', 'clockOut')).toBe('clockBehind');
  await punchAt('15:00', 'clockOut');
  expect(await heldFor('14:00', 'clockIn')).toBe('clockBehind');
  expect(await entries()).toMatchObject([{ clockOut: at('2027-01-05 15:00') }]);
});

test('an entry open for more than 31 days has to be corrected instead', async () => {
  await punchAt('07:00', 'clockIn');
  expect((await punchAt('2027-02-05 07:01', 'clockOut')).value.heldBack).toMatchObject([
    { reason: 'openTooLong' },
  ]);
  expect((await punchAt('2027-02-05 07:00', 'clockOut')).value.names).toEqual(['Dana Ortiz']);
});

test('an entry keeps the zone of its clock-in', async () => {
  await punchAt('07:00', 'clockIn');
  await updateCompany(database(), { timeZone: 'America/Denver' });
  await punchAt('09:00', 'switchJob', { job: roof });
  expect((await entries()).map(({ timeZone }) => timeZone)).toEqual(['America/Chicago', 'America/Denver']);
});
