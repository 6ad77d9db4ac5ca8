import { openLedger } from '@/database/backupLedger';
import { withOwnConnection } from '@/database/connection';
import { newId } from '@/device/ids';
import { places } from '@/device/places';
import type { PickedPlace, Place } from '@/device/places.types';
import { sha256 } from '@/device/sha256';
import { FolderError, joinPath, type Folder, type Step } from '@/domain/backup/folder';
import { encodeJson } from '@/domain/backup/manifest';
import { createBackupReader, deleteInstall, type PointList } from '@/domain/backup/reader';
import { createBackupStore, holdsLatestPoint } from '@/domain/backup/store';
import { insteadOfBackup, problemWith, uploadRecords } from './backUp';
import { leaveOwnFolder, newInstallName, withOwnLedger } from './ownLedger';

export interface FoundPoints extends PointList {
  place: Place | null;
}

export async function findPointsIn(place: Place | null): Promise<FoundPoints> {
  try {
    const list = place ? await createBackupReader(place.folder, sha256).list() : 'unavailable';
    return list === 'unavailable' ? { place, installs: [], problem: problemWith(place) } : { place, ...list };
  } catch (error) {
    return { place, installs: [], problem: error instanceof FolderError ? error.problem : 'refused' };
  }
}

/** The restore points in the place that backups go to. */
export async function findPoints(): Promise<FoundPoints> {
  return findPointsIn(await places.forBackups({ afterTap: false }).catch(() => null));
}

/** Some drives that Android's picker offers take a file, and then rename it, hide it or give it back empty. */
async function tryFolder(folder: Folder): Promise<void> {
  const trial = `trial-${newId()}`;
  const bytes = encodeJson(trial);
  try {
    await folder.write(joinPath(trial, 'trial'), bytes);
    const isListed = (await folder.list(trial)).includes('trial');
    const readBack = await folder.read(joinPath(trial, 'trial'));
    if (!isListed || readBack?.join() !== bytes.join()) throw new FolderError('refused');
  } finally {
    await folder.remove(trial);
  }
}

/** Makes a picked folder the place for backups, once it has proved that it can hold them. */
export function adoptPlace(place: PickedPlace): Promise<void> {
  return insteadOfBackup(async () => {
    await tryFolder(place.folder);
    // It may be the same folder picked again, or a copy of it that stopped halfway.
    await withOwnLedger(async (ledger) =>
      (await holdsLatestPoint(place.folder, ledger)) ? ledger.doubtFiles() : leaveOwnFolder(),
    );
    await place.keepForBackups();
  });
}

/** Writes one restore point, whole, into a new folder. */
export function copyEverything(folder: Folder, step: Step) {
  const install = newInstallName();
  return insteadOfBackup(async () => {
    try {
      await step(0, 0);
      const { leftOut } = await withOwnConnection(':memory:', async (connection) => {
        const ledger = await openLedger(connection, install);
        return uploadRecords(createBackupStore(folder, ledger, sha256, step), Date.now());
      });
      return { folderName: install, leftOut };
    } catch (error) {
      await deleteInstall(folder, install, async () => {}).catch(() => {});
      throw error;
    }
  });
}
