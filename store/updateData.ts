import { findChangedKeys, markBackupOutdated, type AppData } from '@/lib/storage/appData';
import { deleteImportUndo, planImportUndoWrite } from '@/lib/storage/importUndoFile';
import { LOCKED_EMPTY_DATA } from '@/lib/storage/loadAppData';
import { saveAppData } from '@/lib/storage/saveAppData';
import { applyWrite } from '@/lib/storage/transaction';
import type { Writer } from '@/lib/storage/writeQueue';
import { createFailureLogger } from '@/services/shared/createFailureLogger';

import { setData } from './dataSlice';
import { enqueueWrite } from './enqueueWrite';
import { enqueueSnapshot, scheduleSnapshot } from './maintenanceThunks';
import type { AppThunk, RootState } from './types';
import { setUndoEntry } from './undoSlice';

/** Must not mutate `data`, and must reuse the collections that it does not change. */
export type DataUpdate = (data: AppData) => AppData;

export interface UndoOptions {
  /** Translated text, such as "Banana deleted". Makes the change undoable until the next edit. */
  undoMessage?: string;
}

interface UpdateOptions extends UndoOptions {
  /** For a change that the user did not make. It keeps the undo entry, and updates its data too. */
  isAutomatic?: boolean;
}

function hasChangedRecords(previous: AppData, next: AppData): boolean {
  return findChangedKeys(previous, next).some((key) => key !== 'settings');
}

/** Marks the backup as outdated if a record has changed. Returns `previous` if nothing has. */
export function updateBackupStatus(previous: AppData, next: AppData): AppData {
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

/** Runs before an edit, so that a crash cannot leave the file beside records that it predates. */
async function discardImportUndo(writer: Writer, { data, undo }: RootState): Promise<void> {
  await deleteImportUndo(writer);
  if (!undo?.importedAt) return;
  // A rollback that rejects would block the write queue for as long as the disk is full.
  writer.addRollback(() =>
    applyWrite(writer, planImportUndoWrite(undo, data)).catch(
      createFailureLogger('Restoring the import undo file'),
    ),
  );
}

function saveUpdate(update: DataUpdate, options: UpdateOptions): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch, getState) => {
    const { undoMessage, isAutomatic = false } = options;
    const { data: previous, undo } = getState();
    const next = updateBackupStatus(previous, update(previous));
    if (next === previous) return;
    const isEdit = !isAutomatic && hasChangedRecords(previous, next);
    if (isEdit) await discardImportUndo(writer, getState());
    await saveAppData(writer, previous, next);

    dispatch(setData(next));
    // A recovery from an earlier snapshot would bring back the previous PIN, or none.
    const hasPinChanged = next.settings.pinLock?.hash !== previous.settings.pinLock?.hash;
    dispatch(hasPinChanged ? enqueueSnapshot() : scheduleSnapshot());
    if (isEdit) {
      const entry = { data: previous, settingChanges: [], sessions: [], savedSessionIds: [] };
      dispatch(setUndoEntry(undoMessage ? { ...entry, message: undoMessage } : null));
    } else if (isAutomatic && undo) {
      dispatch(setUndoEntry({ ...undo, data: update(undo.data) }));
    }
  });
}

/**
 * Runs `update` in the write queue on the latest data, and changes the state only after the write.
 * If it rejects, nothing has changed. An edit that also changes sessions needs `commitEdit`, which
 * first copies the old contents to a journal.
 */
export function updateData(
  update: DataUpdate,
  options: UpdateOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isReadOnly = getState().storage.status === 'readOnly';
    if (isReadOnly && dispatch(updateSettingsInMemory(update)).isApplied) return;
    await dispatch(saveUpdate(update, options));
  };
}
