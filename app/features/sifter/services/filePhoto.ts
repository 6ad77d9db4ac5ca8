import { isStorageFull } from '@/device/storageFull';
import { hasLocation } from '@/domain/fences';
import { createLock } from '@/domain/lock';
import { importPhoto, type ImportRefusal } from '@/features/photos/services/importPhoto';
import type { FoundPhoto } from '../types';
import { notYetFiled } from './notYetFiled';

type FilingProblem = ImportRefusal['kind'] | 'unavailable';

// Filing carries on after the screen is left, so a second visit could send the same photo again.
const filing = createLock();

/** Copies a photo into a job, unless it is filed already. Gives what went wrong, if anything; a full disk throws. */
export function filePhoto(photo: FoundPhoto, jobId: string): Promise<FilingProblem | null> {
  return filing.run(async () => {
    if ((await notYetFiled([photo])).length === 0) return null;
    const original = await photo.openOriginal().catch((error: unknown) => {
      if (isStorageFull(error)) throw error;
    });
    if (!original) return 'unavailable';
    const imported = await importPhoto({
      sourceUri: original.uri,
      sourceAssetId: photo.id,
      jobId,
      filedBy: photo.job ? 'fence' : 'hand',
      takenAt: photo.takenAt,
      timeSource: original.timeSource,
      ...(hasLocation(original.place) ? original.place : { lat: null, lng: null }),
    });
    return imported.ok ? null : imported.refusal.kind;
  });
}
