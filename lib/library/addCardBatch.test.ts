import { createLibrary } from '@/test/records';

import { addCardBatch, mergeEqualEntries } from './addCardBatch';

describe('addCardBatch', () => {
  const context = { createId: () => 'new-category', updatedAt: '2027-02-01T00:00:00.000Z' };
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
