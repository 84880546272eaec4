import type { TFunction } from 'i18next';

import { MAX_LESSON_TITLE_LENGTH } from '@/constants/limits';
import { listUniqueCards, type ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Category, Lesson } from '@/lib/library/schemas';
import type { LessonValidationError } from '@/lib/library/validateLesson';
import { joinDetails } from '@/lib/results/joinDetails';
import { truncateText } from '@/lib/text/normalizeText';
import { formatList } from '@/locales/formatList';

export function formatLessonTitles(lessons: readonly Lesson[], t: TFunction): string {
  const quotedTitles = lessons.map(({ title }) => t('lessons.quotedTitle', { title }));
  return formatList(quotedTitles, t);
}

/** Returns "2 categories · 18 cards". */
export function formatLessonSize(lesson: ResolvedLesson, t: TFunction): string {
  const categoryCountText = t('common.categoryCount', { count: lesson.categories.length });
  const cardCountText = t('common.cardCount', { count: listUniqueCards(lesson).length });
  return joinDetails(categoryCountText, cardCountText);
}

export function formatValidationError(error: LessonValidationError, t: TFunction): string {
  switch (error.type) {
    case 'categoryCount':
      return t('lessons.categoryCountError');
    case 'emptyCategory':
      return t('lessons.emptyCategory.title', { name: error.category.name });
    case 'conflictingCard':
      return t('lessons.conflict.title', { count: 1, labels: error.card.label });
  }
}

/** Returns "Fruit or Vegetables?", or '' for fewer than two categories. */
export function suggestLessonTitle(categories: readonly Category[], t: TFunction): string {
  const names = categories.map((category) => category.name);
  const last = names.pop();
  if (last === undefined || names.length === 0) return '';
  return truncateText(
    t('lessons.suggestedTitle', { first: names.join(', '), last }),
    MAX_LESSON_TITLE_LENGTH,
  );
}
