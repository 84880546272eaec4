import { MAX_SOURCE_IMAGE_BYTES } from '@/constants/limits';
import { releaseFiles } from '@/lib/releaseFiles';
import { getImagePath } from '@/lib/storage/filePaths';
import { createWriteError } from '@/lib/storage/StorageError';
import type { InputFile } from '@/services/fileTransfer';
import type { ImageEdit } from '@/services/images';

import { saveImage } from './mediaThunks';
import type { AppThunk } from './types';

type ImageFailure = 'tooLarge' | 'tooManyPixels' | 'unsupportedFormat' | 'unreadable';

export type ImageResult = { status: 'saved'; imageHash: string } | { status: ImageFailure };

/** The processor writes temporary files, so its failure can be the disk's rather than the image's. */
function handleProcessorError(error: unknown): null {
  const storageError = createWriteError('temporary image', error);
  if (storageError.reason === 'diskFull') throw storageError;
  console.warn('Image processing failed', error);
  return null;
}

/** Converts, stores and releases `file`. Rejects only when the write fails. */
export function importImage(file: InputFile): AppThunk<Promise<ImageResult>> {
  return async (dispatch, _getState, { imageProcessor }) => {
    try {
      if (file.sizeBytes > MAX_SOURCE_IMAGE_BYTES) return { status: 'tooLarge' };
      const result = await imageProcessor.convertToJpeg(file).catch(handleProcessorError);
      if (result === null) return { status: 'unreadable' };
      if (result.status !== 'converted') return result;
      return { status: 'saved', imageHash: await dispatch(saveImage(result.jpegBytes)) };
    } finally {
      await releaseFiles([file]);
    }
  };
}

/** Stores an edited copy of a stored image. Rejects only when the write fails. */
export function editImage(imageHash: string, edit: ImageEdit): AppThunk<Promise<ImageResult>> {
  return async (dispatch, _getState, { fileStore, imageProcessor }) => {
    if (edit.rotationDegrees === 0 && !edit.crop) return { status: 'saved', imageHash };
    const uri = await fileStore.loadUri(getImagePath(imageHash));
    const jpegBytes =
      uri === null ? null : await imageProcessor.editImage(uri, edit).catch(handleProcessorError);
    if (jpegBytes === null) return { status: 'unreadable' };
    return { status: 'saved', imageHash: await dispatch(saveImage(jpegBytes)) };
  };
}
