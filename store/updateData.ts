import { findChangedKeys, markBackupOutdated, type AppData } from '@/lib/storage/appData';
import { saveAppData } from '@/lib/storage/saveAppData';

import { setData } from './dataSlice';
import { enqueueWrite } from './enqueueWrite';
import { scheduleSnapshot } from './maintenanceThunks';
import type { AppThunk } from './types';
import { setUndoEntry } from './undoSlice';

/** Must not mutate `data`, and must reuse the collections that it does not change. */
export type DataUpdate = (data: AppData) => AppData;

export interface UndoOptions {
  /** Translated text, such as "Banana deleted". Makes the change undoable until the next edit. */
  undoMessage?: string;
}

/** Runs `update`. A change to any record, unlike one to the settings, outdates the last backup. */
export function applyUpdate(previous: AppData, update: DataUpdate): AppData {
  const next = update(previous);
  const changedKeys = findChangedKeys(previous, next);
  if (changedKeys.length === 0) return previous;
  return changedKeys.some((key) => key !== 'settings')
    ? markBackupOutdated(next, new Date())
    : next;
}

/**
 * The one way to edit `AppData`. Runs `update` in the write queue on the latest data, and changes
 * the state only after the write. If it rejects with a `StorageError`, nothing has changed.
 */
export function updateData(
  update: DataUpdate,
  { undoMessage }: UndoOptions = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      enqueueWrite(async (writer) => {
        const previous = getState().data;
        const next = applyUpdate(previous, update);
        if (next === previous) return;
        await saveAppData(writer, previous, next);

        const undoEntry = undoMessage
          ? { message: undoMessage, data: previous, sessions: [], savedSessionIds: [] }
          : null;
        dispatch(setData(next));
        dispatch(setUndoEntry(undoEntry));
        dispatch(scheduleSnapshot());
      }),
    );
}
