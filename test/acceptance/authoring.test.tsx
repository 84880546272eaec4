import { screen, within } from '@testing-library/react-native';

import { createImageFile, pickImages } from '@/test/pickImages';
import { createCard, createCategory, createLibrary } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { enterText, pressButton, pressControl } from '@/test/userActions';

function createBananaLibrary(cardIds) {
  return {
    cards: [createCard()],
    categories: [
      createCategory({ cardIds }),
      createCategory({ id: 'yellow', name: 'Yellow things', cardIds }),
    ],
  };
}

async function chooseItems(buttonName, names) {
  await pressButton(buttonName);
  for (const name of names) await pressControl('checkbox', name);
  await pressButton('Done');
}

it('check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create your first card' })).toBeOnTheScreen();
});

it('check 2: a card saves with an imported image', async () => {
  const { services } = await renderApp({ url: '/cards' });

  await pressButton('Add a new card');
  await pickImages(services, 'Add image', ['IMG_2041.jpg']);
  await enterText('Label', 'Banana');
  await pressButton('Save');

  const tile = within(screen.getByRole('button', { name: 'Banana' }));
  expect(tile.getByTestId('stored-image', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('check 3: one card can be in two categories', async () => {
  await renderApp({ url: '/categories', data: createBananaLibrary([]) });

  for (const categoryName of [/^Fruit/, /^Yellow things/]) {
    await pressButton(categoryName);
    await chooseItems('Choose cards', ['Banana']);
    await pressButton('Save');
  }
  await pressButton('Cards');
  await pressButton('Banana');

  expect(screen.getByRole('button', { name: 'Fruit' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yellow things' })).toBeOnTheScreen();
});

it('check 4: a lesson with one category is rejected', async () => {
  const { services } = await renderApp({
    url: '/lesson/new',
    data: { categories: [createCategory()] },
  });

  await enterText('Title', 'Only fruit');
  await chooseItems('Choose categories', [/^Fruit/]);
  await pressButton('Save');

  expect(screen.getByText('A lesson needs 2–4 categories')).toBeOnTheScreen();
  expect((await readStoredData(services)).lessons).toEqual([]);
});

it('check 5: a card in two of its categories keeps a lesson a draft', async () => {
  await renderApp({ url: '/lesson/new', data: createBananaLibrary(['banana']) });

  await chooseItems('Choose categories', [/^Fruit/, /^Yellow things/]);
  expect(screen.getByText('Banana is in two categories')).toBeOnTheScreen();
  await pressButton('Save');

  expect(screen.getByText('Draft: Banana is in two categories')).toBeOnTheScreen();
});

it('check 11: deleting a card turns a lesson into a hidden draft', async () => {
  const library = createLibrary();
  library.categories[0].cardIds = ['banana'];
  await renderApp({ url: '/card/banana', data: library });

  await pressButton('Delete card');
  await pressButton('Delete');
  expect(screen.getByText('Draft: Fruit has no cards')).toBeOnTheScreen();
  await pressButton('Student mode');

  expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
});

describe('check 12: denied photo access', () => {
  async function openImageSources() {
    const { services } = await renderApp({ url: '/card/new' });
    services.imagePicker.setPermission('photoLibrary', 'denied');
    await pressButton('Add image');
    return services;
  }

  it('shows the message with a link to the system settings', async () => {
    const services = await openImageSources();

    await pressButton('Open Settings');

    expect(screen.getByText('Allow photo access in Settings to add pictures')).toBeOnTheScreen();
    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  it('still imports from files', async () => {
    const services = await openImageSources();
    services.imagePicker.queueImages([createImageFile('pear.jpg')]);

    await pressButton('Files');
    await pressButton('Save');

    expect((await readStoredData(services)).cards).toMatchObject([{ label: 'Pear' }]);
  });
});
