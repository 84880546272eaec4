import { imageDimensionsFromData } from 'image-dimensions';
import attempt from 'lodash/attempt';

import { detectAudioFormat } from '@/lib/audio/detectAudioFormat';
import { detectImageFormat } from '@/lib/images/detectImageFormat';
import { isObject } from '@/lib/storage/storedValue';
import type { DecodedFile } from '@/services/fileTransfer';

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

/** JSON cannot hold a Uint8Array, so a package cannot supply its own `hash` this way. */
function isDecodedFile(value: unknown): value is DecodedFile {
  return isObject(value) && value.bytes instanceof Uint8Array;
}

/** Returns undefined unless `value` is a file, in base64 or decoded, of a format that `field` allows. */
export function decodeMedia(field: MediaField, value: unknown): DecodedFile | undefined {
  const file = typeof value === 'string' ? { bytes: decodeBase64(value) } : value;
  if (!isDecodedFile(file)) return undefined;
  const { bytes } = file;
  const isSupported =
    field === 'images' ? isSupportedImage(bytes) : detectAudioFormat(bytes) !== undefined;
  return isSupported ? file : undefined;
}
