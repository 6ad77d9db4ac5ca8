import { newId } from '@/device/ids';
import { fileShot, type ShutterMoment } from '@/domain/photos/filing';
import { pendingPhoto } from '@/domain/photos/newPhoto';
import type { Photo } from '@/domain/records/photo';
import type { Result } from '@/domain/result';
import { rememberLastUsed } from '@/store/jobChoice';
import { beginShot, endShot } from '../visit';
import { saveShot, type ShotRefusal } from './saveShot';

/** One tap of the shutter. The job, time and place are settled at once; the picture follows. */
export async function takeShot(
  moment: ShutterMoment,
  details: Pick<Photo, 'category' | 'area' | 'timeZone'>,
  pictureUri: Promise<string>,
): Promise<Result<null, ShotRefusal>> {
  const shot = fileShot(newId(), Date.now(), moment);
  const { id, jobId, filedBy, takenAt, position } = shot;
  beginShot(shot);
  rememberLastUsed(jobId);
  const photo = pendingPhoto({
    id,
    jobId,
    filedBy,
    takenAt,
    createdAt: takenAt,
    source: 'camera',
    ...position,
    ...details,
  });
  const result = await saveShot(photo, pictureUri);
  endShot(id, { saved: result.ok });
  return result;
}
