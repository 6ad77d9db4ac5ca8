import { FolderError } from '@/domain/backup/folder';
import { browserFolder, READ_AND_WRITE, type PickedHandle } from './folders/browserFolder';
import type { Place, Places } from './places.types';

declare global {
  interface Window {
    showDirectoryPicker?(access: typeof READ_AND_WRITE): Promise<PickedHandle>;
  }
}

const HANDLES = 'handles';
const CHOSEN_FOLDER = 'backupFolder';

function answerTo<Value>(request: IDBRequest<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** IndexedDB is the only place where a browser can keep a folder's handle. */
async function withHandles<Value>(ask: (handles: IDBObjectStore) => IDBRequest<Value>): Promise<Value> {
  const opening = indexedDB.open('folders');
  opening.onupgradeneeded = () => opening.result.createObjectStore(HANDLES);
  const storage = await answerTo(opening);
  try {
    return await answerTo(ask(storage.transaction(HANDLES, 'readwrite').objectStore(HANDLES)));
  } finally {
    storage.close();
  }
}

const placeAt = (handle: PickedHandle): Place => ({
  kind: 'computer',
  name: handle.name,
  folder: browserFolder(handle),
});

export const places: Places = {
  userChoosesBackupPlace: true,
  async forBackups({ afterTap }) {
    const handle = await withHandles<PickedHandle | undefined>((handles) => handles.get(CHOSEN_FOLDER));
    if (!handle) return null;
    if (afterTap && navigator.userActivation.isActive) await handle.requestPermission(READ_AND_WRITE);
    return placeAt(handle);
  },
  async pick() {
    if (!window.showDirectoryPicker) throw new FolderError('unsupported');
    try {
      const handle = await window.showDirectoryPicker(READ_AND_WRITE);
      return {
        ...placeAt(handle),
        keepForBackups: async () => void (await withHandles((handles) => handles.put(handle, CHOSEN_FOLDER))),
      };
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return null;
      throw new FolderError('refused', error);
    }
  },
};
