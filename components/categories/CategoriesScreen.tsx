import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewRecordButton } from '@/components/navigation/NewRecordButton';
import { TabPage } from '@/components/navigation/TabPage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Category } from '@/lib/library/schemas';

import { CategoryMenu } from './CategoryMenu';
import { CategorySearchField } from './CategorySearchField';
import { CategoryTile } from './CategoryTile';
import { useCategorySearch } from './useCategorySearch';

const MIN_TILE_WIDTH_PT = 300;

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const search = useCategorySearch();
  const [menuCategory, setMenuCategory] = useState<Category>();
  return (
    <>
      <TabPage
        title={t('navigation.categories')}
        titleActions={<NewRecordButton label={t('categories.new')} href="/category/new" />}
        list={{
          items: search.categories,
          getItemKey: (category) => category.id,
          renderItem: (category) => (
            <CategoryTile category={category} onOpenMenu={setMenuCategory} />
          ),
          minItemWidth: MIN_TILE_WIDTH_PT,
          header: <CategorySearchField search={search} />,
          emptyState: !search.isSearchable && (
            <EmptyState
              illustration="sorting"
              title={t('categories.empty.title')}
              message={t('categories.empty.message')}
            >
              <Button
                label={t('categories.empty.action')}
                icon={Plus}
                onPress={() => router.navigate('/category/new')}
              />
            </EmptyState>
          ),
        }}
      />
      {menuCategory && (
        <CategoryMenu category={menuCategory} onClose={() => setMenuCategory(undefined)} />
      )}
    </>
  );
}
