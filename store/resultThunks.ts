import type { Session } from '@/lib/results/schemas';
import { StorageError } from '@/lib/storage/StorageError';

import { commitEdit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import { readSessions } from './sessionThunks';
import type { AppThunk } from './types';

type SessionChanges = Partial<
  Pick<Session, 'studentId' | 'studentName' | 'note' | 'isExcludedFromProgress'>
>;

/** Resolves to the readable sessions of `ids` with `changes` applied. Stores nothing. */
export function readUpdatedSessions(
  ids: readonly string[],
  changes: SessionChanges,
): AppThunk<Promise<Session[]>> {
  return async (dispatch) => {
    const { sessions } = await dispatch(readSessions(ids));
    const updatedAt = new Date().toISOString();
    return sessions.map((session) => ({ ...session, ...changes, updatedAt }));
  };
}

export function updateSession(id: string, changes: SessionChanges): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      enqueueWrite(async (writer) => {
        const sessions = await dispatch(readUpdatedSessions([id], changes));
        if (sessions.length === 0)
          throw new StorageError('readFailed', `Cannot read session "${id}"`);
        await dispatch(commitEdit(writer, { sessions }));
      }),
    );
}
