import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { COLLECTION_KEYS } from '@/lib/storage/appData';
import { STORAGE_VERSION } from '@/lib/storage/storedValue';
import { captureWarnings } from '@/test/captureWarnings';
import { createCard, createLibrary, createSession, createStudent } from '@/test/records';
import { readStoredData, seedStorage } from '@/test/seedStorage';
import { restartStore, runBackgroundTasks, startStore } from '@/test/startStore';

import { loadSessionSummaries } from './sessionThunks';
import { updateSettings } from './settingsThunks';
import { loadStoredData, openReadOnly, takeOverStorage } from './startupThunks';
import { updateData } from './updateData';

jest.useFakeTimers();

const DATA = {
  ...createLibrary(),
  students: [createStudent()],
  settings: {
    ...DEFAULT_SETTINGS,
    mode: 'student',
    pinLock: { hash: 'hash', salt: 'salt', failureCount: 0 },
  },
};
const SESSIONS = [
  createSession({ id: 'march', startedAt: '2027-03-01T09:00:00.000Z' }),
  createSession({ id: 'january' }),
];

function addCard(id = 'pear') {
  return updateData((data) => ({ ...data, cards: [...data.cards, createCard({ id })] }));
}

async function startWithSnapshot() {
  const app = await startStore({ data: DATA, sessions: SESSIONS });
  await runBackgroundTasks();
  return app;
}

describe('a fresh install', () => {
  it('writes nothing', async () => {
    const { services } = await startStore();

    await runBackgroundTasks();

    expect(services.disk.getCounters().writeCount).toBe(0);
  });

  it('reports no recovery at the start after its first change', async () => {
    const { services, store } = await startStore();
    await store.dispatch(addCard());
    await runBackgroundTasks();

    expect((await restartStore(services)).getState().storage.notices).toEqual([]);
  });
});

describe('snapshots', () => {
  it('writes none while an edit is being saved', async () => {
    const { services, store } = await startStore();

    await store.dispatch(addCard());

    expect(await services.fileStore.listFiles('snapshots')).toEqual([]);
  });

  it('keeps the last two', async () => {
    const { services, store } = await startStore();

    for (const id of ['a', 'b', 'c']) {
      await store.dispatch(addCard(id));
      await runBackgroundTasks();
    }

    const expectedPaths = ['snapshots/2.json', 'snapshots/3.json'];
    expect(await services.fileStore.listFiles('snapshots')).toEqual(expectedPaths);
  });

  it('restores all data after the store is wiped', async () => {
    const { services } = await startWithSnapshot();
    services.keyValueStore.values.clear();

    const store = await restartStore(services);

    expect(store.getState().data).toEqual(DATA);
    expect(await readStoredData(services)).toEqual(DATA);
    expect(await store.dispatch(loadSessionSummaries())).toMatchObject([
      { id: 'march' },
      { id: 'january' },
    ]);
  });

  it('still reports a restore after another restart', async () => {
    const { services } = await startWithSnapshot();
    services.keyValueStore.values.clear();
    await restartStore(services);

    const store = await restartStore(services);

    expect(store.getState().storage.notices).toEqual([{ type: 'snapshotRestored' }]);
  });

  it.each([
    ['at once', async () => {}],
    ['after the next snapshot', runBackgroundTasks],
  ])('survives a wipe while the app runs and a restart %s', async (_name, waitForRestart) => {
    const { services, store } = await startWithSnapshot();
    services.keyValueStore.values.clear();
    await store.dispatch(addCard());
    await waitForRestart();

    const restartedStore = await restartStore(services);

    expect(restartedStore.getState().data).toEqual(store.getState().data);
    expect(await restartedStore.dispatch(loadSessionSummaries())).toHaveLength(2);
  });

  it.each(['{"version":1,"data":[{"id"', '', 'null', '[]', '{"version":1,"data":[null]}'])(
    'restores the invalid value %j and keeps a copy of it',
    async (text) => {
      const { services } = await startWithSnapshot();
      services.keyValueStore.values.set('cards', text);

      const store = await restartStore(services);

      expect(store.getState().data).toEqual(DATA);
      expect(services.keyValueStore.values.get('recovery:cards:0')).toBe(text);
    },
  );

  it('keeps a valid collection that is newer than the snapshot', async () => {
    const { services, store } = await startWithSnapshot();
    await store.dispatch(addCard());
    services.keyValueStore.values.set('lessons', '{');

    expect((await restartStore(services)).getState().data).toEqual(store.getState().data);
  });

  it('restores a PIN that was set just before the settings became invalid', async () => {
    const { services, store } = await startStore({ data: createLibrary() });
    await runBackgroundTasks();
    const { pinLock } = DATA.settings;
    await store.dispatch(
      updateData((data) => ({ ...data, settings: { ...data.settings, pinLock } })),
    );
    await jest.advanceTimersByTimeAsync(0);
    services.keyValueStore.values.set('settings', '{');

    expect((await restartStore(services)).getState().data.settings.pinLock).toEqual(pinLock);
  });

  it('does not open Author mode when it replaces invalid settings', async () => {
    const { services } = await startStore({ data: createLibrary() });
    await runBackgroundTasks();
    services.keyValueStore.values.set('settings', '{');

    expect((await restartStore(services)).getState().data.settings.mode).toBe('student');
  });

  it('uses the older snapshot when the newer one is damaged', async () => {
    const { services } = await startWithSnapshot();
    services.fileStore.files.set('snapshots/2.json', '{');
    services.keyValueStore.values.clear();

    expect((await restartStore(services)).getState().data).toEqual(DATA);
  });

  it('reports a damaged session file and lists the others', async () => {
    const { services } = await startWithSnapshot();
    services.fileStore.files.set('sessions/march.json', '{');
    services.keyValueStore.values.clear();

    const store = await restartStore(services);

    const expectedNotice = { type: 'unreadableSessions', count: 1 };
    expect(store.getState().storage.notices).toContainEqual(expectedNotice);
    expect(await store.dispatch(loadSessionSummaries())).toMatchObject([{ id: 'january' }]);
  });

  it('lists a session again once its file can be read', async () => {
    const { services } = await startWithSnapshot();
    services.keyValueStore.values.clear();
    services.disk.failReads((path) => path === 'sessions/march.json');
    await restartStore(services);
    services.disk.clearFaults();

    const store = await restartStore(services);

    expect(await store.dispatch(loadSessionSummaries())).toHaveLength(2);
  });
});

describe('invalid JSON without a snapshot', () => {
  it('starts that collection empty and reports it', async () => {
    const { services } = await startStore({ data: DATA });
    services.keyValueStore.values.set('lessons', '{');

    const { data, storage } = (await restartStore(services)).getState();

    expect(data).toEqual({ ...DATA, lessons: [] });
    expect(storage.notices).toEqual([{ type: 'collectionsReset' }]);
  });

  it('does not open Author mode when the settings are invalid', async () => {
    const { services } = await startStore({ data: DATA });
    services.keyValueStore.values.set('settings', '{');

    expect((await restartStore(services)).getState().data.settings.mode).toBe('student');
  });

  it('does not overwrite an earlier recovery key', async () => {
    const { services } = await startStore();
    for (const text of ['first', 'second']) {
      services.keyValueStore.values.set('cards', text);
      await restartStore(services);
    }

    expect(Object.fromEntries(services.keyValueStore.values)).toMatchObject({
      'recovery:cards:0': 'first',
      'recovery:cards:1': 'second',
    });
  });
});

describe('a read error', () => {
  beforeEach(() => void captureWarnings());

  async function startReadOnly(isReadFailing) {
    const { services } = await startWithSnapshot();
    services.disk.failReads(isReadFailing);
    services.disk.resetCounters();
    const store = await restartStore(services);
    await store.dispatch(openReadOnly());
    return { services, store };
  }

  it('does not overwrite a key that is absent at the retry, as on iOS', async () => {
    const { services, store } = await startReadOnly((key) => key === 'cards');
    services.disk.clearFaults();
    services.keyValueStore.values.delete('cards');

    await store.dispatch(loadStoredData());

    expect(services.disk.getCounters().writeCount).toBe(0);
  });

  it('lets an adult reach Author mode in read-only mode', async () => {
    const { store } = await startReadOnly((key) => key === 'cards');

    await store.dispatch(updateSettings({ mode: 'author' }));

    expect(store.getState().data.settings.mode).toBe('author');
  });

  it('lists unindexed sessions in read-only mode without a write', async () => {
    const { services, store } = await startReadOnly((key) => key === 'cards');
    services.keyValueStore.values.delete('sessions:2027-03');

    expect(await store.dispatch(loadSessionSummaries())).toHaveLength(2);
    expect(services.disk.getCounters().writeCount).toBe(0);
  });

  it.each(COLLECTION_KEYS)('on "%s" blocks every write', async (failingKey) => {
    const { services, store } = await startReadOnly((key) => key === failingKey);

    await expect(store.dispatch(addCard())).rejects.toMatchObject({ reason: 'readFailed' });
    await runBackgroundTasks();

    expect(services.disk.getCounters().writeCount).toBe(0);
  });

  it('stops blocking writes when a retry succeeds', async () => {
    const { services } = await startWithSnapshot();
    services.disk.failReads();
    const store = await restartStore(services);
    services.disk.clearFaults();

    await store.dispatch(loadStoredData());
    await store.dispatch(addCard());

    expect((await readStoredData(services)).cards).toHaveLength(DATA.cards.length + 1);
  });

  it('shows the snapshot of the unreadable collection in read-only mode', async () => {
    const { store } = await startReadOnly((key) => key === 'cards');

    expect(store.getState().data).toEqual(DATA);
  });

  it('does not open Author mode when no copy of the settings can be read', async () => {
    const { store } = await startReadOnly(() => true);

    await expect(store.dispatch(updateSettings({ mode: 'author' }))).rejects.toThrow();

    expect(store.getState().data.settings.mode).toBe('student');
  });
});

describe('data of a newer version', () => {
  beforeEach(() => void captureWarnings());

  it('is left untouched, even beside an invalid value', async () => {
    const { services } = await startWithSnapshot();
    services.keyValueStore.values.set('cards', '{');
    services.keyValueStore.values.set('lessons', JSON.stringify({ version: STORAGE_VERSION + 1 }));
    services.disk.resetCounters();

    const store = await restartStore(services);
    await runBackgroundTasks();

    await expect(store.dispatch(addCard())).rejects.toMatchObject({ reason: 'newerVersion' });
    expect(services.disk.getCounters().writeCount).toBe(0);
  });
});

describe('another window', () => {
  it('blocks writes once it takes the lock', async () => {
    const { services, store } = await startWithSnapshot();

    services.writerLock.loseLock();

    await expect(store.dispatch(addCard())).rejects.toMatchObject({ reason: 'lockLost' });
  });

  it('stops an update between two writes', async () => {
    const { services, store } = await startStore();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');
    setItem.mockImplementationOnce(async () => services.writerLock.loseLock());

    const update = store.dispatch(updateData((data) => ({ ...data, ...createLibrary() })));

    await expect(update).rejects.toMatchObject({ reason: 'lockLost' });
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('keeps its changes when this window takes over', async () => {
    const { services, store } = await startStore();
    services.writerLock.loseLock();
    await seedStorage(services, { data: { cards: [createCard({ id: 'other' })] } });

    await store.dispatch(takeOverStorage());
    await store.dispatch(addCard('own'));

    expect((await readStoredData(services)).cards).toMatchObject([{ id: 'other' }, { id: 'own' }]);
  });
});
