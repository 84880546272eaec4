import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { listCheckpoints, registerEditor } from '@/components/forms/openEditors';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { releaseFiles } from '@/lib/releaseFiles';
import type { InputFile } from '@/services/fileTransfer';
import type { ImagePickResult, ImageSource } from '@/services/images';
import { createFailureLogger, logFailure } from '@/services/shared/createFailureLogger';
import { saveCheckpoints } from '@/store/checkpointThunks';

interface ImagePickerOptions {
  isMultiple?: boolean;
  /** The editor that `onPick` opens, when the images are not for the calling screen. */
  destinationPathname?: string;
  onPick: (files: InputFile[], source: ImageSource) => void;
}

type PickState =
  { status: 'idle' | 'picking' | 'failed' } | { status: 'denied'; source: ImageSource };

export interface ImagePickerControls {
  isSheetOpen: boolean;
  pickState: PickState;
  /** Opens the source sheet, or the only source directly. */
  openPicker: () => void;
  pickFromSource: (source: ImageSource) => void;
  /** Also discards the result of a pick that is still copying its files. */
  closeSheet: () => void;
}

/** Picks images. The caller also renders an ImageSourceSheet with the returned controls. */
export function useImagePicker({
  isMultiple = false,
  destinationPathname,
  onPick,
}: ImagePickerOptions): ImagePickerControls {
  const dispatch = useAppDispatch();
  const { imagePicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickState, setPickState] = useState<PickState>({ status: 'idle' });
  const activePickRef = useRef<symbol>(undefined);

  /** Android may end the app before a background checkpoint is written, so one is written first. */
  async function launchPicker(source: ImageSource): Promise<ImagePickResult> {
    if (Platform.OS !== 'android') return imagePicker.pickImages(source, { isMultiple });
    const logFailure = createFailureLogger('saveCheckpoints');
    const unregisterDestination = destinationPathname
      ? registerEditor({
          current: { getCheckpoint: () => ({ pathname: destinationPathname, source }) },
        })
      : undefined;
    await dispatch(saveCheckpoints(listCheckpoints())).catch(logFailure);
    try {
      return await imagePicker.pickImages(source, { isMultiple });
    } finally {
      unregisterDestination?.();
      await dispatch(saveCheckpoints([])).catch(logFailure);
    }
  }

  // The sheet stays open meanwhile: iOS cannot present a picker from a modal that is closing.
  async function pickFromSource(source: ImageSource): Promise<void> {
    const pick = Symbol('image pick');
    activePickRef.current = pick;
    setPickState({ status: 'picking' });
    const result = await launchPicker(source);
    setPickState(result.status === 'denied' ? { status: 'denied', source } : { status: 'idle' });
    if (result.status !== 'picked') return;
    if (activePickRef.current !== pick) return releaseFiles(result.files);
    setIsSheetOpen(false);
    onPick(result.files, source);
  }

  async function openPicker(): Promise<void> {
    const [firstSource, ...otherSources] = imagePicker.sources;
    if (firstSource && otherSources.length === 0) return pickFromSource(firstSource);
    const isDenied = await imagePicker.isPermissionDenied('photoLibrary');
    setPickState(isDenied ? { status: 'denied', source: 'photoLibrary' } : { status: 'idle' });
    setIsSheetOpen(true);
  }

  function showFailure(error: unknown): void {
    logFailure('pickImages', error);
    setPickState({ status: 'failed' });
    setIsSheetOpen(true);
  }

  return {
    isSheetOpen,
    pickState,
    openPicker: () => void openPicker().catch(showFailure),
    pickFromSource: (source) => {
      if (pickState.status !== 'picking') pickFromSource(source).catch(showFailure);
    },
    closeSheet: () => {
      activePickRef.current = undefined;
      setIsSheetOpen(false);
    },
  };
}
