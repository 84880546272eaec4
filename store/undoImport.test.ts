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

import { deleteSessions, finishSession, loadSessionSummaries } from './sessionThunks';
import { updateSettings } from './settingsThunks';
import { addStudent, ensureActiveStudent } from './studentThunks';
import { undoLastEdit } from './undoLastEdit';
import { updateData } from './updateData';

jest.useFakeTimers();

const UNDO_PATH = 'undo/lastImport.json';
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

  it('reverts the restored settings that have not changed since', async () => {
    const settings = { theme: 'dark', textScale: 2 };
    const backup = {
      packageType: 'backup',
      ...EMPTY_PACKAGE,
      students: [],
      sessions: [],
      settings,
    };
    const { services, store } = await startWithImport(createPackageFile(backup));
    await store.dispatch(updateSettings({ textScale: 1.5 }));

    const data = await restartAndUndo(services);

    expect(data.settings).toMatchObject({ theme: 'system', textScale: 1.5 });
  });

  it('restores the image of a replaced card that no snapshot refers to', async () => {
    const [firstCard, secondCard] = OWN_LIBRARY.cards;
    const cards = [{ ...firstCard, imageHash: secondCard.imageHash }];
    const { services } = await startWithImport(createPackageFile({ ...EMPTY_PACKAGE, cards }));
    services.fileStore.files.delete('snapshots/1.json');

    const data = await restartAndUndo(services);

    expect(data.cards[0]).toEqual(firstCard);
    expect(findBrokenReferences(data, services)).toEqual([]);
  });

  it.each([
    ['a played lesson', finishSession(createSession({ id: 'played' }))],
    ['the first lesson has created a student', ensureActiveStudent()],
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

  it('works after a launch that could not read its file', async () => {
    captureWarnings();
    const { services } = await startWithImport();
    services.disk.failReads((name) => name === UNDO_PATH);
    await restartStore(services);
    services.disk.clearFaults();

    expect(await restartAndUndo(services)).toMatchObject(OWN_LIBRARY);
  });

  it('is not offered beside the records of an edit that was interrupted', async () => {
    captureWarnings();
    const { services, store } = await startWithImport();
    const editRecords = (data) => ({ ...data, cards: [...data.cards], lessons: [...data.lessons] });
    services.disk.failWritesAfter(2);
    await Promise.allSettled([store.dispatch(updateData(editRecords))]);
    services.disk.clearFaults();

    expect((await restartStore(services)).getState().undo).toBeNull();
  });
});

it('keeps the student that the first lesson created when an import is undone', async () => {
  const { store } = await startWithImport();
  const student = await store.dispatch(ensureActiveStudent());

  await store.dispatch(undoLastEdit());

  expect(store.getState().data).toMatchObject({ ...OWN_LIBRARY, students: [student] });
});

it('deletes a damaged undo file at the next edit', async () => {
  const { services } = await startWithImport();
  services.fileStore.files.set(UNDO_PATH, '{');
  const store = await restartStore(services);

  await store.dispatch(addStudent('Noor'));

  expect(services.fileStore.files.has(UNDO_PATH)).toBe(false);
});

it('loads the results after an import and an edit that a full disk refused', async () => {
  captureWarnings();
  const { services, store } = await startWithImport();
  const diskFullError = new Error('No space left on device');
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(diskFullError);
  jest.spyOn(services.fileStore, 'writeText').mockRejectedValue(diskFullError);
  await Promise.allSettled([store.dispatch(addStudent('Noor'))]);

  expect(await store.dispatch(loadSessionSummaries())).toHaveLength(1);
});
