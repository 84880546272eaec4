import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { isCountedInProgress } from '@/lib/results/accuracy';
import { describeResponseTimes, describeScore, type Figure } from '@/lib/results/describeResults';
import { joinDetails } from '@/lib/results/joinDetails';
import { calculateResponseTimes } from '@/lib/results/responseTimes';
import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { formatDate } from '@/locales/formatDate';

import { FigureRow } from './FigureRow';

interface SessionOverviewProps {
  summary: SessionSummary;
  /** Absent until the session's file has been read. */
  session: Session | undefined;
}

function describeCounts(summary: SessionSummary, t: TFunction): Figure[] {
  const score = describeScore(summary, t);
  const figures =
    summary.status === 'completed'
      ? [
          { value: score.value, label: t('results.session.score') },
          { value: score.label, label: t('results.session.correct') },
        ]
      : [score];
  if (summary.promptedCount === 0) return figures;
  return [
    ...figures,
    { value: String(summary.promptedCount), label: t('results.session.withHelp') },
  ];
}

export function SessionOverview({ summary, session }: SessionOverviewProps): ReactNode {
  const { t, i18n } = useTranslation();
  const responseTimes = session ? calculateResponseTimes([session]) : {};
  const method = session?.teachingOptions?.method ?? 'standard';
  return (
    <Surface isPadded>
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          formatDate(summary.startedAt, 'dateAndTime', i18n.language),
          summary.inputMethod && t(`results.inputMethods.${summary.inputMethod}`),
          method !== 'standard' && t(`results.teachingMethods.${method}`),
          summary.source === 'imported' && t('results.imported'),
        )}
      </Text>
      <FigureRow
        figures={[...describeCounts(summary, t), ...describeResponseTimes(responseTimes, i18n)]}
      />
      {summary.isSinglePosition && isCountedInProgress(summary) && (
        <Text variant="captionStrong" color="warning">
          {t('results.session.singlePosition')}
        </Text>
      )}
    </Surface>
  );
}
