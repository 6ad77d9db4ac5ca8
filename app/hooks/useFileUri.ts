import { useEffect, useState } from 'react';
import { files } from '@/device/files';

/** A stored file's URI for as long as the component shows it; undefined while loading or missing. */
export function useFileUri(path: string | null | undefined): string | undefined {
  const [opened, setOpened] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const opening = files.openUri(path).catch(() => null);
    void opening.then((file) => wanted && file && setOpened({ path, uri: file.uri }));
    return () => {
      wanted = false;
      setOpened(undefined);
      void opening.then((file) => file?.release());
    };
  }, [path]);

  return opened?.path === path ? opened?.uri : undefined;
}
