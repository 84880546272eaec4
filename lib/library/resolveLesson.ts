import { findByIds, indexById } from './indexById';
import type { Card, Category, Lesson, Library } from './schemas';

export interface LibraryIndex {
  cardsById: ReadonlyMap<string, Card>;
  categoriesById: ReadonlyMap<string, Category>;
}

/** A category with the cards that it contributes to one lesson. */
export interface ResolvedCategory extends Category {
  cards: Card[];
}

export interface ResolvedLesson extends Lesson {
  categories: ResolvedCategory[];
}

export function indexLibrary(library: Pick<Library, 'cards' | 'categories'>): LibraryIndex {
  return { cardsById: indexById(library.cards), categoriesById: indexById(library.categories) };
}

/** Attaches the lesson's categories and their cards, without the cards in `excludedCardIds`. */
export function resolveLesson(lesson: Lesson, index: LibraryIndex): ResolvedLesson {
  const excludedCardIds = new Set(lesson.excludedCardIds);
  const categories = findByIds(lesson.categoryIds, index.categoriesById).map((category) => {
    const includedCardIds = category.cardIds.filter((id) => !excludedCardIds.has(id));
    return { ...category, cards: findByIds(includedCardIds, index.cardsById) };
  });
  return { ...lesson, categories };
}

export function listUniqueCards(lesson: Pick<ResolvedLesson, 'categories'>): Card[] {
  return [...new Set(lesson.categories.flatMap((category) => category.cards))];
}
