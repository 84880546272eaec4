import { act, screen } from '@testing-library/react-native';

import { STORAGE_VERSION } from '@/lib/storage/storedValue';
import { captureWarnings } from '@/test/captureWarnings';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createCard, createCategory, createLibrary, createSession } from '@/test/records';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions, seedStorage } from '@/test/seedStorage';
import { enterText, pressButton } from '@/test/userActions';

const LESSON_TITLE = 'Fruit or vehicle?';
const BACKGROUND_TASK_DURATION_MS = 10_000;

async function createSeededServices() {
  const services = createFakeServices();
  await seedStorage(services, { data: createLibrary() });
  return services;
}

async function renderWithFailingReads() {
  const services = await createSeededServices();
  services.disk.failReads();
  return renderApp({ services });
}

describe('unreadable data', () => {
  beforeEach(() => void captureWarnings());

  it('replaces the splash screen with a focused explanation', async () => {
    const { services } = await renderWithFailingReads();

    expect(screen.getByRole('heading', { name: /couldn't be opened/ })).toBeOnTheScreen();
    expect(services.device.isSplashScreenVisible).toBe(false);
    expect(services.screenReader.transcript).toMatchObject([{ type: 'focus' }]);
  });

  it('opens the library when Retry succeeds', async () => {
    const { services } = await renderWithFailingReads();
    services.disk.clearFaults();

    await pressButton('Retry');

    expect(screen.getByText(LESSON_TITLE)).toBeOnTheScreen();
  });

  it('says what to try when Retry fails', async () => {
    await renderWithFailingReads();

    await pressButton('Retry');

    expect(screen.getByText(/It still won't open/)).toBeOnTheScreen();
  });

  it('keeps the stored library when a card is added in read-only mode', async () => {
    const services = await createSeededServices();
    services.disk.failReads((key) => key === 'cards');
    services.imagePicker.queueImages([createFakeInputFile('pear.jpg', createFakeJpeg('pear'))]);
    await renderApp({ services });
    await pressButton('Continue without saving');
    expect(screen.getByText('Saving is switched off')).toBeOnTheScreen();

    await pressButton('Cards');
    await pressButton('Add a new card');
    await enterText(/^Label/, 'Pear');
    await pressButton('Add image');
    await pressButton('Files');
    expect(await screen.findByText(/nothing can be saved for now/)).toBeOnTheScreen();
    services.disk.clearFaults();
    await restartApp(services);

    expect(await readStoredData(services)).toMatchObject(createLibrary());
  });
});

describe('start-up', () => {
  async function restartAfterWipe(settings?) {
    const { services } = await renderApp({ data: createLibrary(), settings });
    await advanceTime(BACKGROUND_TASK_DURATION_MS);
    services.keyValueStore.values.clear();
    return restartApp(services);
  }

  it('says that a wiped store was restored', async () => {
    await restartAfterWipe();

    expect(screen.getByText('Your work was restored')).toBeOnTheScreen();
  });

  it('does not repeat a notice that the author has dismissed', async () => {
    const { services } = await restartAfterWipe();

    await pressButton('Dismiss');
    await restartApp(services);

    expect(screen.queryByText('Your work was restored')).toBeNull();
  });

  it('shows the notice in Student mode too', async () => {
    await restartAfterWipe({ mode: 'student' });

    expect(screen.getByText('Your work was restored')).toBeOnTheScreen();
  });

  it('does not let a student dismiss a notice', async () => {
    await restartAfterWipe({ mode: 'student' });

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  it('asks before it deletes the only copy of a damaged collection', async () => {
    const services = await createSeededServices();
    services.keyValueStore.values.set('cards', '{damaged');
    await renderApp({ services });

    await pressButton('Dismiss');

    expect(screen.getByText('Delete the damaged work?')).toBeOnTheScreen();
    expect([...services.keyValueStore.values.values()]).toContain('{damaged');
  });

  it('reports damaged settings in Student mode', async () => {
    const services = await createSeededServices();
    services.keyValueStore.values.set('settings', '{');

    const { getPathname } = await renderApp({ services });

    expect(getPathname()).toBe('/student');
    expect(screen.getByText('Some of your saved work was damaged')).toBeOnTheScreen();
  });

  it('reports a session file that cannot be read', async () => {
    const services = createFakeServices();
    services.fileStore.files.set('sessions/damaged.json', '{');

    await renderApp({ services });

    expect(screen.getByText("1 session couldn't be read")).toBeOnTheScreen();
  });

  it('asks for an update when the data has a newer version', async () => {
    captureWarnings();
    const services = await createSeededServices();
    services.keyValueStore.values.set('cards', JSON.stringify({ version: STORAGE_VERSION + 1 }));

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: /Update Cubby Sort/ })).toBeOnTheScreen();
  });
});

describe('another window', () => {
  it('hides the library when it takes the lock', async () => {
    const { services } = await renderApp({ data: createLibrary() });

    act(() => services.writerLock.loseLock());

    expect(screen.getByRole('heading', { name: /open in another window/ })).toBeOnTheScreen();
    expect(screen.queryByText(LESSON_TITLE)).toBeNull();
  });

  it('can be taken over', async () => {
    const services = await createSeededServices();
    services.writerLock.isHeldElsewhere = true;
    await renderApp({ services });

    await pressButton('Use it here');

    expect(screen.getByText(LESSON_TITLE)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function causeRenderError() {
    const library = createLibrary();
    library.cards.push(createCard({ id: 'malformed', label: null }));
    await renderApp({ data: library });
    await pressButton('Cards');
  }

  it('shows a recovery screen', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('offers a way back to Home', async () => {
    await causeRenderError();

    await pressButton('Back to Home');

    expect(screen.getByText(LESSON_TITLE)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  const library = createLibrary();
  library.categories.push(createCategory({ id: 'unused', name: 'Unused' }));

  async function deleteRecord(url = '/card/banana', action = 'Delete card') {
    const app = await renderApp({ data: library, sessions: [createSession()], url });
    await pressButton(action);
    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Undo' });
    return app;
  }

  it.each([
    ['card', '/card/banana'],
    ['category', '/category/unused'],
    ['lesson', '/lesson/lesson'],
  ])('brings a deleted %s back', async (recordType, url) => {
    const { services } = await deleteRecord(url, `Delete ${recordType}`);

    await pressButton('Undo');

    expect(await readStoredData(services)).toMatchObject(library);
  });

  it('restores a deleted session', async () => {
    const { services } = await deleteRecord('/session/session', 'Delete session');

    await pressButton('Undo');

    expect(await readStoredSessions(services)).toEqual([createSession()]);
  });

  it('is announced once, also after an editor opens and closes', async () => {
    const { services } = await deleteRecord();

    await pressButton(/^Add a new/);
    await pressButton('Close');

    expect(services.screenReader.getAnnouncements()).toEqual([
      '“Banana” deleted. Undo is at the bottom of the screen.',
    ]);
  });

  it('announces its completion', async () => {
    const { services } = await deleteRecord();

    await pressButton('Undo');

    expect(services.screenReader.getAnnouncements()).toContain('Undone');
  });

  it('has no timeout', async () => {
    await deleteRecord();

    await advanceTime(600_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await deleteRecord();

    await pressButton('Dismiss');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('does not cover an editor', async () => {
    await deleteRecord();

    await pressButton(/^Add a new/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('reports a failed write and stays available', async () => {
    const { services } = await deleteRecord();
    services.disk.failWrites();

    await pressButton('Undo');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
