export type Bytes = Uint8Array<ArrayBuffer>;

/** A folder of the user's. Paths are relative, with `/` between folders, and the empty path is the folder itself. */
export interface Folder {
  /** False when the storage is turned off, or the app may no longer use it. */
  isAvailable(): Promise<boolean>;
  /** The names in a folder. A listing that fails can look like an empty one. */
  list(path: string): Promise<string[]>;
  /** Null when there is no such file. */
  read(path: string): Promise<Bytes | null>;
  /** Replaces what is there, and makes folders as needed. An interruption can leave part of the file. */
  write(path: string, bytes: Bytes): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}

/** Why a folder could not be used. Each has its own guidance on screen. */
export type Problem =
  'unset' | 'off' | 'offline' | 'full' | 'slow' | 'refused' | 'unsupported' | 'newer' | 'failed';

export class FolderError extends Error {
  constructor(
    readonly problem: Problem,
    cause?: unknown,
  ) {
    super(`Folder problem: ${problem}`, { cause });
  }
}

export const namesIn = (path: string) => path.split('/').filter(Boolean);

export const joinPath = (...parts: string[]) => parts.filter(Boolean).join('/');

export function splitPath(path: string): { parent: string; name: string } {
  const cut = path.lastIndexOf('/');
  return { parent: path.slice(0, Math.max(cut, 0)), name: path.slice(cut + 1) };
}

/** Awaited before each file of a long job: it may wait, or throw to stop it. A total of 0 is work that is not counted. */
export type Step = (done: number, total: number) => Promise<void>;
