import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageDialog } from '@/components/ui/MessageDialog';

export function NoResultsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageDialog
      title={t('share.results.emptyTitle')}
      message={t('share.results.emptyMessage')}
      onClose={onClose}
    />
  );
}
