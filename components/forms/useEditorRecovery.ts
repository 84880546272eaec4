import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { takeEditorDrafts } from '@/store/editorDraftThunks';

import { useOpenEditor } from './editorStack';

/**
 * Android may destroy the app's activity while the camera is open. This reopens the editors that
 * were open then, with their input, and hands the photo to the innermost one.
 */
export function useEditorRecovery(): void {
  const dispatch = useAppDispatch();
  const { imagePicker } = useServices();
  const openEditor = useOpenEditor();

  useEffect(() => {
    async function reopenEditors(): Promise<void> {
      const drafts = await dispatch(takeEditorDrafts());
      if (drafts.length === 0) return;
      const files = await imagePicker.getPendingImages();
      for (const draft of drafts) {
        openEditor(draft.pathname, {
          values: draft.values,
          files: draft === drafts.at(-1) ? files : [],
        });
      }
    }
    if (Platform.OS === 'android') reopenEditors().catch(console.warn);
  }, [dispatch, imagePicker, openEditor]);
}
