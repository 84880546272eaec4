import sharp, { type Sharp } from 'sharp';

const COLOR_NAMES = ['black', 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** The quadrant colors of `createQuadrantImage`, in reading order. */
export const QUADRANT_COLORS = ['red', 'green', 'blue', 'yellow'];
/** The quadrant colors of `createTransparentDrawing` on a white background. */
export const DRAWING_ON_WHITE_COLORS = ['black', 'white', 'white', 'white'];

function renderShapes(width: number, height: number, shapes: string): Sharp {
  const attributes = `width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${shapes}</svg>`),
  );
}

export function createQuadrantImage(width: number, height: number): Sharp {
  const shapes = ['#f00', '#0f0', '#00f', '#ff0'].map(
    (fill, index) =>
      `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="${fill}"/>`,
  );
  return renderShapes(width, height, shapes.join('')).removeAlpha();
}

/** A black shape in the top left quadrant of a transparent image. */
export function createTransparentDrawing(): Sharp {
  return renderShapes(50, 40, '<rect width="1" height="1"/>');
}

/** A 60 x 40 quadrant JPEG with an EXIF `orientation` and GPS tags. */
export function createPhonePhoto(orientation: number): Promise<Buffer> {
  return createQuadrantImage(60, 40)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

interface ImageDescription {
  format: string;
  width: number;
  height: number;
  hasExif: boolean;
  /** The nearest saturated color of each quadrant, in reading order. */
  colors: (string | undefined)[];
}

export async function describeImage(bytes: Uint8Array): Promise<ImageDescription> {
  const image = sharp(Buffer.from(bytes));
  const { format, width, height, exif } = await image.metadata();
  const rgb = await image.resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const colors = [0, 3, 6, 9].map((offset) => {
    const bits = rgb.subarray(offset, offset + 3).map((sample) => Number(sample > 127));
    return COLOR_NAMES[Number.parseInt(bits.join(''), 2)];
  });
  return { format, width, height, hasExif: exif !== undefined, colors };
}
