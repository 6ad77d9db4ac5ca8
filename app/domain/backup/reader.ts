import { accept, refuse, type Result } from '../result';
import { FolderError, joinPath, splitPath, type Bytes, type Folder, type Problem, type Step } from './folder';
import { FILES, INSTALL_PREFIX, parseFileList, parseManifest, POINTS, type Manifest } from './manifest';

export type Sha256 = (bytes: Bytes) => Promise<string>;

export interface RestorePoint extends Manifest {
  /** The install's folder. It is empty when the user picked that folder itself. */
  install: string;
}

/** One install's points, latest first. */
export type InstallPoints = [RestorePoint, ...RestorePoint[]];

export interface PointList {
  installs: InstallPoints[];
  /** Why there may be more points than these. */
  problem: Problem | null;
}

export interface Download extends Pick<Manifest, 'settings'> {
  database: Bytes;
  /** Undefined when the point holds no such file. */
  hashOf(path: string): string | undefined;
  /** Null unless the file is whole. */
  read(path: string): Promise<Bytes | null>;
}

export type Damage = { kind: 'damaged'; part: 'records' | 'fileList' | 'foreign' };

const madeAt = ([{ date, time }]: InstallPoints) => Date.parse(`${date}T${time}Z`);

/** The half of a `BackupStore` that changes nothing, and so works on any install's points. */
export function createBackupReader(folder: Folder, sha256: Sha256) {
  async function readWhole(install: string, address: string): Promise<Bytes | null> {
    const bytes = await folder.read(joinPath(install, address));
    return bytes?.length && (await sha256(bytes)) === splitPath(address).name ? bytes : null;
  }

  async function list(): Promise<PointList | 'unavailable'> {
    if (!(await folder.isAvailable())) return 'unavailable';
    const found: PointList = { installs: [], problem: null };
    const carryOn = (error: unknown) => {
      if (!(error instanceof FolderError)) throw error;
      found.problem = error.problem;
      return null;
    };

    async function addInstall(install: string): Promise<void> {
      const points = joinPath(install, POINTS);
      const names = ((await folder.list(points).catch(carryOn)) ?? []).filter((name) =>
        name.endsWith('.json'),
      );
      const manifests = await Promise.all(
        names.map((name) => folder.read(joinPath(points, name)).then(parseManifest).catch(carryOn)),
      );
      // By number, since a drive that syncs can leave a second copy of a manifest.
      const whole = new Map(
        manifests.flatMap((one) => (one ? [[one.number, { ...one, install }] as const] : [])),
      );
      const [latest, ...earlier] = [...whole.values()].sort((a, b) => b.number - a.number);
      if (latest) found.installs.push([latest, ...earlier]);
    }

    // An install's folder can be inside an earlier one's, if that was the folder picked.
    async function search(path: string, names: string[]): Promise<void> {
      if (names.includes(POINTS)) await addInstall(path);
      for (const name of names.filter((name) => name.startsWith(INSTALL_PREFIX) && !name.includes('.'))) {
        const inner = joinPath(path, name);
        await search(inner, (await folder.list(inner).catch(carryOn)) ?? []);
      }
    }

    await search('', await folder.list(''));
    found.installs.sort((a, b) => madeAt(b) - madeAt(a));
    return found;
  }

  async function download(point: RestorePoint): Promise<Result<Download, Damage>> {
    const addresses = parseFileList(await readWhole(point.install, point.fileList));
    if (!addresses) return refuse({ kind: 'damaged', part: 'fileList' });
    const database = await readWhole(point.install, point.database);
    if (!database) return refuse({ kind: 'damaged', part: 'records' });
    return accept({
      database,
      settings: point.settings,
      hashOf: (path: string) => addresses.get(path)?.split('/').pop(),
      async read(path: string) {
        const address = addresses.get(path);
        return address ? readWhole(point.install, address) : null;
      },
    });
  }

  return { list, download, readWhole };
}

/** The manifests go first, so that an interruption leaves no point without its files. */
export async function deleteInstall(folder: Folder, install: string, step: Step): Promise<void> {
  await step(0, 0);
  await folder.remove(joinPath(install, POINTS));
  const shelves = [];
  for (const group of await folder.list(joinPath(install, FILES))) {
    const path = joinPath(install, FILES, group);
    for (const shelf of await folder.list(path)) shelves.push(joinPath(path, shelf));
  }
  // A folder at a time, since deleting blocks JavaScript on Android.
  for (const [index, shelf] of shelves.entries()) {
    await step(index, shelves.length);
    await folder.remove(shelf);
  }
  const isOnlyFiles = (await folder.list(install)).filter((name) => !name.startsWith('.')).join() === FILES;
  await folder.remove(install && isOnlyFiles ? install : joinPath(install, FILES));
}
