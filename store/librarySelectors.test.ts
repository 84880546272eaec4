import { createCategory } from '@/test/records';
import { startStore } from '@/test/startStore';

import { selectSortedCategories } from './librarySelectors';

jest.useFakeTimers();

it('sorts the numbers in category names by value', async () => {
  const categories = ['Week 10', 'Week 2'].map((name, index) =>
    createCategory({ id: `category-${index}`, name, cardIds: [] }),
  );
  const { store } = await startStore({ data: { categories } });

  const names = selectSortedCategories(store.getState()).map(({ name }) => name);

  expect(names).toEqual(['Week 2', 'Week 10']);
});
