import type { Day } from '../calendar';
import type { MarkupShape } from './markup';

export const PHOTO_CATEGORIES = ['before', 'progress', 'after', 'damage', 'punch', 'other'] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export const FILED_BY = ['fence', 'hand', 'lastUsed'] as const;
export type FiledBy = (typeof FILED_BY)[number];

export interface Photo {
  id: string;
  jobId: string;
  /** A pending photo's file is still on its way into storage. Only ready photos are shown or counted. */
  state: 'pending' | 'ready';
  filePath: string;
  takenAt: number;
  /** `takenAt` as a day in `timeZone`, the company's zone when the photo was filed. */
  takenOn: Day;
  timeZone: string;
  /** `file` when the picture held no capture time, so `takenAt` is only its file's date. */
  timeSource: 'capture' | 'file';
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  source: 'camera' | 'sifter';
  sourceAssetId: string | null;
  filedBy: FiledBy;
  category: PhotoCategory;
  area: string | null;
  note: string;
  favorite: boolean;
  isPrivate: boolean;
  markup: MarkupShape[];
  /** These four are null until the file has been measured. The size is the upright picture's. */
  width: number | null;
  height: number | null;
  sha256: string | null;
  sizeBytes: number | null;
  createdAt: number;
}

/** Enough to find a photo's original and its copies. */
export type PhotoFile = Pick<Photo, 'id' | 'filePath'>;

export type PhotoMeasures = {
  [Name in 'width' | 'height' | 'sha256' | 'sizeBytes']: NonNullable<Photo[Name]>;
};
