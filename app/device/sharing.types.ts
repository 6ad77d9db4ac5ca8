export interface Sharing {
  /** Offers a stored file to other apps, under its name on disk. A canceled share looks like any other. */
  share(path: string): Promise<void>;
}
