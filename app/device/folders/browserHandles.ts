import { namesIn, splitPath } from '@/domain/backup/folder';

export async function unlessMissing<Value>(work: Promise<Value>): Promise<Value | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name))
      return null;
    throw error;
  }
}

/** Paths under one of a browser's directory handles. */
export function underHandle(openRoot: () => Promise<FileSystemDirectoryHandle>) {
  async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
    let folder = await openRoot();
    for (const name of namesIn(path)) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
  }

  async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
    const { parent, name } = splitPath(path);
    return (await folderAt(parent, create)).getFileHandle(name, { create });
  }

  return {
    read: async (path: string): Promise<File> => (await fileAt(path)).getFile(),
    async write(path: string, content: FileSystemWriteChunkType): Promise<void> {
      const stream = await (await fileAt(path, true)).createWritable();
      await stream.write(content);
      await stream.close();
    },
    async list(path: string): Promise<string[]> {
      const names = [];
      for await (const name of (await unlessMissing(folderAt(path)))?.keys() ?? []) names.push(name);
      return names;
    },
    async remove(path: string): Promise<void> {
      const { parent, name } = splitPath(path);
      await unlessMissing(folderAt(parent).then((folder) => folder.removeEntry(name, { recursive: true })));
    },
  };
}
