import type { Folder } from '@/domain/backup/folder';
import { underHandle, unlessMissing } from './browserHandles';
import { withPlainProblems } from './plainProblems';

export const READ_AND_WRITE = { mode: 'readwrite' } as const;

/** With the permission calls that TypeScript's DOM types leave out. */
export interface PickedHandle extends FileSystemDirectoryHandle {
  queryPermission(access: typeof READ_AND_WRITE): Promise<PermissionState>;
  requestPermission(access: typeof READ_AND_WRITE): Promise<PermissionState>;
}

/** A folder picked in a browser. */
export function browserFolder(root: PickedHandle): Folder {
  const { read, ...rest } = underHandle(async () => root);
  return withPlainProblems({
    ...rest,
    isAvailable: async () => (await root.queryPermission(READ_AND_WRITE)) === 'granted',
    async read(path) {
      const file = await unlessMissing(read(path));
      return file && new Uint8Array(await file.arrayBuffer());
    },
  });
}
