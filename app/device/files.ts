import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './files.types';
import { newId } from './ids';

// Paths also come from restored databases, which anyone could have edited.
function withinStorage(path: string): string {
  if (/(^|[\\/])(\.|%2e){2}([\\/]|$)/i.test(path)) throw new Error('The path leads out of app storage');
  return path;
}

// Looked up each time, since iOS moves the app's container on an update.
const fileAt = (path: string) => new File(Paths.document, withinStorage(path));
const folderAt = (path: string) => new Directory(Paths.document, withinStorage(path));

async function moveIn(sourceUri: string, path: string): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(target, { overwrite: true });
}

async function placeWhole(path: string, fill: (scratch: File) => Promise<void> | void): Promise<void> {
  const scratch = new File(Paths.cache, newId());
  try {
    await fill(scratch);
    await moveIn(scratch.uri, path);
  } finally {
    if (scratch.exists) scratch.delete();
  }
}

export const files: Files = {
  readBytes: async (path) => fileAt(path).bytes(),
  readText: async (path) => fileAt(path).text(),
  readBase64: async (path) => fileAt(path).base64(),
  write: (path, content) => placeWhole(path, (scratch) => scratch.write(content)),
  copyIn: (sourceUri, path) => placeWhole(path, (scratch) => new File(sourceUri).copy(scratch)),
  moveIn,
  move: async (fromPath, toPath) => moveIn(fileAt(fromPath).uri, toPath),
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
  openSource: async (sourceUri) => new File(sourceUri),
  openUri: async (path) => ({ uri: fileAt(path).uri, release() {} }),
};
