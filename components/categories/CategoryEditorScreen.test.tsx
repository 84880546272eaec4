import { screen } from '@testing-library/react-native';

import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { createLibrary } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { enterText, pressButton } from '@/test/userActions';

it('gives a new category the least used color', async () => {
  const library = createLibrary();
  library.categories[0].color = CATEGORY_COLORS.orange;
  const { services } = await renderApp({ url: '/category/new', data: library });

  await enterText('Name', 'Toys');
  await pressButton('Save');

  expect((await readStoredData(services)).categories[2].color).toBe(CATEGORY_COLORS.blue);
});

it('reorders cards without dragging', async () => {
  const { services } = await renderApp({ url: '/category/fruit', data: createLibrary() });

  await pressButton('Grapes');
  await pressButton('Move earlier');
  await pressButton('Save');

  expect((await readStoredData(services)).categories[0].cardIds).toEqual([
    'apple',
    'grapes',
    'banana',
  ]);
});

it('removes a stored image', async () => {
  const library = createLibrary();
  library.categories[0].imageHash = 'f'.repeat(64);
  const { services } = await renderApp({ url: '/category/fruit', data: library });

  await pressButton('Category picture');
  await pressButton('Remove picture');
  await pressButton('Save');

  expect((await readStoredData(services)).categories[0]).not.toHaveProperty('imageHash');
});

it('names the lessons that block a deletion', async () => {
  await renderApp({ url: '/category/fruit', data: createLibrary() });

  await pressButton('Delete category');

  expect(screen.getByText(/take it out of the lesson “Fruit or vehicle\?”/)).toBeOnTheScreen();
});

it('deletes an unused category and keeps its cards', async () => {
  const library = { ...createLibrary(), lessons: [] };
  const { services } = await renderApp({ url: '/category/fruit', data: library });

  await pressButton('Delete category');
  await pressButton('Delete');

  expect(await readStoredData(services)).toMatchObject({
    cards: library.cards,
    categories: [{ id: 'vehicles' }],
  });
});

it('duplicates a category with a new origin', async () => {
  const library = createLibrary();
  library.categories[0].originId = 'original';
  const { services } = await renderApp({ url: '/categories', data: library });

  await pressButton('More options for Fruit');
  await pressButton('Duplicate');
  await pressButton('Save');

  const copy = (await readStoredData(services)).categories[2];
  expect(copy).toMatchObject({ name: 'Fruit (copy)', cardIds: ['apple', 'banana', 'grapes'] });
  expect(copy).not.toHaveProperty('originId');
});

it('warns about a name that another category has', async () => {
  await renderApp({ url: '/category/new', data: createLibrary() });

  await enterText('Name', 'fruit ');

  expect(screen.getByText(/^Another category has this name/)).toBeOnTheScreen();
});
