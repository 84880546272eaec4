import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipList } from '@/components/ui/ChipList';
import { getCategoryColor } from '@/lib/library/categoryColor';
import type { CardFilter } from '@/lib/library/searchCards';

import { getFilterKey, type CardSearch } from './useCardSearch';

export const CardFilterChips = memo(function CardFilterChips({
  filters,
  activeFilter,
  setFilter,
}: Pick<CardSearch, 'filters' | 'activeFilter' | 'setFilter'>): ReactNode {
  const { t } = useTranslation();

  function renderFilter(filter: CardFilter): ReactNode {
    const isCategory = filter.type === 'category';
    return (
      <Chip
        role="radio"
        label={isCategory ? filter.category.name : t(`cards.filters.${filter.type}`)}
        dotColor={isCategory ? getCategoryColor(filter.category) : undefined}
        isSelected={filter === activeFilter}
        onPress={() => setFilter(filter)}
      />
    );
  }

  return (
    <ChipList
      label={t('cards.filters.title')}
      items={filters}
      getItemKey={getFilterKey}
      renderChip={renderFilter}
    />
  );
});
