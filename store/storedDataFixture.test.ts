import { cardSchema, categorySchema, lessonSchema } from '@/lib/library/schemas';
import { sessionSchema } from '@/lib/results/schemas';
import { summarizeSession } from '@/lib/results/summarizeSession';
import { getAudioPath, getImagePath } from '@/lib/storage/filePaths';
import { studentSchema } from '@/lib/students/schemas';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { findMissingFields } from '@/test/findMissingFields';
import fixture from '@/test/fixtures/storage-v1.json';
import { restartStore, runBackgroundTasks } from '@/test/startStore';

import { loadSessionSummaries, readSessions } from './sessionThunks';
import { undoLastEdit } from './undoLastEdit';

jest.useFakeTimers();

const EXPECTED_DATA = fixture.jsonFiles['snapshots/1.json'].data;
const EXPECTED_SESSIONS = [
  { ...fixture.values.activeSession.data, status: 'abandoned' },
  fixture.jsonFiles['sessions/completed.json'].data,
  fixture.jsonFiles['sessions/imported.json'].data,
];

/** Bypasses the storage code, so that the test fails if that code changes the stored format. */
function createFixtureServices() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(fixture.values)) {
    services.keyValueStore.values.set(key, JSON.stringify(value));
  }
  for (const [path, value] of Object.entries(fixture.jsonFiles)) {
    services.fileStore.files.set(path, JSON.stringify(value));
  }
  for (const [path, base64] of Object.entries(fixture.base64Files)) {
    services.fileStore.files.set(path, Buffer.from(base64, 'base64'));
  }
  return services;
}

describe('stored data of version 1', () => {
  it('opens every collection without a recovery', async () => {
    const { data, storage } = (await restartStore(createFixtureServices())).getState();

    expect(data).toEqual(EXPECTED_DATA);
    expect(storage).toEqual({ status: 'ready', notices: [] });
  });

  it('opens every session and its summary', async () => {
    const store = await restartStore(createFixtureServices());

    const summaries = await store.dispatch(loadSessionSummaries());
    const { sessions } = await store.dispatch(readSessions(summaries.map(({ id }) => id)));

    expect(summaries).toEqual(EXPECTED_SESSIONS.map(summarizeSession));
    expect(sessions).toEqual(EXPECTED_SESSIONS);
  });

  it.each([
    ['imageHash', getImagePath],
    ['audioHash', getAudioPath],
  ])("finds the file of a card's %s", async (field, getPath) => {
    const services = createFixtureServices();
    const hash = (await restartStore(services)).getState().data.cards[0][field];
    await runBackgroundTasks();

    const bytes = services.fileStore.files.get(getPath(hash));

    expect(bytes).toEqual(Buffer.from(fixture.base64Files[getPath(hash)], 'base64'));
  });

  it('undoes its last import', async () => {
    const { diff, sessions } = fixture.jsonFiles['undo/lastImport.json'].data;
    const store = await restartStore(createFixtureServices());

    await store.dispatch(undoLastEdit());

    expect(store.getState().data.cards).toContainEqual(diff.cards.replacedRecords[0]);
    expect(store.getState().data).toMatchObject({ students: [], settings: { theme: 'system' } });
    expect((await store.dispatch(readSessions(['imported']))).sessions).toEqual(sessions);
  });

  it('restores its snapshot', async () => {
    const services = createFixtureServices();
    services.keyValueStore.values.clear();

    expect((await restartStore(services)).getState().data).toEqual(EXPECTED_DATA);
  });
});

describe.each([
  ['card', cardSchema, EXPECTED_DATA.cards[0]],
  ['category', categorySchema, EXPECTED_DATA.categories[0]],
  ['lesson', lessonSchema, EXPECTED_DATA.lessons[0]],
  ['student', studentSchema, EXPECTED_DATA.students[0]],
  ['session', sessionSchema, fixture.jsonFiles['sessions/completed.json'].data],
])('the complete %s of the fixture', (_name, schema, record) => {
  it('has every field of its schema', () => {
    expect(findMissingFields(schema.describe(), record)).toEqual([]);
  });

  it('passes its schema unchanged', () => {
    expect(schema.validateSync(record, { stripUnknown: true })).toEqual(record);
  });
});
