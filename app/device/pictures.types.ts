import type { PictureSize } from '@/domain/photos/pictureSize';

export interface ResizeOptions {
  longSide: number;
  /** From 0 to 1. */
  quality: number;
  format: 'jpeg' | 'png';
}

interface ResizedPicture extends PictureSize {
  /** A scratch file, for `files.moveIn`. */
  uri: string;
  sourceWidth: number;
  sourceHeight: number;
}

/** Sizes are those of the upright picture. Both calls throw when the source is not a picture. */
export interface Pictures {
  /** Reads the header only, so it is safe on a picture of any size. */
  measure(sourceUri: string): Promise<PictureSize>;
  /** An upright copy with no EXIF, never enlarged. Calls take turns, so one original is in memory at a time. */
  resize(sourceUri: string, options: ResizeOptions): Promise<ResizedPicture>;
}
