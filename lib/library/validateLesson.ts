import once from 'lodash/once';

import { MAX_LESSON_CATEGORY_COUNT, MIN_LESSON_CATEGORY_COUNT } from '@/constants/limits';

import { indexById } from './indexById';
import { indexLibrary, resolveLesson, type ResolvedLesson } from './resolveLesson';
import type { Card, Category, Lesson, Library } from './schemas';

export type LessonValidationError =
  | { type: 'categoryCount' }
  | { type: 'emptyCategory'; category: Category }
  | { type: 'conflictingCard'; card: Card };

function findConflictingCards(lesson: ResolvedLesson): Card[] {
  const visitedCards = new Set<Card>();
  const conflictingCards = new Set<Card>();
  for (const card of lesson.categories.flatMap((category) => category.cards)) {
    if (visitedCards.has(card)) conflictingCards.add(card);
    visitedCards.add(card);
  }
  return [...conflictingCards];
}

export function validateLesson(lesson: ResolvedLesson): LessonValidationError[] {
  const errors: LessonValidationError[] = [];
  const categoryCount = lesson.categories.length;
  if (categoryCount < MIN_LESSON_CATEGORY_COUNT || categoryCount > MAX_LESSON_CATEGORY_COUNT) {
    errors.push({ type: 'categoryCount' });
  }
  for (const category of lesson.categories) {
    if (category.cards.length === 0) errors.push({ type: 'emptyCategory', category });
  }
  for (const card of findConflictingCards(lesson)) {
    errors.push({ type: 'conflictingCard', card });
  }
  return errors;
}

/** A draft is hidden from students. The status is derived and never stored. */
export function isDraftLesson(lesson: ResolvedLesson): boolean {
  return validateLesson(lesson).length > 0;
}

/** Returns the lessons that are playable in `previous` and drafts in `next`. */
export function findNewDraftLessons(previous: Library, next: Library): Lesson[] {
  const nextIndex = indexLibrary(next);
  const previousLessonsById = indexById(previous.lessons);
  const getPreviousIndex = once(() => indexLibrary(previous));
  return next.lessons.filter((lesson) => {
    if (!isDraftLesson(resolveLesson(lesson, nextIndex))) return false;
    const previousLesson = previousLessonsById.get(lesson.id);
    return previousLesson && !isDraftLesson(resolveLesson(previousLesson, getPreviousIndex()));
  });
}
