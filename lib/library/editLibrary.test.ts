import { createCard, createLibrary } from '@/test/records';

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

  it('keeps a card that is saved without a change', () => {
    const library = createLibrary();
    const card = { ...library.cards[0], description: undefined, updatedAt: UPDATED_AT };

    expect(saveCard(library, card, ['fruit']).cards).toBe(library.cards);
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
