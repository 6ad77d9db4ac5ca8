import { addJob, addPhotos, listPoints, noStep, turnOnCloud } from '@test/backup';
import { memoryFolder } from '@test/memoryFolder';
import { files } from '@/device/files';
import { useBackupRun, useBackupStatus } from '../backupStatus';
import { backUpIfDue, backUpNow, stopBackup } from './backUp';
import { saveJobPhotos } from './saveJobPhotos';
import { createQuiet } from './steps';

test('an automatic backup holds back for as long as the user is busy', async () => {
  await turnOnCloud();
  await addJob('Kitchen');
  jest.useFakeTimers();
  const quiet = createQuiet();
  const finished = backUpIfDue(quiet);
  for (let second = 0; second < 10; second++) {
    quiet.disturb();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect([useBackupRun.getState().progress, useBackupStatus.getState().last]).toEqual([null, null]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await finished).toBe(true);
});

test('a shot during a backup does not wait for it, and a stopped backup carries on where it was', async () => {
  await turnOnCloud();
  const job = await addJob('Kitchen', 3);
  const { readBytes } = files;
  const reads = jest.spyOn(files, 'readBytes').mockImplementationOnce(async (path) => {
    await addPhotos(job.id, 1);
    stopBackup();
    return readBytes(path);
  });

  expect([await backUpIfDue(), await listPoints()]).toEqual([false, []]);
  expect([await backUpIfDue(), await listPoints()]).toMatchObject([true, [{ photoCount: 4 }]]);
  expect(reads).toHaveBeenCalledTimes(4);
  reads.mockRestore();
});

test("saving a job's photos twice makes a second folder, and counts a photo whose file has gone", async () => {
  const job = await addJob('Smith/Jones: "Deck"', 3);
  const written = new Map();
  await saveJobPhotos(job, memoryFolder(written), noStep);
  await files.remove(job.photos[0].filePath);
  expect(await saveJobPhotos(job, memoryFolder(written), noStep)).toEqual({
    folderName: 'Smith Jones Deck (2)',
    saved: 2,
    missing: 1,
  });
  expect(written.size).toBe(5);
});

test('a file that cannot be read is counted as left out, and goes into the next backup', async () => {
  await turnOnCloud();
  await addJob('Kitchen', 2);
  const reads = jest.spyOn(files, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
  for (const leftOut of [1, 0]) {
    expect(await backUpNow()).toBe(true);
    expect(useBackupStatus.getState().last).toMatchObject({ leftOut });
  }
  reads.mockRestore();
});
