import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CardFilterChips } from './CardFilterChips';
import type { CardSearch } from './useCardSearch';

/** The search field, the category filter, and the message when nothing matches. */
export function CardSearchControls({ search }: { search: CardSearch }): ReactNode {
  const { t } = useTranslation();
  const hasCategories = search.filters.some((filter) => filter.type === 'category');
  const isFiltered = search.cards.length < search.totalCount;
  useAnnouncement(isFiltered ? t('common.cardCount', { count: search.cards.length }) : undefined);

  return (
    <>
      <SearchField
        label={t('cards.search', { count: search.totalCount })}
        query={search.query}
        onChange={search.setQuery}
      />
      {hasCategories && (
        <CardFilterChips
          filters={search.filters}
          activeFilter={search.activeFilter}
          setFilter={search.setFilter}
        />
      )}
      {search.cards.length === 0 && (
        <EmptyState
          illustration="search"
          title={t('cards.noMatches')}
          message={search.query === '' ? undefined : t('common.noMatchesHint')}
        >
          <Button label={t('cards.showAll')} variant="secondary" onPress={search.resetSearch} />
        </EmptyState>
      )}
    </>
  );
}
