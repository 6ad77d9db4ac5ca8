import type { Day } from '../calendar';
import { sumOf } from '../collections';
import type { Result } from '../result';
import { createFileKeeper, type ReadFile } from './fileKeeper';
import { FolderError, joinPath, type Bytes, type Folder, type Step } from './folder';
import type { Ledger, OwnPoint } from './ledger';
import {
  addressOf,
  encodeJson,
  FORMAT,
  manifestName,
  parseManifest,
  POINTS,
  type Manifest,
} from './manifest';
import {
  createBackupReader,
  type Damage,
  type Download,
  type PointList,
  type RestorePoint,
  type Sha256,
} from './reader';
import { DAYS_KEPT, pointsToKeep } from './retention';

export interface Archive {
  about: Pick<Manifest, 'time' | 'company' | 'jobCount' | 'photoCount'>;
  settings: Manifest['settings'];
  /** See `pointsToKeep`. */
  era: number;
  database: Bytes;
  /** Every file in app storage that the database names. */
  files: { path: string }[];
  read: ReadFile;
}

/** The user's own storage. It reads every install's points, and writes and prunes only this install's. */
export interface BackupStore {
  list(): Promise<PointList | 'unavailable'>;
  /** `leftOut` counts the files that the phone could not give. */
  upload(date: Day, archive: Archive): Promise<{ leftOut: number }>;
  download(point: RestorePoint): Promise<Result<Download, Damage>>;
  prune(keep: number): Promise<void>;
}

const manifestPath = ({ install }: Ledger, point: OwnPoint) => joinPath(install, POINTS, manifestName(point));

const fileIdsOf = (points: OwnPoint[]) => new Set(points.flatMap(({ fileIds }) => fileIds));

async function hasManifest(folder: Folder, ledger: Ledger, point: OwnPoint): Promise<boolean> {
  return parseManifest(await folder.read(manifestPath(ledger, point))) !== null;
}

/** False when this is not the folder that the ledger describes, or it has been emptied. */
export async function holdsLatestPoint(folder: Folder, ledger: Ledger): Promise<boolean> {
  const latest = (await ledger.listPoints()).filter(({ finished }) => finished).pop();
  return !latest || hasManifest(folder, ledger, latest);
}

export function createBackupStore(folder: Folder, ledger: Ledger, sha256: Sha256, step: Step): BackupStore {
  const { list, download } = createBackupReader(folder, sha256);

  /** A run can be killed between writing a manifest and noting it. */
  async function settlePoints(): Promise<OwnPoint[]> {
    const points = await ledger.listPoints();
    for (const point of points.filter(({ finished }) => !finished)) {
      point.finished = await hasManifest(folder, ledger, point).catch(() => false);
      if (point.finished) await ledger.savePoint(point);
    }
    return points;
  }

  async function upload(date: Day, { about, settings, era, database, files, read }: Archive) {
    const earlier = await settlePoints();
    const number = (earlier.at(-1)?.number ?? 0) + 1;
    if (!(await holdsLatestPoint(folder, ledger))) await ledger.doubtFiles(number);

    const keeper = createFileKeeper(folder, ledger, sha256, number);
    const stored = await keeper.keepAll(
      files.map(({ path }) => path),
      read,
      step,
    );
    await step(0, 0);
    const snapshot = await keeper.keep(database);
    await step(0, 0);
    const fileList = await keeper.keep(encodeJson(stored.map(([path, file]) => [path, addressOf(file)])));

    const fileIds = [snapshot.id, fileList.id, ...stored.map(([, file]) => file.id)];
    const point = { number, date, era, fileIds, finished: false };
    const allFiles = await ledger.listFiles();
    const sizeOf = (ids: Set<number>) =>
      sumOf(allFiles, ({ id, sizeBytes }) => (ids.has(id) ? sizeBytes : 0));
    const kept = pointsToKeep([...earlier.filter(({ finished }) => finished), point], DAYS_KEPT);
    const manifest: Manifest = {
      format: FORMAT,
      number,
      ...about,
      date,
      settings,
      sizeBytes: sizeOf(new Set(fileIds)),
      folderBytes: sizeOf(fileIdsOf(kept)),
      database: addressOf(snapshot),
      fileList: addressOf(fileList),
    };

    await ledger.savePoint(point);
    await folder.write(manifestPath(ledger, point), encodeJson(manifest));
    if (!(await hasManifest(folder, ledger, point))) throw new FolderError('refused');
    await ledger.savePoint({ ...point, finished: true });
    return { leftOut: files.length - stored.length };
  }

  async function prune(keep: number): Promise<void> {
    const points = await ledger.listPoints();
    const kept = pointsToKeep(
      points.filter(({ finished }) => finished),
      keep,
    );
    for (const point of points.filter((point) => !kept.includes(point))) {
      await folder.remove(manifestPath(ledger, point));
      // Android finds what to remove by a listing. Unless the manifest is seen to be gone, its files stay.
      const left = await folder.list(joinPath(ledger.install, POINTS));
      if (left.length > 0 && !left.includes(manifestName(point))) await ledger.forgetPoint(point.number);
    }

    const named = fileIdsOf(await ledger.listPoints());
    for (const file of (await ledger.listFiles()).filter(({ id }) => !named.has(id))) {
      await step(0, 0);
      await ledger.setChecked(file.id, null);
      await folder.remove(joinPath(ledger.install, addressOf(file)));
      await ledger.forgetFile(file.id);
    }
  }

  return { list, upload, download, prune };
}
