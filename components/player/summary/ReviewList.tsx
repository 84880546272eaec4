import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { PageColumn } from '@/components/ui/usePageColumn';
import { VirtualGrid } from '@/components/ui/VirtualGrid';
import { SPACING } from '@/constants/theme';
import type { Trial } from '@/lib/player/buildDeck';
import type { Summary } from '@/lib/player/buildSummary';
import { joinDetails } from '@/lib/results/joinDetails';

import { ReviewRow } from './ReviewRow';

type ReviewItem = { type: 'heading'; title: string } | { type: 'trial'; trial: Trial };

interface ReviewListProps {
  summary: Summary;
  header: ReactNode;
  column: PageColumn;
}

/** The missed cards, then the cards sorted with help, each group under its heading. */
export function ReviewList({ summary, header, column }: ReviewListProps): ReactNode {
  const { t } = useTranslation();

  function listSectionItems(title: string, trials: Trial[]): ReviewItem[] {
    if (trials.length === 0) return [];
    return [
      {
        type: 'heading',
        title: joinDetails(title, t('common.cardCount', { count: trials.length })),
      },
      ...trials.map((trial) => ({ type: 'trial', trial }) as const),
    ];
  }

  return (
    <VirtualGrid
      items={[
        ...listSectionItems(t('player.summary.sections.missed'), summary.missedTrials),
        ...listSectionItems(t('player.summary.sections.prompted'), summary.promptedTrials),
      ]}
      getItemKey={(item) => (item.type === 'heading' ? item.title : item.trial.card.id)}
      getItemType={(item) => item.type}
      renderItem={(item) =>
        item.type === 'heading' ? <Section title={item.title} /> : <ReviewRow trial={item.trial} />
      }
      gap={SPACING.sm}
      header={header}
      column={{ ...column, paddingBottom: 0 }}
      // The list has no control, so a keyboard can scroll it only if it takes the focus itself.
      scrollProps={{ tabIndex: 0 }}
    />
  );
}
