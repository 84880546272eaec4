import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Category } from '@/lib/library/schemas';
import { foldText } from '@/lib/text/foldText';
import { selectSortedCategories } from '@/store/librarySelectors';

const MIN_SEARCHABLE_CATEGORY_COUNT = 13;

interface CategorySearch {
  categories: readonly Category[];
  /** False while the list is short enough to read without a search field. */
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
}

export function useCategorySearch(): CategorySearch {
  const allCategories = useAppSelector(selectSortedCategories);
  const [query, setQuery] = useState('');
  const isSearchable = allCategories.length >= MIN_SEARCHABLE_CATEGORY_COUNT;
  const foldedQuery = isSearchable ? foldText(query) : '';
  const categories =
    foldedQuery === ''
      ? allCategories
      : allCategories.filter(({ name }) => foldText(name).includes(foldedQuery));
  return { categories, isSearchable, query, setQuery };
}

export function CategorySearchField({ search }: { search: CategorySearch }): ReactNode {
  const { t } = useTranslation();
  if (!search.isSearchable) return null;
  return (
    <>
      <SearchField label={t('categories.search')} query={search.query} onChange={search.setQuery} />
      {search.categories.length === 0 && (
        <EmptyState
          illustration="search"
          title={t('categories.noMatches')}
          message={t('common.noMatchesHint')}
        />
      )}
    </>
  );
}
