import { aCrewMember, aJob, anEntry, aNote, aPhoto, at, ZONE } from '@test/records';
import { seed } from '@test/seed';
import { database } from '@/database/connection';
import { daysIn } from '@/domain/calendar';
import { loadLog } from './loadLog';

const [kitchen, deck, dana] = [aJob(), aJob({ name: 'Deck' }), aCrewMember()];
const shift = (day, fields = {}) =>
  anEntry({
    crewId: dana.id,
    jobId: kitchen.id,
    clockIn: at(`${day} 20:00`),
    clockOut: at(`${day} 23:00`),
    ...fields,
  });
const load = (jobId, count) => loadLog(database(), jobId, count, ZONE);

beforeEach(() => seed({ job: [kitchen, deck], crewMember: [dana] }));

test('records sit under their day and job, without voided entries or pending photos', async () => {
  const photo = (fields = {}) => aPhoto({ jobId: kitchen.id, takenAt: at('2026-06-01 10:00'), ...fields });
  await seed({
    photo: [...Array.from({ length: 6 }, () => photo()), photo({ state: 'pending' })],
    timeEntry: [shift('2026-06-01'), shift('2026-06-03', { voidedAt: 1 })],
    dailyNote: ['2026-06-01', '2026-06-02'].map((date) => aNote({ jobId: deck.id, date, text: 'Framing' })),
  });
  const { rows, hasMore } = await load(undefined, 50);
  expect(rows.map((row) => ({ day: row.day, job: row.jobName })[row.kind] ?? row.kind).join(' ')).toBe(
    '2026-06-02 Deck note 2026-06-01 Deck note Kitchen photos entry',
  );
  expect(rows.at(-2)).toMatchObject({ total: 6, photos: { length: 4 } });
  expect(hasMore).toBe(false);
  expect((await load(kitchen.id, 50)).rows).toHaveLength(4);
});

test('each longer page carries on from the one before, until all is there', async () => {
  await seed({ timeEntry: daysIn({ start: '2026-06-01', end: '2026-06-20' }).map((day) => shift(day)) });
  const [short, all] = [await load(undefined, 5), await load(undefined, 20)];
  expect([short.hasMore, all.hasMore, all.recordCount]).toEqual([true, false, 20]);
  expect(short.rows).toEqual(all.rows.slice(0, 6 * 3));
});
