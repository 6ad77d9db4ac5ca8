import { FolderError, type Folder } from '@/domain/backup/folder';
import { isStorageFull } from '../storageFull';

function rethrow(error: unknown): never {
  if (error instanceof FolderError) throw error;
  throw new FolderError(isStorageFull(error) ? 'full' : 'refused', error);
}

/** The same folder, failing only with a `FolderError`. */
export function withPlainProblems(folder: Folder): Folder {
  return {
    isAvailable: () => folder.isAvailable().catch(rethrow),
    list: (path) => folder.list(path).catch(rethrow),
    read: (path) => folder.read(path).catch(rethrow),
    write: (path, bytes) => folder.write(path, bytes).catch(rethrow),
    remove: (path) => folder.remove(path).catch(rethrow),
  };
}
