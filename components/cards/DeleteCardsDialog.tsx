import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog, type DeleteCallbacks } from '@/components/forms/DeleteDialog';
import { NewDraftsNotice } from '@/components/lessons/NewDraftsNotice';
import { useAppSelector } from '@/hooks/useAppStore';
import { deleteCards, findCategoriesUsingCards, type LibraryEdit } from '@/lib/library/editLibrary';
import { findNewDraftLessons } from '@/lib/library/validateLesson';
import { formatList } from '@/locales/formatList';
import { updateLibrary } from '@/store/libraryThunks';
import { selectLibrary } from '@/store/selectors';

export function DeleteCardsDialog({
  cardIds,
  ...callbacks
}: DeleteCallbacks & { cardIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  // The dialog describes the library before the deletion, also while it is closing.
  const [library] = useState(useAppSelector(selectLibrary));
  const applyDeletion: LibraryEdit = (current) =>
    deleteCards(current, cardIds, new Date().toISOString());
  const categoryNames = findCategoriesUsingCards(library.categories, cardIds).map(
    ({ name }) => name,
  );
  const textValues = {
    count: cardIds.length,
    label: library.cards.find((card) => card.id === cardIds[0])?.label ?? '',
    names: formatList(categoryNames, t),
  };

  return (
    <DeleteDialog
      title={t('cards.delete.title', textValues)}
      message={t(
        categoryNames.length > 0 ? 'cards.delete.categories' : 'cards.delete.uncategorized',
        textValues,
      )}
      createThunk={() =>
        updateLibrary(applyDeletion, { undoMessage: t('cards.delete.done', textValues) })
      }
      {...callbacks}
    >
      <NewDraftsNotice lessons={findNewDraftLessons(library, applyDeletion(library))} />
    </DeleteDialog>
  );
}
