import { decode } from 'fast-png';

import type { ImageSize } from './imageGeometry';

const BMP_HEADER_BYTES = 54;
const BMP_BYTES_PER_PIXEL = 3;

/** Allocates an uncompressed 24-bit BMP. Its rows run bottom to top and its pixels are BGR. */
function createWhiteBmp({ width, height }: ImageSize, rowBytes: number): Uint8Array {
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height).fill(255, BMP_HEADER_BYTES);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true); // Pixel data offset
  header.setUint32(14, 40, true); // BITMAPINFOHEADER size
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, BMP_BYTES_PER_PIXEL * 8, true);
  return bmp;
}

/**
 * Composites a PNG over white. Returns undefined when it has no alpha channel. The result is a BMP,
 * which both phones decode, because encoding a 1024 px PNG takes over a second on Hermes.
 */
export function flattenPng(pngBytes: Uint8Array): Uint8Array | undefined {
  const { width, height, channels, depth, data } = decode(pngBytes);
  if (channels !== 2 && channels !== 4) return undefined;

  const maxSample = 2 ** depth - 1;
  const blueGreenRedOffsets = channels === 4 ? [2, 1, 0] : [0, 0, 0];
  const rowBytes = Math.ceil((width * BMP_BYTES_PER_PIXEL) / 4) * 4;
  const bmp = createWhiteBmp({ width, height }, rowBytes);

  for (let y = 0; y < height; y++) {
    const rowIndex = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x++) {
      const sourceIndex = (y * width + x) * channels;
      const opacity = (data[sourceIndex + channels - 1] ?? 0) / maxSample;
      if (opacity === 0) continue;
      for (let channel = 0; channel < BMP_BYTES_PER_PIXEL; channel++) {
        const sample = data[sourceIndex + (blueGreenRedOffsets[channel] ?? 0)] ?? 0;
        const intensity = 1 - opacity * (1 - sample / maxSample);
        // The store truncates, so adding 0.5 rounds.
        bmp[rowIndex + x * BMP_BYTES_PER_PIXEL + channel] = intensity * 255 + 0.5;
      }
    }
  }
  return bmp;
}
