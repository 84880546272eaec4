import { detectImageFormat } from '@/lib/images/detectImageFormat';
import type { ImageEdit, ImageProcessor } from '@/services/images';

import { createFakeCrypto } from './createFakeCrypto';
import { createFakeJpeg } from './createFakeJpeg';

export interface FakeImageProcessor extends ImageProcessor {
  edits: { uri: string; edit: ImageEdit }[];
  /** Files with these names convert to `tooManyPixels`. */
  oversizedFileNames: Set<string>;
}

/** Equal inputs give equal JPEG bytes, and different inputs give different ones. */
export function createFakeImageProcessor(): FakeImageProcessor {
  const edits: FakeImageProcessor['edits'] = [];
  const oversizedFileNames = new Set<string>();
  const { hashBytes } = createFakeCrypto();

  return {
    edits,
    oversizedFileNames,
    maxConcurrency: 2,
    async convertToJpeg(file) {
      const bytes = await file.readBytes(0, file.sizeBytes);
      if (!detectImageFormat(bytes)) return { status: 'unsupportedFormat' };
      if (oversizedFileNames.has(file.name)) return { status: 'tooManyPixels' };
      return { status: 'converted', jpegBytes: createFakeJpeg(await hashBytes(bytes)) };
    },
    async editImage(uri, edit) {
      edits.push({ uri, edit });
      return createFakeJpeg(JSON.stringify({ uri, edit }));
    },
  };
}
