import type { TFunction } from 'i18next';

import { getStorageErrorMessage } from '@/components/recovery/getStorageErrorMessage';
import {
  BYTES_PER_MEGABYTE,
  MAX_SOURCE_IMAGE_BYTES,
  MAX_SOURCE_IMAGE_PIXELS,
} from '@/constants/limits';
import type { ImageResult } from '@/store/imageThunks';

const LIMITS = {
  megabytes: MAX_SOURCE_IMAGE_BYTES / BYTES_PER_MEGABYTE,
  megapixels: MAX_SOURCE_IMAGE_PIXELS / 1_000_000,
};

export type ImageOutcome =
  { status: 'saved'; imageHash: string } | { status: 'failed'; message: string };

/** Awaits an image thunk, and turns every kind of failure into a message for the user. */
export async function getImageOutcome(
  task: Promise<ImageResult>,
  t: TFunction,
): Promise<ImageOutcome> {
  try {
    const result = await task;
    if (result.status === 'saved') return result;
    return { status: 'failed', message: t(`images.failures.${result.status}`, LIMITS) };
  } catch (error) {
    return { status: 'failed', message: getStorageErrorMessage(error, t) };
  }
}
