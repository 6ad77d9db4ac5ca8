import type { Files } from './files.types';
import { underHandle, unlessMissing } from './folders/browserHandles';

let root: Promise<FileSystemDirectoryHandle> | undefined;

const { read, write, list, remove } = underHandle(
  () =>
    (root ??= navigator.storage
      .getDirectory()
      .then((top) => top.getDirectoryHandle('files', { create: true }))),
);

// Sources are blob: and data: URIs, so this never reaches the network.
const openSource = async (sourceUri: string) => (await fetch(sourceUri)).blob();

async function copyIn(sourceUri: string, path: string): Promise<void> {
  await write(path, await openSource(sourceUri));
}

export const files: Files = {
  readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
  readText: async (path) => (await read(path)).text(),
  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await read(path));
    return new Promise((resolve, reject) => {
      reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
      reader.onerror = () => reject(reader.error);
    });
  },
  write,
  copyIn,
  async moveIn(sourceUri, path) {
    await copyIn(sourceUri, path);
    URL.revokeObjectURL(sourceUri);
  },
  async move(fromPath, toPath) {
    await write(toPath, await read(fromPath));
    await remove(fromPath);
  },
  // A browser's file stays empty until its first write is whole, so an empty one is not there yet.
  sizeOf: async (path) => (await unlessMissing(read(path)))?.size || null,
  list,
  remove,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  openSource,
  async openUri(path) {
    const uri = URL.createObjectURL(await read(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
