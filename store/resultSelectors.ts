import { createSelector } from '@reduxjs/toolkit';

import { getOriginId } from '@/lib/library/getOriginId';

import { selectCards, selectCategories, selectLessons } from './selectors';
import type { RootState } from './types';

/** Finds a record by its id, or by its origin id when only an imported copy is here. */
function indexByOrigin<T extends { id: string; originId?: string }>(records: T[]): Map<string, T> {
  const recordsByKey = new Map<string, T>();
  for (const record of records) recordsByKey.set(getOriginId(record), record);
  for (const record of records) recordsByKey.set(record.id, record);
  return recordsByKey;
}

export const selectCardsByOrigin = createSelector([selectCards], (cards) => indexByOrigin(cards));
export const selectCategoriesByOrigin = createSelector([selectCategories], (categories) =>
  indexByOrigin(categories),
);
export const selectLessonsByOrigin = createSelector([selectLessons], (lessons) =>
  indexByOrigin(lessons),
);

/** The image of the lesson's first category, or else of that category's first card. */
export function selectLessonImageHash(state: RootState, lessonKey: string): string | undefined {
  const [categoryId = ''] = selectLessonsByOrigin(state).get(lessonKey)?.categoryIds ?? [];
  const category = selectCategoriesByOrigin(state).get(categoryId);
  const [cardId = ''] = category?.cardIds ?? [];
  return category?.imageHash ?? selectCardsByOrigin(state).get(cardId)?.imageHash;
}
