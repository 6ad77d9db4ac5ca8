import { createHash } from 'node:crypto';
import type { Bytes, Folder } from '@/domain/backup/folder';

export const sha256 = async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** A folder that is a map of paths to bytes. */
export function memoryFolder(files = new Map<string, Uint8Array>()): Folder {
  const below = (path: string) => [...files.keys()].filter((key) => key.startsWith(path && `${path}/`));
  return {
    isAvailable: async () => true,
    list: async (path) => [
      ...new Set(below(path).map((key) => key.slice(path.length).replace(/^\/|\/.*/g, ''))),
    ],
    read: async (path) => (files.get(path) as Bytes | undefined) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async (path) => [path, ...below(path)].forEach((key) => files.delete(key)),
  };
}
