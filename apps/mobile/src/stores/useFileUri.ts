import { useEffect, useState } from 'react';
import { openFileUri } from '../storage/files';

/** An address to show a stored file from; undefined while it opens, or if it cannot. */
export function useFileUri(path: string | null | undefined): string | undefined {
  const [opened, setOpened] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    if (!path) return;
    const opening = openFileUri(path).catch(() => undefined);
    let wanted = true;
    void opening.then((file) => wanted && file && setOpened({ path, uri: file.uri }));
    return () => {
      wanted = false;
      void opening.then((file) => file?.release());
    };
  }, [path]);
  return opened?.path === path ? opened?.uri : undefined;
}
