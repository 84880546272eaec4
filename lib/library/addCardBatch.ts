import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { normalizeText } from '@/lib/text/normalizeText';

import { findLeastUsedColor } from './categoryColor';
import { addCardsToCategory } from './editLibrary';
import type { Card, Category, Library } from './schemas';

/** One reviewed image. It stands for an existing card when `cardId` is already in the library. */
export interface CardBatchEntry {
  cardId: string;
  imageHash: string;
  label: string;
  /** Empty for a card that joins no category. */
  categoryName: string;
}

interface RecordContext {
  createId: () => string;
  updatedAt: string;
}

export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const lowercaseName = normalizeText(name).toLowerCase();
  return categories.find((category) => category.name.toLowerCase() === lowercaseName);
}

/** Normalizes the texts, and gives entries with the same image and label the same `cardId`. */
export function mergeEqualEntries(entries: readonly CardBatchEntry[]): CardBatchEntry[] {
  const cardIdsByContent = new Map<string, string>();
  return entries.map((entry) => {
    const label = normalizeText(entry.label);
    const contentKey = `${entry.imageHash}:${label}`;
    const cardId = cardIdsByContent.get(contentKey) ?? entry.cardId;
    cardIdsByContent.set(contentKey, cardId);
    return {
      cardId,
      imageHash: entry.imageHash,
      label,
      categoryName: normalizeText(entry.categoryName),
    };
  });
}

export function listCardIds(entries: readonly CardBatchEntry[]): string[] {
  return uniq(entries.map((entry) => entry.cardId));
}

/** Creates the entries' cards and adds them to the named categories, creating those if needed. */
export function addCardBatch(
  library: Library,
  entries: readonly CardBatchEntry[],
  { createId, updatedAt }: RecordContext,
): Library {
  const knownIds = new Set(library.cards.map((card) => card.id));
  const newCards: Card[] = [];
  for (const { cardId, label, imageHash } of entries) {
    if (!knownIds.has(cardId))
      newCards.push({ id: cardId, label, imageHash, createdAt: updatedAt, updatedAt });
    knownIds.add(cardId);
  }

  let result = { ...library, cards: [...library.cards, ...newCards] };
  const categorizedEntries = entries.filter((entry) => entry.categoryName !== '');
  for (const [name, members] of Object.entries(groupBy(categorizedEntries, 'categoryName'))) {
    const category = findCategoryByName(result.categories, name) ?? {
      id: createId(),
      name,
      color: findLeastUsedColor(result.categories),
      cardIds: [],
      updatedAt,
    };
    result = addCardsToCategory(result, category, listCardIds(members), updatedAt);
  }
  return result;
}
