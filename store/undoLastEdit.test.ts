import { createLibrary, createSession, createStudent } from '@/test/records';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { startStore } from '@/test/startStore';

import { beginImport } from './importTransaction';
import { selectSessionSummaries } from './selectors';
import { deleteSessions, finishSession } from './sessionThunks';
import { updateSettings } from './settingsThunks';
import { undoLastEdit } from './undoLastEdit';
import { updateData } from './updateData';

jest.useFakeTimers();

async function startWithDeletedLesson() {
  const app = await startStore({ data: createLibrary() });
  const deleteLessons = (data) => ({ ...data, lessons: [] });
  await app.store.dispatch(updateData(deleteLessons, { undoMessage: 'Lesson deleted' }));
  return app;
}

describe('undoLastEdit', () => {
  it('restores a deleted lesson', async () => {
    const { services, store } = await startWithDeletedLesson();

    await store.dispatch(undoLastEdit());

    expect(await readStoredData(services)).toMatchObject(createLibrary());
  });

  it('restores a deleted session with its attempts', async () => {
    const { services, store } = await startStore({ sessions: [createSession()] });
    await store.dispatch(deleteSessions(['session'], { undoMessage: 'Session deleted' }));

    await store.dispatch(undoLastEdit());

    expect(await readStoredSessions(services)).toEqual([createSession()]);
    expect(selectSessionSummaries(store.getState())).toHaveLength(1);
  });

  it('reverts what an import replaced and added', async () => {
    const { services, store } = await startStore({ data: createLibrary() });
    await store.dispatch(beginImport()).commitImport({
      update: (data) => ({ ...data, ...createLibrary({ title: 'Imported' }) }),
      sessions: [createSession()],
      undoMessage: 'Lesson imported',
    });

    await store.dispatch(undoLastEdit());

    expect(await readStoredData(services)).toMatchObject(createLibrary());
    expect(await readStoredSessions(services)).toEqual([]);
  });

  it('does nothing after the next edit', async () => {
    const { store } = await startWithDeletedLesson();
    await store.dispatch(updateData((data) => ({ ...data, students: [createStudent()] })));

    await store.dispatch(undoLastEdit());

    expect(store.getState().data).toMatchObject({ lessons: [], students: [{ name: 'Sam' }] });
  });

  it('works after an import that changed nothing', async () => {
    const { store } = await startWithDeletedLesson();
    await store.dispatch(beginImport()).commitImport();

    await store.dispatch(undoLastEdit());

    expect(store.getState().data).toMatchObject(createLibrary());
  });

  it('works after a change of settings, and keeps that change', async () => {
    const { store } = await startWithDeletedLesson();
    await store.dispatch(updateSettings({ mode: 'student' }));

    await store.dispatch(undoLastEdit());

    expect(store.getState().data).toMatchObject({
      ...createLibrary(),
      settings: { mode: 'student' },
    });
  });

  it('keeps a session that was played after the edit', async () => {
    const { services, store } = await startWithDeletedLesson();
    await store.dispatch(finishSession(createSession()));

    await store.dispatch(undoLastEdit());

    expect(await readStoredSessions(services)).toHaveLength(1);
  });

  it('can be repeated after a failed write', async () => {
    const { services, store } = await startWithDeletedLesson();
    services.disk.failNthWrite(2);
    await expect(store.dispatch(undoLastEdit())).rejects.toThrow();

    await store.dispatch(undoLastEdit());

    expect(await readStoredData(services)).toMatchObject(createLibrary());
  });
});
