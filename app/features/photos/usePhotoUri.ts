import { useEffect, useState } from 'react';
import { files } from '@/device/files';
import type { PhotoFile } from '@/domain/records/photo';
import { isStored, photoCopy, type CopySize } from './services/photoCopies';

async function openPicture(photo: PhotoFile, size: CopySize | undefined, signal: AbortSignal) {
  // A full disk has no room for a copy, but the original still shows.
  const copy = size && (await photoCopy(photo, size, signal).catch(() => undefined));
  if (signal.aborted) return null;
  return copy || (await isStored(photo.filePath)) ? files.openUri(copy ?? photo.filePath) : null;
}

/** The URI of a copy, or with no size the original. Undefined while loading, and null when the file is missing. */
export function usePhotoUri({ id, filePath }: PhotoFile, size?: CopySize): string | null | undefined {
  const [opened, setOpened] = useState<{ id: string; uri: string | null; signal: AbortSignal }>();

  useEffect(() => {
    const showing = new AbortController();
    const { signal } = showing;
    const opening = openPicture({ id, filePath }, size, signal).catch(() => null);
    void opening.then((file) => !signal.aborted && setOpened({ id, uri: file?.uri ?? null, signal }));
    return () => {
      showing.abort();
      void opening.then((file) => file?.release());
    };
  }, [id, filePath, size]);

  return opened?.id === id && !opened.signal.aborted ? opened.uri : undefined;
}
