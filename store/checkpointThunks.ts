import type { ImageSource } from '@/services/images';

import type { AppThunk } from './types';

const CHECKPOINT_PATH = 'checkpoints/editors.json';

/** An open editor and its unsaved input. */
export interface EditorCheckpoint {
  pathname: string;
  restoredValues?: unknown;
  source?: ImageSource;
}

interface CheckpointFile {
  checkpoints: EditorCheckpoint[];
  /** Files that only the unsaved input refers to, which the media clean-up must keep. */
  mediaPaths: string[];
}

/** Stores `checkpoints`, outermost editor first. An empty list deletes the stored ones. */
export function saveCheckpoints(checkpoints: EditorCheckpoint[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileStore, persistence }) => {
    if (checkpoints.length === 0) return fileStore.deleteFile(CHECKPOINT_PATH);
    const file: CheckpointFile = { checkpoints, mediaPaths: [...persistence.editorMediaPaths] };
    return fileStore.writeText(CHECKPOINT_PATH, JSON.stringify(file));
  };
}

/** Reads and deletes the checkpoints that the previous launch left. */
export function consumeCheckpoints(): AppThunk<Promise<EditorCheckpoint[]>> {
  return async (_dispatch, _getState, { fileStore, persistence }) => {
    const json = await fileStore.readText(CHECKPOINT_PATH);
    if (json === null) return [];
    await fileStore.deleteFile(CHECKPOINT_PATH);
    const { checkpoints, mediaPaths } = JSON.parse(json) as CheckpointFile;
    mediaPaths.forEach((path) => persistence.editorMediaPaths.add(path));
    return checkpoints;
  };
}
