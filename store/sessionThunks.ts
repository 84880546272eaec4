import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import {
  CLEAR_ACTIVE_SESSION,
  recoverInterruptedSession,
  writeActiveSession,
} from '@/lib/storage/activeSession';
import { createSessionNotices } from '@/lib/storage/notices';
import {
  partitionSessionFiles,
  readSessionFiles,
  type SessionReadResult,
} from '@/lib/storage/sessionFiles';
import type { Writer } from '@/lib/storage/writeQueue';

import { commitChanges, commitEdit, ensureSummariesLoaded, type Edit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import { markSummariesFailed } from './sessionsSlice';
import { addNotices } from './storageSlice';
import type { AppThunk } from './types';
import type { UndoOptions } from './updateData';

function archiveSession(writer: Writer, session: Session): AppThunk<Promise<void>> {
  const extraWrites = [CLEAR_ACTIVE_SESSION];
  return commitChanges(writer, { saved: [session], removed: [], extraWrites });
}

/** Moves an interrupted session to the results, before `runningSessionId` overwrites it. */
export function archiveInterruptedSession(
  writer: Writer,
  runningSessionId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await recoverInterruptedSession(writer, runningSessionId);
    if (result.status === 'found') await dispatch(archiveSession(writer, result.session));
    if (result.status === 'invalid') dispatch(addNotices(createSessionNotices(1)));
  };
}

function replaceActiveSession(writer: Writer, session: Session): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(archiveInterruptedSession(writer, session.id));
    await writeActiveSession(writer, session);
  };
}

/** Stores the running session. If the app closes, the next start records it as abandoned. */
export function saveActiveSession(session: Session): AppThunk<Promise<void>> {
  return enqueueWrite((writer, dispatch) => dispatch(replaceActiveSession(writer, session)));
}

/** Adds a completed or abandoned session to the results and clears the active session. */
export function finishSession(session: Session): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch) => {
    // If the transaction fails, the next start still finds the session with its final status.
    await dispatch(replaceActiveSession(writer, session));
    await dispatch(archiveSession(writer, session));
  });
}

/** Resolves to all summaries, newest first, after pending writes. Reads them once per launch. */
export function loadSessionSummaries(): AppThunk<Promise<SessionSummary[]>> {
  return async (dispatch, _getState, { persistence }) => {
    try {
      return await persistence.writeQueue.enqueueTask((writer) =>
        dispatch(ensureSummariesLoaded(writer)),
      );
    } catch (error) {
      dispatch(markSummariesFailed());
      throw error;
    }
  };
}

/** Reads whole sessions. A missing or damaged file is reported and does not affect the others. */
export function readSessions(ids: readonly string[]): AppThunk<Promise<SessionReadResult>> {
  return async (_dispatch, _getState, { persistence }) =>
    partitionSessionFiles(await readSessionFiles(persistence.stores, ids));
}

export function deleteSessions(
  ids: readonly string[],
  options: UndoOptions = {},
): AppThunk<Promise<void>> {
  const edit: Edit = { deletedSessionIds: ids, ...options };
  return enqueueWrite((writer, dispatch) => dispatch(commitEdit(writer, edit)));
}
