import { hasJobs } from '@/database/backup';
import { findCompany } from '@/database/company';
import { database, readAtOneInstant } from '@/database/connection';
import { readSnapshot } from '@/database/snapshot';
import { isOnline } from '@/device/network';
import { places } from '@/device/places';
import type { Place } from '@/device/places.types';
import { sha256 } from '@/device/sha256';
import { isStorageFull } from '@/device/storageFull';
import { FolderError, type Problem, type Step } from '@/domain/backup/folder';
import { DAYS_KEPT } from '@/domain/backup/retention';
import { createBackupStore, type BackupStore } from '@/domain/backup/store';
import { createLock } from '@/domain/lock';
import { dayOf } from '@/domain/timeZone';
import { usePreferences } from '@/store/preferences';
import { useBackupRun, useBackupStatus } from '../backupStatus';
import { withOwnLedger } from './ownLedger';
import { dropOldSetAside } from './setAside';
import { createStep, StoppedError, type Quiet } from './steps';
import { readIfThere } from './storedFiles';

const turns = createLock();
let current: { finished: Promise<boolean>; stopper: AbortController } | null = null;

export const stopBackup = () => current?.stopper.abort();

/** For work that must not cross a backup. One that is running stops, and stays queued. */
export function insteadOfBackup<Value>(work: () => Promise<Value>): Promise<Value> {
  stopBackup();
  return turns.run(work);
}

/** What to say when a place cannot be reached at all. */
export const problemWith = (place: Place | null): Problem =>
  !place ? 'unset' : place.kind === 'iCloud' ? 'off' : 'refused';

/** Makes a restore point of the records as they stand. */
export async function uploadRecords(store: BackupStore, now: number) {
  const { era } = useBackupStatus.getState();
  const snapshot = await readAtOneInstant((connection) => readSnapshot(connection, now));
  if (!snapshot) throw new Error('There is nothing to back up before first run');
  const { date } = snapshot.about;
  const archive = { ...snapshot, era, settings: usePreferences.getState(), read: readIfThere };
  return { date, ...(await store.upload(date, archive)) };
}

async function reachPlace(afterTap: boolean): Promise<Place> {
  const place = await places.forBackups({ afterTap });
  if (!place || !(await place.folder.isAvailable())) throw new FolderError(problemWith(place));
  if ((place.kind === 'iCloud' || place.kind === 'cloud') && !(await isOnline()))
    throw new FolderError('offline');
  return place;
}

function backUpTo({ folder, kind }: Place, step: Step): Promise<void> {
  return withOwnLedger(async (ledger) => {
    const store = createBackupStore(folder, ledger, sha256, step);
    const at = Date.now();
    useBackupStatus.setState({ changed: false, queued: true });
    const uploaded = await uploadRecords(store, at);
    useBackupStatus.setState(({ changed, atRiskSince }) => ({
      last: { ...uploaded, at, placeKind: kind, install: ledger.install },
      queued: false,
      atRiskSince: kind === 'phone' ? (atRiskSince ?? at) : changed ? at : null,
    }));
    await store.prune(DAYS_KEPT);
    await dropOldSetAside();
  });
}

async function attempt(signal: AbortSignal, afterTap: boolean, quiet?: Quiet): Promise<boolean> {
  const report = createStep(signal, (progress) => useBackupRun.setState({ progress }));
  const step: Step = async (done, total) => {
    await quiet?.wait(signal);
    await report(done, total);
  };
  try {
    const place = await reachPlace(afterTap);
    useBackupRun.setState({ problem: null });
    await step(0, 0);
    await backUpTo(place, step);
    return true;
  } catch (error) {
    if (error instanceof StoppedError) return false;
    const problem = error instanceof FolderError ? error.problem : isStorageFull(error) ? 'full' : 'failed';
    useBackupRun.setState({ problem });
    return false;
  } finally {
    useBackupRun.setState({ progress: null });
  }
}

function start(afterTap: boolean, quiet?: Quiet): Promise<boolean> {
  const stopper = new AbortController();
  const finished = insteadOfBackup(() => attempt(stopper.signal, afterTap, quiet)).finally(() => {
    if (current?.stopper === stopper) current = null;
  });
  current = { finished, stopper };
  return finished;
}

/** True once it has finished. Otherwise it stays queued, and `useBackupRun` says why. */
export function backUpNow(): Promise<boolean> {
  useBackupStatus.setState({ queued: true });
  return start(true);
}

async function isDue(): Promise<boolean> {
  const company = await findCompany(database());
  const { last, queued } = useBackupStatus.getState();
  if (!company) return false;
  // An empty first point would head the restore list after a reinstall, above the ones that matter.
  return queued || (last ? last.date !== dayOf(Date.now(), company.timeZone) : hasJobs(database()));
}

/** The day's backup, unless it is done or under way. */
export async function backUpIfDue(quiet?: Quiet): Promise<boolean> {
  if (!(await isDue())) return true;
  return current && !current.stopper.signal.aborted ? current.finished : start(false, quiet);
}
