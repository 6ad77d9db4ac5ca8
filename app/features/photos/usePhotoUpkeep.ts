import { useEffect } from 'react';
import { watchTables } from '@/database/changes';
import { database } from '@/database/connection';
import { findUnmeasuredPhoto } from '@/database/photoUpkeep';
import { askForSpace, recoverPhotos } from './recoverPhotos';
import { clearDeletedPhotos } from './services/deletePhotos';
import { arrivingPhotoIds } from './services/pendingPhotos';
import { measurePhoto, photoCopy, THUMBNAIL } from './services/photoCopies';
import { isOutOfSpace } from './services/waitForSpace';

const QUIET_MS = 500;

function startUpkeep(): () => void {
  let unreadableIds: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working = false;
  let stopped = false;
  let hasAskedForSpace = false;

  function waitForQuiet() {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(work, QUIET_MS);
  }

  async function recover() {
    // A picture in the camera's cache may be an arriving shot's.
    if (arrivingPhotoIds.size > 0) return waitForQuiet();
    try {
      await recoverPhotos();
    } catch (error) {
      if (!(await isOutOfSpace(error))) throw error;
      if (!hasAskedForSpace) askForSpace();
      hasAskedForSpace = true;
      waitForQuiet();
    }
  }

  async function prepareNextPhoto() {
    const photo = await findUnmeasuredPhoto(database(), unreadableIds);
    if (!photo) return;
    // Hashing holds up JavaScript, so it gives way to the shutter.
    if (arrivingPhotoIds.size === 0) {
      await photoCopy(photo, THUMBNAIL).catch(() => {});
      await measurePhoto(photo).catch(() => unreadableIds.push(photo.id));
    }
    waitForQuiet();
  }

  async function work() {
    if (working) return waitForQuiet();
    working = true;
    for (const chore of [recover, clearDeletedPhotos, prepareNextPhoto]) {
      // A restore or a full disk can fail any chore. The next change to the photos starts them again.
      if (!stopped) await chore().catch(() => {});
    }
    working = false;
  }

  waitForQuiet();
  const stopWatching = watchTables(['photo'], waitForQuiet);
  // A restore can bring missing files back.
  const stopWatchingRestores = watchTables([], () => (unreadableIds = []));
  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatching();
    stopWatchingRestores();
  };
}

/** In quiet moments, finishes what a kill cut off, and makes each new photo's thumbnail and hash. */
export function usePhotoUpkeep(): void {
  useEffect(() => startUpkeep(), []);
}
