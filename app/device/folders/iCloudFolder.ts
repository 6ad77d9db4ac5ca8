import { Paths, type File } from 'expo-file-system';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { FolderError, joinPath, splitPath, type Folder } from '@/domain/backup/folder';
import { pause } from '@/domain/pause';
import { withPlainProblems } from './plainProblems';
import { withScratchFile } from './scratchFile';

const CALL_DEADLINE_MS = 20_000;
const DOWNLOAD_DEADLINE_MS = 90_000;
const LONGEST_POLL_MS = 500;

/** Any call to iCloud can hang. */
function inTime<Value>(call: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new FolderError('slow')), CALL_DEADLINE_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** What stands in a file's place until it has been fetched. */
function placeholderOf(path: string): string {
  const { parent, name } = splitPath(path);
  return joinPath(parent, `.${name}.icloud`);
}

const barePath = (file: File) => decodeURIComponent(file.uri.replace('file://', ''));

/** The app's own folder in iCloud Drive. */
export function iCloudFolder(): Folder {
  const cloud = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.Documents });
  const exists = (path: string) => inTime(cloud.exists(path));
  const isKnown = async (path: string) => (await exists(path)) || exists(placeholderOf(path));
  const isFetched = async (path: string) => (await exists(path)) && (await inTime(cloud.stat(path))).size > 0;
  // It refuses what iCloud has not heard of yet, and that is no reason to stop.
  const startFetching = (path: string) => inTime(cloud.triggerSync(path).catch(() => {}));

  async function fetchUntil(hasArrived: (path: string) => Promise<boolean>, path: string): Promise<void> {
    await startFetching(path);
    for (let waited = 0; !(await hasArrived(path));) {
      if (waited > DOWNLOAD_DEADLINE_MS) throw new FolderError('slow');
      const wait = Math.min(waited + 10, LONGEST_POLL_MS);
      await pause(wait);
      waited += wait;
    }
  }

  async function remove(path: string): Promise<void> {
    for (const form of [path, placeholderOf(path)]) if (await exists(form)) await inTime(cloud.unlink(form));
  }

  return withPlainProblems({
    async isAvailable() {
      if (!(await inTime(cloud.isCloudAvailable()))) return false;
      try {
        await exists('');
        return true;
      } catch (error) {
        // Signed in, but with iCloud Drive turned off for this app.
        if (error instanceof CloudStorageError && error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND)
          return false;
        throw error;
      }
    },
    async list(path) {
      if (!(await isKnown(path))) return [];
      await fetchUntil(exists, path);
      const names = await inTime(cloud.readdir(path));
      return [...new Set(names.map((name) => name.replace(/^\.(.+)\.icloud$/, '$1')))];
    },
    async read(path) {
      if (!(await isFetched(path))) {
        if (!(await isKnown(path))) return null;
        await fetchUntil(isFetched, path);
      }
      return withScratchFile('incoming', async (scratch) => {
        await inTime(cloud.downloadFile(path, barePath(scratch)));
        return scratch.bytes();
      });
    },
    write: (path, bytes) =>
      withScratchFile('outgoing', async (scratch) => {
        scratch.write(bytes);
        await remove(path);
        try {
          await inTime(cloud.uploadFile(path, barePath(scratch), { mimeType: 'application/octet-stream' }));
        } catch (error) {
          // The library reports every failed write alike.
          throw Paths.availableDiskSpace < bytes.length ? new FolderError('full', error) : error;
        }
      }),
    remove,
  });
}
