import range from 'lodash/range';

import { createAttempt, createSession } from '@/test/records';
import { readStoredSessions } from '@/test/seedStorage';
import { restartStore, startStore } from '@/test/startStore';

import { beginImport } from './importTransaction';
import { selectSessionSummaries } from './selectors';
import {
  deleteSessions,
  finishSession,
  loadSessionSummaries,
  readSessions,
  saveActiveSession,
} from './sessionThunks';

jest.useFakeTimers();

async function listIdsAfterRestart(services) {
  const store = await restartStore(services);
  return (await store.dispatch(loadSessionSummaries())).map((summary) => summary.id);
}

describe('the active session', () => {
  const runningSession = createSession({ status: 'in_progress', endedAt: undefined });

  it('costs one write per answer', async () => {
    const { services, store } = await startStore();

    await store.dispatch(saveActiveSession(runningSession));

    expect(services.disk.getCounters().writeCount).toBe(1);
  });

  it('becomes abandoned at the next start', async () => {
    const { services, store } = await startStore();
    await store.dispatch(saveActiveSession(runningSession));

    await restartStore(services);

    expect(await readStoredSessions(services)).toEqual([
      { ...runningSession, status: 'abandoned' },
    ]);
  });

  it('does not replace a stored session with the same id', async () => {
    const { services, store } = await startStore({ sessions: [createSession()] });
    await store.dispatch(saveActiveSession(runningSession));

    await restartStore(services);

    expect(await readStoredSessions(services)).toMatchObject([{ status: 'completed' }]);
  });

  it('is stored by the next lesson after finishing it failed', async () => {
    const { services, store } = await startStore();
    services.disk.failWrites((path) => path.startsWith('sessions/'));
    await expect(store.dispatch(finishSession(createSession({ id: 'first' })))).rejects.toThrow();
    services.disk.clearFaults();

    await store.dispatch(saveActiveSession(runningSession));

    expect(await readStoredSessions(services)).toEqual([createSession({ id: 'first' })]);
  });

  it('is reported when it is invalid', async () => {
    const { services } = await startStore();
    services.keyValueStore.values.set('activeSession', '{');

    expect((await restartStore(services)).getState().storage).toEqual({
      status: 'ready',
      notices: [{ type: 'unreadableSessions', count: 1 }],
    });
  });
});

describe('finishSession', () => {
  it('adds the session to the loaded summaries, newest first', async () => {
    const earlierSession = createSession({ id: 'earlier', startedAt: '2027-01-04T12:00:00+05:00' });
    const { store } = await startStore({ sessions: [earlierSession] });
    await store.dispatch(loadSessionSummaries());

    await store.dispatch(finishSession(createSession({ startedAt: '2027-01-04T09:00:00Z' })));

    const expectedSummaries = [{ id: 'session' }, { id: 'earlier' }];
    expect(selectSessionSummaries(store.getState())).toMatchObject(expectedSummaries);
  });

  it('outdates the last backup', async () => {
    const { store } = await startStore();

    await store.dispatch(finishSession(createSession()));

    expect(store.getState().data.settings.backupOutdatedAt).toBe(new Date().toISOString());
  });

  it('leaves no active session that would bring a deleted one back', async () => {
    const { services, store } = await startStore();
    await store.dispatch(finishSession(createSession()));

    await store.dispatch(deleteSessions(['session']));

    expect(await listIdsAfterRestart(services)).toEqual([]);
  });

  it('keeps 7,000 attempts through a restart, a lesson and another restart', async () => {
    const createFullSession = (id) =>
      createSession({
        id,
        attempts: range(20).map((order) =>
          createAttempt({ id: `${id}-${order}`, order, cardLabel: 'り'.repeat(60) }),
        ),
      });
    const { services, store } = await startStore();
    const sessions = range(350).map((index) => createFullSession(`session-${index}`));
    expect(Buffer.byteLength(JSON.stringify(sessions))).toBeGreaterThan(2 * 1024 * 1024);
    await store.dispatch(beginImport()).commitImport({ sessions });

    await (await restartStore(services)).dispatch(finishSession(createFullSession('last')));

    const ids = await listIdsAfterRestart(services);
    const result = await (await restartStore(services)).dispatch(readSessions(ids));
    expect(result.sessions.flatMap((session) => session.attempts)).toHaveLength(7020);
  });
});

describe('the session index', () => {
  const createOversizedMonth = () =>
    range(1300).map((index) => createSession({ id: `session-${index}`, note: 'り'.repeat(500) }));

  it('holds a month that exceeds the value limit', async () => {
    const { services, store } = await startStore();

    await store.dispatch(beginImport()).commitImport({ sessions: createOversizedMonth() });

    expect(services.keyValueStore.values.has('sessions:2027-01:1')).toBe(true);
    expect(await listIdsAfterRestart(services)).toHaveLength(1300);
  });

  it('drops the second value of a month that fits in one again', async () => {
    const sessions = createOversizedMonth();
    const { services, store } = await startStore({ sessions });

    await store.dispatch(deleteSessions(sessions.slice(1).map((session) => session.id)));

    expect(await listIdsAfterRestart(services)).toEqual(['session-0']);
  });

  it('lists a session once when its replacement is in another month', async () => {
    const { services, store } = await startStore({ sessions: [createSession()] });

    await store
      .dispatch(beginImport())
      .commitImport({ sessions: [createSession({ startedAt: '2027-05-01T09:00:00Z' })] });

    expect(await listIdsAfterRestart(services)).toEqual(['session']);
  });

  it('rebuilds a month whose key has disappeared', async () => {
    const { services } = await startStore({ data: {}, sessions: [createSession()] });
    services.keyValueStore.values.delete('sessions:2027-01');

    expect(await listIdsAfterRestart(services)).toEqual(['session']);
  });

  it('rebuilds an invalid month from the session files', async () => {
    const { services } = await startStore({ data: {}, sessions: [createSession()] });
    services.keyValueStore.values.set('sessions:2027-01', '{');

    expect(await listIdsAfterRestart(services)).toEqual(['session']);
  });

  it('rebuilds an invalid month that a new session has overwritten', async () => {
    const { services, store } = await startStore({ data: {}, sessions: [createSession()] });
    services.keyValueStore.values.set('sessions:2027-01', '{');

    await store.dispatch(finishSession(createSession({ id: 'new' })));

    expect(await listIdsAfterRestart(services)).toEqual(['new', 'session']);
  });

  it('does not overwrite a month that cannot be read', async () => {
    const { services, store } = await startStore({ data: {}, sessions: [createSession()] });
    services.disk.failReads((key) => key === 'sessions:2027-01');
    await expect(store.dispatch(finishSession(createSession({ id: 'new' })))).rejects.toThrow();
    services.disk.clearFaults();

    expect(await listIdsAfterRestart(services)).toEqual(['new', 'session']);
  });

  it('has the status "failed" after a read error', async () => {
    const { services, store } = await startStore();
    services.disk.failReads();

    await expect(store.dispatch(loadSessionSummaries())).rejects.toThrow();

    expect(store.getState().sessions.status).toBe('failed');
  });

  it('is not read at start', async () => {
    const { services } = await startStore({ data: {}, sessions: [createSession()] });
    services.disk.failReads((name) => name.startsWith('sessions'));

    const expectedState = { status: 'ready', notices: [] };
    expect((await restartStore(services)).getState().storage).toEqual(expectedState);
  });
});

describe('readSessions', () => {
  it('reports the files that it cannot read and returns the rest', async () => {
    const sessions = ['damaged', 'failing', 'intact'].map((id) => createSession({ id }));
    const { services, store } = await startStore({ sessions });
    services.fileStore.files.set('sessions/damaged.json', '{');
    services.disk.failReads((path) => path === 'sessions/failing.json');

    const result = await store.dispatch(readSessions(['damaged', 'failing', 'intact', 'missing']));

    expect(result).toEqual({
      sessions: [createSession({ id: 'intact' })],
      unreadableIds: ['damaged', 'failing', 'missing'],
    });
  });
});
