import { captureWarnings } from '@/test/captureWarnings';
import { findBrokenReferences } from '@/test/findBrokenReferences';
import {
  assignImageHashes,
  createLessonsFile,
  createPackageFile,
  createResultsFile,
  importFile,
  storeCardImages,
} from '@/test/packages';
import { createCard, createLibrary, createSession } from '@/test/records';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { restartStore, runBackgroundTasks, startStore } from '@/test/startStore';

import { deleteSessions, finishSession } from './sessionThunks';
import { updateSettings } from './settingsThunks';
import { addStudent } from './studentThunks';
import { undoLastEdit } from './undoLastEdit';

jest.useFakeTimers();

const OWN_LIBRARY = assignImageHashes(createLibrary({ title: 'Mine' }));
const EMPTY_PACKAGE = { formatVersion: 1, cards: [], categories: [], lessons: [] };

/** By default the import replaces the stored lesson and adds a card. */
async function startWithImport(
  file = createLessonsFile({ ...createLibrary(), cards: [createCard({ id: 'pear' })] }),
) {
  const { services, store } = await startStore({ data: OWN_LIBRARY, sessions: [createSession()] });
  storeCardImages(services, OWN_LIBRARY);
  await importFile(store, file);
  return { services, store };
}

async function restartAndUndo(services) {
  const store = await restartStore(services);
  await runBackgroundTasks();
  await store.dispatch(undoLastEdit());
  return readStoredData(services);
}

describe('undoing an import after a restart', () => {
  it('reverts the records that it replaced and added', async () => {
    const { services } = await startWithImport();

    expect(await restartAndUndo(services)).toMatchObject(OWN_LIBRARY);
  });

  it('removes the sessions that it added', async () => {
    const { services } = await startWithImport(createResultsFile({ id: 'imported' }));

    await restartAndUndo(services);

    expect(await readStoredSessions(services)).toEqual([createSession()]);
  });

  it('reverts the settings that a backup restored', async () => {
    const backup = {
      packageType: 'backup',
      students: [],
      sessions: [],
      settings: { theme: 'dark' },
    };
    const { services } = await startWithImport(createPackageFile({ ...backup, ...EMPTY_PACKAGE }));
    expect((await readStoredData(services)).settings.theme).toBe('dark');

    expect((await restartAndUndo(services)).settings.theme).toBe('system');
  });

  it('restores the image of a replaced card that no snapshot refers to', async () => {
    const [firstCard, secondCard] = OWN_LIBRARY.cards;
    const cards = [{ ...firstCard, imageHash: secondCard.imageHash }];
    const { services } = await startWithImport(createPackageFile({ ...EMPTY_PACKAGE, cards }));
    expect(services.fileStore.files.delete('snapshots/1.json')).toBe(true);

    const data = await restartAndUndo(services);

    expect(data.cards[0]).toEqual(firstCard);
    expect(findBrokenReferences(data, services)).toEqual([]);
  });

  it.each([
    ['a played lesson', finishSession(createSession({ id: 'played' }))],
    ['a change of settings', updateSettings({ mode: 'student' })],
  ])('works after %s', async (_name, thunk) => {
    const { services, store } = await startWithImport();
    await store.dispatch(thunk);

    expect(await restartAndUndo(services)).toMatchObject(OWN_LIBRARY);
  });

  it('works after an edit that failed', async () => {
    const { services, store } = await startWithImport();
    services.disk.failWrites((name) => name === 'students');
    await expect(store.dispatch(addStudent('Noor'))).rejects.toThrow();
    services.disk.clearFaults();

    expect(await restartAndUndo(services)).toMatchObject(OWN_LIBRARY);
  });

  it.each([
    ['an edit of a record', addStudent('Noor')],
    ['an edit of the results', deleteSessions(['session'])],
    ['an Undo', undoLastEdit()],
  ])('is not offered after %s', async (_name, thunk) => {
    const { services, store } = await startWithImport();
    await store.dispatch(thunk);

    expect((await restartStore(services)).getState().undo).toBeNull();
  });

  it('is not offered after a recovery', async () => {
    const { services } = await startWithImport();
    services.keyValueStore.values.set('cards', '{');
    await restartStore(services);

    expect((await restartStore(services)).getState().undo).toBeNull();
  });

  it('is not offered after a launch that could not read its file', async () => {
    captureWarnings();
    const { services } = await startWithImport();
    services.disk.failReads((name) => name === 'undo/lastImport.json');
    await restartStore(services);
    services.disk.clearFaults();

    expect((await restartStore(services)).getState().undo).toBeNull();
  });
});
