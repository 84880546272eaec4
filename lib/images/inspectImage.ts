import { imageDimensionsFromData } from 'image-dimensions';

import { MAX_SOURCE_IMAGE_PIXELS } from '@/constants/limits';
import { findAsciiIndex } from '@/lib/findAsciiIndex';

import { detectImageFormat, type ImageFormat } from './detectImageFormat';

/** Covers the EXIF data and color profile that precede a JPEG's dimensions. */
export const IMAGE_HEADER_BYTES = 256 * 1024;

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 4;
const HEIF_ALPHA_PLANE_TYPES = ['hevc:2015:auxid:1', 'auxiliary:alpha'];

type ImageInspection =
  | { status: 'accepted'; format: ImageFormat; canBeTransparent: boolean }
  | { status: 'unsupportedFormat' }
  | { status: 'tooManyPixels' };

function canPngBeTransparent(header: Uint8Array): boolean {
  if ((header[PNG_COLOR_TYPE_OFFSET] ?? 0) & PNG_ALPHA_FLAG) return true;
  // A tRNS chunk precedes the pixel data, so it can be ruled out only once IDAT is reached.
  const pixelDataIndex = findAsciiIndex(header, 'IDAT');
  return pixelDataIndex < 0 || findAsciiIndex(header.subarray(0, pixelDataIndex), 'tRNS') >= 0;
}

function canImageBeTransparent(format: ImageFormat, header: Uint8Array): boolean {
  switch (format) {
    case 'jpeg':
      return false;
    case 'png':
      return canPngBeTransparent(header);
    case 'avif':
    case 'heic':
      return HEIF_ALPHA_PLANE_TYPES.some((type) => findAsciiIndex(header, type) >= 0);
    default:
      return true;
  }
}

/** Decides from the first IMAGE_HEADER_BYTES of a file whether to pass it to a decoder. */
export function inspectImage(header: Uint8Array): ImageInspection {
  const format = detectImageFormat(header);
  if (!format) return { status: 'unsupportedFormat' };
  const size = imageDimensionsFromData(header);
  if (size && size.width * size.height > MAX_SOURCE_IMAGE_PIXELS)
    return { status: 'tooManyPixels' };
  return { status: 'accepted', format, canBeTransparent: canImageBeTransparent(format, header) };
}
