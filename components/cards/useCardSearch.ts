import { useCallback, useMemo, useState } from 'react';

import { useSelectorWhileFocused } from '@/hooks/useSelectorWhileFocused';
import type { Card } from '@/lib/library/schemas';
import { filterCards, searchCards, type CardFilter } from '@/lib/library/searchCards';
import { selectSortedCards, selectSortedCategories } from '@/store/librarySelectors';

const ALL_CARDS: CardFilter = { type: 'all' };

export interface CardSearch {
  /** The cards that match both the query and the filter, by label. */
  cards: readonly Card[];
  totalCount: number;
  query: string;
  filters: readonly CardFilter[];
  activeFilter: CardFilter;
  setQuery: (query: string) => void;
  setFilter: (filter: CardFilter) => void;
  resetSearch: () => void;
}

export function getFilterKey(filter: CardFilter): string {
  return filter.type === 'category' ? `category:${filter.category.id}` : filter.type;
}

export function useCardSearch(): CardSearch {
  const allCards = useSelectorWhileFocused(selectSortedCards);
  const categories = useSelectorWhileFocused(selectSortedCategories);
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState<string>();

  const filters = useMemo<CardFilter[]>(
    () => [
      ALL_CARDS,
      { type: 'uncategorized' },
      ...categories.map((category) => ({ type: 'category', category }) as const),
    ],
    [categories],
  );
  const activeFilter = filters.find((filter) => getFilterKey(filter) === filterKey) ?? ALL_CARDS;
  const filteredCards = useMemo(
    () => filterCards(allCards, categories, activeFilter),
    [allCards, categories, activeFilter],
  );
  const cards = useMemo(() => searchCards(filteredCards, query), [filteredCards, query]);
  const setFilter = useCallback((filter: CardFilter) => setFilterKey(getFilterKey(filter)), []);

  return {
    cards,
    totalCount: allCards.length,
    query,
    filters,
    activeFilter,
    setQuery,
    setFilter,
    resetSearch: () => {
      setQuery('');
      setFilterKey(undefined);
    },
  };
}
