import { aCrewMember, aJob, anEntry, aNote } from '@test/records';
import { seed } from '@test/seed';
import { sql } from 'kysely';
import { isStorageFull } from '@/device/storageFull';
import { REACH_OF_DELETES, watchTables } from './changes';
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

test.each([
  ['timeEntry', 0],
  ['job', 1],
])(
  'a delete from %s is heard by watchers of breaks, and %d times by those of photos',
  async (table, times) => {
    const [onBreak, onPhoto] = [jest.fn(), jest.fn()];
    const stops = [watchTables(['break'], onBreak), watchTables(['photo'], onPhoto)];
    await database().deleteFrom(table).execute();
    stops.forEach((stop) => stop());
    expect([onBreak.mock.calls.length, onPhoto.mock.calls.length]).toEqual([1, times]);
  },
);

test.each(Object.entries(REACH_OF_DELETES))(
  'the schema takes a delete from %s no further than is listed',
  async (table, reach) => {
    const { rows } = await sql`
    SELECT name FROM sqlite_master, pragma_foreign_key_list(name) WHERE "table" IN (${sql.join(reach)})
    UNION SELECT name FROM sqlite_master
    WHERE type = 'trigger' AND sql LIKE '%DELETE ON%' AND tbl_name IN (${sql.join(reach)})`.execute(
      database(),
    );
    expect([table, ...rows.map(({ name }) => name)].sort()).toEqual([...reach].sort());
  },
);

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
