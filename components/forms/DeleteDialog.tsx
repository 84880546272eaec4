import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { AppThunk } from '@/store/types';

import { useWriteAction } from './useWriteAction';

export interface DeleteCallbacks {
  onDeleted: () => void;
  onCancel: () => void;
}

interface DeleteDialogProps extends DeleteCallbacks {
  title: string;
  message: string;
  confirmLabel?: string;
  stepKey?: string;
  createThunk: () => AppThunk<Promise<void>>;
  children?: ReactNode;
}

/** Confirms a deletion and runs it. It stays open, with the cause, when the write fails. */
export function DeleteDialog({ createThunk, onDeleted, ...props }: DeleteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  return (
    <ConfirmDialog
      {...props}
      confirmLabel={props.confirmLabel ?? t('common.delete')}
      isDestructive
      errorMessage={errorMessage}
      onConfirm={() => runWrite(createThunk(), onDeleted)}
    />
  );
}
