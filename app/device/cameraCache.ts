import { Directory, File, Paths } from 'expo-file-system';

interface CameraCache {
  /** Oldest first. On Android, one that was cut off is there in part. */
  list(): { uri: string; savedAt: number; discard(): void }[];
}

/** Where expo-camera puts each picture before it answers. Null in a browser, which keeps it in memory. */
export const cameraCache: CameraCache | null = {
  list() {
    const folder = new Directory(Paths.cache, 'Camera');
    return (folder.exists ? folder.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        uri: file.uri,
        savedAt: file.lastModified ?? Date.now(),
        discard: () => file.delete(),
      }))
      .sort((a, b) => a.savedAt - b.savedAt);
  },
};
