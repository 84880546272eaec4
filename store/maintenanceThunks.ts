import { EMPTY_APP_DATA, type AppData } from '@/lib/storage/appData';
import { writeMissingCollections } from '@/lib/storage/loadAppData';
import { deleteUnreferencedMedia } from '@/lib/storage/mediaFiles';
import { saveSnapshot } from '@/lib/storage/snapshots';
import type { Writer } from '@/lib/storage/writeQueue';

import { enqueueWrite } from './enqueueWrite';
import type { AppThunk, Persistence, RootState } from './types';

const SNAPSHOT_DELAY_MS = 2000;
const MEDIA_CLEANUP_DELAY_MS = 10_000;

/** The current data, and the data that Undo would bring back. */
export function selectLiveDatasets({ data, undo }: RootState): AppData[] {
  return undo ? [data, undo.data] : [data];
}

export function isMediaRetained(persistence: Persistence, path: string): boolean {
  const { editorMediaPaths, importMediaPaths } = persistence;
  return [editorMediaPaths, ...importMediaPaths].some((paths) => paths.has(path));
}

/**
 * Runs a task that no user action waits for. A failure loses nothing and the task is repeated
 * after the next start, so it is logged and not shown.
 */
export function runMaintenance(task: (writer: Writer) => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().storage.status !== 'ready') return;
    try {
      await dispatch(enqueueWrite(task));
    } catch (error) {
      console.warn('Storage maintenance failed', error);
    }
  };
}

export function saveCurrentSnapshot(writer: Writer): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence }) => {
    const { data } = getState();
    if (data === EMPTY_APP_DATA) return;
    await writeMissingCollections(writer, data);
    if (data !== persistence.snapshotData) await saveSnapshot(writer, data);
    persistence.snapshotData = data;
  };
}

export function enqueueSnapshot(): AppThunk {
  return (dispatch) =>
    void dispatch(runMaintenance((writer) => dispatch(saveCurrentSnapshot(writer))));
}

/** Saves a snapshot after SNAPSHOT_DELAY_MS. Further calls do not postpone it. */
export function scheduleSnapshot(): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    persistence.snapshotTimer ??= setTimeout(() => {
      persistence.snapshotTimer = undefined;
      dispatch(enqueueSnapshot());
    }, SNAPSHOT_DELAY_MS);
  };
}

export function scheduleMediaCleanup(): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const deleteMedia = (writer: Writer): Promise<void> =>
      deleteUnreferencedMedia(writer, selectLiveDatasets(getState()), (path) =>
        isMediaRetained(persistence, path),
      );
    setTimeout(() => void dispatch(runMaintenance(deleteMedia)), MEDIA_CLEANUP_DELAY_MS);
  };
}
