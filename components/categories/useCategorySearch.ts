import { useState } from 'react';

import { useSelectorWhileFocused } from '@/hooks/useSelectorWhileFocused';
import type { Category } from '@/lib/library/schemas';
import { foldText } from '@/lib/text/foldText';
import { selectSortedCategories } from '@/store/librarySelectors';

const MIN_SEARCHABLE_CATEGORY_COUNT = 13;

export interface CategorySearch {
  categories: readonly Category[];
  /** False while the list is short enough to read without a search field. */
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
}

export function useCategorySearch(): CategorySearch {
  const allCategories = useSelectorWhileFocused(selectSortedCategories);
  const [query, setQuery] = useState('');
  const isSearchable = allCategories.length >= MIN_SEARCHABLE_CATEGORY_COUNT;
  const foldedQuery = isSearchable ? foldText(query) : '';
  const categories =
    foldedQuery === ''
      ? allCategories
      : allCategories.filter(({ name }) => foldText(name).includes(foldedQuery));
  return { categories, isSearchable, query, setQuery };
}
