import uniq from 'lodash/uniq';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipList } from '@/components/ui/ChipList';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { findCategoryByName } from '@/lib/library/addCardBatch';
import { getCategoryColor } from '@/lib/library/categoryColor';
import { formatList } from '@/locales/formatList';
import { selectSortedCategories } from '@/store/librarySelectors';

import type { BatchForm } from './useBatchForm';

/** Lists the categories that dropped directories become, and offers one for the other images. */
export function BatchCategoryField({ batch }: { batch: BatchForm }): ReactNode {
  const { t } = useTranslation();
  const categories = useAppSelector(selectSortedCategories);
  const matchingCategory = findCategoryByName(categories, batch.categoryName);
  const itemCategoryNames = uniq(batch.items.map((item) => item.categoryName));
  const directoryNames = itemCategoryNames.filter((name) => name !== '');
  const canChooseCategory = directoryNames.length === 0 || itemCategoryNames.includes('');

  return (
    <>
      {directoryNames.length > 0 && (
        <Notice
          tone="info"
          icon={FolderOpen}
          title={t('batch.directories', { count: directoryNames.length })}
          message={formatList(directoryNames, t)}
        />
      )}
      {canChooseCategory && (
        <TextField
          label={t('batch.category')}
          placeholder={t('batch.categoryPlaceholder')}
          value={batch.categoryName}
          errorMessage={
            batch.isCategoryNameValid
              ? undefined
              : t('common.textTooLong', { maxLength: MAX_CATEGORY_NAME_LENGTH })
          }
          onChangeText={batch.setCategoryName}
        />
      )}
      {canChooseCategory && categories.length > 0 && (
        <ChipList
          label={t('navigation.categories')}
          items={categories}
          getItemKey={(category) => category.id}
          renderChip={(category) => (
            <Chip
              role="radio"
              label={category.name}
              dotColor={getCategoryColor(category)}
              isSelected={category === matchingCategory}
              onPress={() =>
                batch.setCategoryName(category === matchingCategory ? '' : category.name)
              }
            />
          )}
        />
      )}
    </>
  );
}
