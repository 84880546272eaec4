import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { ExitGuard } from '@/hooks/useExitGuard';

/** Asks before unsaved changes are lost, whenever `exitGuard` has intercepted an exit. */
export function DiscardDialog({
  exitGuard,
}: {
  exitGuard: Omit<ExitGuard, 'exitWithoutConfirmation'>;
}): ReactNode {
  const { t } = useTranslation();
  if (!exitGuard.isExitPending) return null;
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={exitGuard.confirmExit}
      onCancel={exitGuard.cancelExit}
    />
  );
}
