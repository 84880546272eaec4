import { imageDimensionsFromData } from 'image-dimensions';
import attempt from 'lodash/attempt';

import { detectAudioFormat } from '@/lib/audio/detectAudioFormat';
import { detectImageFormat } from '@/lib/images/detectImageFormat';

import { MAX_PACKAGE_IMAGE_EDGE_PX } from './packageLimits';
import type { MediaField } from './packageMedia';

const JPEG_SIGNATURE_BYTES = 3;
/** Holds the dimensions of a JPEG without metadata, as the app writes it. */
const JPEG_HEADER_BYTES = 4096;

function isSupportedImage(bytes: Uint8Array): boolean {
  if (detectImageFormat(bytes.subarray(0, JPEG_SIGNATURE_BYTES)) !== 'jpeg') return false;
  // imageDimensionsFromData copies its argument, so the header is tried before the whole file.
  const { width = 0, height = 0 } =
    imageDimensionsFromData(bytes.subarray(0, JPEG_HEADER_BYTES)) ??
    imageDimensionsFromData(bytes) ??
    {};
  return Math.max(width, height) <= MAX_PACKAGE_IMAGE_EDGE_PX;
}

/** Returns undefined for invalid base64. Hermes has `atob`, but not `Uint8Array.fromBase64`. */
function decodeBase64(base64: string): Uint8Array | undefined {
  const binaryText = attempt(() => atob(base64));
  if (typeof binaryText !== 'string') return undefined;
  const { length } = binaryText;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index += 1) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** Returns undefined unless `value` is a file, as base64 or bytes, in a format that `field` allows. */
export function decodeMedia(field: MediaField, value: unknown): Uint8Array | undefined {
  const bytes = typeof value === 'string' ? decodeBase64(value) : value;
  if (!(bytes instanceof Uint8Array)) return undefined;
  const isSupported =
    field === 'images' ? isSupportedImage(bytes) : detectAudioFormat(bytes) !== undefined;
  return isSupported ? bytes : undefined;
}
