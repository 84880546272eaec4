import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { listEditorDrafts } from '@/components/forms/editorStack';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { InputFile } from '@/services/fileTransfer';
import type { ImagePickResult, ImageSource } from '@/services/images';
import { deleteEditorDrafts, saveEditorDrafts } from '@/store/editorDraftThunks';

interface ImagePickerOptions {
  isMultiple?: boolean;
  /** The editor that `onPick` opens, when the images are not for the calling screen. */
  destinationPathname?: string;
  onPick: (files: InputFile[], source: ImageSource) => void;
}

type SheetState =
  { status: 'closed' | 'open' | 'failed' } | { status: 'denied'; source: ImageSource };

export interface ImagePickerControls {
  sheetState: SheetState;
  /** Opens the source sheet, or the only source directly. */
  openPicker: () => void;
  pickFromSource: (source: ImageSource) => void;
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
  const [sheetState, setSheetState] = useState<SheetState>({ status: 'closed' });
  const isPickingRef = useRef(false);

  /** On Android, keeps drafts for `useEditorRecovery`. A full disk must not block the picker. */
  async function launchPicker(source: ImageSource): Promise<ImagePickResult> {
    if (Platform.OS !== 'android') return imagePicker.pickImages(source, { isMultiple });
    const drafts = listEditorDrafts();
    if (destinationPathname) drafts.push({ pathname: destinationPathname });
    await dispatch(saveEditorDrafts(drafts)).catch(console.warn);
    try {
      return await imagePicker.pickImages(source, { isMultiple });
    } finally {
      await dispatch(deleteEditorDrafts()).catch(console.warn);
    }
  }

  // The sheet stays open meanwhile: iOS cannot present a picker from a modal that is closing.
  async function pickFromSource(source: ImageSource): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const result = await launchPicker(source).catch(() => ({ status: 'failed' }) as const);
    isPickingRef.current = false;
    if (result.status === 'failed') setSheetState(result);
    if (result.status === 'denied') setSheetState({ status: 'denied', source });
    if (result.status === 'picked') {
      setSheetState({ status: 'closed' });
      onPick(result.files, source);
    }
  }

  async function openPicker(): Promise<void> {
    const [firstSource, ...otherSources] = imagePicker.sources;
    if (firstSource && otherSources.length === 0) return pickFromSource(firstSource);
    const isDenied = await imagePicker.isPermissionDenied('photoLibrary');
    setSheetState(isDenied ? { status: 'denied', source: 'photoLibrary' } : { status: 'open' });
  }

  return {
    sheetState,
    openPicker: () => void openPicker(),
    pickFromSource: (source) => void pickFromSource(source),
    closeSheet: () => setSheetState({ status: 'closed' }),
  };
}
