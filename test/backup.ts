import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { androidDrive, folderPicker, Paths } from 'expo-file-system';
import { databases } from 'expo-sqlite';
import { Platform } from 'react-native';
import { iCloud } from 'react-native-cloud-storage';
import { resetStandIn as resetStores } from 'zustand';
import { closeDatabase, database, openDatabase, readAtOneInstant } from '@/database/connection';
import { listNamedFiles } from '@/database/snapshot';
import { files } from '@/device/files';
import { places } from '@/device/places';
import { useBackupRun } from '@/features/backup/backupStatus';
import { backUpNow } from '@/features/backup/services/backUp';
import { adoptPlace, findPoints } from '@/features/backup/services/folders';
import { restorePoint } from '@/features/backup/services/restore';
import { everyRow } from './everyRow';
import { sha256 } from './memoryFolder';
import { aJob, aPhoto, at } from './records';
import { seed, setClock } from './seed';

export const noStep = async () => {};
export const YES = { acceptLosses: async () => true, acceptBadFiles: async () => true };

/** Gives the phone cloud storage: iCloud Drive on iOS, and a folder on a cloud drive on Android. */
export async function turnOnCloud() {
  iCloud.signedIn = true;
  if (Platform.OS === 'ios') return;
  folderPicker.uri ??= androidDrive.addFolder('cloud');
  await adoptPlace(await places.pick());
}

export const cloudFolder = async () => (await places.forBackups({ afterTap: false })).folder;

/** Takes everything but the cloud and the keychain. */
export async function reinstall() {
  await closeDatabase();
  databases.clear();
  resetStores();
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
  await openDatabase();
}

export async function addPhotos(jobId: string, count: number) {
  const photos = Array.from({ length: count }, () => aPhoto({ jobId, takenAt: Date.now() }));
  for (const { filePath } of photos) await files.write(filePath, `picture ${randomUUID()}`);
  await seed({ photo: photos });
  return photos;
}

export async function addJob(name: string, photoCount = 1) {
  const job = aJob({ name });
  await seed({ job: [job] });
  return { ...job, photos: await addPhotos(job.id, photoCount) };
}

export async function backUpOn(day: string, time = '17:00') {
  setClock(at(`${day} ${time}`));
  if (!(await backUpNow())) throw new Error(`The backup stopped: ${useBackupRun.getState().problem}`);
}

export const listPoints = async () => (await findPoints()).installs.flat();

export const restore = async (point, questions = {}) =>
  restorePoint(await cloudFolder(), point, { ...YES, ...questions }, noStep);

/** Every row, and the hash of every file that a row names. */
export async function phoneContents() {
  const hashes = {};
  for (const { path } of await readAtOneInstant(listNamedFiles))
    hashes[path] = await files.readBytes(path).then(sha256, () => 'missing');
  return { rows: await everyRow(database()), hashes };
}
