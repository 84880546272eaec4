import { fireEvent, screen, within } from '@testing-library/react-native';

import { createLessonsFile } from '@/test/packages';
import { createCard, createLibrary } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { pickFromShare } from '@/test/shareActions';
import { enterText, pressButton, pressControl } from '@/test/userActions';

async function openCards() {
  const library = createLibrary();
  library.cards.push(createCard({ id: 'pina', label: 'Piña' }));
  return (await renderApp({ url: '/cards', data: library })).services;
}

function listVisibleLabels() {
  return screen
    .queryAllByText(/^(Apple|Banana|Grapes|Boat|Bus|Train|Piña)$/)
    .map((text) => text.props.children);
}

it('searches without regard to case and accents', async () => {
  await openCards();

  await enterText('Search 7 cards', 'PINA');

  expect(listVisibleLabels()).toEqual(['Piña']);
});

it('offers all cards again when nothing matches', async () => {
  await openCards();
  await enterText('Search 7 cards', 'zebra');

  await pressButton('Show all cards');

  expect(listVisibleLabels()).toHaveLength(7);
});

it.each([
  ['Vehicles', ['Boat', 'Bus', 'Train']],
  ['No category', ['Piña']],
])('filters by "%s"', async (filterName, expectedLabels) => {
  await openCards();

  await pressControl('radio', filterName);

  expect(listVisibleLabels().sort()).toEqual(expectedLabels);
});

it('shows a placeholder and the label when an image fails to load', async () => {
  await openCards();
  const tile = within(screen.getByRole('button', { name: 'Apple' }));

  fireEvent(tile.getByTestId('stored-image', { includeHiddenElements: true }), 'error', {
    nativeEvent: { error: 'missing' },
  });

  expect(tile.getByTestId('image-placeholder', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(tile.getByText('Apple')).toBeOnTheScreen();
});

it('adds the selected cards to a category', async () => {
  const services = await openCards();

  await pressButton('Select');
  await pressControl('checkbox', 'Piña');
  await pressButton('Add to category');
  await pressButton('Fruit, 3 cards');

  expect((await readStoredData(services)).categories[0].cardIds).toEqual([
    'apple',
    'banana',
    'grapes',
    'pina',
  ]);
});

it('starts a new category with the selected cards', async () => {
  const services = await openCards();

  await pressButton('Select');
  await pressControl('checkbox', 'Piña');
  await pressButton('Add to category');
  await pressButton('New category');
  await enterText('Name', 'Tropical');
  await pressButton('Save');

  expect((await readStoredData(services)).categories[2]).toMatchObject({
    name: 'Tropical',
    cardIds: ['pina'],
  });
});

it('deletes all cards that match the filter', async () => {
  const services = await openCards();

  await pressControl('radio', 'Fruit');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete…');
  await pressButton('Delete');

  expect((await readStoredData(services)).cards.map((card) => card.id)).toEqual([
    'boat',
    'bus',
    'train',
    'pina',
  ]);
});

describe('after Undo removes a selected card', () => {
  async function selectImportedCardAndUndo(data) {
    await pickFromShare([createLessonsFile()], { data });
    for (const name of ['Import', 'Done', 'Back', 'Cards', 'Select']) await pressButton(name);
    await pressControl('checkbox', 'Apple');
    await pressButton('Undo');
  }

  it('no longer counts that card', async () => {
    await selectImportedCardAndUndo({ cards: [createCard({ id: 'pear', label: 'Pear' })] });

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('ends the selection when no card is left', async () => {
    await selectImportedCardAndUndo({});

    expect(screen.queryByText(/selected/)).toBeNull();
  });
});
