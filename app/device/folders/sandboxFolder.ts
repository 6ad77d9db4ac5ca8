import { Directory, File } from 'expo-file-system';
import type { Folder } from '@/domain/backup/folder';
import { withPlainProblems } from './plainProblems';
import { withScratchFile } from './scratchFile';

/** A `file://` folder: one in the app's sandbox, or one that iOS has let in because the user picked it. */
export function sandboxFolder(root: Directory): Folder {
  return withPlainProblems({
    isAvailable: async () => root.exists,
    async list(path) {
      const directory = path ? new Directory(root, path) : root;
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    // Writing blocks JavaScript and a picked drive can be slow, so the bytes go by way of the cache.
    write: (path, bytes) =>
      withScratchFile('outgoing', async (scratch) => {
        const target = new File(root, path);
        scratch.write(bytes);
        target.parentDirectory.create({ intermediates: true, idempotent: true });
        await scratch.copy(target, { overwrite: true });
      }),
    async remove(path) {
      [new File(root, path), new Directory(root, path)].find((entry) => entry.exists)?.delete();
    },
  });
}
