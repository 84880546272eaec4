import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { listSettingChanges } from '@/lib/settings/settingChanges';
import { findChangedKeys, markBackupOutdated, type AppData } from '@/lib/storage/appData';
import { DELETE_IMPORT_UNDO, planImportUndoWrite } from '@/lib/storage/importUndoFile';
import { createSessionNotices } from '@/lib/storage/notices';
import { partitionSessionFiles, readSessionFiles } from '@/lib/storage/sessionFiles';
import {
  applySessionChanges,
  planSessionWrites,
  readSessionIndex,
  type SessionChanges,
} from '@/lib/storage/sessionIndex';
import { commitTransaction, type Write } from '@/lib/storage/transaction';
import type { UndoEntry } from '@/lib/storage/undoEntry';
import type { Writer } from '@/lib/storage/writeQueue';

import { setData } from './dataSlice';
import { scheduleSnapshot } from './maintenanceThunks';
import { selectSessionSummaries } from './selectors';
import { setSummaries } from './sessionsSlice';
import { addNotices } from './storageSlice';
import type { AppThunk } from './types';
import { setUndoEntry } from './undoSlice';
import { updateBackupStatus, type DataUpdate, type UndoOptions } from './updateData';

// A thunk that takes a `Writer` is a step of a task that is already in the write queue.

export interface Edit extends UndoOptions {
  update?: DataUpdate;
  /** Added, or replaced by id. */
  sessions?: readonly Session[];
  deletedSessionIds?: readonly string[];
  /** Marks an import, which stays undoable after a restart. */
  importedAt?: string;
}

interface Changes extends SessionChanges {
  /** Defaults to the current data. */
  data?: AppData;
  extraWrites: Write[];
}

export function ensureSummariesLoaded(writer: Writer): AppThunk<Promise<SessionSummary[]>> {
  return async (dispatch, getState) => {
    if (getState().sessions.status !== 'loaded') {
      const { summaries, unreadableIds, repairWrites } = await readSessionIndex(writer);
      if (repairWrites.length > 0 && getState().storage.status === 'ready') {
        await commitTransaction(writer, repairWrites);
        dispatch(addNotices(createSessionNotices(unreadableIds.length)));
      }
      dispatch(setSummaries(summaries));
    }
    return selectSessionSummaries(getState());
  };
}

/** Writes collections and sessions in one transaction, then mirrors them in the state. */
export function commitChanges(writer: Writer, changes: Changes): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = getState().data;
    const { data = previous, saved, removed, extraWrites } = changes;
    const hasSessionChanges = saved.length + removed.length > 0;
    const next = hasSessionChanges ? markBackupOutdated(data, new Date()) : data;

    await commitTransaction(writer, [
      ...findChangedKeys(previous, next).map((key) => ({ key, data: next[key] })),
      ...(await planSessionWrites(writer, changes)),
      ...extraWrites,
    ]);

    if (next !== previous) {
      dispatch(setData(next));
      dispatch(scheduleSnapshot());
    }
    const { status, summaries } = getState().sessions;
    if (hasSessionChanges && status === 'loaded') {
      dispatch(setSummaries(applySessionChanges(summaries, changes)));
    }
  };
}

/** Commits an edit by the user, all or nothing, and replaces the undo entry. */
export function commitEdit(writer: Writer, edit: Edit): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { update, sessions: saved = [], deletedSessionIds = [], undoMessage, importedAt } = edit;
    const savedSessionIds = saved.map((session) => session.id);
    const affectedIds = new Set([...savedSessionIds, ...deletedSessionIds]);
    const summaries = affectedIds.size > 0 ? await dispatch(ensureSummariesLoaded(writer)) : [];
    const removed = summaries.filter((summary) => affectedIds.has(summary.id));
    const previous = getState().data;
    const updated = update?.(previous) ?? previous;
    const next = updateBackupStatus(previous, updated);

    let undoEntry: UndoEntry | null = null;
    if (undoMessage) {
      const removedIds = removed.map((summary) => summary.id);
      const files = await readSessionFiles(writer, removedIds);
      const { sessions, unreadableIds } = partitionSessionFiles(files);
      // Undo is not offered if it could not bring every session back.
      if (unreadableIds.length === 0) {
        undoEntry = {
          message: undoMessage,
          importedAt,
          data: previous,
          settingChanges: listSettingChanges(previous.settings, updated.settings),
          sessions,
          savedSessionIds,
        };
      }
    }
    const undoWrite = undoEntry?.importedAt
      ? planImportUndoWrite(undoEntry, next)
      : DELETE_IMPORT_UNDO;
    await dispatch(commitChanges(writer, { data: next, saved, removed, extraWrites: [undoWrite] }));
    dispatch(setUndoEntry(undoEntry));
  };
}
