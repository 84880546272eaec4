import type { Session } from '@/lib/results/schemas';

import { commitEdit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import { readSessions } from './sessionThunks';
import type { AppThunk } from './types';

type EditableSessionFields = Partial<
  Pick<Session, 'studentId' | 'studentName' | 'note' | 'isExcludedFromProgress'>
>;

/** Resolves to the readable sessions of `ids` with `changes` applied. Stores nothing. */
export function readUpdatedSessions(
  ids: readonly string[],
  changes: Partial<Session>,
): AppThunk<Promise<Session[]>> {
  return async (dispatch) => {
    const { sessions } = await dispatch(readSessions(ids));
    return sessions.map((session) => ({ ...session, ...changes }));
  };
}

export function updateSession(id: string, changes: EditableSessionFields): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch) => {
    const updatedAt = new Date().toISOString();
    const sessions = await dispatch(readUpdatedSessions([id], { ...changes, updatedAt }));
    if (sessions.length === 0) throw new Error(`Cannot read session "${id}"`);
    await dispatch(commitEdit(writer, { sessions }));
  });
}
