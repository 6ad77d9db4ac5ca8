import { androidDrive, Directory, folderPicker, Paths } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { Platform } from 'react-native';
import { iCloud } from 'react-native-cloud-storage';
import {
  addJob,
  backUpOn,
  listPoints,
  noStep,
  phoneContents,
  reinstall,
  restore,
  turnOnCloud,
  YES,
} from '@test/backup';
import { openSqlJs } from '@test/sqlJsConnection';
import { androidFolder } from '@/device/folders/androidFolder';
import { sandboxFolder } from '@/device/folders/sandboxFolder';
import { places } from '@/device/places';
import { addDays } from '@/domain/calendar';
import { useBackupStatus } from '../backupStatus';
import { backUpNow } from './backUp';
import { adoptPlace, copyEverything, findPoints, findPointsIn } from './folders';
import { noteJobDeleted } from './notableChanges';
import { restorePoint } from './restore';

beforeEach(turnOnCloud);

const pointCounts = async () => (await findPoints()).installs.map((points) => points.length);

/** Adds a job and backs up on each day. Gives what the phone held each time, by the point's database. */
async function workOn(days: string[]) {
  const history = new Map();
  for (const day of days) {
    await addJob(`Job of ${day}`);
    await backUpOn(day);
    const { install } = useBackupStatus.getState().last;
    history.set(
      (await listPoints()).find((point) => point.install === install).database,
      await phoneContents(),
    );
  }
  return history;
}

async function expectAllToRestore(...histories: Map<string, unknown>[]) {
  const history = new Map(histories.flatMap((one) => [...one]));
  iCloud.evict();
  for (const point of await listPoints()) {
    await reinstall();
    await turnOnCloud();
    await restore(point);
    expect(await phoneContents()).toEqual(history.get(point.database));
  }
}

const daysFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

test("after a reinstall, Start fresh and 30 days of backups, the earlier install's points still restore", async () => {
  const earlier = await workOn(daysFrom('2027-01-01', 3));
  await reinstall();
  await turnOnCloud();
  const later = await workOn(daysFrom('2027-01-03', 30));
  expect(await pointCounts()).toEqual([7, 3]);
  await expectAllToRestore(earlier, later);
});

test('two phones share a folder without harm, even when one is a transferred copy of the other', async () => {
  const before = await workOn(daysFrom('2027-01-01', 2));
  const firstPhone = { keychain: [...keychain], databases: [] };
  for (const file of databases.values()) firstPhone.databases.push([file, await file.serializeAsync()]);

  keychain.clear();
  const onTheCopy = await workOn(daysFrom('2027-01-02', 8));

  firstPhone.keychain.forEach((entry) => keychain.set(...entry));
  firstPhone.databases.forEach(([file, bytes]) => file.replaceWith(bytes));
  const after = await workOn(daysFrom('2027-01-03', 6));

  expect(await pointCounts()).toEqual([7, 7]);
  await expectAllToRestore(before, onTheCopy, after);
});

test('a wrong clock loses no point, and the list stays in the order made', async () => {
  const days = ['2027-01-04', '2027-01-05', '2031-06-01', '2001-01-01', '2027-01-05', '2027-01-06'];
  const history = await workOn(days);
  expect((await listPoints()).map(({ date }) => date).reverse()).toEqual(days);
  await expectAllToRestore(history);
});

test("Back up now replaces today's point, unless a job delete or a restore came between", async () => {
  await addJob('Kitchen');
  await backUpOn('2027-01-05', '08:00');
  await backUpOn('2027-01-05', '09:00');
  await noteJobDeleted();
  await backUpOn('2027-01-05', '10:00');
  await restore((await listPoints())[1]);
  await backUpOn('2027-01-05', '11:00');
  await backUpOn('2027-01-05', '12:00');
  expect((await listPoints()).map(({ time }) => time)).toEqual(['12:00', '10:00', '09:00']);
});

test('a damaged ledger costs one run, and leaves its folder alone', async () => {
  await workOn(['2027-01-04']);
  databases.set('backup-ledger.db', await openSqlJs(new Uint8Array(8192).fill(7)));
  expect(await backUpNow()).toBe(false);
  await workOn(['2027-01-05']);
  expect(await pointCounts()).toEqual([1, 1]);
});

describe('copying everything to a folder', () => {
  function aStick() {
    if (Platform.OS === 'android')
      return androidFolder(new Directory(androidDrive.addFolder('phone', 'Stick')));
    const root = new Directory(Paths.cache, 'Stick');
    root.create();
    return sandboxFolder(root);
  }

  test('gives another phone all of it', async () => {
    const folder = aStick();
    await addJob('Kitchen', 3);
    const contents = await phoneContents();
    await copyEverything(folder, noStep);
    await reinstall();
    await restorePoint(folder, (await findPointsIn({ folder })).installs[0][0], YES, noStep);
    expect(await phoneContents()).toEqual(contents);
  });

  test('leaves nothing when it is stopped', async () => {
    const folder = aStick();
    await addJob('Kitchen', 3);
    const stopAtThird = async (done) => done === 2 && Promise.reject(new Error('Stopped'));
    await expect(copyEverything(folder, stopAtThird)).rejects.toThrow('Stopped');
    expect(await folder.list('')).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  test('picking the same folder again carries on in it, and coming back from another starts anew', async () => {
    const first = folderPicker.uri;
    const histories = [await workOn(['2027-01-01'])];
    await turnOnCloud();
    histories.push(await workOn(['2027-01-02']));
    folderPicker.uri = null;
    await turnOnCloud();
    await workOn(['2027-01-03']);
    folderPicker.uri = first;
    await turnOnCloud();
    histories.push(await workOn(['2027-01-04']));
    expect(await pointCounts()).toEqual([1, 2]);
    await expectAllToRestore(...histories);
  });

  test('a folder that gives files back empty is refused, and the old one stays chosen', async () => {
    await workOn(['2027-01-01']);
    folderPicker.uri = androidDrive.addFolder('cloud');
    const place = await places.pick();
    place.folder.read = async () => new Uint8Array();
    await expect(adoptPlace(place)).rejects.toMatchObject({ problem: 'refused' });
    expect([await place.folder.list(''), await pointCounts()]).toEqual([[], [1]]);
  });
}
