import { useState } from 'react';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { useAppSelector } from '@/hooks/useAppStore';
import type { LibraryEdit } from '@/lib/library/editLibrary';
import type { Lesson } from '@/lib/library/schemas';
import { findNewDraftLessons } from '@/lib/library/validateLesson';
import { updateLibrary } from '@/store/libraryThunks';
import { selectLibrary } from '@/store/selectors';

export interface DraftWarning {
  lessons: Lesson[];
  confirmEdit: () => void;
  cancelEdit: () => void;
}

interface LibraryEditControls {
  errorMessage: string | undefined;
  /** Present while an edit waits for confirmation in a DraftWarningDialog. */
  draftWarning: DraftWarning | undefined;
  requestEdit: (edit: LibraryEdit, onSaved: () => void) => void;
}

/** Saves an edit, asking first if it would turn lessons into drafts. */
export function useLibraryEdit(): LibraryEditControls {
  const library = useAppSelector(selectLibrary);
  const { runWrite, errorMessage } = useWriteAction();
  const [draftWarning, setDraftWarning] = useState<DraftWarning>();

  function requestEdit(edit: LibraryEdit, onSaved: () => void): void {
    const cancelEdit = (): void => setDraftWarning(undefined);
    const confirmEdit = (): void => {
      setDraftWarning(undefined);
      runWrite(updateLibrary(edit), onSaved);
    };
    const lessons = findNewDraftLessons(library, edit(library));
    if (lessons.length === 0) confirmEdit();
    else setDraftWarning({ lessons, confirmEdit, cancelEdit });
  }

  return { errorMessage, draftWarning, requestEdit };
}
