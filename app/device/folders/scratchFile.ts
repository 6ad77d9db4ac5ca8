import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';

/** Lends a place in the cache for a file of this name. The file does not exist yet. */
export async function withScratchFile<Value>(
  name: string,
  work: (scratch: File) => Promise<Value>,
): Promise<Value> {
  const holder = new Directory(Paths.cache, newId());
  holder.create();
  try {
    return await work(new File(holder, name));
  } finally {
    holder.delete();
  }
}
