import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';

interface SummariesGateProps {
  onCancel: () => void;
  children: ReactNode;
}

/** Renders `children` only once the session summaries are loaded, so no export omits them. */
export function SummariesGate({ onCancel, children }: SummariesGateProps): ReactNode {
  const { t } = useTranslation();
  const { status, retryLoad } = useSessionSummaries();
  if (status === 'loading') return null;
  if (status === 'loaded') return children;
  return (
    <ConfirmDialog
      title={t('share.results.loadFailed')}
      confirmLabel={t('share.results.retry')}
      onConfirm={retryLoad}
      onCancel={onCancel}
    />
  );
}
