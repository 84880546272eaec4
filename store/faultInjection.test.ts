import range from 'lodash/range';

import { deleteCards, saveCard } from '@/lib/library/editLibrary';
import { summarizeSession } from '@/lib/results/summarizeSession';
import { captureWarnings } from '@/test/captureWarnings';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { findBrokenReferences } from '@/test/findBrokenReferences';
import {
  assignImageHashes,
  createLessonsJson,
  createPackageFile,
  createResultsJson,
  importFile,
  listContentFiles,
  storeCardImages,
} from '@/test/packages';
import { createCard, createLibrary, createSession, createStudent } from '@/test/records';
import { readStoredSessions } from '@/test/seedStorage';
import { restartStore, runBackgroundTasks, startStore } from '@/test/startStore';

import { updateLibrary } from './libraryThunks';
import { saveImage } from './mediaThunks';
import {
  deleteSessions,
  finishSession,
  loadSessionSummaries,
  saveActiveSession,
} from './sessionThunks';

jest.useFakeTimers();

const NOW = '2027-02-01T10:00:00.000Z';
const NEW_SESSIONS = [createSession({ id: 'new' }), createSession({ id: 'later', startedAt: NOW })];

// A load or clean-up that meets an injected fault logs it.
beforeEach(() => void captureWarnings());

async function startDevice() {
  const library = assignImageHashes(createLibrary({ excludedCardIds: ['banana'] }));
  const device = await startStore({
    data: { ...library, students: [createStudent({ assignedLessonIds: ['lesson'] })] },
    sessions: [createSession()],
  });
  storeCardImages(device.services, library);
  await runBackgroundTasks();
  jest.setSystemTime(new Date(NOW));
  return device;
}

/** Restarts the app on a working disk and reads everything that it then holds. */
async function readStateAfterRestart(services) {
  services.disk.clearFaults();
  const store = await restartStore(services);
  await runBackgroundTasks();
  const { data, storage } = store.getState();
  const sessions = await readStoredSessions(services);
  expect(storage.status).toBe('ready');
  expect(findBrokenReferences(data, services)).toEqual([]);
  expect(await store.dispatch(loadSessionSummaries())).toEqual(sessions.map(summarizeSession));
  return { data, sessions, files: listContentFiles(services) };
}

/** Runs `operation` once without a fault, then once for each of its writes with a fault at it. */
async function runWithEachFault(runOperation, injectFault, createDevice = startDevice) {
  const reference = await createDevice();
  reference.services.disk.resetCounters();
  await runOperation(reference);
  const { writeCount } = reference.services.disk.getCounters();
  expect(writeCount).toBeGreaterThan(1);

  const runs = [];
  for (const writeIndex of range(writeCount)) {
    const { services, store } = await createDevice();
    injectFault(services.disk, writeIndex);
    const [{ status }] = await Promise.allSettled([runOperation({ services, store })]);
    const visibleData = store.getState().data;
    runs.push({ status, visibleData, state: await readStateAfterRestart(services) });
  }
  return { runs, initialState: await readStateAfterRestart((await createDevice()).services) };
}

function failOneWrite(disk, writeIndex) {
  disk.failNthWrite(writeIndex + 1);
}

function stopBeforeWrite(disk, writeIndex) {
  disk.failWritesAfter(writeIndex);
}

const FAULTS = [
  ['each write fails in turn', failOneWrite],
  ['the app stops after each write', stopBeforeWrite],
];

async function addPearCard({ store }) {
  const imageHash = await store.dispatch(saveImage(createFakeJpeg('pear')));
  const card = createCard({ id: 'pear', imageHash });
  await store.dispatch(updateLibrary((library) => saveCard(library, card, ['fruit'])));
}

function deleteBananaCard({ store }) {
  const { updatedAt } = createCard();
  return store.dispatch(updateLibrary((library) => deleteCards(library, ['banana'], updatedAt)));
}

/** Adds a card with an image, and changes a stored category and the stored lesson. */
function createUpdatedLessonsJson() {
  const library = createLibrary({ title: 'Updated', updatedAt: NOW });
  const card = createCard({ id: 'pear', updatedAt: NOW });
  return createLessonsJson(saveCard(library, card, ['fruit']));
}

function createImport(json, mergeChoice?) {
  return ({ store }) => importFile(store, createPackageFile(json), mergeChoice);
}

const EDITS = [
  ['saving a card', addPearCard, 'pear'],
  ['deleting a card', deleteBananaCard, 'banana'],
];

const TRANSACTIONS = [
  ['an import that replaces', createImport(createUpdatedLessonsJson(), 'replace')],
  ['an import as copies', createImport(createUpdatedLessonsJson(), 'copy')],
  [
    'a results import',
    createImport(
      createResultsJson(
        NEW_SESSIONS.map((session) => ({ ...session, studentId: 'noor', studentName: 'Noor' })),
      ),
    ),
  ],
  [
    'restoring a backup',
    createImport({
      packageType: 'backup',
      ...createUpdatedLessonsJson(),
      students: [createStudent({ id: 'noor', name: 'Noor' })],
      settings: { soundOn: false, textScale: 2, reduceMotion: true, theme: 'dark' },
      sessions: [...NEW_SESSIONS, createSession({ note: 'Tired', updatedAt: NOW })],
    }),
  ],
  ['deleting a session', ({ store }) => store.dispatch(deleteSessions(['session']))],
];

describe('when each write fails in turn', () => {
  it.each([...EDITS, ...TRANSACTIONS])(
    '%s rejects and changes nothing',
    async (_name, runOperation) => {
      const { runs, initialState } = await runWithEachFault(runOperation, failOneWrite);

      const expectedRun = {
        status: 'rejected',
        visibleData: initialState.data,
        state: initialState,
      };
      for (const run of runs) expect(run).toEqual(expectedRun);
    },
  );
});

describe('when the app stops after each write', () => {
  it.each(TRANSACTIONS)('%s is rolled back at the next start', async (_name, runOperation) => {
    const { runs, initialState } = await runWithEachFault(runOperation, stopBeforeWrite);

    for (const { state } of runs) expect(state).toEqual(initialState);
  });

  it.each(EDITS)('%s affects nothing but that card', async (_name, runOperation, cardId) => {
    const omitCard = (library) => deleteCards(library, [cardId], createCard().updatedAt);

    const { runs, initialState } = await runWithEachFault(runOperation, stopBeforeWrite);

    for (const { state } of runs) expect(omitCard(state.data)).toEqual(omitCard(initialState.data));
  });
});

describe('finishing a session', () => {
  const finishedSession = createSession({ id: 'played', startedAt: NOW });

  async function startDeviceInLesson() {
    const device = await startDevice();
    await device.store.dispatch(saveActiveSession({ ...finishedSession, status: 'in_progress' }));
    return device;
  }

  it.each(FAULTS)('loses no attempt when %s', async (_name, injectFault) => {
    const runOperation = ({ store }) => store.dispatch(finishSession(finishedSession));

    const { runs, initialState } = await runWithEachFault(
      runOperation,
      injectFault,
      startDeviceInLesson,
    );

    const status = expect.stringMatching(/completed|abandoned/);
    for (const { state } of runs) {
      expect(state.sessions).toEqual([{ ...finishedSession, status }, createSession()]);
      expect(state.data).toEqual(initialState.data);
    }
  });
});

describe.each([
  ['a wiped store', (values) => values.clear()],
  ['an invalid value', (values) => values.set('cards', '{')],
])('recovering from %s', (_name, damageValues) => {
  it.each(FAULTS)('finishes at the next start when %s', async (_name, injectFault) => {
    const runOperation = ({ services }) => {
      damageValues(services.keyValueStore.values);
      return restartStore(services);
    };

    const { runs, initialState } = await runWithEachFault(runOperation, injectFault);

    for (const { state } of runs) expect(state).toEqual(initialState);
  });
});
