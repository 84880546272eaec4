import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { findCategoryByName } from '@/lib/library/addCardBatch';
import { selectCategories } from '@/store/selectors';

import type { CategoryValues } from './useCategoryForm';

interface DuplicateNameNoticeProps {
  control: Control<CategoryValues>;
  categoryId: string | undefined;
}

/** Warns about a name in use. It does not block Save, because an import can bring equal names. */
export function DuplicateNameNotice({ control, categoryId }: DuplicateNameNoticeProps): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  // Read once, so that a new category does not match itself while its editor closes.
  const [categories] = useState(useAppSelector(selectCategories));
  const otherCategories = categories.filter(({ id }) => id !== categoryId);
  if (!findCategoryByName(otherCategories, name)) return null;
  return <Notice tone="warning" title={t('categories.nameInUse')} isAnnounced />;
}
