import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoAction } from '@/components/recovery/useUndoAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppSelector } from '@/hooks/useAppStore';
import type { UndoEntry } from '@/lib/storage/undoEntry';

import { describeImportUndo } from './describeImportUndo';

interface UndoImportDialogProps {
  entry: UndoEntry;
  onClose: () => void;
}

export function UndoImportDialog({ entry, onClose }: UndoImportDialogProps): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const [message] = useState(() => describeImportUndo(entry, data, t));
  const { undoEdit, errorMessage } = useUndoAction(onClose);
  return (
    <ConfirmDialog
      title={t('share.undoImport.question')}
      message={message}
      confirmLabel={t('share.import.undo')}
      isDestructive
      errorMessage={errorMessage}
      onConfirm={undoEdit}
      onCancel={onClose}
    />
  );
}
