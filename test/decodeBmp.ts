import type { ImageSize } from '@/lib/images/imageGeometry';

/** Decodes an uncompressed 24-bit BMP, which sharp cannot read, to top-down RGB. */
export function decodeBmp(bytes: Uint8Array): ImageSize & { rgb: Buffer } {
  const bmp = Buffer.from(bytes);
  const pixelOffset = bmp.readUInt32LE(10);
  const width = bmp.readInt32LE(18);
  const height = bmp.readInt32LE(22);
  const rowBytes = (bmp.readUInt32LE(2) - pixelOffset) / height;
  if (bmp.toString('ascii', 0, 2) !== 'BM' || bmp.readUInt16LE(28) !== 24 || rowBytes % 4 !== 0) {
    throw new Error('bytes is not a 24-bit BMP with 4-byte aligned rows');
  }

  const rgb = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = bmp.readUIntLE(pixelOffset + (height - 1 - y) * rowBytes + x * 3, 3);
      rgb.writeUIntBE(color, (y * width + x) * 3, 3);
    }
  }
  return { width, height, rgb };
}
