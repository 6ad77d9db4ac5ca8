import { aCrewMember, aJob, anEntry, aNote } from '@test/records';
import { seed } from '@test/seed';
import { sql } from 'kysely';
import { isStorageFull } from '@/device/storageFull';
import { watchTables } from './changes';
import { database, inTransaction } from './connection';
import { insertJob, listJobs } from './jobs';

const names = async () => (await listJobs(database(), 'active')).map(({ name }) => name);

test('a write made during a transaction does not roll back with it', async () => {
  const failing = inTransaction(async (db) => {
    await insertJob(db, aJob({ name: 'Lost' }));
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('stop');
  });
  await Promise.allSettled([failing, insertJob(database(), aJob({ name: 'Kept' }))]);
  expect(await names()).toEqual(['Kept']);
});

test('watchers hear once, of their own tables only', async () => {
  const [onJob, onPhoto] = [jest.fn(), jest.fn()];
  const stops = [watchTables(['job'], onJob), watchTables(['photo'], onPhoto)];
  await inTransaction(async (db) => {
    await insertJob(db, aJob());
    await insertJob(db, aJob());
    expect(onJob).not.toHaveBeenCalled();
  });
  stops.forEach((stop) => stop());
  expect([onJob.mock.calls.length, onPhoto.mock.calls.length]).toEqual([1, 0]);
});

test('a full disk is reported as one, and loses nothing', async () => {
  const job = aJob();
  await seed({ job: [job] });
  await sql`PRAGMA max_page_count = 1`.execute(database());
  const error = await seed({
    dailyNote: [aNote({ jobId: job.id, date: '2027-01-05', text: 'x'.repeat(50_000) })],
  }).catch((thrown) => thrown);
  expect(isStorageFull(error)).toBe(true);
  expect(await names()).toEqual(['Kitchen']);
});

test('the schema itself allows one open entry per person', async () => {
  const [job, person] = [aJob(), aCrewMember()];
  await seed({ job: [job], crewMember: [person] });
  const open = (clockIn) => anEntry({ crewId: person.id, jobId: job.id, clockIn });
  await expect(
    database()
      .insertInto('timeEntry')
      .values([open(1), open(2)])
      .execute(),
  ).rejects.toThrow('UNIQUE');
});
