import { toByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import { detectAudioFormat } from '@/lib/audio/detectAudioFormat';
import { detectImageFormat } from '@/lib/images/detectImageFormat';

import { MAX_PACKAGE_IMAGE_EDGE_PX } from './packageLimits';
import type { MediaField } from './packageMedia';

const BASE64_BLOCK_LENGTH = 4;
const JPEG_SIGNATURE_BYTES = 3;

function isSupportedImage(bytes: Uint8Array): boolean {
  if (detectImageFormat(bytes.subarray(0, JPEG_SIGNATURE_BYTES)) !== 'jpeg') return false;
  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  return Math.max(width, height) <= MAX_PACKAGE_IMAGE_EDGE_PX;
}

/** Returns undefined unless `value` is the base64 of a file in a format that `field` allows. */
export function decodeMedia(field: MediaField, value: unknown): Uint8Array | undefined {
  if (typeof value !== 'string' || value.length % BASE64_BLOCK_LENGTH !== 0) return undefined;
  const bytes = toByteArray(value);
  const isSupported =
    field === 'images' ? isSupportedImage(bytes) : detectAudioFormat(bytes) !== undefined;
  return isSupported ? bytes : undefined;
}
