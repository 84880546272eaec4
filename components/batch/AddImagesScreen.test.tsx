import { act, screen } from '@testing-library/react-native';

import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createImageFile, pickImages } from '@/test/pickImages';
import { advanceTime, renderApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { enterText, pressButton } from '@/test/userActions';

async function openBatch(fileNames) {
  const { services } = await renderApp({ url: '/cards' });
  await pickImages(services, 'Add pictures', fileNames);
  return services;
}

async function dropFiles(files) {
  const { services } = await renderApp();
  act(() => services.incomingFiles.emitFiles(files));
  await advanceTime(0);
  return services;
}

async function readCardLabels(services) {
  return (await readStoredData(services)).cards.map((card) => card.label);
}

it('saves one card per image, labelled from its file name', async () => {
  const services = await openBatch(['red_apple.png', 'pear.jpg']);

  await pressButton('Save 2 cards');

  expect(await readCardLabels(services)).toEqual(['Red apple', 'Pear']);
});

it('includes the file name in the accessible name of a label field', async () => {
  await openBatch(['IMG_2040.jpg', 'IMG_2041.jpg']);

  expect(await screen.findByLabelText('Label for picture 2, IMG_2041.jpg')).toBeOnTheScreen();
});

it('opens when several images are picked for a new card', async () => {
  const { services, getPathname } = await renderApp({ url: '/card/new' });
  await pickImages(services, 'Add image', ['apple.png', 'pear.jpg']);

  await pressButton('Save 2 cards');

  expect(getPathname()).toBe('/');
});

it('saves nothing while a label is missing', async () => {
  const services = await openBatch(['pear.jpg', 'IMG_2041.jpg']);

  await pressButton('Save 2 cards');

  expect(screen.getByText('Enter a label.')).toBeOnTheScreen();
  expect(await readCardLabels(services)).toEqual([]);
});

it('names a failed file and keeps the others', async () => {
  await dropFiles([createFakeInputFile('notes.txt', 'text'), createImageFile('pear.jpg')]);

  expect(await screen.findByText("Couldn't add notes.txt")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 card' })).toBeEnabled();
});

it('omits a removed image', async () => {
  const services = await openBatch(['apple.png', 'pear.jpg']);

  await pressButton('Remove picture 1');
  await pressButton('Save 1 card');

  expect(await readCardLabels(services)).toEqual(['Pear']);
});

it('reuses the card that already has an image', async () => {
  const services = await openBatch(['pear.jpg']);
  await pressButton('Save 1 card');

  await pickImages(services, 'Add pictures', ['pear.jpg', 'plum.jpg']);
  await pressButton('Save 2 cards');

  expect(await readCardLabels(services)).toEqual(['Pear', 'Plum']);
});

it('keeps only the started images after Stop', async () => {
  const { services } = await renderApp({ url: '/cards' });
  const { convertToJpeg } = services.imageProcessor;
  services.imageProcessor.convertToJpeg = (file) =>
    new Promise((resolve) => setTimeout(() => resolve(convertToJpeg(file)), 1000));
  await pickImages(services, 'Add pictures', ['apple.png', 'pear.jpg', 'plum.jpg']);

  await pressButton('Stop');
  await advanceTime(1000);
  await pressButton('Save 2 cards');

  expect(await readCardLabels(services)).toEqual(['Apple', 'Pear']);
});

it('takes camera shots one after another', async () => {
  const { services } = await renderApp({ url: '/cards' });
  services.imagePicker.queueImages([createImageFile('IMG_1.jpg')]);
  services.imagePicker.queueImages([createImageFile('IMG_2.jpg')]);

  await pressButton('Add pictures');
  await pressButton('Camera');
  await pressButton('Take another photo');

  expect(screen.getByRole('button', { name: 'Save 2 cards' })).toBeEnabled();
});

it('puts the cards in the category that the author names', async () => {
  const services = await openBatch(['apple.png', 'pear.jpg']);

  await enterText('Put them in a category (optional)', 'Fruit');
  await pressButton('Save 2 cards');

  const { cards, categories } = await readStoredData(services);
  expect(categories).toMatchObject([{ name: 'Fruit', cardIds: cards.map((card) => card.id) }]);
});

it('creates one category per dropped directory', async () => {
  const services = await dropFiles([
    createImageFile('pear.jpg', { directoryName: 'fruit' }),
    createImageFile('cow.jpg', { directoryName: 'farm_animals' }),
  ]);

  await pressButton('Save 2 cards');

  expect((await readStoredData(services)).categories).toMatchObject([
    { name: 'Fruit' },
    { name: 'Farm animals' },
  ]);
});

it('goes from a fresh install to the first card of a lesson within 20 inputs', async () => {
  const { services } = await renderApp();
  const listCategoryInputs = (name, fileNames) => [
    () => pressButton('New category'),
    () => enterText('Name', name),
    () => pressButton('Add pictures'),
    () => services.imagePicker.queueImages(fileNames.map((fileName) => createImageFile(fileName))),
    () => pressButton('Photo library'),
    () => pressButton('Save 3 cards'),
    () => pressButton('Save'),
  ];
  const inputs = [
    () => pressButton('Add a new lesson'),
    ...listCategoryInputs('Fruit', ['apple.jpg', 'pear.jpg', 'plum.jpg']),
    ...listCategoryInputs('Toys', ['ball.jpg', 'kite.jpg', 'dice.jpg']),
    () => pressButton('Save'),
    () => pressButton('Student mode'),
    () => pressButton(/Fruit or Toys\?/),
  ];

  for (const performInput of inputs) await performInput();

  expect(await screen.findByLabelText('Card 1 of 6')).toBeOnTheScreen();
  expect(inputs.length).toBeLessThanOrEqual(20);
});
