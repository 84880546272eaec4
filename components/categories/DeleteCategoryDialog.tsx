import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog, type DeleteCallbacks } from '@/components/forms/DeleteDialog';
import { formatLessonTitles } from '@/components/lessons/lessonText';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { useAppSelector } from '@/hooks/useAppStore';
import { deleteCategory, findLessonsUsingCategory } from '@/lib/library/editLibrary';
import type { Category } from '@/lib/library/schemas';
import { updateLibrary } from '@/store/libraryThunks';
import { selectLessons } from '@/store/selectors';

/** Confirms the deletion, or names the lessons that block it. */
export function DeleteCategoryDialog({
  category: { id, name },
  ...callbacks
}: DeleteCallbacks & { category: Category }): ReactNode {
  const { t } = useTranslation();
  const lessons = findLessonsUsingCategory(useAppSelector(selectLessons), id);

  if (lessons.length > 0) {
    return (
      <MessageDialog
        title={t('categories.delete.blockedTitle', { name })}
        message={t('categories.delete.blockedMessage', {
          count: lessons.length,
          titles: formatLessonTitles(lessons, t),
        })}
        onClose={callbacks.onCancel}
      />
    );
  }

  return (
    <DeleteDialog
      title={t('common.deleteTitle', { name })}
      message={t('categories.delete.message')}
      createThunk={() =>
        updateLibrary((library) => deleteCategory(library, id), {
          undoMessage: t('common.deleted', { name }),
        })
      }
      {...callbacks}
    />
  );
}
