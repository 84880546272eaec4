import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { findChangedKeys, markBackupOutdated } from '@/lib/storage/appData';
import { createSessionNotices } from '@/lib/storage/notices';
import { partitionSessionFiles, readSessionFiles } from '@/lib/storage/sessionFiles';
import {
  applySessionChanges,
  planSessionWrites,
  readSessionIndex,
  type SessionChanges,
} from '@/lib/storage/sessionIndex';
import { commitTransaction, type Write } from '@/lib/storage/transaction';
import type { Writer } from '@/lib/storage/writeQueue';

import { setData } from './dataSlice';
import { scheduleSnapshot } from './maintenanceThunks';
import { selectSessionSummaries } from './selectors';
import { setSummaries } from './sessionsSlice';
import { addNotices } from './storageSlice';
import type { AppThunk } from './types';
import { setUndoEntry, type UndoEntry } from './undoSlice';
import { applyUpdate, type DataUpdate, type UndoOptions } from './updateData';

// A thunk that takes a `Writer` is a step of a task that is already in the write queue.

export interface Edit extends UndoOptions {
  update?: DataUpdate;
  /** Added, or replaced by id. */
  sessions?: readonly Session[];
  deletedSessionIds?: readonly string[];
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

/** Writes collections and sessions in one transaction, then mirrors them in the state. */
export function commitChanges(writer: Writer, changes: Changes): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { update, saved, removed, extraWrites = [] } = changes;
    const hasSessionChanges = saved.length + removed.length > 0;
    const previous = getState().data;
    const updated = update ? applyUpdate(previous, update) : previous;
    const next = hasSessionChanges ? markBackupOutdated(updated, new Date()) : updated;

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

/** Commits an edit by the user, all or nothing. Replaces the undo entry unless nothing changed. */
export function commitEdit(writer: Writer, edit: Edit): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { update, sessions: saved = [], deletedSessionIds = [], undoMessage } = edit;
    const savedSessionIds = saved.map((session) => session.id);
    const affectedIds = new Set([...savedSessionIds, ...deletedSessionIds]);
    const summaries = affectedIds.size > 0 ? await dispatch(ensureSummariesLoaded(writer)) : [];
    const removed = summaries.filter((summary) => affectedIds.has(summary.id));
    const previous = getState().data;

    let undoEntry: Omit<UndoEntry, 'settingsAfterEdit'> | null = null;
    if (undoMessage) {
      const removedIds = removed.map((summary) => summary.id);
      const files = await readSessionFiles(writer, removedIds);
      const { sessions, unreadableIds } = partitionSessionFiles(files);
      // Undo is not offered if it could not bring every session back.
      if (unreadableIds.length === 0) {
        undoEntry = { message: undoMessage, data: previous, sessions, savedSessionIds };
      }
    }
    await dispatch(commitChanges(writer, { update, saved, removed }));

    const next = getState().data;
    if (next === previous && affectedIds.size === 0) return;
    dispatch(setUndoEntry(undoEntry && { ...undoEntry, settingsAfterEdit: next.settings }));
  };
}
