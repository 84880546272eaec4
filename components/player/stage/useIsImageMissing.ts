import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { getImagePath } from '@/lib/storage/filePaths';

/** True once the file of `imageHash` is known to be absent or unreadable. */
export function useIsImageMissing(imageHash: string | undefined): boolean {
  const { fileStore } = useServices();
  const [missingHash, setMissingHash] = useState<string>();
  useEffect(() => {
    if (imageHash === undefined) return;
    fileStore.getSizeBytes(getImagePath(imageHash)).then(
      (sizeBytes) => sizeBytes === null && setMissingHash(imageHash),
      () => setMissingHash(imageHash),
    );
  }, [fileStore, imageHash]);
  return imageHash !== undefined && imageHash === missingHash;
}
