import sortBy from 'lodash/sortBy';

import { foldText } from '@/lib/text/foldText';
import { padNumbers } from '@/lib/text/padNumbers';

import type { Card, Category } from './schemas';

/** Cards are immutable, so each label is folded once however often the list is searched. */
const foldedLabels = new WeakMap<Card, string>();

function getFoldedLabel(card: Card): string {
  let foldedLabel = foldedLabels.get(card);
  if (foldedLabel === undefined) {
    foldedLabel = foldText(card.label);
    foldedLabels.set(card, foldedLabel);
  }
  return foldedLabel;
}

/** Compares folded labels, because a collator is slow on thousands of cards. */
export function sortCardsByLabel(cards: readonly Card[]): Card[] {
  return sortBy(cards, (card) => padNumbers(getFoldedLabel(card)));
}

export function searchCards(cards: readonly Card[], query: string): readonly Card[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return cards;
  return cards.filter((card) => getFoldedLabel(card).includes(foldedQuery));
}

export type CardFilter =
  { type: 'all' | 'uncategorized' } | { type: 'category'; category: Category };

export function filterCards(
  cards: readonly Card[],
  categories: readonly Category[],
  filter: CardFilter,
): readonly Card[] {
  if (filter.type === 'all') return cards;
  if (filter.type === 'category') {
    const cardIds = new Set(filter.category.cardIds);
    return cards.filter((card) => cardIds.has(card.id));
  }
  const categorizedIds = new Set(categories.flatMap((category) => category.cardIds));
  return cards.filter((card) => !categorizedIds.has(card.id));
}
