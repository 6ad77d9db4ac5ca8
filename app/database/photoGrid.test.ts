import { aJob, aPhoto, at, insertRecords } from '@test/records';
import { openSqlJs } from '@test/sqlJsConnection';
import { HOUR_MS } from '@/domain/calendar';
import { gridRows } from '@/domain/photos/gridRows';
import { createDb } from './driver';
import { migrate } from './migrate';
import { countPhotosByDay, findNeighbors, listPhotoIdsOn, listPhotoStretch } from './photoGrid';
import { listAreas, updatePhotos } from './photos';
import { findUnmeasuredPhoto, listPendingPhotos } from './photoUpkeep';

const [job, otherJob] = [aJob(), aJob()];
// In pairs that share an instant, as imports from one second do.
const photos = Array.from({ length: 30 }, (_, index) =>
  aPhoto({
    jobId: job.id,
    takenAt: at('2027-01-04 08:00') + Math.floor(index / 2) * 7 * HOUR_MS,
    category: index % 3 ? 'progress' : 'damage',
    favorite: index % 2 === 0,
  }),
);
const FILTERS = [
  {},
  { category: 'damage' },
  { favoritesOnly: true },
  { category: 'damage', favoritesOnly: true },
];

async function openRecords() {
  const connection = await openSqlJs();
  await migrate(connection);
  const db = createDb(connection);
  const hidden = [aPhoto({ jobId: otherJob.id }), aPhoto({ jobId: job.id, state: 'pending' })];
  await insertRecords(db, { job: [job, otherJob], photo: [...photos, ...hidden] });
  return { connection, db };
}

test.each(FILTERS)('the grid and Next go through the same photos, newest first: %j', async (only) => {
  const { db } = await openRecords();
  const filter = { jobId: job.id, ...only };
  const expected = photos
    .filter(
      ({ category, favorite }) =>
        category === (only.category ?? category) && (favorite || !only.favoritesOnly),
    )
    .reverse();

  const laidOut = [];
  for (const { kind, day, start, count } of gridRows(await countPhotosByDay(db, filter, 20), 3)) {
    if (kind === 'photos')
      laidOut.push(...(await listPhotoStretch(db, filter, start, count)).photos.map(({ id }) => [day, id]));
  }
  expect(laidOut).toEqual(expected.map(({ takenOn, id }) => [takenOn, id]));

  for (const [index, { id }] of expected.entries()) {
    expect(await findNeighbors(db, filter, id)).toEqual({
      previousId: expected[index - 1]?.id,
      nextId: expected[index + 1]?.id,
    });
  }
});

test('no photo query reads or sorts the whole table', async () => {
  const { connection, db } = await openRecords();
  const queries = jest.spyOn(connection, 'getAllAsync');
  for (const only of FILTERS) {
    const filter = { jobId: job.id, ...only };
    await countPhotosByDay(db, filter, 20);
    await listPhotoStretch(db, filter, 0, 20);
    await listPhotoIdsOn(db, filter, '2027-01-04');
    await findNeighbors(db, filter, photos[0].id);
  }
  await listAreas(db, job.id);
  await listPendingPhotos(db);
  await findUnmeasuredPhoto(db, []);
  await updatePhotos(db, [photos[0].id], { note: 'Seen' });

  for (const [sql, values] of queries.mock.calls) {
    const plan = connection.sqlite.exec(`EXPLAIN QUERY PLAN ${sql}`, values)[0].values.join('\n');
    expect(plan).not.toMatch(sql.includes('order by') ? /SCAN|B-TREE/ : /SCAN (?!json_each)/);
  }
});
