import type { TFunction } from 'i18next';

import {
  BYTES_PER_MEGABYTE,
  MAX_SOURCE_IMAGE_BYTES,
  MAX_SOURCE_IMAGE_PIXELS,
} from '@/constants/limits';
import type { ImageFailure } from '@/store/imageThunks';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

export function getImageFailureMessage(failure: ImageFailure, t: TFunction): string {
  return t(`images.failures.${failure}`, {
    megabytes: MAX_SOURCE_IMAGE_BYTES / BYTES_PER_MEGABYTE,
    megapixels: MAX_SOURCE_IMAGE_PIXELS / PIXELS_PER_MEGAPIXEL,
  });
}
