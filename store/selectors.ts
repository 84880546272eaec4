import { createSelector } from '@reduxjs/toolkit';

import type { Card, Category, Lesson, Library } from '@/lib/library/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { Settings } from '@/lib/settings/settings';
import { findActiveStudent } from '@/lib/students/findActiveStudent';
import type { Student } from '@/lib/students/schemas';

import type { RootState } from './types';

export const selectCards = (state: RootState): Card[] => state.data.cards;
export const selectCategories = (state: RootState): Category[] => state.data.categories;
export const selectLessons = (state: RootState): Lesson[] => state.data.lessons;
export const selectStudents = (state: RootState): Student[] => state.data.students;
export const selectSettings = (state: RootState): Settings => state.data.settings;

export const selectLibrary = createSelector(
  [selectCards, selectCategories, selectLessons],
  (cards, categories, lessons): Library => ({ cards, categories, lessons }),
);

export function selectActiveStudent(state: RootState): Student | undefined {
  return findActiveStudent(state.data);
}

/** Newest first. Empty until `loadSessionSummaries` has resolved. */
export function selectSessionSummaries(state: RootState): SessionSummary[] {
  return state.sessions.summaries;
}
