import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { NewDraftsNotice } from './NewDraftsNotice';
import type { DraftWarning } from './useLibraryEdit';

export function DraftWarningDialog({ warning }: { warning: DraftWarning | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!warning) return null;
  return (
    <ConfirmDialog
      title={t('lessons.draftWarning.title')}
      message={t('lessons.draftWarning.rule')}
      confirmLabel={t('lessons.draftWarning.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={warning.confirmEdit}
      onCancel={warning.cancelEdit}
    >
      <NewDraftsNotice lessons={warning.lessons} />
    </ConfirmDialog>
  );
}
