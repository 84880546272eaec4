import { act, screen } from '@testing-library/react-native';

import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createLessonsFile, createPackageFile, createResultsFile } from '@/test/packages';
import { createTestPinLock, enterPin, TEST_PIN } from '@/test/pin';
import { openLesson } from '@/test/playLesson';
import { createLibrary, createStudent } from '@/test/records';
import { advanceTime, renderApp } from '@/test/renderApp';
import { pickFiles, pickFromShare } from '@/test/shareActions';
import { pressButton } from '@/test/userActions';

const INVALID_MESSAGE = "This file isn't a lesson package.";
const LONG_WAIT_MS = 1000;

async function emitFiles(services, files) {
  act(() => services.incomingFiles.emitFiles(files));
  await advanceTime(0);
  await advanceTime(LONG_WAIT_MS);
}

it('opens one file picker for a double tap', async () => {
  const { services } = await renderApp({ url: '/share' });
  services.filePicker.pickFiles = jest.fn(() => new Promise(() => {}));

  await pressButton(/^Import a file/);
  await pressButton(/^Import a file/);

  expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(1);
});

it('skips one of several files', async () => {
  await pickFromShare([createLessonsFile(), createResultsFile({})]);

  await pressButton('Skip this file');

  expect(await screen.findByRole('heading', { name: 'Import results' })).toBeOnTheScreen();
});

describe('rejected files', () => {
  it('tells the user to update the app for a newer format', async () => {
    await pickFromShare([createPackageFile({ formatVersion: 2 })]);

    expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });

  it('names the limit for a file of 201 MB', async () => {
    await pickFromShare([createFakeInputFile('large', '{', { sizeBytes: 201_000_000 })]);

    expect(
      await screen.findByText('This file is too large. The limit is 200 MB.'),
    ).toBeOnTheScreen();
  });

  it('offers to choose another file', async () => {
    const services = await pickFromShare([createPackageFile('Dear parents')]);

    await pickFiles(services, [createLessonsFile()], 'Choose another file');

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('names the rejected file and previews the valid one', async () => {
    await pickFromShare([createFakeInputFile('letter.txt', 'Dear parents'), createResultsFile({})]);

    expect(await screen.findByRole('heading', { name: 'Import results' })).toBeOnTheScreen();
    expect(screen.getByText(/File: letter.txt/)).toBeOnTheScreen();
  });
});

describe('Student mode', () => {
  async function renderLockedHome() {
    const settings = { mode: 'student', pinLock: await createTestPinLock() };
    return (await renderApp({ url: '/student', settings })).services;
  }

  it('adds lessons after the PIN and stays in Student mode', async () => {
    const services = await renderLockedHome();

    await pressButton('Add lessons');
    await enterPin(TEST_PIN);
    await pickFiles(services, [createLessonsFile()], 'Choose a file');
    await pressButton('Import');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Play Fruit or vehicle?' })).toBeOnTheScreen();
  });

  it('says to whom the added lessons were assigned', async () => {
    const data = { students: [createStudent({ assignedLessonIds: [] })] };
    const { services } = await renderApp({ url: '/student', data, settings: { mode: 'student' } });

    await pickFiles(services, [createLessonsFile()], 'Add lessons');
    await pressButton('Import');

    expect(await screen.findByLabelText('Assigned to, Sam')).toBeOnTheScreen();
  });

  it('releases an opened file unread when the PIN prompt is closed', async () => {
    const services = await renderLockedHome();
    const file = createLessonsFile();
    await emitFiles(services, [file]);
    expect(await screen.findByRole('heading', { name: 'Enter the author PIN' })).toBeOnTheScreen();

    await pressButton('Close');

    expect(file).toMatchObject({ bytesRead: 0, isReleased: true });
  });
});

describe('a file opened from another app', () => {
  it('opens the preview after a cold start', async () => {
    const services = createFakeServices();
    services.incomingFiles.emitFiles([createLessonsFile()]);

    await renderApp({ services });

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('opens the preview over the Cards tab, which listens for images', async () => {
    const { services } = await renderApp({ url: '/cards' });

    await emitFiles(services, [createLessonsFile()]);

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('waits until an editor is closed', async () => {
    const { services } = await renderApp({ url: '/lesson/lesson', data: createLibrary() });
    const file = createLessonsFile();
    await emitFiles(services, [file]);
    expect(file.bytesRead).toBe(0);

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('waits until a lesson is left', async () => {
    const { services } = await renderApp({
      url: '/student',
      data: createLibrary(),
      settings: { mode: 'student' },
    });
    await openLesson();
    const file = createLessonsFile();
    await emitFiles(services, [file]);
    expect(file.bytesRead).toBe(0);

    await pressButton('Stop the lesson');
    await pressButton('Stop');

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('waits until the previous import is closed', async () => {
    const services = await pickFromShare([createLessonsFile()]);
    const file = createResultsFile({});
    await emitFiles(services, [file]);
    expect(file.bytesRead).toBe(0);

    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: 'Import results' })).toBeOnTheScreen();
  });

  it('says when the file cannot be opened', async () => {
    const { services } = await renderApp();

    act(() => services.incomingFiles.emitError(new Error('Permission denied')));

    expect(await screen.findByText("This file couldn't be opened.")).toBeOnTheScreen();
  });
});
