import { createSelector } from '@reduxjs/toolkit';

import { isDraftLesson } from '@/lib/library/validateLesson';
import { isLessonAssigned } from '@/lib/students/isLessonAssigned';

import { selectResolvedLessons } from './librarySelectors';
import { selectActiveStudent } from './selectors';

export const selectPlayableLessons = createSelector([selectResolvedLessons], (lessons) =>
  lessons.filter((lesson) => !isDraftLesson(lesson)),
);

/** The playable lessons of the active student. */
export const selectAssignedLessons = createSelector(
  [selectPlayableLessons, selectActiveStudent],
  (lessons, student) => lessons.filter((lesson) => isLessonAssigned(student, lesson.id)),
);
