import { isDatabaseOpen } from '@/database/connection';
import type { IncomingRecords } from '@/database/incoming';
import type { NamedFile } from '@/database/snapshot';
import { files } from '@/device/files';
import { sha256 } from '@/device/sha256';
import { joinPath, splitPath, type Step } from '@/domain/backup/folder';
import type { Download } from '@/domain/backup/reader';
import { clearDeletedPhotos } from '@/features/photos/services/deletePhotos';
import { noteFiles } from './setAside';
import { readIfThere } from './storedFiles';

function besideLiveFile(path: string, hash: string): string {
  const { parent, name } = splitPath(path);
  return joinPath(parent, `${hash.slice(0, 8)}-${name}`);
}

/**
 * Puts every file that the incoming records name into app storage, and gives those that it could not.
 * No live file is written over, and one that is already there and whole is not fetched again.
 */
export async function fetchFiles(
  incoming: IncomingRecords,
  download: Download,
  step: Step,
): Promise<NamedFile[]> {
  // Or a file could be found here now, and be cleared a moment later.
  if (isDatabaseOpen()) await clearDeletedPhotos();
  const named = await incoming.listFiles();
  const bad: NamedFile[] = [];
  const wanted: { file: NamedFile; target: string }[] = [];

  for (const [index, file] of named.entries()) {
    await step(index - wanted.length, named.length);
    const hash = download.hashOf(file.path);
    if (!hash) {
      if ((await files.sizeOf(file.path)) === null) bad.push(file);
      continue;
    }
    const present = await readIfThere(file.path);
    if (!present) wanted.push({ file, target: file.path });
    else if ((await sha256(present)) !== hash) wanted.push({ file, target: besideLiveFile(file.path, hash) });
  }

  await noteFiles(wanted.map(({ file, target }) => ({ ...file, path: target })));
  for (const [index, { file, target }] of wanted.entries()) {
    await step(named.length - wanted.length + index, named.length);
    const bytes = await download.read(file.path);
    if (bytes) await files.write(target, bytes);
    else bad.push(file);
    if (bytes && target !== file.path) await incoming.setPath(file, target);
  }
  await step(named.length, named.length);
  return bad;
}
