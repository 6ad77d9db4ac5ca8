import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, type File } from 'expo-file-system';
import { FolderError } from '@/domain/backup/folder';

export type Entry = Directory | File;

/** The phone's own storage puts each path in its URI. */
export const hasPathIds = ({ uri }: Directory) =>
  uri.startsWith('content://com.android.externalstorage.documents/');

const urisOf = (entries: Entry[]) => entries.map(({ uri }) => uri).join();

/**
 * One listing of a `content://` folder, by name. A cloud provider's URIs do not hold the names. Only
 * `info()` gives those, and it walks everything below the folder, so what it says is remembered.
 */
export async function readListing(directory: Directory) {
  const storageKey = `folderNames:${directory.uri}`;
  let entries = directory.list();
  if (entries.length === 0) entries = directory.list();
  const names: Record<string, string | undefined> = hasPathIds(directory)
    ? Object.fromEntries(entries.map(({ uri, name }) => [uri, name]))
    : JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '{}');

  async function rememberNames(): Promise<void> {
    if (hasPathIds(directory) || !entries.some((entry) => entry instanceof Directory)) return;
    const present = Object.fromEntries(entries.map(({ uri }) => [uri, names[uri]]));
    await AsyncStorage.setItem(storageKey, JSON.stringify(present));
  }

  async function learnNames(): Promise<void> {
    if (entries.every(({ uri }) => names[uri])) return;
    const inOrder = directory.info().files ?? [];
    // Names and URIs are paired by position, which holds only if the folder stood still meanwhile.
    if (inOrder.length !== entries.length || urisOf(directory.list()) !== urisOf(entries))
      throw new FolderError('slow');
    entries.forEach(({ uri }, index) => (names[uri] = inOrder[index]));
    await rememberNames();
  }

  const known = (name: string) => entries.find(({ uri }) => names[uri] === name);

  return {
    directory,
    isEmpty: () => entries.length === 0,
    async names(): Promise<string[]> {
      await learnNames();
      return entries.flatMap(({ uri }) => names[uri] ?? []);
    },
    async find(name: string): Promise<Entry | undefined> {
      if (!known(name)) await learnNames();
      return known(name);
    },
    async add(entry: Entry, name: string): Promise<void> {
      entries.push(entry);
      names[entry.uri] = name;
      await rememberNames();
    },
    delete(entry: Entry): void {
      entry.delete();
      entries = entries.filter((other) => other !== entry);
    },
  };
}

export type Listing = Awaited<ReturnType<typeof readListing>>;
