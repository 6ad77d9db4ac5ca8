import type { Photo } from '../records/photo';
import { dayOf } from '../timeZone';

type Origin = Pick<Photo, 'id' | 'jobId' | 'filedBy' | 'source' | 'takenAt' | 'timeZone' | 'createdAt'>;

export const originalPath = (id: string) => `photos/${id}.jpg`;

/** A photo whose file is not in storage yet. */
export function pendingPhoto(known: Origin & Partial<Photo>): Photo {
  return {
    state: 'pending',
    filePath: originalPath(known.id),
    takenOn: dayOf(known.takenAt, known.timeZone),
    timeSource: 'capture',
    lat: null,
    lng: null,
    accuracyM: null,
    sourceAssetId: null,
    category: 'progress',
    area: null,
    note: '',
    favorite: false,
    isPrivate: false,
    markup: [],
    width: null,
    height: null,
    sha256: null,
    sizeBytes: null,
    ...known,
  };
}
