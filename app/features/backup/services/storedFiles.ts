import { files } from '@/device/files';
import type { Bytes } from '@/domain/backup/folder';

/** A file in app storage. Null when it has gone, which can happen in the middle of a long job. */
export async function readIfThere(path: string): Promise<Bytes | null> {
  try {
    const bytes = await files.readBytes(path);
    return bytes.length > 0 ? bytes : null;
  } catch (error) {
    if ((await files.sizeOf(path)) === null) return null;
    throw error;
  }
}
