import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog, type DeleteCallbacks } from '@/components/forms/DeleteDialog';
import type { Lesson } from '@/lib/library/schemas';
import { deleteLesson } from '@/store/libraryThunks';

export function DeleteLessonDialog({
  lesson: { id, title },
  ...callbacks
}: DeleteCallbacks & { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  return (
    <DeleteDialog
      title={t('lessons.delete.title')}
      message={t('lessons.delete.message', { title })}
      createThunk={() => deleteLesson(id, { undoMessage: t('common.deleted', { name: title }) })}
      {...callbacks}
    />
  );
}
