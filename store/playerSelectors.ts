import { createSelector } from '@reduxjs/toolkit';

import { isDraftLesson } from '@/lib/library/validateLesson';

import { selectResolvedLessons } from './librarySelectors';
import { selectActiveStudent } from './selectors';

export const selectPlayableLessons = createSelector([selectResolvedLessons], (lessons) =>
  lessons.filter((lesson) => !isDraftLesson(lesson)),
);

/** The playable lessons of the active student. */
export const selectAssignedLessons = createSelector(
  [selectPlayableLessons, selectActiveStudent],
  (lessons, student) =>
    lessons.filter((lesson) => student?.assignedLessonIds?.includes(lesson.id) ?? true),
);
