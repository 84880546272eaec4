import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryListSheet } from '@/components/categories/CategoryListSheet';
import { CategoryThumbnail } from '@/components/categories/CategoryThumbnail';
import { useOpenEditor } from '@/components/forms/editorInput';
import { DraftWarningDialog } from '@/components/lessons/DraftWarningDialog';
import { useLibraryEdit } from '@/components/lessons/useLibraryEdit';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { addCardsToCategory } from '@/lib/library/editLibrary';
import type { Category } from '@/lib/library/schemas';

interface AddToCategorySheetProps {
  cardIds: readonly string[];
  onAdded: () => void;
  onCancel: () => void;
}

export function AddToCategorySheet({
  cardIds,
  onAdded,
  onCancel,
}: AddToCategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { requestEdit, draftWarning, errorMessage } = useLibraryEdit();

  function addCards(category: Category): void {
    const updatedAt = new Date().toISOString();
    requestEdit((library) => addCardsToCategory(library, category, cardIds, updatedAt), onAdded);
  }

  function createCategory(): void {
    onAdded();
    openEditor('/category/new', { initialValues: { cardIds } });
  }

  if (draftWarning) return <DraftWarningDialog warning={draftWarning} />;

  return (
    <CategoryListSheet
      title={t('cards.selection.addTitle', { count: cardIds.length })}
      onClose={onCancel}
      renderRow={(category) => (
        <ListRow
          leading={<CategoryThumbnail category={category} />}
          title={category.name}
          description={t('common.cardCount', { count: category.cardIds.length })}
          onPress={() => addCards(category)}
        />
      )}
      footer={
        <>
          {errorMessage && <Notice tone="error" title={errorMessage} />}
          <Button
            label={t('categories.new')}
            variant="secondary"
            icon={Plus}
            onPress={createCategory}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    />
  );
}
