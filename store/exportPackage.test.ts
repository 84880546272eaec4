import range from 'lodash/range';

import { estimatePackageSize } from '@/lib/packages/estimatePackageSize';
import {
  buildBackupExport,
  buildLessonsExport,
  buildLibraryExport,
  buildResultsExport,
} from '@/lib/packages/exportContent';
import { MAX_RECORD_COUNT } from '@/lib/packages/packageLimits';
import { summarizeSession } from '@/lib/results/summarizeSession';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { getImagePath, getSessionPath } from '@/lib/storage/filePaths';
import { assignImageHashes, exportToText, ignoreProgress, storeCardImages } from '@/test/packages';
import {
  createCard,
  createCategory,
  createLesson,
  createLibrary,
  createSession,
  createStudent,
} from '@/test/records';
import { startStore } from '@/test/startStore';

import { exportPackage } from './exportPackage';

jest.useFakeTimers();

const SESSIONS = [
  createSession({ id: 'first' }),
  createSession({ id: 'second', studentId: 'noor', studentName: 'Noor' }),
];
const SUMMARIES = SESSIONS.map(summarizeSession);

async function exportJson(device, content) {
  return JSON.parse(await exportToText(device, content));
}

function runExport(store, content, options) {
  return store.dispatch(
    exportPackage(content, {
      subject: 'Test',
      destination: 'directory',
      reportProgress: ignoreProgress,
      ...options,
    }),
  );
}

it('puts only what the chosen lessons use in a lesson package', async () => {
  const { cards, categories, lessons } = createLibrary();
  const library = assignImageHashes({
    cards: [...cards, createCard({ id: 'mum' })],
    categories: [...categories, createCategory({ id: 'family', cardIds: ['mum'] })],
    lessons: [...lessons, createLesson({ id: 'other', categoryIds: ['family', 'fruit'] })],
  });
  const device = await startStore({
    data: { ...library, students: [createStudent()] },
    sessions: SESSIONS,
  });
  storeCardImages(device.services, library);

  const { images, ...json } = await exportJson(
    device,
    buildLessonsExport(device.store.getState().data, ['lesson']),
  );

  const expectedCards = library.cards.slice(0, -1);
  expect(Object.keys(images)).toEqual(expectedCards.map(({ imageHash }) => imageHash));
  expect(json).toEqual({
    packageType: 'lessons',
    formatVersion: 1,
    exportedAt: new Date().toISOString(),
    cards: expectedCards.map((card) => ({ ...card, imagePath: `images/${card.imageHash}.jpg` })),
    categories,
    lessons,
    audioClips: {},
  });
});

it('leaves the top-level name empty for several students', async () => {
  const device = await startStore({ sessions: SESSIONS });

  const json = await exportJson(device, buildResultsExport(SUMMARIES, [], { hasNotes: false }));

  expect(json).toMatchObject({ studentName: '', sessions: SESSIONS });
});

it('exports the other sessions when one cannot be read, and counts it', async () => {
  const { store, services } = await startStore({ sessions: SESSIONS });
  services.fileStore.files.set(getSessionPath('first'), '{');

  const delivery = await runExport(store, buildResultsExport(SUMMARIES, [], { hasNotes: false }));

  expect(delivery.unreadableSessionCount).toBe(1);
  expect(JSON.parse(services.fileExporter.deliveredFiles[0].text).sessions).toEqual([SESSIONS[1]]);
});

it('leaves the PIN and the mode out of a backup', async () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    pinLock: { hash: 'a', salt: 'b', failureCount: 2 },
    pinResetAt: '2027-01-01T00:00:00Z',
  };
  const device = await startStore({ data: { settings } });

  const json = await exportJson(device, buildBackupExport(device.store.getState().data, []));

  expect(json.settings).toEqual({
    soundOn: true,
    textScale: 1,
    reduceMotion: false,
    theme: 'system',
  });
});

it('discards a package that grows beyond the size that import accepts', async () => {
  const library = assignImageHashes({
    ...createLibrary(),
    cards: range(41).map((index) => createCard({ id: `card-${index}` })),
  });
  const { store, services } = await startStore();
  const base64 = 'A'.repeat(5_000_000);
  services.fileStore.readBase64 = async () => base64;

  await expect(runExport(store, buildLibraryExport(library))).rejects.toMatchObject({
    reason: 'packageTooLarge',
  });

  expect(services.fileExporter).toMatchObject({ deliveredFiles: [], openFileCount: 0 });
});

it('refuses more sessions than import accepts', async () => {
  const { store } = await startStore();
  const content = {
    packageType: 'results',
    studentName: '',
    sessions: Array(MAX_RECORD_COUNT + 1).fill(SUMMARIES[0]),
  };

  await expect(runExport(store, content)).rejects.toMatchObject({ reason: 'tooManyRecords' });
});

it('estimates the size of a lesson package within 1%', async () => {
  const content = buildLibraryExport(createLibrary());
  const device = await startStore();
  const { files, getSizeBytes } = device.services.fileStore;
  for (const { imageHash } of content.cards)
    files.set(getImagePath(imageHash), new Uint8Array(30_000));

  const estimatedBytes = await estimatePackageSize(content, getSizeBytes);

  const actualBytes = (await exportToText(device, content)).length;
  expect(Math.abs(estimatedBytes / actualBytes - 1)).toBeLessThan(0.01);
});
