import type { LibraryPhoto } from '@/device/photoLibrary.types';
import type { Job } from '@/domain/records/job';

export interface FoundPhoto extends LibraryPhoto {
  /** The job whose fence it was taken in. Null when it has no location. */
  job: Job | null;
}

export interface Findings {
  photos: FoundPhoto[];
  checked: number;
  total: number;
  /** How many were checked but not offered, by reason. */
  leftOut: Record<'otherDates' | 'alreadyFiled' | 'elsewhere', number>;
}
