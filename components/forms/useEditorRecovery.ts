import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { releaseFiles } from '@/lib/releaseFiles';
import { createFailureLogger } from '@/services/shared/createFailureLogger';
import { saveCheckpoints, consumeCheckpoints } from '@/store/checkpointThunks';

import { useOpenEditor } from './editorInput';
import { listCheckpoints } from './openEditors';

/**
 * A phone may end the app in the background: Android behind the camera, iOS when a permission
 * changes. This stores the open editors on the way there, and reopens them at the next launch,
 * handing a pending photo to the innermost one.
 */
export function useEditorRecovery(): void {
  const dispatch = useAppDispatch();
  const { imagePicker } = useServices();
  const openEditor = useOpenEditor();

  useEffect(() => {
    if (Platform.OS === 'web') return;

    async function reopenEditors(): Promise<void> {
      const checkpoints = await dispatch(consumeCheckpoints());
      const pendingFiles =
        (await imagePicker.getPendingImages().catch(createFailureLogger('getPendingImages'))) ?? [];
      if (checkpoints.length === 0) return releaseFiles(pendingFiles);
      checkpoints.forEach(({ pathname, ...input }, index) => {
        openEditor(pathname, {
          ...input,
          files: index === checkpoints.length - 1 ? pendingFiles : [],
        });
      });
    }
    reopenEditors().catch(createFailureLogger('reopenEditors'));

    const subscription = AppState.addEventListener('change', (state) => {
      const checkpoints = state === 'active' ? [] : listCheckpoints();
      dispatch(saveCheckpoints(checkpoints)).catch(createFailureLogger('saveCheckpoints'));
    });
    return () => subscription.remove();
  }, [dispatch, imagePicker, openEditor]);
}
