import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportFileButton } from '@/components/share/ImportFileButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import type { SessionsState } from '@/store/sessionsSlice';

import { ReadErrorNotice } from './ReadErrorNotice';

interface NoResultsStateProps {
  status: SessionsState['status'];
  onRetry: () => void;
}

/** Explains why there are no sessions: they are loading, unreadable, or not played yet. */
export function NoResultsState({ status, onRetry }: NoResultsStateProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'loading') return <Spinner />;
  if (status === 'failed')
    return <ReadErrorNotice title={t('results.loadFailed')} onRetry={onRetry} />;
  return (
    <EmptyState
      illustration="chart"
      title={t('results.empty.title')}
      message={t('results.empty.message')}
    >
      <ImportFileButton />
    </EmptyState>
  );
}

export function NoMatchesState({ onClearFilter }: { onClearFilter: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('results.noMatches.title')}
      message={t('results.noMatches.message')}
    >
      <Button label={t('results.noMatches.action')} variant="secondary" onPress={onClearFilter} />
    </EmptyState>
  );
}
