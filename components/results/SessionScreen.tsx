import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ListPage } from '@/components/ui/ListPage';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { VirtualRow } from '@/components/ui/VirtualRow';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { sortAttempts } from '@/lib/results/attempts';
import type { SessionSummary } from '@/lib/results/summarizeSession';

import { AttemptRow } from './AttemptRow';
import { DeleteSessionButton } from './DeleteSessionButton';
import { ReadErrorNotice } from './ReadErrorNotice';
import { NoResultsState } from './ResultsEmptyStates';
import { SessionOptions } from './SessionOptions';
import { SessionOverview } from './SessionOverview';
import { useSessionFiles } from './useSessionFiles';

export function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, summaries, retryLoad } = useSessionSummaries();
  const summary = useLastDefined(summaries.find((other) => other.id === id));
  if (summary) return <SessionDetail summary={summary} />;
  if (status === 'loaded') return <NotFoundScreen />;
  return (
    <Page title={t('results.session.title')}>
      <NoResultsState status={status} onRetry={retryLoad} />
    </Page>
  );
}

function SessionDetail({ summary }: { summary: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const { sessions, retryLoad } = useSessionFiles([summary.id]);
  const session = sessions?.[0];
  const attempts = sortAttempts(session?.attempts ?? []);

  function renderEmptyState(): ReactNode {
    if (!sessions) return <Spinner />;
    if (session) return <Text color="secondaryText">{t('results.session.noAttempts')}</Text>;
    return (
      <ReadErrorNotice title={t('results.unreadableSessions', { count: 1 })} onRetry={retryLoad} />
    );
  }

  return (
    <ListPage
      title={summary.lessonTitle}
      actions={<DeleteSessionButton summary={summary} />}
      list={{
        items: attempts,
        gap: 0,
        getItemKey: (attempt) => `${attempt.order} ${attempt.id}`,
        renderItem: (attempt, index) => (
          <VirtualRow isFirst={index === 0} isLast={index === attempts.length - 1}>
            {session && <AttemptRow session={session} attempt={attempt} />}
          </VirtualRow>
        ),
        header: (
          <>
            <SessionOverview summary={summary} session={session} />
            <SessionOptions summary={summary} />
            <Section title={t('results.session.attempts')} />
          </>
        ),
        emptyState: renderEmptyState(),
      }}
    />
  );
}
