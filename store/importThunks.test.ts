import { buildBackupExport } from '@/lib/packages/exportContent';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { EMPTY_APP_DATA } from '@/lib/storage/appData';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import {
  assignImageHashes,
  createLessonsJson,
  createPackageFile,
  createResultsJson,
  importFile,
  listContentFiles,
} from '@/test/packages';
import { createCard, createSession, createStudent } from '@/test/records';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { startStore } from '@/test/startStore';

import { selectActiveStudent } from './selectors';

jest.useFakeTimers();

const EARLIER = '2027-01-05T09:00:00.000Z';
const LATER = '2027-01-06T09:00:00.000Z';

function createBackupFile(fields) {
  return createPackageFile({
    ...buildBackupExport(EMPTY_APP_DATA, []),
    formatVersion: 1,
    ...fields,
  });
}

describe('lessons', () => {
  it.each(['lesson.txt', 'lesson.bin', 'lesson', ''])(
    'imports a package named %j',
    async (name) => {
      const { store, services } = await startStore();

      await importFile(store, createFakeInputFile(name, JSON.stringify(createLessonsJson())));

      expect(await readStoredData(services)).toMatchObject(assignImageHashes());
    },
  );

  it('keeps one copy of each item after three imports', async () => {
    const { store, services } = await startStore();

    for (let count = 0; count < 3; count += 1)
      await importFile(store, createPackageFile(createLessonsJson()));

    expect(await readStoredData(services)).toMatchObject(assignImageHashes());
    expect(listContentFiles(services)).toHaveLength(6);
  });

  it('does not report an image as missing when the device has it', async () => {
    const { store } = await startStore();
    await importFile(store, createPackageFile(createLessonsJson()));

    const { missingMedia } = await importFile(
      store,
      createPackageFile({ ...createLessonsJson(), images: {} }),
    );

    expect(missingMedia.images).toEqual([]);
  });

  it('restores missing images from a package whose records are already stored', async () => {
    const { store, services } = await startStore({ data: assignImageHashes() });

    await importFile(store, createPackageFile(createLessonsJson()));

    expect(listContentFiles(services)).toHaveLength(6);
  });

  it('keeps a reference to a card that the package lacks and the device has', async () => {
    const { store } = await startStore({ data: assignImageHashes() });
    const json = createLessonsJson();

    await importFile(store, createPackageFile({ ...json, cards: json.cards.slice(1) }));

    expect(store.getState().data.categories[0].cardIds).toContain('apple');
  });

  it.each([
    ['student', ['lesson']],
    ['author', []],
  ])(
    'in %s mode leaves the active student with the assigned lessons %j',
    async (mode, expectedIds) => {
      const students = [createStudent({ assignedLessonIds: [] })];
      const { store } = await startStore({
        data: { students, settings: { ...DEFAULT_SETTINGS, mode } },
      });

      await importFile(store, createPackageFile(createLessonsJson()));

      expect(selectActiveStudent(store.getState()).assignedLessonIds).toEqual(expectedIds);
    },
  );

  it('keeps no image that no record uses', async () => {
    const { store, services } = await startStore();

    await importFile(store, createPackageFile({ ...createLessonsJson(), cards: [] }));

    expect(listContentFiles(services)).toEqual([]);
  });

  it('leaves no files after a rejection that follows the images', async () => {
    const { store, services } = await startStore();
    const file = createPackageFile({ images: createLessonsJson().images, formatVersion: 2 });

    await expect(importFile(store, file)).rejects.toMatchObject({ reason: 'newerVersion' });

    expect(listContentFiles(services)).toEqual([]);
    expect(file.isReleased).toBe(true);
  });

  it('changes nothing when the records cannot be written', async () => {
    const { store, services } = await startStore();
    services.disk.failWrites((name) => name === 'lessons');

    await expect(importFile(store, createPackageFile(createLessonsJson()))).rejects.toMatchObject({
      name: 'StorageError',
    });

    expect(await readStoredData(services)).toEqual(EMPTY_APP_DATA);
    expect(listContentFiles(services)).toEqual([]);
  });
});

describe('results', () => {
  it("keeps the author's version of a session that is sent again", async () => {
    const storedSession = createSession({ note: 'Good work' });
    const { store, services } = await startStore({ sessions: [storedSession] });

    await importFile(store, createPackageFile(createResultsJson([createSession()])));

    expect(await readStoredSessions(services)).toEqual([storedSession]);
  });

  it('adds a student for each name in a file without student ids', async () => {
    const { store } = await startStore();
    const sessions = ['Sam', 'Noor'].map((name) =>
      createSession({ id: name, studentId: undefined, studentName: name }),
    );

    await importFile(store, createPackageFile(createResultsJson(sessions)));

    expect(store.getState().data.students.map(({ name }) => name)).toEqual(['Sam', 'Noor']);
  });
});

describe('backup', () => {
  it.each([
    ['stored', LATER, EARLIER, 'Stored'],
    ['backed-up', EARLIER, LATER, 'Backed up'],
    ['stored', '2027-01-05T09:00:00Z', '2027-01-05T10:00:00+02:00', 'Stored'],
  ])(
    'keeps the %s version when they date from %s and %s',
    async (_name, storedAt, backedUpAt, expectedText) => {
      const createRecords = (text, updatedAt) => ({
        cards: [createCard({ label: text, updatedAt })],
        students: [createStudent({ name: text, updatedAt })],
        sessions: [createSession({ note: text, updatedAt })],
      });
      const { sessions, ...data } = createRecords('Stored', storedAt);
      const { store, services } = await startStore({ data, sessions });

      await importFile(store, createBackupFile(createRecords('Backed up', backedUpAt)));

      expect(await readStoredData(services)).toMatchObject({
        cards: [{ label: expectedText }],
        students: [{ name: expectedText }],
      });
      expect(await readStoredSessions(services)).toMatchObject([{ note: expectedText }]);
    },
  );

  it('deletes nothing that the backup lacks', async () => {
    const { store, services } = await startStore({
      data: assignImageHashes(),
      sessions: [createSession()],
    });

    await importFile(store, createBackupFile());

    expect(await readStoredData(services)).toMatchObject(assignImageHashes());
    expect(await readStoredSessions(services)).toEqual([createSession()]);
  });

  it('restores only the settings that were not changed on this device', async () => {
    const { store } = await startStore({
      data: { settings: { ...DEFAULT_SETTINGS, textScale: 2 } },
    });

    await importFile(store, createBackupFile({ settings: { textScale: 1.25, theme: 'dark' } }));

    expect(store.getState().data.settings).toMatchObject({ textScale: 2, theme: 'dark' });
  });

  it('does not change who is playing on a device that has a student', async () => {
    const { store } = await startStore({ data: { students: [createStudent()] } });
    const students = [createStudent({ id: 'noor', name: 'Noor' })];

    await importFile(store, createBackupFile({ students, settings: { activeStudentId: 'noor' } }));

    expect(selectActiveStudent(store.getState()).name).toBe('Sam');
  });

  it('ignores a mode and a PIN in the file', async () => {
    const { store } = await startStore();
    const settings = { mode: 'student', pinLock: { hash: 'a', salt: 'b', failureCount: 0 } };

    await importFile(store, createBackupFile({ settings }));

    expect(store.getState().data.settings).toEqual(DEFAULT_SETTINGS);
  });
});
