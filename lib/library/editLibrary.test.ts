import { createCard, createLibrary } from '@/test/records';

import { addCardBatch, mergeEqualEntries } from './addCardBatch';
import { deleteCards, deleteCategory, saveCard } from './editLibrary';

const UPDATED_AT = '2027-02-01T00:00:00.000Z';

describe('saveCard', () => {
  it('moves a card between categories', () => {
    const { categories } = saveCard(createLibrary(), createCard(), ['vehicles']);

    expect(categories.map((category) => category.cardIds)).toEqual([
      ['apple', 'grapes'],
      ['boat', 'bus', 'train', 'banana'],
    ]);
  });

  it('reuses the categories collection when no membership changes', () => {
    const library = createLibrary();

    expect(saveCard(library, createCard(), ['fruit']).categories).toBe(library.categories);
  });
});

it('deleteCards removes every reference to the cards', () => {
  const library = deleteCards(
    createLibrary({ excludedCardIds: ['banana'] }),
    ['banana'],
    UPDATED_AT,
  );

  expect(JSON.stringify(library)).not.toContain('banana');
});

it('deleteCategory throws while a lesson uses the category', () => {
  expect(() => deleteCategory(createLibrary(), 'fruit')).toThrow('a lesson references it');
});

describe('addCardBatch', () => {
  const context = { createId: () => 'new-category', updatedAt: UPDATED_AT };
  const lemon = {
    cardId: 'lemon',
    imageHash: 'e'.repeat(64),
    label: 'Lemon',
    categoryName: 'fruit',
  };

  it('adds to the category whose name differs only in case', () => {
    const { categories } = addCardBatch(createLibrary(), [lemon], context);

    expect(categories).toMatchObject([
      { cardIds: ['apple', 'banana', 'grapes', 'lemon'] },
      { id: 'vehicles' },
    ]);
  });

  it('creates one card for the same image and label in two directories', () => {
    const entries = mergeEqualEntries([
      lemon,
      { ...lemon, cardId: 'other', categoryName: 'Yellow' },
    ]);

    const { cards, categories } = addCardBatch(createLibrary(), entries, context);

    expect(cards).toHaveLength(7);
    expect(categories[2]).toMatchObject({ name: 'Yellow', cardIds: ['lemon'] });
  });
});
