import { renderHook } from '@testing-library/react-native';
import { putInCache } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { aPicture } from '@test/pictures';
import { at, ZONE } from '@test/records';
import { seed, setClock } from '@test/seed';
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
import * as photoRows from '@/database/photos';
import { files } from '@/device/files';
import { HOUR_MS } from '@/domain/calendar';
import { pause } from '@/domain/pause';
import { applyLateFix } from '@/features/camera/services/refileShots';
import { deleteJob } from '@/features/jobs/services/deleteJob';
import { useDialogs } from '@/store/dialogs';
import { rememberLastUsed } from '@/store/jobChoice';
import { recoverPhotos } from './recoverPhotos';
import { deletePhotos } from './services/deletePhotos';
import { finishInterruptedPhotos } from './services/interruptedPhotos';
import { arrivingPhotoIds } from './services/pendingPhotos';
import { photoCopy, THUMBNAIL } from './services/photoCopies';
import { RETRY_MS } from './services/waitForSpace';
import { usePhotoUpkeep } from './usePhotoUpkeep';

const NOW = at('2027-01-05 09:00');
const AS_TAPPED = {
  ...MEASURED,
  jobId: roof.id,
  takenAt: NOW,
  timeZone: ZONE,
  category: 'damage',
  area: 'North slope',
  isPrivate: false,
};

beforeEach(() => {
  setClock(NOW);
  return seed({ job: [kitchen, roof] });
});
afterEach(() => jest.restoreAllMocks());

const dialogs = () => useDialogs.getState().queue;

/** Stops a shot for good when it next finds the disk full. */
function killWhileWaiting() {
  const { setTimeout: realTimeout } = global;
  return new Promise((killed) => {
    const timers = jest.spyOn(global, 'setTimeout').mockImplementation((wake, ms, ...rest) => {
      if (ms !== RETRY_MS) return realTimeout(wake, ms, ...rest);
      timers.mockRestore();
      killed();
    });
  });
}

/** Takes a shot that stops for good at its nth moment, counting the start and the end of every write. */
async function shootAndKill(moment, rowDelayMs) {
  let [wasKilled, wasTaken, running] = [false, false, 0];
  const reach = () => (wasKilled ||= --moment === 0) && FOREVER;
  const killable =
    (write, delayMs = 0) =>
    async (...args) => {
      await pause(delayMs);
      await reach();
      running++;
      const result = await write(...args).finally(() => running--);
      await reach();
      return result;
    };
  for (const [owner, name, delayMs] of [
    [files, 'moveIn'],
    [files, 'move'],
    [photoRows, 'insertPhoto', rowDelayMs],
    [photoRows, 'updatePhotos'],
  ]) {
    const write = killable(owner[name], delayMs);
    jest.spyOn(owner, name).mockImplementation(write);
  }

  let result;
  void shoot(killable(() => cachedPicture().finally(() => (wasTaken = true)))()).then(
    (ended) => (result = ended),
  );
  while (!result && (!wasKilled || running > 0)) await pause(5);
  jest.restoreAllMocks();
  arrivingPhotoIds.clear();
  return { wasKilled, wasTaken };
}

test.each([
  ['before', 0],
  ['after', 100],
])(
  'killed at any moment, with the row written %s the picture, a picture taken is one photo',
  async (_order, rowDelayMs) => {
    let [moment, taken, wasKilled] = [0, 0, true];
    while (wasKilled) {
      const shot = await shootAndKill(++moment, rowDelayMs);
      wasKilled = shot.wasKilled;
      if (shot.wasTaken) taken++;

      await recoverPhotos();
      const photos = await listPhotos();
      expect(photos).toMatchObject(Array(taken).fill({ state: 'ready', jobId: roof.id }));
      expect((await files.list('photos')).sort()).toEqual(photos.map(({ id }) => `${id}.jpg`).sort());
      expect(listLoosePictures()).toEqual([]);
    }
    expect(moment).toBeGreaterThan(8);
  },
);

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

test('while the disk is still full, the user hears once of each shot that has no picture', async () => {
  void shoot(FOREVER);
  await expectPhotos([{ state: 'pending' }]);
  const failing = expectPhotos([{}, {}])
    .then(fillDisk)
    .then(() => Promise.reject(new Error('ENOSPC')));
  expect((await shoot(failing)).refusal).toEqual({ kind: 'noSpace' });

  arrivingPhotoIds.clear();
  await recoverPhotos();
  expect(dialogs()).toMatchObject([{ title: "1 photo wasn't saved" }]);
  dialogs()[0].dismiss();
  await freeSpace();
  await recoverPhotos();
  expect([dialogs(), await listPhotos()]).toEqual([[], []]);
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

test("killed with the picture in the camera's cache, it goes to the tap that took it", async () => {
  void shoot(FOREVER, FIX);
  setClock(NOW + 200);
  void shoot(FOREVER);
  setClock(NOW + 700);
  await cachedPicture();
  await expectPhotos([{ state: 'pending' }, { state: 'pending' }]);

  setClock(NOW + HOUR_MS);
  startAgain();
  await expectPhotos([{ ...AS_TAPPED, ...FIX }]);
  expect(dialogs()).toMatchObject([{ title: "1 photo wasn't saved" }]);
  expect(listLoosePictures()).toEqual([]);
});

test('killed while the camera was writing, the half picture is not filed', async () => {
  void shoot(FOREVER);
  const picture = await aPicture();
  putInCache(picture.subarray(0, picture.length / 2));
  await expectPhotos([{ state: 'pending' }]);

  startAgain();
  await eventually(() => expect(dialogs()).toMatchObject([{ title: "1 photo wasn't saved" }]));
  expect([await listPhotos(), listLoosePictures()]).toEqual([[], []]);
});

test('killed on a full disk, a shot with no row outlasts the cache, and is filed once there is space', async () => {
  await fillDisk();
  void shoot(cachedPicture(), FIX);
  await killWhileWaiting();
  new Directory(Paths.cache, 'Camera').delete();

  setClock(NOW + HOUR_MS);
  rememberLastUsed(kitchen.id);
  startAgain();
  await eventually(() => expect(dialogs()).toMatchObject([{ title: 'This phone is out of space' }]));
  dialogs()[0].dismiss();
  await pause(700);

  await freeSpace();
  await expectPhotos([{ ...AS_TAPPED, ...FIX }]);
  expect([dialogs(), listLoosePictures()]).toEqual([[], []]);
});

test('killed on a full disk, a shot with no row keeps its late fix', async () => {
  await fillDisk();
  void shoot();
  await eventually(() => expect(listLoosePictures()).toEqual([expect.stringContaining(roof.id)]));
  await applyLateFix(FIX, [kitchen, roof]);
  await eventually(() => expect(listLoosePictures()).toEqual([expect.stringContaining(kitchen.id)]));
  await killWhileWaiting();

  await freeSpace();
  startAgain();
  await expectPhotos([{ ...MEASURED, jobId: kitchen.id, filedBy: 'fence', area: null, ...FIX }]);
});

test('a picture whose tap left no trace goes to the last-used job, private, and the user is told', async () => {
  await cachedPicture();
  setClock(NOW + HOUR_MS);
  void shoot(FOREVER, FIX);
  await expectPhotos([{ state: 'pending' }]);

  startAgain();
  await expectPhotos([
    { ...MEASURED, jobId: roof.id, filedBy: 'lastUsed', takenAt: NOW, lat: null, isPrivate: true },
  ]);
  expect(dialogs()).toMatchObject([
    { title: '1 photo was recovered', message: expect.stringContaining('Roof') },
    { title: "1 photo wasn't saved" },
  ]);
});

test("a waiting shot whose job is gone stays out of the other job's reports", async () => {
  await fillDisk();
  void shoot(cachedPicture(), FIX);
  await killWhileWaiting();
  await freeSpace();
  await deleteJob(roof.id);

  startAgain();
  await expectPhotos([{ ...MEASURED, ...FIX, jobId: kitchen.id, area: null, isPrivate: true }]);
  expect(dialogs()).toMatchObject([{ message: expect.stringContaining('Kitchen') }]);
});

test('killed again while recovering, the shot is still filed once', async () => {
  await fillDisk();
  void shoot();
  await killWhileWaiting();
  await freeSpace();
  await new Promise((killed) => {
    jest.spyOn(files, 'move').mockImplementationOnce(() => {
      killed();
      return FOREVER;
    });
    startAgain();
  });
  await expectPhotos([{ state: 'pending' }]);

  startAgain();
  await expectPhotos([AS_TAPPED]);
  expect([dialogs(), listLoosePictures()]).toEqual([[], []]);
});

test('upkeep leaves a picture alone while the camera is handing it over', async () => {
  renderHook(usePhotoUpkeep);
  expect((await shoot(cachedPicture().finally(() => pause(800)))).ok).toBe(true);
  await expectPhotos([AS_TAPPED]);
  expect(dialogs()).toEqual([]);
});
