import xor from 'lodash/xor';
import { useMemo, useState } from 'react';

import type { Library } from '@/lib/library/schemas';
import { buildLessonsExport, buildLibraryExport } from '@/lib/packages/exportContent';
import type { LessonsContent } from '@/lib/packages/packageContent';

interface LessonSelection {
  /** "Everything" also covers the cards and categories that are in no lesson. */
  isEverythingSelected: boolean;
  selectedLessonIds: string[];
  content: LessonsContent;
  toggleEverything: () => void;
  toggleLesson: (lessonId: string) => void;
}

export function useLessonSelection(library: Library, initialLessonIds: string[]): LessonSelection {
  const [selection, setSelection] = useState<'everything' | string[]>(initialLessonIds);
  const content = useMemo(
    () =>
      selection === 'everything'
        ? buildLibraryExport(library)
        : buildLessonsExport(library, selection),
    [library, selection],
  );
  const selectedLessonIds = content.lessons.map(({ id }) => id);
  return {
    isEverythingSelected: selection === 'everything',
    selectedLessonIds,
    content,
    toggleEverything: () => setSelection(selection === 'everything' ? [] : 'everything'),
    toggleLesson: (lessonId) => setSelection(xor(selectedLessonIds, [lessonId])),
  };
}
