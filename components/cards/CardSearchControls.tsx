import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipList } from '@/components/ui/ChipList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getCategoryColor } from '@/lib/library/categoryColor';
import type { CardFilter } from '@/lib/library/searchCards';

import { getFilterKey, type CardSearch } from './useCardSearch';

/** The search field, the category filter, and the message when nothing matches. */
export function CardSearchControls({ search }: { search: CardSearch }): ReactNode {
  const { t } = useTranslation();
  const hasCategories = search.filters.some((filter) => filter.type === 'category');
  const isFiltered = search.cards.length < search.totalCount;
  useAnnouncement(isFiltered ? t('common.cardCount', { count: search.cards.length }) : undefined);

  function renderFilter(filter: CardFilter): ReactNode {
    const isCategory = filter.type === 'category';
    return (
      <Chip
        role="radio"
        label={isCategory ? filter.category.name : t(`cards.filters.${filter.type}`)}
        dotColor={isCategory ? getCategoryColor(filter.category) : undefined}
        isSelected={filter === search.activeFilter}
        onPress={() => search.setFilter(filter)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('cards.search', { count: search.totalCount })}
        query={search.query}
        onChange={search.setQuery}
      />
      {hasCategories && (
        <ChipList
          label={t('cards.filters.title')}
          items={search.filters}
          getItemKey={getFilterKey}
          renderChip={renderFilter}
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
