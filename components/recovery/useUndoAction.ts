import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { useServices } from '@/hooks/useServices';
import { undoLastEdit } from '@/store/undoLastEdit';

interface UndoAction {
  undoEdit: () => void;
  errorMessage: string | undefined;
}

/** Undoes the last edit and announces that to a screen reader. */
export function useUndoAction(onSuccess?: () => void): UndoAction {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { runWrite, errorMessage } = useWriteAction();

  function undoEdit(): void {
    runWrite(undoLastEdit(), () => {
      void screenReader.announceText(t('recovery.undo.done'));
      onSuccess?.();
    });
  }

  return { undoEdit, errorMessage };
}
