import type { AppThunk } from './types';

const CHECKPOINT_PATH = 'drafts/editors.json';

export interface EditorDraft {
  pathname: string;
  values?: unknown;
}

interface Checkpoint {
  drafts: EditorDraft[];
  /** Files that only the drafts refer to, which the media clean-up must keep. */
  mediaPaths: string[];
}

/** Stores the open editors' unsaved input, outermost editor first. */
export function saveEditorDrafts(drafts: EditorDraft[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileStore, persistence }) => {
    const checkpoint: Checkpoint = { drafts, mediaPaths: [...persistence.editorMediaPaths] };
    return fileStore.writeText(CHECKPOINT_PATH, JSON.stringify(checkpoint));
  };
}

export function deleteEditorDrafts(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileStore }) => fileStore.deleteFile(CHECKPOINT_PATH);
}

/** Reads and deletes the drafts that the previous launch left. */
export function takeEditorDrafts(): AppThunk<Promise<EditorDraft[]>> {
  return async (dispatch, _getState, { fileStore, persistence }) => {
    const json = await fileStore.readText(CHECKPOINT_PATH);
    if (json === null) return [];
    await dispatch(deleteEditorDrafts());
    const { drafts, mediaPaths } = JSON.parse(json) as Checkpoint;
    mediaPaths.forEach((path) => persistence.editorMediaPaths.add(path));
    return drafts;
  };
}
