import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { PageColumn } from '@/components/ui/usePageColumn';
import { VirtualGrid } from '@/components/ui/VirtualGrid';
import { SPACING } from '@/constants/theme';
import type { Summary } from '@/lib/player/buildSummary';

import { ReviewRow } from './ReviewRow';

interface ReviewListProps {
  summary: Summary;
  header: ReactNode;
  column: PageColumn;
}

/** The missed cards, then the cards sorted with help, each group under its heading. */
export function ReviewList({
  summary: { missedTrials, promptedTrials },
  header,
  column,
}: ReviewListProps): ReactNode {
  const { t } = useTranslation();
  const titlesByFirstTrial = new Map([
    [missedTrials[0], t('player.summary.sections.missed')],
    [promptedTrials[0], t('player.summary.sections.prompted')],
  ]);
  return (
    <VirtualGrid
      items={[...missedTrials, ...promptedTrials]}
      getItemKey={(trial) => trial.card.id}
      renderItem={(trial) => {
        const title = titlesByFirstTrial.get(trial);
        const row = <ReviewRow trial={trial} />;
        return title === undefined ? row : <Section title={title}>{row}</Section>;
      }}
      gap={SPACING.sm}
      header={header}
      column={{ ...column, paddingBottom: 0 }}
      // The list has no control, so a keyboard can scroll it only if it takes the focus itself.
      scrollProps={{ tabIndex: 0 }}
    />
  );
}
