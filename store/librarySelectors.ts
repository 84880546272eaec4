import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { indexById } from '@/lib/library/indexById';
import { resolveLesson, type LibraryIndex } from '@/lib/library/resolveLesson';
import { sortCardsByLabel } from '@/lib/library/searchCards';
import { foldText } from '@/lib/text/foldText';
import { padNumbers } from '@/lib/text/padNumbers';

import { selectCards, selectCategories, selectLessons } from './selectors';

const selectCardsById = createSelector([selectCards], (cards) => indexById(cards));

export const selectLibraryIndex = createSelector(
  [selectCardsById, selectCategories],
  (cardsById, categories): LibraryIndex => ({ cardsById, categoriesById: indexById(categories) }),
);

export const selectSortedCards = createSelector([selectCards], sortCardsByLabel);

export const selectSortedCategories = createSelector([selectCategories], (categories) =>
  sortBy(categories, (category) => padNumbers(foldText(category.name))),
);

/** Every lesson, drafts included, in the order of creation. */
export const selectResolvedLessons = createSelector(
  [selectLessons, selectLibraryIndex],
  (lessons, index) => lessons.map((lesson) => resolveLesson(lesson, index)),
);
