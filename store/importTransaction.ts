import once from 'lodash/once';

import { getAudioPath, getImagePath } from '@/lib/storage/filePaths';
import { mapInBatches } from '@/lib/storage/mapInBatches';
import {
  collectReferencedPaths,
  deleteFiles,
  findUnreferencedPaths,
  writeMediaFile,
} from '@/lib/storage/mediaFiles';
import type { Writer } from '@/lib/storage/writeQueue';

import { commitEdit, type Edit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import {
  isMediaRetained,
  runMaintenance,
  saveCurrentSnapshot,
  selectLiveDatasets,
} from './maintenanceThunks';
import { incrementMediaRevision } from './mediaRevisionSlice';
import type { AppThunk } from './types';

export interface ImportTransaction {
  /** The caller has verified that `hash` is the digest of `bytes`, and must not use `bytes` again. */
  writeImage(hash: string, bytes: Uint8Array): Promise<void>;
  writeAudioClip(hash: string, bytes: Uint8Array): Promise<void>;
  /** The created files that stored records referred to while the files were missing. */
  listRestoredPaths(): string[];
  /**
   * Stores `edit`, all or nothing, and keeps the restored files. May be called again after a
   * failure. Without `edit`, the previous edit stays undoable.
   */
  commitImport(edit?: Edit): Promise<void>;
  /**
   * Deletes the files that this import created and no record uses. If nothing was committed, it
   * also deletes the restored files. Never rejects.
   */
  closeImport(): Promise<void>;
}

/** The files that arrive while one queue task waits. They are written concurrently. */
interface MediaBatch {
  bytesByPath: Map<string, Uint8Array>;
  completion: Promise<void>;
}

/** The caller must end with `closeImport`, whether or not it committed. */
export function beginImport(): AppThunk<ImportTransaction> {
  return (dispatch, getState, { persistence }) => {
    const initialData = getState().data;
    const getInitialPaths = once(() => collectReferencedPaths([initialData]));
    const retainedPaths = new Set<string>();
    const createdPaths = new Set<string>();
    persistence.importMediaPaths.add(retainedPaths);

    let queuedBatch: MediaBatch | undefined;
    let isCommitted = false;

    function enqueueBatch(): MediaBatch {
      const bytesByPath = new Map<string, Uint8Array>();
      const completion = dispatch(
        enqueueWrite(async (writer) => {
          queuedBatch = undefined;
          await mapInBatches([...bytesByPath], async ([path, bytes]) => {
            const { isNewFile } = await writeMediaFile(writer, path, bytes);
            if (isNewFile) createdPaths.add(path);
          });
        }),
      ).finally(() => {
        // A task that the queue refuses never runs.
        if (queuedBatch?.bytesByPath === bytesByPath) queuedBatch = undefined;
      });
      return { bytesByPath, completion };
    }

    function writeMedia(path: string, bytes: Uint8Array): Promise<void> {
      retainedPaths.add(path);
      queuedBatch ??= enqueueBatch();
      queuedBatch.bytesByPath.set(path, bytes);
      return queuedBatch.completion;
    }

    function listRestoredPaths(): string[] {
      return [...createdPaths].filter((path) => getInitialPaths().has(path));
    }

    async function commitRecords(writer: Writer, edit?: Edit): Promise<void> {
      if (edit) {
        await dispatch(saveCurrentSnapshot(writer));
        await dispatch(commitEdit(writer, { ...edit, importedAt: new Date().toISOString() }));
      }
      isCommitted = true;
      if (listRestoredPaths().length > 0) dispatch(incrementMediaRevision());
    }

    async function deleteUnusedFiles(writer: Writer): Promise<void> {
      persistence.importMediaPaths.delete(retainedPaths);
      const unusedPaths = [
        ...findUnreferencedPaths(createdPaths, selectLiveDatasets(getState())),
        ...(isCommitted ? [] : listRestoredPaths()),
      ].filter((path) => !isMediaRetained(persistence, path));
      createdPaths.clear();
      await deleteFiles(writer, unusedPaths);
    }

    return {
      writeImage: (hash, bytes) => writeMedia(getImagePath(hash), bytes),
      writeAudioClip: (hash, bytes) => writeMedia(getAudioPath(hash), bytes),
      listRestoredPaths,
      commitImport: (edit) => dispatch(enqueueWrite((writer) => commitRecords(writer, edit))),
      closeImport: () => dispatch(runMaintenance(deleteUnusedFiles)),
    };
  };
}
