import { getAudioPath, getImagePath } from '@/lib/storage/filePaths';
import { writeMediaFile } from '@/lib/storage/mediaFiles';

import { enqueueWrite } from './enqueueWrite';
import type { AppThunk } from './types';

function saveMedia(
  bytes: Uint8Array,
  getPath: (hash: string) => string,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { crypto, persistence }) => {
    const hash = await crypto.hashBytes(bytes);
    const path = getPath(hash);
    persistence.editorMediaPaths.add(path);
    await dispatch(enqueueWrite((writer) => writeMediaFile(writer, path, bytes.slice())));
    return hash;
  };
}

/** Resolves to the `imageHash`. The file stays at least until the next launch. */
export function saveImage(jpegBytes: Uint8Array): AppThunk<Promise<string>> {
  return saveMedia(jpegBytes, getImagePath);
}

/** Resolves to the `audioHash`. The file stays at least until the next launch. */
export function saveAudioClip(bytes: Uint8Array): AppThunk<Promise<string>> {
  return saveMedia(bytes, getAudioPath);
}
