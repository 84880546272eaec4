import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { estimatePackageSize } from '@/lib/packages/estimatePackageSize';
import type { ExportContent } from '@/lib/packages/exportContent';

/** Returns the estimated size of the file in bytes, or undefined while it is being computed. */
export function usePackageSize(content: ExportContent): number | undefined {
  const { fileStore } = useServices();
  const [estimate, setEstimate] = useState<{ content: ExportContent; sizeBytes: number }>();

  useEffect(() => {
    let isCurrent = true;
    // The export leaves an unreadable file out and reports it, so it adds nothing to the size.
    const getSizeBytes = (path: string): Promise<number | null> =>
      fileStore.getSizeBytes(path).catch(() => null);
    void estimatePackageSize(content, getSizeBytes).then((sizeBytes) => {
      if (isCurrent) setEstimate({ content, sizeBytes });
    });
    return () => {
      isCurrent = false;
    };
  }, [content, fileStore]);

  return estimate?.content === content ? estimate.sizeBytes : undefined;
}
