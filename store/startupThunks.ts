import { readImportUndo } from '@/lib/storage/importUndoFile';
import { loadAppData, readAvailableData } from '@/lib/storage/loadAppData';
import { deleteRecoveryData, type StorageNotice } from '@/lib/storage/notices';
import { StorageError } from '@/lib/storage/StorageError';

import { setData } from './dataSlice';
import { runMaintenance, scheduleMediaCleanup, scheduleSnapshot } from './maintenanceThunks';
import { resetSummaries } from './sessionsSlice';
import { archiveInterruptedSession } from './sessionThunks';
import { addNotices, removeNotice, setStorageStatus, type StorageStatus } from './storageSlice';
import type { AppThunk } from './types';
import { setUndoEntry } from './undoSlice';

/** Sets the outcome of a load, unless another window took the writer lock during it. */
function finishLoading(status: StorageStatus): AppThunk {
  return (dispatch, getState) => {
    if (getState().storage.status !== 'openElsewhere') dispatch(setStorageStatus(status));
  };
}

function replaceState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const { data, notices, isLoadedInFull } = await persistence.writeQueue.enqueueTask(loadAppData);
    dispatch(setData(data));
    dispatch(setUndoEntry(null));
    dispatch(resetSummaries());
    dispatch(addNotices(notices));
    dispatch(finishLoading('ready'));

    dispatch(scheduleSnapshot());
    const loadImportUndo = runMaintenance(async (writer) => {
      dispatch(setUndoEntry(await readImportUndo(writer, data)));
      // Without the entry, the clean-up would delete the media that Undo needs.
      if (isLoadedInFull) dispatch(scheduleMediaCleanup());
    });
    void dispatch(loadImportUndo);
    await dispatch(runMaintenance((writer) => dispatch(archiveInterruptedSession(writer))));
  };
}

/** Acquires the writer lock and loads the stored data. Reports a failure in `storage.status`. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { writerLock }) => {
    const markOpenElsewhere = (): void => void dispatch(setStorageStatus('openElsewhere'));
    try {
      if (await writerLock.acquireLock(markOpenElsewhere)) await dispatch(replaceState());
      else markOpenElsewhere();
    } catch (error) {
      console.warn('Loading the stored data failed', error);
      const isNewerVersion = error instanceof StorageError && error.reason === 'newerVersion';
      dispatch(finishLoading(isNewerVersion ? 'newerVersion' : 'unreadable'));
    }
  };
}

/** Performs the first load of a store. Does nothing once that has finished. */
export function openStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().storage.status === 'loading') await dispatch(loadStoredData());
  };
}

/** Takes the writer lock from another window and loads what that window has stored. */
export function takeOverStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { writerLock, persistence }) => {
    await persistence.writeQueue.discardRollbacks();
    await writerLock.takeOverLock(() => dispatch(setStorageStatus('openElsewhere')));
    dispatch(setStorageStatus('loading'));
    await dispatch(loadStoredData());
  };
}

/** Shows whatever can be read after a failed load. Changes stay blocked. */
export function openReadOnly(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(setData(await readAvailableData(persistence.stores)));
    dispatch(finishLoading('readOnly'));
  };
}

export function dismissNotice(type: StorageNotice['type']): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(removeNotice(type));
    if (type !== 'unreadableSessions') await dispatch(runMaintenance(deleteRecoveryData));
  };
}
