import clamp from 'lodash/clamp';

import type { ImageProcessor } from '../images';

/** Each conversion holds one decoded image: 192 MB for 48 MP. */
const MAX_WORKER_COUNT = 4;

/** The implementation is loaded on first use, so that it stays out of the first screen's bundle. */
export function createImageProcessor(): ImageProcessor {
  return {
    maxConcurrency: clamp(navigator.hardwareConcurrency - 1, 2, MAX_WORKER_COUNT),
    convertToJpeg: async (file) => (await import('./imageProcessing')).convertToJpeg(file),
    editImage: async (uri, edit) => (await import('./imageProcessing')).editImage(uri, edit),
  };
}
