import { Platform } from 'react-native';
import {
  addJob,
  addPhotos,
  backUpOn,
  listPoints,
  noStep,
  phoneContents,
  reinstall,
  restore,
  turnOnCloud,
  YES,
  cloudFolder,
} from '@test/backup';
import { sha256 } from '@test/memoryFolder';
import { files } from '@/device/files';
import { places } from '@/device/places';
import { createBackupReader } from '@/domain/backup/reader';
import { deletePhotos } from '@/features/photos/services/deletePhotos';
import { undoRestore } from './restore';
import { clearLeftovers, listSetAside } from './setAside';

/**
 * Runs the work with the app killed at one moment: each file operation has one before it and one after.
 * A write to the folder that is killed leaves half a file. True if the work got to that moment.
 */
async function killedAt(moment: number, work: () => Promise<unknown>): Promise<boolean> {
  const place = await places.forBackups({ afterTap: false });
  const spies = [jest.spyOn(places, 'forBackups').mockResolvedValue(place)];
  let passed = 0;
  function guard(owner, name: string, cutShort?) {
    const operation = owner[name];
    const spy = jest.spyOn(owner, name);
    spies.push(spy);
    spy.mockImplementation(async (...args) => {
      if (passed === moment && cutShort) await operation(...cutShort(...args));
      if (passed++ >= moment) throw new Error('Killed');
      const result = await operation(...args);
      if (passed++ >= moment) throw new Error('Killed');
      return result;
    });
  }

  for (const name of ['list', 'read', 'remove']) guard(place.folder, name);
  guard(place.folder, 'write', (path, bytes) => [path, bytes.slice(0, bytes.length / 2)]);
  for (const name of ['readBytes', 'readText', 'write', 'remove']) guard(files, name);
  guard(jest.requireMock('expo-sqlite'), 'backupDatabaseAsync');

  await work().catch(() => {});
  spies.forEach((spy) => spy.mockRestore());
  return passed > moment;
}

/** Gives how many moments there were. The trial starts on a new phone with an empty cloud each time. */
async function atEveryMoment(trial: (kill: (work) => Promise<void>) => Promise<void>): Promise<number> {
  let moment = 0;
  for (let wasKilled = true; wasKilled; moment++) {
    global.resetStandIns();
    await reinstall();
    await turnOnCloud();
    await trial(async (work) => void (wasKilled = await killedAt(moment, work)));
  }
  return moment;
}

async function expectWhole(point, hashes: Record<string, string>) {
  const download = await createBackupReader(await cloudFolder(), sha256).download(point);
  expect(download.ok).toBe(true);
  for (const [path, hash] of Object.entries(hashes))
    expect(await sha256(await download.value.read(path))).toBe(hash);
}

async function countFiles(install: string) {
  return (await (await cloudFolder()).list(`${install}/files/0/0`)).length;
}

// The kills fall above the folder, so each road runs once: writing on Android, and reading on iCloud.
if (Platform.OS === 'android') {
  test('a backup and its prune, killed at every file operation, leave every point whole, and the next run finishes', async () => {
    const moments = await atEveryMoment(async (kill) => {
      const job = await addJob('Kitchen', 2);
      await backUpOn('2027-01-05', '08:00');
      const contents = { '08:00': await phoneContents() };
      await deletePhotos([job.photos[0].id]);
      await addPhotos(job.id, 1);
      contents['17:00'] = await phoneContents();

      await kill(() => backUpOn('2027-01-05'));
      expect(await phoneContents()).toEqual(contents['17:00']);
      const points = await listPoints();
      expect(points.length).toBeGreaterThan(0);
      for (const point of points) await expectWhole(point, contents[point.time].hashes);

      await backUpOn('2027-01-05');
      const [point, ...others] = await listPoints();
      await expectWhole(point, contents['17:00'].hashes);
      // Two photos, the database and the file list: nothing half written or unnamed is left.
      expect([others, await countFiles(point.install)]).toEqual([[], 4]);
    });
    expect(moments).toBeGreaterThan(30);
  });
} else {
  test('a restore killed at every file operation leaves the old records or the new, and the next one finishes', async () => {
    const moments = await atEveryMoment(async (kill) => {
      const job = await addJob('Kitchen', 3);
      await backUpOn('2027-01-05');
      const [[point], backedUp] = [await listPoints(), await phoneContents()];
      await deletePhotos(job.photos.slice(1).map(({ id }) => id));
      await addJob('Porch');
      const live = await phoneContents();

      await kill(() => restore(point));
      await clearLeftovers();
      expect([live, backedUp]).toContainEqual(await phoneContents());

      await backUpOn('2027-01-06');
      expect((await restore(point)).ok).toBe(true);
      expect(await phoneContents()).toEqual(backedUp);
      await undoRestore((await listSetAside()).at(-1), YES, noStep);
      expect(await phoneContents()).toEqual(live);
    });
    expect(moments).toBeGreaterThan(25);
  });
}
