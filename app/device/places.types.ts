import type { Folder } from '@/domain/backup/folder';

/** `cloud` is a drive that Android's picker offered, and `computer` any folder picked in a browser. */
export type PlaceKind = 'iCloud' | 'cloud' | 'phone' | 'computer';

/** A folder outside the app, with what the user knows it by. */
export interface Place {
  kind: PlaceKind;
  name: string;
  folder: Folder;
}

export interface PickedPlace extends Place {
  /** Makes this the place for backups, where the user may choose one. */
  keepForBackups(): Promise<void>;
}

export interface Places {
  /** False on iOS, where backups go to iCloud Drive and a picked folder is lost at restart. */
  userChoosesBackupPlace: boolean;
  /** Null until one is chosen. A browser can ask for its permission again only just after a tap. */
  forBackups(options: { afterTap: boolean }): Promise<Place | null>;
  /** Null when the user backs out of the picker. */
  pick(): Promise<PickedPlace | null>;
}
