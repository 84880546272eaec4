import { getSessionPath } from '@/lib/storage/filePaths';
import { matchStudents } from '@/lib/students/matchStudents';
import { createSession, createStudent } from '@/test/records';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { startStore } from '@/test/startStore';

import { mergeStudent } from './mergeStudent';
import { loadSessionSummaries } from './sessionThunks';
import { undoLastEdit } from './undoLastEdit';

jest.useFakeTimers();

const TARGET = createStudent({ id: 'leo', name: 'Leo' });
const SOURCE = createStudent({
  id: 'home',
  name: 'Leo G',
  aliasIds: ['tablet'],
  aliasNames: ['Leonardo'],
});
const SOURCE_SESSION = createSession({ studentId: SOURCE.id, studentName: SOURCE.name });

function startWithStudents(sessions = [SOURCE_SESSION]) {
  return startStore({ data: { students: [TARGET, SOURCE] }, sessions });
}

function mergeSource(store) {
  return store.dispatch(mergeStudent(SOURCE.id, TARGET.id, 'Merged'));
}

it("moves the source's sessions to the target", async () => {
  const { services, store } = await startWithStudents();

  await mergeSource(store);

  expect(await readStoredSessions(services)).toMatchObject([
    { studentId: 'leo', studentName: 'Leo' },
  ]);
});

it("leaves another student's sessions unchanged", async () => {
  const { services, store } = await startWithStudents([createSession()]);

  await mergeSource(store);

  expect(await readStoredSessions(services)).toEqual([createSession()]);
});

it.each([
  ['home', 'Leo G'],
  ['tablet', 'Leonardo'],
])(
  'matches a later session with id %s and name %s to the target',
  async (studentId, studentName) => {
    const { services, store } = await startWithStudents();

    await mergeSource(store);

    const { students } = await readStoredData(services);
    expect(matchStudents([createSession({ studentId, studentName })], students)).toMatchObject([
      { basis: 'aliasAndName', studentId: 'leo' },
    ]);
  },
);

it('makes the target active in place of the source', async () => {
  const { services, store } = await startStore({
    data: { students: [SOURCE, createStudent(), TARGET] },
  });

  await mergeSource(store);

  expect((await readStoredData(services)).settings.activeStudentId).toBe('leo');
});

it("names an unnamed target's sessions after the source", async () => {
  const { services, store } = await startStore({
    data: { students: [{ ...TARGET, name: '' }, SOURCE] },
    sessions: [createSession({ studentId: TARGET.id, studentName: '' })],
  });

  await mergeSource(store);

  expect(await readStoredSessions(services)).toMatchObject([{ studentName: 'Leo G' }]);
});

it('returns the sessions to the source on undo', async () => {
  const { services, store } = await startWithStudents();
  await mergeSource(store);

  await store.dispatch(undoLastEdit());

  expect(await readStoredSessions(services)).toEqual([SOURCE_SESSION]);
});

it('is not blocked by a damaged session file', async () => {
  const { services, store } = await startWithStudents();
  await store.dispatch(loadSessionSummaries());
  await services.fileStore.writeText(getSessionPath(SOURCE_SESSION.id), '{');

  await mergeSource(store);

  expect((await readStoredData(services)).students).toMatchObject([{ id: 'leo' }]);
});

it('keeps both students when a session cannot be read', async () => {
  const { services, store } = await startWithStudents();
  await store.dispatch(loadSessionSummaries());
  services.disk.failReads((path) => path === getSessionPath(SOURCE_SESSION.id));

  await expect(mergeSource(store)).rejects.toThrow('Cannot read session');

  expect((await readStoredData(services)).students).toEqual([TARGET, SOURCE]);
});
