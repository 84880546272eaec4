import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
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
import { applyUpdate, type DataUpdate, type UndoOptions } from './updateData';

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
  update?: DataUpdate;
  extraWrites?: Write[];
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

function hasSessionChanges({ saved, removed }: SessionChanges): boolean {
  return saved.length + removed.length > 0;
}

function applyChanges(previous: AppData, changes: Changes): AppData {
  const updated = changes.update ? applyUpdate(previous, changes.update) : previous;
  return hasSessionChanges(changes) ? markBackupOutdated(updated, new Date()) : updated;
}

/** Writes collections and sessions in one transaction, then mirrors them in the state. */
export function commitChanges(writer: Writer, changes: Changes): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { extraWrites = [] } = changes;
    const previous = getState().data;
    const next = applyChanges(previous, changes);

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
    if (hasSessionChanges(changes) && status === 'loaded') {
      dispatch(setSummaries(applySessionChanges(summaries, changes)));
    }
  };
}

function planUndoWrites(
  previous: UndoEntry | null,
  next: UndoEntry | null,
  data: AppData,
): Write[] {
  if (next?.importedAt) return [planImportUndoWrite(next, data)];
  return previous?.importedAt ? [DELETE_IMPORT_UNDO] : [];
}

/** Commits an edit by the user, all or nothing, and replaces the undo entry. */
export function commitEdit(writer: Writer, edit: Edit): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { update, sessions: saved = [], deletedSessionIds = [], undoMessage, importedAt } = edit;
    const savedSessionIds = saved.map((session) => session.id);
    const affectedIds = new Set([...savedSessionIds, ...deletedSessionIds]);
    const summaries = affectedIds.size > 0 ? await dispatch(ensureSummariesLoaded(writer)) : [];
    const removed = summaries.filter((summary) => affectedIds.has(summary.id));
    const { data: previous, undo: previousEntry } = getState();
    const next = applyChanges(previous, { update, saved, removed });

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
          settingsAfterEdit: next.settings,
          sessions,
          savedSessionIds,
        };
      }
    }
    const extraWrites = planUndoWrites(previousEntry, undoEntry, next);
    await dispatch(commitChanges(writer, { update: () => next, saved, removed, extraWrites }));
    dispatch(setUndoEntry(undoEntry));
  };
}
