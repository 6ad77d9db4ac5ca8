import { getCompany, updateCompany } from '@/database/company';
import { inTransaction } from '@/database/connection';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { pictures } from '@/device/pictures';
import { isStorageFull } from '@/device/storageFull';
import type { Company } from '@/domain/records/company';
import { accept, refuse, type Result } from '@/domain/result';
import { notNeededForUndo } from '@/features/backup/services/setAside';
import { isTooLarge } from '@/features/photos/services/pictureLimits';

// PNG keeps a see-through background, and this size is sharp in a report's header.
const LOGO = { longSide: 400, quality: 1, format: 'png' } as const;

/** Gives the path of an upright copy with no EXIF. */
export async function storeLogo(
  sourceUri: string,
): Promise<Result<string, { kind: 'unreadable' | 'tooLarge' }>> {
  const path = `logos/${newId()}.png`;
  try {
    if (await isTooLarge(sourceUri)) return refuse({ kind: 'tooLarge' });
    await files.moveIn((await pictures.resize(sourceUri, LOGO)).uri, path);
    return accept(path);
  } catch (error) {
    if (isStorageFull(error)) throw error;
    return refuse({ kind: 'unreadable' });
  }
}

export async function saveCompany(
  details: Pick<Company, 'name' | 'logoPath' | 'contactLine' | 'licenseLine'>,
): Promise<void> {
  const earlier = await inTransaction(async (db) => {
    const company = await getCompany(db);
    await updateCompany(db, details);
    return company;
  });
  if (!earlier.logoPath || earlier.logoPath === details.logoPath) return;
  for (const { filePath } of await notNeededForUndo([{ filePath: earlier.logoPath }]))
    await files.remove(filePath);
}
