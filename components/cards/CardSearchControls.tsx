import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CardFilterChips } from './CardFilterChips';
import type { CardSearch } from './useCardSearch';

interface CardSearchControlsProps {
  search: CardSearch;
  /** Puts the filter beside the search field. */
  isSideBySide?: boolean;
}

/** The search field, the category filter, and the message when nothing matches. */
export function CardSearchControls({ search, isSideBySide }: CardSearchControlsProps): ReactNode {
  const { t } = useTranslation();
  const hasCategories = search.filters.some((filter) => filter.type === 'category');
  const isFiltered = search.cards.length < search.totalCount;
  useAnnouncement(isFiltered ? t('common.cardCount', { count: search.cards.length }) : undefined);

  return (
    <>
      <View style={[styles.controls, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.searchColumn}>
          <SearchField
            label={t('cards.search', { count: search.totalCount })}
            query={search.query}
            onChange={search.setQuery}
          />
        </View>
        {hasCategories && (
          <View style={isSideBySide && styles.filterColumn}>
            <CardFilterChips
              filters={search.filters}
              activeFilter={search.activeFilter}
              setFilter={search.setFilter}
            />
          </View>
        )}
      </View>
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

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  searchColumn: { flex: 2 },
  filterColumn: { flex: 3 },
});
