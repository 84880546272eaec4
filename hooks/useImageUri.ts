import { useEffect, useState } from 'react';

import { getImagePath } from '@/lib/storage/filePaths';

import { useServices } from './useServices';

/** Returns a stored image's URI: undefined while it loads, null when the file cannot be read. */
export function useImageUri(imageHash: string): string | null | undefined {
  const { fileStore } = useServices();
  const path = getImagePath(imageHash);
  const [loaded, setLoaded] = useState<{ path: string; uri: string | null }>();
  const cachedUri = fileStore.getCachedUri(path);

  useEffect(() => {
    if (cachedUri !== undefined) return;
    let isCurrent = true;
    const setUri = (uri: string | null): void => {
      if (isCurrent) setLoaded({ path, uri });
    };
    fileStore.loadUri(path).then(setUri, () => setUri(null));
    return () => {
      isCurrent = false;
    };
  }, [cachedUri, fileStore, path]);

  return cachedUri ?? (loaded?.path === path ? loaded.uri : undefined);
}
