import { Directory, File } from 'expo-file-system';
import { FolderError, namesIn, splitPath, type Folder } from '@/domain/backup/folder';
import { readListing, type Entry, type Listing } from './androidListing';
import { withPlainProblems } from './plainProblems';
import { withScratchFile } from './scratchFile';

/**
 * A folder picked through the Storage Access Framework. Listing blocks JavaScript, so each folder on
 * the way to a file is listed once: make a new one of these for each job.
 */
export function androidFolder(root: Directory): Folder {
  const listings = new Map<string, Listing>();

  async function listAgain(directory: Directory): Promise<Listing> {
    const listing = await readListing(directory);
    listings.set(directory.uri, listing);
    return listing;
  }

  async function listingOf(directory: Directory): Promise<Listing> {
    const listing = listings.get(directory.uri);
    return listing && !listing.isEmpty() ? listing : listAgain(directory);
  }

  async function keep(parent: Listing, made: Entry, name: string): Promise<void> {
    if (!parent.isEmpty()) return parent.add(made, name);
    // If the folder only looked empty, this may have become "name (1)", where no restore would look.
    const found = await (await listAgain(parent.directory)).find(name);
    if (found?.uri === made.uri) return;
    made.delete();
    throw new FolderError('slow');
  }

  async function makeFolders(path: string): Promise<Listing> {
    let parent = await listingOf(root);
    for (const name of namesIn(path)) {
      let child = await parent.find(name);
      if (!child) await keep(parent, (child = parent.directory.createDirectory(name)), name);
      if (!(child instanceof Directory)) throw new FolderError('refused');
      parent = await listingOf(child);
    }
    return parent;
  }

  async function entryAt(path: string): Promise<Entry | undefined> {
    let entry: Entry | undefined = root;
    for (const name of namesIn(path))
      entry = entry instanceof Directory ? await (await listingOf(entry)).find(name) : undefined;
    return entry;
  }

  async function remove(path: string): Promise<void> {
    const [parent, entry] = [await entryAt(splitPath(path).parent), await entryAt(path)];
    if (entry && parent instanceof Directory) (await listingOf(parent)).delete(entry);
    if (entry instanceof Directory) listings.clear();
  }

  return withPlainProblems({
    isAvailable: async () => root.exists,
    async list(path) {
      const entry = await entryAt(path);
      return entry instanceof Directory ? (await listAgain(entry)).names() : [];
    },
    async read(path) {
      const entry = await entryAt(path);
      // Not `copy`, which gives an empty file when the provider serves a pipe.
      return entry instanceof File ? entry.bytes() : null;
    },
    async write(path, bytes) {
      const { parent: parentPath, name } = splitPath(path);
      // Writing over a file can leave its old tail.
      await remove(path);
      const parent = await makeFolders(parentPath);
      await withScratchFile(name, async (scratch) => {
        scratch.write(bytes);
        try {
          await scratch.move(parent.directory, { overwrite: true });
        } catch (error) {
          listings.delete(parent.directory.uri);
          throw error;
        }
        // A moved file takes the URI that the provider gave it.
        await keep(parent, new File(scratch.uri), name);
      });
    },
    remove,
  });
}
