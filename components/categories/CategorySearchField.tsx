import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';

import type { CategorySearch } from './useCategorySearch';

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
        >
          <Button
            label={t('categories.showAll')}
            variant="secondary"
            onPress={() => search.setQuery('')}
          />
        </EmptyState>
      )}
    </>
  );
}
