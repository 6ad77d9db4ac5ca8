import fc from 'fast-check';
import { File, Paths } from 'expo-file-system';
import { getCompany, updateCompany } from '@/database/company';
import { database } from '@/database/connection';
import { listCrew } from '@/database/crew';
import { selectEntries } from '@/database/timeEntries';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { groupBy, sumOf } from '@/domain/collections';
import { allKinds } from '@/domain/payroll/timesheet';
import { DEFAULT_RULES, PAY_PERIODS } from '@/domain/records/pay';
import { dayOf } from '@/domain/timeZone';
import { takeShot } from '@/features/camera/services/takeShot';
import { saveCrewMember } from '@/features/crew/services/saveCrewMember';
import { deleteJob } from '@/features/jobs/services/deleteJob';
import { changeJob, createJobAt } from '@/features/jobs/services/saveJob';
import { clearDeletedPhotos, deletePhotos } from '@/features/photos/services/deletePhotos';
import { movePhotos } from '@/features/photos/services/editPhotos';
import { punch, undoPunch } from '@/features/time-clock/services/punch';
import { correctEntry, voidEntry } from '@/features/timesheet/services/corrections';
import { correctCrew } from '@/features/timesheet/services/crewCorrections';
import { changeRules } from '@/features/timesheet/services/payChanges';
import { loadPeriod } from '@/features/timesheet/services/periods';
import { reinstall } from './backup';
import { aCrewMember, aJob, at, SITE, ZONE } from './records';
import { seed, setClock } from './seed';

// Two days before the clocks go back.
const START = at('2026-10-30 06:00');

const rowsOf = (table) => database().selectFrom(table).selectAll().orderBy('rowid').execute();
const allEntries = async () => {
  const entries = await selectEntries(database(), (where) => where.and([]));
  return entries.sort((a, b) => a.clockIn - b.clockIn || a.crewName.localeCompare(b.crewName));
};
const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);
const pick = (items, roll) => items[roll % items.length];
const someCrew = async (roll) =>
  (await listCrew(database())).filter((_, index) => ((roll % 7) + 1) & (1 << index)).map(({ id }) => id);
const clockTime = (roll) => ({ time: `${String(roll % 24).padStart(2, '0')}:30`, repeat: roll % 5 === 0 });

let lastPunch;

const punching = (kind) => async (job, a) => {
  const fix = { ...SITE, accuracyM: 5, at: Date.now(), mocked: false };
  const result = await punch({ kind, crewIds: await someCrew(a), jobId: job.id, fix });
  if (result.ok && result.value.names.length > 0) lastPunch = result.value;
};

const withEntry = (change) => async (job, a, b, c) => {
  const entry = pick((await allEntries()).slice(-4), a);
  if (entry) await change(entry, job, b, c);
};

const ACTIONS = {
  ...Object.fromEntries(
    ['clockIn', 'switchJob', 'startBreak', 'endBreak', 'clockOut'].map((kind) => [kind, punching(kind)]),
  ),
  clockInAgain: punching('clockIn'),
  undo: () => lastPunch && undoPunch(lastPunch),
  voidEntry: withEntry((entry) => voidEntry(entry.id, 'Wrong person')),
  editEntry: withEntry((entry, job, b, c) => {
    const moved = (instant, roll) => (minuteOf(instant) + pick([0, 0, -1, 1, -90, 90], roll)) * MINUTE_MS;
    const clockOut = c % 5 === 0 ? entry.clockOut : moved(entry.clockOut ?? Date.now(), c);
    return correctEntry(
      entry.id,
      { ...entry, jobId: job.id, clockIn: moved(entry.clockIn, b), clockOut },
      'Forgot',
    );
  }),
  async correctCrew(job, a, b, c) {
    const day = addDays(dayOf(Date.now(), ZONE), -(a % 2));
    const fix = {
      kind: pick(['shift', 'break', 'clockOut'], a),
      day,
      job,
      from: clockTime(b),
      until: clockTime(b + 1 + (c % 4)),
    };
    await correctCrew(await someCrew(c), fix, 'Nobody punched');
  },
  changeRules(_job, a, b, c) {
    const day = dayOf(Date.now(), ZONE);
    const choices = {
      payPeriod: pick(PAY_PERIODS, a),
      overnight: pick(['split', 'startDate'], b),
      seventhDay: c % 2 === 0,
    };
    return changeRules({
      ...DEFAULT_RULES,
      ...choices,
      effectiveFrom: day,
      payPeriodAnchor: addDays(day, -(c % 7)),
    });
  },
  changeZone: (_job, a) =>
    updateCompany(database(), { timeZone: pick([ZONE, 'Pacific/Honolulu', 'America/Halifax'], a) }),
  setActive: async (_job, a, b) =>
    saveCrewMember({ ...pick(await listCrew(database()), a), active: b % 3 > 0 }),
  setStatus: (job, a) => changeJob(job.id, { status: pick(['active', 'archived'], a) }),
  replaceJob: async (job, a) => a % 4 === 0 && (await deleteJob(job.id)).ok && createJobAt(job.name, SITE),
  async shoot(job) {
    const picture = new File(Paths.cache, newId());
    picture.write('picture');
    const { timeZone } = await getCompany(database());
    const moment = { banner: { job, filedBy: 'hand' }, fix: null, pickedThisVisit: true };
    await takeShot(moment, { category: 'progress', area: null, timeZone }, Promise.resolve(picture.uri));
  },
  async refilePhoto(job, a, b) {
    const photo = pick(await rowsOf('photo'), a);
    if (photo) await (b % 2 ? movePhotos([photo.id], job.id) : deletePhotos([photo.id]));
  },
};

const expectInOrder = (instants) =>
  expect(instants.map(minuteOf)).toEqual(instants.map(minuteOf).sort((a, b) => a - b));

async function checkTime(latestClock) {
  const entries = (await allEntries()).filter(({ voidedAt }) => voidedAt === null);
  const [jobs, crew] = [await rowsOf('job'), await rowsOf('crewMember')];

  // One ordered run of punches: entries do not overlap, breaks lie inside them, and none is in the future.
  for (const own of groupBy(entries, ({ crewId }) => crewId).values()) {
    const punches = own.flatMap(({ clockIn, breaks, clockOut }) => [
      clockIn,
      ...breaks.flatMap(({ start, end }) => [start, end]),
      clockOut,
    ]);
    expectInOrder([...punches, null].map((instant) => instant ?? latestClock));
  }
  for (const { status, clockIn, clockOut, breaks, jobId, crewId, locationChecked, editedReason } of entries) {
    expect(breaks.some(({ end }) => end === null)).toBe(status === 'onBreak');
    expect(locationChecked || editedReason).toBeTruthy();
    if (clockOut) expect(clockOut - clockIn).toBeLessThan(31 * DAY_MS + MINUTE_MS);
    else
      expect([
        jobs.find(({ id }) => id === jobId).status,
        crew.find(({ id }) => id === crewId).active,
      ]).toEqual(['active', true]);
  }

  let paidMinutes = 0;
  for (
    let day = dayOf((entries[0]?.clockIn ?? latestClock) - DAY_MS, ZONE);
    day <= dayOf(latestClock + DAY_MS, ZONE);
  ) {
    const { period, people } = (await loadPeriod(database(), day)).sheet;
    paidMinutes += sumOf(people, ({ minutes }) => allKinds(minutes));
    day = addDays(period.end, 1);
  }
  const length = (start, end) => minuteOf(end) - minuteOf(start);
  const closed = entries.filter(({ clockOut }) => clockOut);
  expect(paidMinutes).toBe(
    sumOf(
      closed,
      (entry) =>
        length(entry.clockIn, entry.clockOut) - sumOf(entry.breaks, ({ start, end }) => length(start, end)),
    ),
  );
}

async function checkPhotos() {
  await clearDeletedPhotos();
  const photos = await rowsOf('photo');
  expect((await files.list('photos')).map((name) => `photos/${name}`).sort()).toEqual(
    photos.map(({ filePath }) => filePath).sort(),
  );
  for (const job of await rowsOf('job'))
    expect(photos.filter(({ jobId }) => jobId === job.id)).toHaveLength(job.photoCount);
}

test('whatever users do, in whatever order, the records keep their rules', async () => {
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    // The negative wait is the clock being set back.
    wait: fc.constantFrom(
      0,
      3000,
      3000,
      25_000,
      20 * MINUTE_MS,
      4 * HOUR_MS,
      9 * HOUR_MS,
      20 * HOUR_MS,
      -2 * HOUR_MS,
    ),
    rolls: fc.noBias(fc.array(fc.nat(839), { minLength: 4, maxLength: 4 })),
  });
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { maxLength: 60, size: 'max' })), async (steps) => {
      await reinstall();
      await seed({
        job: [aJob(), aJob({ name: 'Roof' })],
        crewMember: ['Ana', 'Bo', 'Cy'].map((name) => aCrewMember({ name })),
      });
      lastPunch = undefined;
      let [now, latestClock] = [START, START];
      for (const {
        action,
        wait,
        rolls: [jobRoll, ...rolls],
      } of steps) {
        setClock((now += wait));
        latestClock = Math.max(latestClock, now);
        await ACTIONS[action](pick(await rowsOf('job'), jobRoll), ...rolls);
        await checkTime(latestClock);
        await checkPhotos();
      }
    }),
    { numRuns: 12 },
  );
});
