import type { Day } from '../calendar';

export const IN_DOUBT = 0;

export interface StoredFile {
  id: number;
  sha256: string;
  sizeBytes: number;
  /** The number of the point for which it last read back whole, or `IN_DOUBT`. Null when it is not stored. */
  checkedFor: number | null;
}

export interface OwnPoint {
  number: number;
  date: Day;
  era: number;
  /** Its manifest has read back whole. */
  finished: boolean;
  fileIds: number[];
}

/** An install's own record of its folder. Everything is entered here before it is written there. */
export interface Ledger {
  /** The name of the install's folder. */
  install: string;
  /** In the order made. */
  listPoints(): Promise<OwnPoint[]>;
  savePoint(point: OwnPoint): Promise<void>;
  forgetPoint(number: number): Promise<void>;
  listFiles(): Promise<StoredFile[]>;
  /** By path in app storage. A path is written only once, so its hash never changes. */
  filesByPath(): Promise<Map<string, StoredFile>>;
  /** Finds the file with this content, or adds it as not stored. */
  enterFile(sha256: string, sizeBytes: number, path?: string): Promise<StoredFile>;
  setChecked(id: number, checkedFor: number | null): Promise<void>;
  /** Has the stored files read again, except those checked for this point already. */
  doubtFiles(exceptFor?: number): Promise<void>;
  forgetFile(id: number): Promise<void>;
}
