import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useLayout } from '@/components/ui/useLayout';

import { CategoryListSheet } from './CategoryListSheet';
import { CategoryThumbnail } from './CategoryThumbnail';

interface CategoryPickerSheetProps {
  selectedIds: readonly string[];
  maxCount?: number;
  onChange: (categoryIds: string[]) => void;
  onClose: () => void;
}

export function CategoryPickerSheet({
  selectedIds,
  maxCount = Infinity,
  onChange,
  onClose,
}: CategoryPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  return (
    <CategoryListSheet
      title={t('categories.choose')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      renderRow={(category) => {
        const isSelected = selectedIds.includes(category.id);
        return (
          <ChoiceRow
            role="checkbox"
            title={category.name}
            description={t('common.cardCount', { count: category.cardIds.length })}
            trailing={!isStacked && <CategoryThumbnail category={category} />}
            isSelected={isSelected}
            isDisabled={!isSelected && selectedIds.length >= maxCount}
            onPress={() => onChange(xor(selectedIds, [category.id]))}
          />
        );
      }}
    />
  );
}
