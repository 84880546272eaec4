import clamp from 'lodash/clamp';

export const CROP_EDGES = ['top', 'bottom', 'left', 'right'] as const;
export type CropEdge = (typeof CROP_EDGES)[number];

/** How much is cut from each edge, in percent of the image's width or height. */
export type CropInsets = Record<CropEdge, number>;

export const NO_CROP: CropInsets = { top: 0, bottom: 0, left: 0, right: 0 };

const MIN_SIZE_PERCENT = 15;
const OPPOSITE_EDGES = { top: 'bottom', bottom: 'top', left: 'right', right: 'left' } as const;

export function getMaxInsetPercent(insets: CropInsets, edge: CropEdge): number {
  return 100 - MIN_SIZE_PERCENT - insets[OPPOSITE_EDGES[edge]];
}

/** Moves `edges` by a drag of (`dx`, `dy`) percent, inside the image and above the minimum size. */
export function resizeCrop(
  insets: CropInsets,
  edges: readonly CropEdge[],
  dx: number,
  dy: number,
): CropInsets {
  const deltas = { top: dy, bottom: -dy, left: dx, right: -dx };
  const resized = { ...insets };
  for (const edge of edges) {
    resized[edge] = clamp(insets[edge] + deltas[edge], 0, getMaxInsetPercent(insets, edge));
  }
  return resized;
}

/** Moves the whole frame by (`dx`, `dy`) percent, keeping its size. */
export function moveCrop(
  { top, bottom, left, right }: CropInsets,
  dx: number,
  dy: number,
): CropInsets {
  const x = clamp(dx, -left, right);
  const y = clamp(dy, -top, bottom);
  return { top: top + y, bottom: bottom - y, left: left + x, right: right - x };
}

/** Returns the remaining rectangle in fractions of the image, from 0 to 1. */
export function getCropRectangle({
  top,
  bottom,
  left,
  right,
}: CropInsets): Record<'x' | 'y' | 'width' | 'height', number> {
  return {
    x: left / 100,
    y: top / 100,
    width: (100 - left - right) / 100,
    height: (100 - top - bottom) / 100,
  };
}
