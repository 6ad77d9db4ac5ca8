import { listPhotosToSave } from '@/database/backup';
import { database } from '@/database/connection';
import { FolderError, joinPath, type Folder, type Step } from '@/domain/backup/folder';
import { createNamer, readableNames } from '@/domain/backup/photoNames';
import type { Job } from '@/domain/records/job';
import { fileNamePart } from '@/domain/text';
import { i18n } from '@/locales/i18n';
import { readIfThere } from './storedFiles';

/** Copies a job's originals into a new folder, so that nothing of the user's is written over. */
export async function saveJobPhotos(job: Job, folder: Folder, step: Step) {
  const folderName = createNamer(await folder.list(''))(fileNamePart(job.name));
  const photos = readableNames(await listPhotosToSave(database(), job.id), {
    category: (category) => i18n.t(`common.category.${category}`),
    privateFolder: i18n.t('backup.jobPhotos.privateFolder'),
  });

  let saved = 0;
  for (const [index, { filePath, name }] of photos.entries()) {
    await step(index, photos.length);
    const bytes = await readIfThere(filePath);
    if (!bytes) continue;
    const path = joinPath(folderName, name);
    await folder.write(path, bytes);
    // People do this just before deleting the job.
    if ((await folder.read(path))?.length !== bytes.length) throw new FolderError('refused');
    saved++;
  }
  return { folderName, saved, missing: photos.length - saved };
}
