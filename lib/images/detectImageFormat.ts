export type ImageFormat =
  'jpeg' | 'png' | 'gif' | 'webp' | 'bmp' | 'tiff' | 'avif' | 'heic' | 'svg';

/** Covers the XML declaration, comments and doctype that may precede an SVG's root element. */
export const SIGNATURE_LENGTH_BYTES = 4096;

/** Matched against the leading bytes as Latin-1. AVIF precedes HEIC, whose brands it may share. */
const SIGNATURES: [ImageFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['bmp', /^BM[^]{13}\0{3}/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['avif', /^[^]{4}ftyp([^]{4}){0,6}avi[fs]/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/],
  ['svg', /^(\xef\xbb\xbf)?\s*(?=<)(?![^]*<html)[^]*<svg[\s>]/],
];

/** Identifies an image by its content, since pickers report unreliable names and MIME types. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH_BYTES));
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0];
}
