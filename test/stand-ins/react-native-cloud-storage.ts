// iCloud Drive as the library's Swift code shows it, with files that have not been fetched yet.
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export const CloudStorageProvider = { ICloud: 'icloud' };
export const CloudStorageScope = { Documents: 'documents' };
export const CloudStorageErrorCode = { DIRECTORY_NOT_FOUND: 'ERR_DIRECTORY_NOT_FOUND' };

export class CloudStorageError extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

type Item = { bytes: Uint8Array; shownAs?: 'placeholder' | 'empty' };

const DEFAULTS = { signedIn: false, onForApp: true, hangs: false, fetches: true, cutsWritesShort: false };

export const iCloud = {
  ...DEFAULTS,
  items: new Map<string, Item>(),
  /** As after a reinstall: everything is in the cloud, and nothing is on the phone. */
  evict() {
    [...iCloud.items.values()].forEach((item, index) => (item.shownAs = index % 2 ? 'empty' : 'placeholder'));
  },
};

const shownPath = (path: string, { shownAs }: Item) =>
  shownAs === 'placeholder' ? path.replace(/[^/]+$/, '.$&.icloud') : path;

const itemsAt = (path: string) =>
  [...iCloud.items].filter((entry) => `${shownPath(...entry)}/`.startsWith(path && `${path}/`));

function bytesAt(path: string): Uint8Array {
  const item = iCloud.items.get(path);
  if (!item || item.shownAs === 'placeholder') throw new CloudStorageError('ERR_FILE_NOT_FOUND');
  return item.shownAs ? new Uint8Array() : item.bytes;
}

function localFile(path: string): File {
  if (!path.startsWith('/') || path.includes('%')) throw new CloudStorageError('ERR_FILE_NOT_FOUND');
  return new File(`file://${path}`);
}

async function reachContainer() {
  if (iCloud.hangs) await new Promise(() => {});
  if (!iCloud.signedIn || !iCloud.onForApp) throw new CloudStorageError('ERR_DIRECTORY_NOT_FOUND');
}

export class CloudStorage {
  constructor(provider: string, { scope }: { scope: string }) {
    if (Platform.OS !== 'ios' || provider !== 'icloud' || scope !== 'documents')
      throw new Error(`Provider ${provider} is not supported on the current platform.`);
  }

  async isCloudAvailable() {
    return iCloud.signedIn;
  }

  async exists(path: string) {
    await reachContainer();
    return itemsAt(path).length > 0;
  }

  async stat(path: string) {
    await reachContainer();
    return { size: bytesAt(path).length };
  }

  async readdir(path: string) {
    if (!(await this.exists(path))) throw new CloudStorageError('ERR_READ_ERROR');
    const below = itemsAt(path).map((entry) => shownPath(...entry).slice(path ? path.length + 1 : 0));
    return [...new Set(below.map((rest) => rest.split('/')[0]))];
  }

  async triggerSync(path: string) {
    await reachContainer();
    const item = iCloud.items.get(path);
    if (!item) throw new CloudStorageError('ERR_FILE_NOT_DOWNLOADABLE');
    if (iCloud.fetches) setTimeout(() => delete item.shownAs, 1);
  }

  async downloadFile(path: string, localPath: string) {
    await reachContainer();
    if (localFile(localPath).exists) throw new CloudStorageError('ERR_FILE_EXISTS');
    localFile(localPath).write(bytesAt(path));
  }

  async uploadFile(path: string, localPath: string) {
    await reachContainer();
    const bytes = await localFile(localPath).bytes();
    const clashes = iCloud.items.get(path)?.shownAs === 'placeholder';
    iCloud.items.set(clashes ? `${path} 2` : path, {
      bytes: iCloud.cutsWritesShort ? bytes.slice(0, bytes.length / 2) : bytes,
    });
    if (iCloud.cutsWritesShort) throw new CloudStorageError('ERR_WRITE_ERROR');
  }

  async unlink(path: string) {
    if (!(await this.exists(path))) throw new CloudStorageError('ERR_DELETE_ERROR');
    for (const [itemPath] of itemsAt(path)) iCloud.items.delete(itemPath);
  }
}

export function resetStandIn() {
  Object.assign(iCloud, DEFAULTS).items.clear();
}
