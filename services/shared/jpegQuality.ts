/** The encoder quality of every stored image, from 0 to 1. */
export const JPEG_QUALITY = 0.82;
