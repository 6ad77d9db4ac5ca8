import { useEffect, useState } from 'react';
import { places } from '@/device/places';
import type { RestorePoint } from '@/domain/backup/reader';
import { pickBackup, restoreAsking } from '@/features/backup/restoreDialogs';
import { adoptPlace, findPoints, type FoundPoints } from '@/features/backup/services/folders';
import { useFolderAction } from '@/features/backup/useFolderAction';

const LOOK_AGAIN_MS = 3000;

/** The restore points for a phone with no records to open: found by the app, or in a folder that the user picks. */
export function useRestoreOffer(onRestored?: () => void) {
  const [own, setOwn] = useState<FoundPoints>();
  const [picked, setPicked] = useState<FoundPoints>();
  const found = picked ?? own;

  const restore = useFolderAction(async (step, point: RestorePoint) => {
    if (found?.place && (await restoreAsking(found.place, point, step)).ok) onRestored?.();
  });

  const pick = useFolderAction(async () => {
    const backup = await pickBackup();
    if (!backup) return;
    setPicked(backup);
    // Backups carry on where they were. A folder that can only be read still serves to restore from.
    if (own?.problem === 'unset') await adoptPlace(backup.place).catch(() => {});
  });

  const isLooking = !picked && !restore.busy;
  useEffect(() => {
    if (!isLooking) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout>;
    async function look() {
      const points = await findPoints();
      if (!wanted) return;
      setOwn(points);
      // After a reinstall iCloud lists its files bit by bit, and the user may be away turning it on.
      if (!places.userChoosesBackupPlace) timer = setTimeout(look, LOOK_AGAIN_MS);
    }
    void look();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [isLooking]);

  return { found, hasPoints: Boolean(found?.installs.length), restore, pick };
}

export type RestoreOffer = ReturnType<typeof useRestoreOffer>;
