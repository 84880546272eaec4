import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, InputFile } from '../fileTransfer';
import type { ImagePicker } from '../images';
import { createInputFile } from './createInputFile';
import { ensureFileWorker } from './runFileWorker';

/** Windows and Linux do not count HEIC among `image/*`. */
const IMAGE_TYPES = ['image/*', '.heic', '.heif'];

async function pickDocuments(types: string[], isMultiple: boolean): Promise<InputFile[]> {
  const result = await getDocumentAsync({ type: types, multiple: isMultiple, base64: false });
  if (result.canceled) return [];
  result.assets.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return Array.from(result.output ?? [], createInputFile);
}

export function createFilePicker(): FilePicker {
  return {
    pickFiles() {
      // The worker that parses the files starts while the user chooses them.
      ensureFileWorker();
      return pickDocuments(['*/*'], true);
    },
  };
}

export function createImagePicker(): ImagePicker {
  return {
    sources: ['files'],
    isPermissionDenied: async () => false,
    async pickImages(_source, { isMultiple }) {
      const files = await pickDocuments(IMAGE_TYPES, isMultiple);
      return files.length > 0 ? { status: 'picked', files } : { status: 'canceled' };
    },
    getPendingImages: async () => [],
  };
}
