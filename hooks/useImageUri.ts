import { useEffect, useState } from 'react';

import { getImagePath } from '@/lib/storage/filePaths';

import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

interface ImageUri {
  /** Undefined while it loads, and null when the file cannot be read or displayed. */
  uri: string | null | undefined;
  reportFailure: () => void;
}

/** Returns a stored image's URI. A failed load is repeated after an import has restored files. */
export function useImageUri(imageHash: string): ImageUri {
  const { fileStore } = useServices();
  const path = getImagePath(imageHash);
  const loadKey = `${path} ${useAppSelector((state) => state.mediaRevision)}`;
  const [outcome, setOutcome] = useState<{ loadKey: string; uri: string | null }>();
  const cachedUri = fileStore.getCachedUri(path);

  useEffect(() => {
    if (cachedUri !== undefined) return;
    let isCurrent = true;
    const setUri = (uri: string | null): void => {
      if (isCurrent) setOutcome({ loadKey, uri });
    };
    fileStore.loadUri(path).then(setUri, () => setUri(null));
    return () => {
      isCurrent = false;
    };
  }, [cachedUri, fileStore, loadKey, path]);

  return {
    uri: outcome?.loadKey === loadKey ? outcome.uri : cachedUri,
    reportFailure: () => setOutcome({ loadKey, uri: null }),
  };
}
