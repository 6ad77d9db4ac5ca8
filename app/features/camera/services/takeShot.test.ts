import { randomUUID } from 'node:crypto';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { sql } from 'kysely';
import { aPicture } from '@test/pictures';
import { aJob, aPhoto, metersNorth, SITE, ZONE } from '@test/records';
import { seed } from '@test/seed';
import { announceChanges } from '@/database/changes';
import { closeDatabase, database, openDatabase } from '@/database/connection';
import { createCaptureQueue } from '@/device/camera';
import { files } from '@/device/files';
import { pictures } from '@/device/pictures';
import { deletePhotos } from '@/features/photos/services/deletePhotos';
import { movePhotos } from '@/features/photos/services/editPhotos';
import { arrivingPhotoIds, finishInterruptedPhotos } from '@/features/photos/services/pendingPhotos';
import { photoCopy, THUMBNAIL } from '@/features/photos/services/photoCopies';
import { usePhotoUpkeep } from '@/features/photos/usePhotoUpkeep';
import { useDialogs } from '@/store/dialogs';
import { applyLateFix } from './refileShots';
import { useShotsWaitingForSpace } from './saveShot';
import { takeShot } from './takeShot';

const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000) });
const FIX = { ...SITE, accuracyM: 5 };
const FOREVER = new Promise(() => {});

beforeEach(() => seed({ job: [kitchen, roof] }));
afterEach(() => jest.restoreAllMocks());

async function cachedPicture() {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(await aPicture()));
  return file.uri;
}

const shoot = (picture = cachedPicture()) =>
  takeShot(
    { banner: { job: roof, filedBy: 'lastUsed' }, fix: null, pickedThisVisit: false },
    { category: 'progress', area: 'North slope', timeZone: ZONE },
    picture,
  );

const listPhotos = () => database().selectFrom('photo').selectAll().orderBy('rowid').execute();
const listFiles = async () => [...(await files.list('photos')), ...(await files.list('copies'))];
const eventually = (check) => waitFor(check, { timeout: 15_000 });
const expectPhotos = (photos) => eventually(async () => expect(await listPhotos()).toMatchObject(photos));
const MEASURED = { state: 'ready', width: 640, sha256: expect.stringMatching(/^[\da-f]{64}$/) };

function startAgain() {
  arrivingPhotoIds.clear();
  renderHook(usePhotoUpkeep);
}

test('killed once the picture is in storage, the shot is finished at the next start', async () => {
  const { moveIn } = files;
  await new Promise((killed) => {
    jest.spyOn(files, 'moveIn').mockImplementationOnce((...args) =>
      moveIn(...args)
        .then(killed)
        .then(() => FOREVER),
    );
    void shoot();
  });
  await expectPhotos([{ state: 'pending' }]);

  startAgain();
  await expectPhotos([{ ...MEASURED, jobId: roof.id }]);
  expect(await files.list('copies')).toHaveLength(1);
  expect(useDialogs.getState().queue).toEqual([]);
});

test('killed before the camera had a picture, the user is told at the next start', async () => {
  void shoot(FOREVER);
  expect(await finishInterruptedPhotos()).toEqual([]);
  await expectPhotos([{ state: 'pending' }]);

  startAgain();
  await expectPhotos([]);
  expect(useDialogs.getState().queue).toMatchObject([{ title: "1 photo wasn't saved" }]);
});

test('killed during a delete, the row is already gone and its files follow at the next start', async () => {
  await shoot();
  const [photo] = await listPhotos();
  await photoCopy(photo, THUMBNAIL);
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('Killed'));
  await deletePhotos([photo.id]);
  expect([(await listPhotos()).length, (await listFiles()).length]).toEqual([0, 2]);

  startAgain();
  await eventually(async () => expect(await listFiles()).toEqual([]));
});

test('on a full disk a shot waits, keeps its late fix, and is saved once there is space', async () => {
  await sql`CREATE TRIGGER noSpace BEFORE INSERT ON photo BEGIN SELECT raise(ABORT, 'database or disk is full'); END`.execute(
    database(),
  );
  const saving = shoot();
  await eventually(() => expect(useShotsWaitingForSpace.getState()).toBe(1));
  await applyLateFix(FIX, [kitchen, roof]);

  await sql`DROP TRIGGER noSpace`.execute(database());
  expect((await saving).ok).toBe(true);
  expect(useShotsWaitingForSpace.getState()).toBe(0);
  await expectPhotos([{ state: 'ready', jobId: kitchen.id, filedBy: 'fence', area: null, ...FIX }]);
});

test('a capture that fails on a full disk is put down to space, and leaves no row', async () => {
  jest.spyOn(files, 'freeBytes').mockResolvedValue(4096);
  expect((await shoot(Promise.reject(new Error('Failed to save image')))).refusal).toEqual({
    kind: 'noSpace',
  });
  await expectPhotos([]);
});

test.each([
  ['hangs', { takePictureAsync: () => FOREVER }, 15_100],
  ['never starts', null, 100],
])('a camera that %s fails all its queued taps together', async (_what, camera, waitMs) => {
  jest.useFakeTimers();
  const queue = createCaptureQueue();
  const failed = jest.fn();
  for (const tap of [queue.take(), queue.take()]) tap.catch(failed);
  queue.attach(camera);
  await jest.advanceTimersByTimeAsync(waitMs);
  expect(failed).toHaveBeenCalledTimes(2);
});

test('a late fix does not undo a move made in the meantime', async () => {
  await shoot();
  await movePhotos([(await listPhotos())[0].id], roof.id);
  expect(await applyLateFix(FIX, [kitchen, roof])).toBeUndefined();
  await expectPhotos([{ jobId: roof.id, filedBy: 'hand', area: 'North slope', ...FIX }]);
});

test('a shot whose job is deleted on the way leaves no file', async () => {
  const deleteJob = () => database().deleteFrom('job').where('id', '=', roof.id).execute();
  await shoot(cachedPicture().finally(deleteJob));
  expect(await listFiles()).toEqual([]);
});

test('upkeep gets past a missing file, and a database swapped under it', async () => {
  await seed({ photo: [aPhoto({ jobId: kitchen.id })] });
  await shoot();
  const { resize } = pictures;
  await new Promise((closed) => {
    jest.spyOn(pictures, 'resize').mockImplementation(async (...args) => {
      const copy = await resize(...args);
      await closeDatabase();
      setTimeout(closed, 100);
      return copy;
    });
    startAgain();
  });

  await openDatabase();
  announceChanges(new Set(['everything']));
  await expectPhotos([{ state: 'ready', sha256: null }, MEASURED]);
  expect(useDialogs.getState().queue).toEqual([]);
});

test("a photo still opens after the app's storage has moved", async () => {
  await shoot();
  const [photo] = await listPhotos();
  const newRoot = new Directory(Paths.cache, 'new-container');
  new Directory(newRoot, 'photos').create({ intermediates: true });
  await new File(Paths.document, photo.filePath).move(new File(newRoot, photo.filePath));
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newRoot);

  expect(new File(newRoot, await photoCopy(photo, THUMBNAIL)).size).toBeGreaterThan(0);
});
