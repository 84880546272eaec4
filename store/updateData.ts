import { findChangedKeys, markBackupOutdated, type AppData } from '@/lib/storage/appData';
import { deleteImportUndo, planImportUndoWrite } from '@/lib/storage/importUndoFile';
import { LOCKED_EMPTY_DATA } from '@/lib/storage/loadAppData';
import { saveAppData } from '@/lib/storage/saveAppData';
import { applyWrite } from '@/lib/storage/transaction';

import { setData } from './dataSlice';
import { enqueueWrite } from './enqueueWrite';
import { enqueueSnapshot, scheduleSnapshot } from './maintenanceThunks';
import type { AppThunk } from './types';
import { setUndoEntry } from './undoSlice';

/** Must not mutate `data`, and must reuse the collections that it does not change. */
export type DataUpdate = (data: AppData) => AppData;

export interface UndoOptions {
  /** Translated text, such as "Banana deleted". Makes the change undoable until the next edit. */
  undoMessage?: string;
}

function hasChangedRecords(previous: AppData, next: AppData): boolean {
  return findChangedKeys(previous, next).some((key) => key !== 'settings');
}

/** Runs `update`. A change to any record, unlike one to the settings, outdates the last backup. */
export function applyUpdate(previous: AppData, update: DataUpdate): AppData {
  const next = update(previous);
  if (hasChangedRecords(previous, next)) return markBackupOutdated(next, new Date());
  return next.settings === previous.settings ? previous : next;
}

/**
 * In read-only mode the settings change in memory, so that an adult can enter the PIN and make a
 * backup. Settings that could not be read have no PIN to check, and stay locked.
 */
function updateSettingsInMemory(update: DataUpdate): AppThunk<{ isApplied: boolean }> {
  return (dispatch, getState) => {
    const previous = getState().data;
    const next = update(previous);
    const isApplied =
      !hasChangedRecords(previous, next) && previous.settings !== LOCKED_EMPTY_DATA.settings;
    if (isApplied) dispatch(setData(next));
    return { isApplied };
  };
}

function saveUpdate(update: DataUpdate, { undoMessage }: UndoOptions): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch, getState) => {
    const { data: previous, undo } = getState();
    const next = applyUpdate(previous, update);
    if (next === previous) return;
    const isEdit = undoMessage !== undefined || hasChangedRecords(previous, next);
    if (isEdit && undo?.importedAt) {
      // It goes first, so that a crash cannot leave it beside records that it does not describe.
      await deleteImportUndo(writer);
      writer.addRollback(() => applyWrite(writer, planImportUndoWrite(undo, previous)));
    }
    await saveAppData(writer, previous, next);

    dispatch(setData(next));
    // A recovery from an earlier snapshot would bring back the previous PIN, or none.
    const hasPinChanged = next.settings.pinLock?.hash !== previous.settings.pinLock?.hash;
    dispatch(hasPinChanged ? enqueueSnapshot() : scheduleSnapshot());
    if (undoMessage) {
      const entry = { message: undoMessage, data: previous, settingsAfterEdit: next.settings };
      dispatch(setUndoEntry({ ...entry, sessions: [], savedSessionIds: [] }));
    } else if (isEdit) {
      dispatch(setUndoEntry(null));
    }
  });
}

/**
 * Runs `update` in the write queue on the latest data, and changes the state only after the write.
 * If it rejects, nothing has changed. An edit that also changes sessions needs `commitEdit`, which
 * first copies the old contents to a journal.
 */
export function updateData(update: DataUpdate, options: UndoOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isReadOnly = getState().storage.status === 'readOnly';
    if (isReadOnly && dispatch(updateSettingsInMemory(update)).isApplied) return;
    await dispatch(saveUpdate(update, options));
  };
}
