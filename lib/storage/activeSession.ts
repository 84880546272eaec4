import type { Session } from '@/lib/results/schemas';

import { getSessionPath } from './filePaths';
import { copyToRecoveryKey } from './recoveryKeys';
import { decodeSession } from './sessionFiles';
import { encodeKeyValue } from './storedValue';
import type { Stores } from './stores';
import type { Write } from './transaction';

const ACTIVE_SESSION_KEY = 'activeSession';

export const CLEAR_ACTIVE_SESSION: Write = { key: ACTIVE_SESSION_KEY, data: null };

type InterruptedSession =
  { status: 'none' } | { status: 'invalid' } | { status: 'found'; session: Session };

export async function writeActiveSession(stores: Stores, session: Session): Promise<void> {
  const text = encodeKeyValue(ACTIVE_SESSION_KEY, session);
  await stores.keyValueStore.setItem(ACTIVE_SESSION_KEY, text);
}

/**
 * Finds an active session other than `runningSessionId` that has no file yet: the app was closed
 * during it, or its last write failed. Clears an active session that is invalid or already stored.
 */
export async function recoverInterruptedSession(
  stores: Stores,
  runningSessionId?: string,
): Promise<InterruptedSession> {
  const stored = decodeSession(await stores.keyValueStore.getItem(ACTIVE_SESSION_KEY));
  if (stored.status === 'invalid') {
    await copyToRecoveryKey(stores, ACTIVE_SESSION_KEY, stored.text);
    await stores.keyValueStore.removeItem(ACTIVE_SESSION_KEY);
    return { status: 'invalid' };
  }
  if (stored.status === 'missing' || stored.data.id === runningSessionId) return { status: 'none' };

  const session = stored.data;
  if ((await stores.fileStore.getSizeBytes(getSessionPath(session.id))) !== null) {
    await stores.keyValueStore.removeItem(ACTIVE_SESSION_KEY);
    return { status: 'none' };
  }
  const status = session.status === 'in_progress' ? 'abandoned' : session.status;
  return { status: 'found', session: { ...session, status } };
}
