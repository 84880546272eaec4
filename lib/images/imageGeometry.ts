import clamp from 'lodash/clamp';

export interface ImageSize {
  width: number;
  height: number;
}

interface Rectangle extends ImageSize {
  x: number;
  y: number;
}

/** Scales `size` so that its long edge is `longEdgePx`. The short edge is at least 1 px. */
export function scaleToLongEdge({ width, height }: ImageSize, longEdgePx: number): ImageSize {
  const scale = longEdgePx / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Converts `crop` from fractions of `size` to a non-empty pixel rectangle inside the image. */
export function convertCropToPixels(crop: Rectangle, { width, height }: ImageSize): Rectangle {
  const x = clamp(Math.round(crop.x * width), 0, width - 1);
  const y = clamp(Math.round(crop.y * height), 0, height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(crop.width * width), 1, width - x),
    height: clamp(Math.round(crop.height * height), 1, height - y),
  };
}
