import type { Point } from '@/domain/fences';
import type { Photo } from '@/domain/records/photo';

/** `askable` means that the system would still show its question. */
export type LibraryAccess = 'full' | 'limited' | 'askable' | 'denied';

export interface LibraryPhoto {
  id: string;
  fileName: string;
  takenAt: number;
  place: Point | null;
  previewUri(): string;
  /** For import only, since it may download the original. Throws when that cannot be had. */
  openOriginal(): Promise<{ uri: string; place: Point | null; timeSource: Photo['timeSource'] }>;
}

/** Listing is quick and reading is slow, so a listed photo is a function that reads it. It never throws. */
export type ListedPhoto = () => Promise<LibraryPhoto>;

export interface TimeSpan {
  from: number;
  before: number;
}

export interface PhotoLibrary {
  /** False where the library is just the files that the user picks. Ids then come from their content. */
  isCameraRoll: boolean;
  access(): Promise<LibraryAccess>;
  requestAccess(): Promise<unknown>;
  /** Lets the user say which photos the app may see. False if they are known to have backed out. */
  choosePhotos(): Promise<boolean>;
  /** Reports changes to the library, until the returned function is called. */
  watch(onChange: () => void): () => void;
  /** Pages that hold every photo in the span, and perhaps others. The zone is for dates that name none. */
  list(span: TimeSpan | null, timeZone: string): AsyncIterable<ListedPhoto[]>;
}
