import {
  addJob,
  addPhotos,
  backUpOn,
  cloudFolder,
  listPoints,
  noStep,
  phoneContents,
  reinstall,
  restore,
  turnOnCloud,
  YES,
} from '@test/backup';
import { aNote, aPhoto, PRO } from '@test/records';
import { seed } from '@test/seed';
import { database, withLiveConnection } from '@/database/connection';
import { updatePayrollState } from '@/database/payrollSetup';
import { FILE_COLUMNS } from '@/database/snapshot';
import { files } from '@/device/files';
import { FolderError } from '@/domain/backup/folder';
import { parseFileList } from '@/domain/backup/manifest';
import { deleteJob } from '@/features/jobs/services/deleteJob';
import { clearDeletedPhotos } from '@/features/photos/services/deletePhotos';
import { completeChoice } from '@/features/reports/services/completeChoice';
import { exportReport } from '@/features/reports/services/exportReport';
import { saveCompany } from '@/features/settings/services/saveCompany';
import { useCrewMode } from '@/store/crewMode';
import { usePreferences } from '@/store/preferences';
import { restorePoint, undoRestore } from './restore';
import { listSetAside } from './setAside';

let kitchen;
beforeEach(async () => {
  await turnOnCloud();
  kitchen = await addJob('Kitchen', 3);
});
afterEach(() => jest.spyOn(files, 'write').mockRestore());

const runSql = (sql: string) => withLiveConnection((connection) => connection.execAsync(sql));

async function aPoint() {
  await backUpOn('2027-01-05');
  return (await listPoints())[0];
}

async function moveToPhoneWithPorch() {
  await reinstall();
  await turnOnCloud();
  await addJob('Porch');
  const look = async () => [await phoneContents(), await files.list('photos'), await files.list('restore')];
  const before = await look();
  return { expectUnchanged: async () => expect(await look()).toEqual(before) };
}

async function spoil({ install }, address: string) {
  await (await cloudFolder()).write(`${install}/${address}`, Uint8Array.of(1, 2, 3));
}

async function spoilFile(point, path: string) {
  await spoil(
    point,
    parseFileList(await (await cloudFolder()).read(`${point.install}/${point.fileList}`)).get(path),
  );
}

test('every column that holds a path is either backed up or emptied by a restore', async () => {
  const columns = await withLiveConnection((connection) =>
    connection.getAllAsync(`SELECT t.name AS "table", c.name FROM sqlite_master t, pragma_table_info(t.name) c
      WHERE t.type = 'table' AND (c.name LIKE '%path' OR c.name LIKE '%uri' OR c.name LIKE '%folder')`),
  );
  expect(Object.fromEntries(columns.map(({ table, name }) => [table, name]))).toEqual({
    ...FILE_COLUMNS,
    deletedPhoto: 'filePath',
    payrollState: 'unfinishedFolder',
  });
});

test('the theme and language come back, but not Crew mode or the subscription', async () => {
  await seed(PRO);
  usePreferences.setState({ theme: 'dark', language: 'es' });
  useCrewMode.setState({ on: true });
  const point = await aPoint();
  await moveToPhoneWithPorch();
  await restore(point);
  expect(usePreferences.getState()).toEqual({ theme: 'dark', language: 'es' });
  expect([useCrewMode.getState().on, (await phoneContents()).rows.entitlement]).toEqual([false, []]);
});

test("this phone's own subscription stays", async () => {
  const point = await aPoint();
  await seed(PRO);
  await restore(point);
  expect((await phoneContents()).rows.entitlement).toMatchObject(PRO.entitlement);
});

test('it says what would be lost, and a no changes nothing', async () => {
  const point = await aPoint();
  await addJob('Porch', 2);
  await addPhotos(kitchen.id, 1);
  await seed({ dailyNote: [aNote({ jobId: kitchen.id, date: '2027-01-06', text: 'Tiled' })] });
  const live = await phoneContents();
  const acceptLosses = jest.fn(async () => false);

  expect(await restore(point, { acceptLosses })).toEqual({ ok: false, refusal: { kind: 'declined' } });
  expect(acceptLosses).toHaveBeenCalledWith({
    jobNames: ['Porch'],
    counts: [
      { table: 'job', count: 1 },
      { table: 'photo', count: 3 },
      { table: 'dailyNote', count: 1 },
    ],
  });
  expect(await phoneContents()).toEqual(live);
});

test('an undo brings back the files of records deleted since the restore', async () => {
  const letterhead = { name: 'Acme', logoPath: 'logos/acme.png', contactLine: null, licenseLine: null };
  await files.write(letterhead.logoPath, 'logo');
  await saveCompany(letterhead);
  const { choice } = await completeChoice(
    database(),
    { jobId: kitchen.id, template: 'photoLog' },
    '2027-01-05',
    'en',
  );
  await exportReport(choice, 'csv', { signal: new AbortController().signal, onProgress() {} });
  const point = await aPoint();
  const beforeRestore = await phoneContents();
  expect(Object.keys(beforeRestore.hashes)).toHaveLength(5);
  await restore(point);
  await deleteJob(kitchen.id);
  await clearDeletedPhotos();
  await saveCompany({ ...letterhead, logoPath: null });

  await undoRestore((await listSetAside())[0], YES, noStep);
  expect(await phoneContents()).toEqual(beforeRestore);
});

test('the files of a job deleted after a restore go once it can no longer be undone', async () => {
  await restore(await aPoint());
  await deleteJob(kitchen.id);
  await clearDeletedPhotos();
  await backUpOn('2027-01-13');
  expect(await files.list('photos')).toEqual([]);
});

test('an undo can be undone, and after a week the files that nothing names are cleared', async () => {
  const point = await aPoint();
  await addJob('Porch');
  const beforeRestore = await phoneContents();
  await restore(point);
  await addJob('Roof');
  const afterRestore = await phoneContents();

  for (const expected of [beforeRestore, afterRestore]) {
    const [entry, ...others] = await listSetAside();
    await undoRestore(entry, YES, noStep);
    expect([await phoneContents(), others]).toEqual([expected, []]);
  }
  await backUpOn('2027-01-12');
  expect(await files.list('photos')).toHaveLength(5);
  await backUpOn('2027-01-13');
  expect([(await files.list('photos')).length, await files.list('restore')]).toEqual([4, []]);
  expect(await phoneContents()).toEqual(afterRestore);
});

test('a live file that is missing or spoiled comes back, and none is written over', async () => {
  const point = await aPoint();
  const { hashes } = await phoneContents();
  const [missing, spoiled] = kitchen.photos;
  await files.remove(missing.filePath);
  await files.write(spoiled.filePath, 'spoiled');
  await restore(point);
  expect(Object.values((await phoneContents()).hashes)).toEqual(Object.values(hashes));
  expect(await files.readText(spoiled.filePath)).toBe('spoiled');
});

test.each([
  ['database', 'records'],
  ['fileList', 'fileList'],
])('a point with a bad %s names the damage and changes nothing', async (file, part) => {
  const point = await aPoint();
  await spoil(point, point[file]);
  const phone = await moveToPhoneWithPorch();
  expect(await restore(point)).toEqual({ ok: false, refusal: { kind: 'damaged', part } });
  await phone.expectUnchanged();
});

test('bad files are named, and the user may restore the rest or leave it', async () => {
  await files.write('logos/ours.png', 'logo');
  await runSql("UPDATE company SET logoPath = 'logos/ours.png'");
  const point = await aPoint();
  const { 'logos/ours.png': _logo, ...hashes } = (await phoneContents()).hashes;
  const { id, filePath } = kitchen.photos[1];
  for (const path of ['logos/ours.png', filePath]) await spoilFile(point, path);
  const phone = await moveToPhoneWithPorch();

  const acceptBadFiles = jest.fn(async () => false);
  await restore(point, { acceptBadFiles });
  expect(acceptBadFiles.mock.calls[0][0]).toMatchObject([{ table: 'company' }, { table: 'photo', id }]);
  await phone.expectUnchanged();

  await restore(point);
  expect(await phoneContents()).toMatchObject({
    rows: { company: [{ logoPath: null }] },
    hashes: { ...hashes, [filePath]: 'missing' },
  });
});

test('a full phone stops it, and gets its space back', async () => {
  const point = await aPoint();
  const phone = await moveToPhoneWithPorch();
  const { write } = files;
  jest
    .spyOn(files, 'write')
    .mockImplementation((path, content) =>
      path === kitchen.photos[2].filePath ? Promise.reject(new Error('ENOSPC')) : write(path, content),
    );
  await expect(restore(point)).rejects.toThrow('ENOSPC');
  await phone.expectUnchanged();
});

test('after a slow drive, the next try fetches only what is left', async () => {
  const point = await aPoint();
  await moveToPhoneWithPorch();
  const folder = await cloudFolder();
  let reads = 0;
  const flaky = {
    ...folder,
    read: (path) => (++reads === 5 ? Promise.reject(new FolderError('slow')) : folder.read(path)),
  };
  await expect(restorePoint(flaky, point, YES, noStep)).rejects.toMatchObject({ problem: 'slow' });
  expect((await restorePoint(flaky, point, YES, noStep)).ok).toBe(true);
  expect(reads - 5).toBe(3);
});

test.each([
  ['a path out of app storage', 'foreign', "UPDATE company SET logoPath = '../outside.png'"],
  [
    'a path to the live database',
    'foreign',
    "UPDATE photo SET filePath = 'SQLite/records.db', state = 'pending'",
  ],
  ['an id that is a path', 'foreign', "UPDATE photo SET id = '../photos' WHERE rowid = 1"],
  [
    'a trigger of its own',
    'foreign',
    "CREATE TRIGGER t AFTER INSERT ON job BEGIN UPDATE photo SET filePath = '..'; END",
  ],
  ['a table missing', 'foreign', 'DROP TABLE break'],
  ['photos of no job', 'records', "PRAGMA foreign_keys = OFF; UPDATE photo SET jobId = 'gone'"],
])('a database with %s is refused', async (_what, part, sql) => {
  await runSql(sql);
  const point = await aPoint();
  const phone = await moveToPhoneWithPorch();
  expect(await restore(point)).toEqual({ ok: false, refusal: { kind: 'damaged', part } });
  await phone.expectUnchanged();
});

test('a database from a newer app asks for an update', async () => {
  await runSql('PRAGMA user_version = 999');
  const point = await aPoint();
  const phone = await moveToPhoneWithPorch();
  await expect(restore(point)).rejects.toMatchObject({ problem: 'newer' });
  await phone.expectUnchanged();
});

test("the other phone's half-saved shots and waiting deletes do not come along", async () => {
  await seed({
    photo: [aPhoto({ jobId: kitchen.id, state: 'pending' })],
    deletedPhoto: [{ id: 'x', filePath: 'photos' }],
  });
  await updatePayrollState(database(), { unfinishedFolder: 'photos' });
  const point = await aPoint();
  await moveToPhoneWithPorch();
  await restore(point);
  const { rows } = await phoneContents();
  expect([rows.photo.length, rows.deletedPhoto]).toEqual([3, []]);
  expect(rows.payrollState).toMatchObject([{ unfinishedFolder: null }]);
});
