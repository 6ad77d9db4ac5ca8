import { getCompany } from '@/database/company';
import { database } from '@/database/connection';
import { findJob, listJobsByActivity } from '@/database/jobs';
import { deletePhotoRows, hasPhotoRow, insertPhoto } from '@/database/photos';
import { listPendingPhotos } from '@/database/photoUpkeep';
import { cameraCache } from '@/device/cameraCache';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { originalPath, pendingPhoto } from '@/domain/photos/newPhoto';
import {
  shotWaitingAt,
  tapBehind,
  untracedShot,
  waitingPath,
  type WaitingShot,
} from '@/domain/photos/waitingShot';
import { isWholeJpeg } from '@/domain/photos/wholeJpeg';
import type { Job } from '@/domain/records/job';
import type { Photo } from '@/domain/records/photo';
import { useJobChoice } from '@/store/jobChoice';
import { arrivingPhotoIds, givenUpPhotoIds, markArrived } from './pendingPhotos';
import { isStored } from './photoCopies';

async function listInterrupted() {
  const interrupted = (await listPendingPhotos(database())).filter(({ id }) => !arrivingPhotoIds.has(id));
  const stored: Photo[] = [];
  const empty: Photo[] = [];
  for (const photo of interrupted) ((await isStored(photo.filePath)) ? stored : empty).push(photo);
  return { stored, empty };
}

async function listWaiting() {
  return (await files.list('')).flatMap((path) => {
    const shot = shotWaitingAt(path);
    return shot && !arrivingPhotoIds.has(shot.id) ? { shot, path } : [];
  });
}

/** Brings in the pictures that the camera took but never handed over. Call it only while no shot is arriving. */
export async function emptyCameraCache(): Promise<void> {
  const pictures = cameraCache?.list() ?? [];
  if (pictures.length === 0) return;
  const waitingIds = (await listWaiting()).map(({ shot }) => shot.id);
  const { empty } = await listInterrupted();
  const taps = new Set(empty.filter(({ id, source }) => source === 'camera' && !waitingIds.includes(id)));

  for (const { uri, savedAt, discard } of pictures) {
    const tap = tapBehind(savedAt, taps);
    if (tap) taps.delete(tap);
    if (isWholeJpeg(await (await files.openSource(uri)).bytes()))
      await files.moveIn(uri, tap?.filePath ?? waitingPath(untracedShot(newId(), savedAt)));
    else discard();
  }
}

async function likeliestJob({ jobId }: WaitingShot): Promise<Job | undefined> {
  for (const id of [jobId, useJobChoice.getState().lastUsedJobId]) {
    const job = id && (await findJob(database(), id));
    if (job) return job;
  }
  return (await listJobsByActivity(database(), 1))[0];
}

/** Gives each waiting picture its row. Names the job of each whose own job is unknown or gone. */
export async function fileWaitingPictures(): Promise<string[]> {
  const db = database();
  const guessedJobNames: string[] = [];
  for (const { shot, path } of await listWaiting()) {
    if (!(await hasPhotoRow(db, shot.id))) {
      const job = await likeliestJob(shot);
      if (!job) continue;
      const isGuess = job.id !== shot.jobId;
      const { timeZone } = await getCompany(db);
      const photo = pendingPhoto({
        ...shot,
        jobId: job.id,
        source: 'camera',
        timeZone,
        createdAt: shot.takenAt,
      });
      // Private, so that a wrong guess cannot reach another client's report.
      await insertPhoto(db, isGuess ? { ...photo, filedBy: 'lastUsed', area: null, isPrivate: true } : photo);
      if (isGuess) guessedJobNames.push(job.name);
    }
    // A browser with no space leaves the name and no picture.
    await ((await isStored(path)) ? files.move(path, originalPath(shot.id)) : files.remove(path));
  }
  return guessedJobNames;
}

/** Makes ready each interrupted photo whose picture is in place, and gives back, once, those that had none. */
export async function finishInterruptedPhotos(): Promise<Photo[]> {
  const { stored, empty } = await listInterrupted();
  for (const photo of stored) await markArrived(photo);
  if (empty.length === 0) return [];
  const ids = empty.map(({ id }) => id);
  await deletePhotoRows(database(), ids).catch(() => {});
  const news = empty.filter(({ id }) => !givenUpPhotoIds.has(id));
  for (const id of ids) givenUpPhotoIds.add(id);
  return news;
}
