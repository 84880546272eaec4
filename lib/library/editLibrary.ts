import union from 'lodash/union';

import { isDifferentRecord } from './isDifferentRecord';
import type { Card, Category, Lesson, Library } from './schemas';

/** Returns the edited library. It reuses unchanged collections, which are then not written. */
export type LibraryEdit = (library: Library) => Library;

/** A record that is saved without a change keeps its `updatedAt`, which imports compare. */
function upsertRecord<T extends { id: string; updatedAt: string }>(records: T[], record: T): T[] {
  const storedRecord = records.find(({ id }) => id === record.id);
  if (!storedRecord) return [...records, record];
  if (!isDifferentRecord(storedRecord, { ...record, updatedAt: storedRecord.updatedAt }))
    return records;
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

function updateRecords<T>(
  records: T[],
  isAffected: (record: T) => boolean,
  getChanges: (record: T) => Partial<T>,
): T[] {
  if (!records.some(isAffected)) return records;
  return records.map((record) =>
    isAffected(record) ? { ...record, ...getChanges(record) } : record,
  );
}

/** Adds or replaces `card`, and makes it a member of exactly the categories in `categoryIds`. */
export function saveCard(library: Library, card: Card, categoryIds: readonly string[]): Library {
  const categories = updateRecords(
    library.categories,
    ({ id, cardIds }) => cardIds.includes(card.id) !== categoryIds.includes(id),
    ({ id, cardIds }) => ({
      cardIds: categoryIds.includes(id)
        ? [...cardIds, card.id]
        : cardIds.filter((cardId) => cardId !== card.id),
      updatedAt: card.updatedAt,
    }),
  );
  return { ...library, cards: upsertRecord(library.cards, card), categories };
}

/** Deletes the cards and every reference to them. */
export function deleteCards(
  library: Library,
  cardIds: readonly string[],
  updatedAt: string,
): Library {
  const deletedIds = new Set(cardIds);
  const isDeleted = (id: string): boolean => deletedIds.has(id);
  return {
    cards: library.cards.filter((card) => !isDeleted(card.id)),
    categories: updateRecords(
      library.categories,
      (category) => category.cardIds.some(isDeleted),
      (category) => ({ cardIds: category.cardIds.filter((id) => !isDeleted(id)), updatedAt }),
    ),
    lessons: updateRecords(
      library.lessons,
      (lesson) => lesson.excludedCardIds?.some(isDeleted) ?? false,
      (lesson) => ({
        excludedCardIds: lesson.excludedCardIds?.filter((id) => !isDeleted(id)),
        updatedAt,
      }),
    ),
  };
}

export function saveCategory(library: Library, category: Category): Library {
  return { ...library, categories: upsertRecord(library.categories, category) };
}

export function addCardsToCategory(
  library: Library,
  category: Category,
  cardIds: readonly string[],
  updatedAt: string,
): Library {
  return saveCategory(library, {
    ...category,
    cardIds: union(category.cardIds, cardIds),
    updatedAt,
  });
}

export function findLessonsUsingCategory(lessons: readonly Lesson[], categoryId: string): Lesson[] {
  return lessons.filter((lesson) => lesson.categoryIds.includes(categoryId));
}

export function findCategoriesUsingCards(
  categories: readonly Category[],
  cardIds: readonly string[],
): Category[] {
  const ids = new Set(cardIds);
  return categories.filter((category) => category.cardIds.some((id) => ids.has(id)));
}

export function deleteCategory(library: Library, categoryId: string): Library {
  if (findLessonsUsingCategory(library.lessons, categoryId).length > 0) {
    throw new Error(`Cannot delete category "${categoryId}": a lesson references it`);
  }
  return { ...library, categories: library.categories.filter(({ id }) => id !== categoryId) };
}

export function saveLesson(library: Library, lesson: Lesson): Library {
  return { ...library, lessons: upsertRecord(library.lessons, lesson) };
}
