import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useImport } from '@/components/share/useImport';
import { useIsModalOpen } from '@/components/ui/openModals';
import { useServices } from '@/hooks/useServices';
import { classifyFiles } from '@/lib/classifyFiles';
import type { InputFile } from '@/services/fileTransfer';

/**
 * Receives images that are dropped or pasted while the screen is focused. Packages go on to the
 * import flow. Files of neither kind go to `unknownFileTarget`, which then explains its refusal.
 */
export function useImageDrop(
  onImages: (files: InputFile[]) => void,
  unknownFileTarget: 'images' | 'packages' = 'images',
): void {
  const { incomingFiles } = useServices();
  const { importFiles, reportError } = useImport();
  const isFocused = useIsFocused();
  const isActive = !useIsModalOpen() && isFocused;

  const routeFiles = useEffectEvent(async (files: InputFile[]) => {
    const kind = (await classifyFiles(files)) ?? unknownFileTarget;
    if (kind === 'images') onImages(files);
    else importFiles(files);
  });

  useEffect(() => {
    if (!isActive) return;
    return incomingFiles.addFilesListener((files) => void routeFiles(files), reportError);
  }, [incomingFiles, isActive, reportError]);
}
