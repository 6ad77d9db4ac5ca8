import { Directory, File, Paths } from 'expo-file-system';
import { aPhoto } from '@test/records';
import { seed } from '@test/seed';
import {
  cachedPicture,
  eventually,
  expectPhotos,
  fillDisk,
  FIX,
  FOREVER,
  freeSpace,
  kitchen,
  listFiles,
  listLoosePictures,
  listPhotos,
  MEASURED,
  roof,
  shoot,
  startAgain,
} from '@test/shots';
import { announceChanges } from '@/database/changes';
import { closeDatabase, database, openDatabase } from '@/database/connection';
import { createCaptureQueue } from '@/device/camera';
import { files } from '@/device/files';
import { pictures } from '@/device/pictures';
import { movePhotos } from '@/features/photos/services/editPhotos';
import { photoCopy, THUMBNAIL } from '@/features/photos/services/photoCopies';
import { useShotsWaitingForSpace } from '@/features/photos/services/waitForSpace';
import { useDialogs } from '@/store/dialogs';
import { applyLateFix } from './refileShots';

beforeEach(() => seed({ job: [kitchen, roof] }));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['before the tap', true],
  ['with the picture', false],
])(
  'when the disk fills %s, a shot waits, keeps its late fix, and is saved once there is space',
  async (_when, isFullAtTap) => {
    if (isFullAtTap) await fillDisk();
    const saving = shoot(isFullAtTap ? cachedPicture() : cachedPicture().finally(fillDisk));
    await eventually(() => expect(useShotsWaitingForSpace.getState()).toBe(1));
    const refiling = applyLateFix(FIX, [kitchen, roof]);

    await freeSpace();
    await refiling;
    expect((await saving).ok).toBe(true);
    expect(useShotsWaitingForSpace.getState()).toBe(0);
    await expectPhotos([{ state: 'ready', jobId: kitchen.id, filedBy: 'fence', area: null, ...FIX }]);
    expect(listLoosePictures()).toEqual([]);
  },
);

test('an iPhone that answers with no file is out of space, and no shot is said to wait', async () => {
  jest.spyOn(files, 'freeBytes').mockResolvedValue(4096);
  const queue = createCaptureQueue();
  queue.attach({ takePictureAsync: async () => ({ width: 3024, height: 4032 }) });
  expect((await shoot(queue.take())).refusal).toEqual({ kind: 'noSpace' });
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
