import type { Files } from './files.types';

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['files', ...names]) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split('/');
  const name = names.pop() ?? '';
  return { folder: await folderAt(names, create), name };
}

async function read(path: string): Promise<File> {
  const { folder, name } = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

async function write(path: string, content: FileSystemWriteChunkType): Promise<void> {
  const { folder, name } = await locate(path, true);
  const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

// Sources are blob: and data: URIs, so this never reaches the network.
const openSource = async (sourceUri: string) => (await fetch(sourceUri)).blob();

async function copyIn(sourceUri: string, path: string): Promise<void> {
  await write(path, await openSource(sourceUri));
}

async function unlessMissing<Value>(work: () => Promise<Value>): Promise<Value | null> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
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
  // A browser's file stays empty until its first write is whole, so an empty one is not there yet.
  sizeOf: async (path) => (await unlessMissing(() => read(path)))?.size || null,
  async list(path) {
    const folder = await unlessMissing(() => folderAt(path.split('/')));
    return folder ? Array.fromAsync(folder.keys()) : [];
  },
  async remove(path) {
    await unlessMissing(async () => {
      const { folder, name } = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    });
  },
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
