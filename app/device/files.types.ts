/** App storage. Paths are relative, with `/` between folders, which are made as needed. */
export interface Files {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** The file appears whole or not at all, as with `copyIn` and `moveIn`. */
  write(path: string, content: Uint8Array<ArrayBuffer> | string): Promise<void>;
  copyIn(sourceUri: string, path: string): Promise<void>;
  /** For a file of our own in the cache, such as a shot or a printed PDF. */
  moveIn(sourceUri: string, path: string): Promise<void>;
  /** On a phone it only renames the file. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** A file outside app storage, such as a picture in the camera roll. */
  openSource(sourceUri: string): Promise<{ size: number; bytes(): Promise<Uint8Array<ArrayBuffer>> }>;
  /** For the libraries that take a URI. Never store it, and release it after use. */
  openUri(path: string): Promise<{ uri: string; release(): void }>;
}
