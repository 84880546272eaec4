import clamp from 'lodash/clamp';

import { BOLD_CHARACTER_WIDTH_FRACTION, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

export const TARGET_GAP_PT = SPACING.md;
export const TARGET_PADDING_PT = SPACING.sm;

const MIN_STACKED_HEIGHT_PT = 520;
const SIDE_BY_SIDE_TARGET_WIDTH_FRACTION = 0.56;
const ONE_ROW_HEIGHT_FRACTION = 0.25;
const SEVERAL_ROWS_HEIGHT_FRACTION = 0.38;
const MAX_TARGET_HEIGHT_PT = 240;
const MIN_IMAGE_SIZE_PT = 36;
const MAX_IMAGE_SIZE_PT = 150;
const IMAGE_WIDTH_FRACTION = 0.85;
const MAX_NAME_LINE_COUNT = 2;
/** A name that is broken into shorter lines than this is hard to read. */
const MIN_LINE_LENGTH = 10;
const TARGET_INSET_PT = 2 * (TARGET_PADDING_PT + SIZES.thickBorder);

/** Largest first, each with the narrowest target that it suits. */
const NAME_STYLES = [
  { variant: 'title', minTargetWidth: 260 },
  { variant: 'tileTitle', minTargetWidth: 150 },
  { variant: 'bodyStrong', minTargetWidth: SIZES.categoryTarget },
] as const;

type NameVariant = (typeof NAME_STYLES)[number]['variant'];

interface LayoutInput {
  /** The area below the header, inside the gutters and safe areas. */
  width: number;
  height: number;
  textScale: number;
  names: readonly string[];
}

interface Grid {
  columnCount: number;
  nameVariant: NameVariant;
}

export interface TargetLayout {
  width: number;
  /** A target grows past this when its name needs more height. */
  minHeight: number;
  imageSize: number;
  nameVariant: NameVariant;
  isImageBesideName: boolean;
}

export interface PlayerLayout {
  /** The card is beside the targets rather than above them. */
  isSideBySide: boolean;
  gridWidth: number;
  target: TargetLayout;
}

function getTargetWidth(gridWidth: number, columnCount: number): number {
  return Math.floor((gridWidth - TARGET_GAP_PT * (columnCount - 1)) / columnCount);
}

/** Estimates how many characters of a name fit on one line. */
function estimateLineLength({ width, textScale }: LayoutInput, grid: Grid): number {
  const characterWidth =
    TYPOGRAPHY[grid.nameVariant].fontSize * textScale * BOLD_CHARACTER_WIDTH_FRACTION;
  return Math.floor((getTargetWidth(width, grid.columnCount) - TARGET_INSET_PT) / characterWidth);
}

function estimateLineCount(input: LayoutInput, grid: Grid): number {
  const nameLength = Math.max(...input.names.map((name) => name.length));
  return Math.ceil(nameLength / estimateLineLength(input, grid));
}

/** Prefers one row, then the largest text, among the grids that break no word. */
function chooseGrid(input: LayoutInput, maxColumnCount: number): Grid {
  const words = input.names.flatMap((name) => name.split(' '));
  const wordLength = Math.max(...words.map((word) => word.length));
  for (const columnCount of [maxColumnCount, 2]) {
    for (const { variant, minTargetWidth } of NAME_STYLES) {
      const grid = { columnCount, nameVariant: variant };
      const canFitNames =
        getTargetWidth(input.width, columnCount) >= minTargetWidth &&
        estimateLineLength(input, grid) >= wordLength &&
        estimateLineCount(input, grid) <= MAX_NAME_LINE_COUNT;
      if (canFitNames) return grid;
    }
  }
  const grid: Grid = { columnCount: 2, nameVariant: 'bodyStrong' };
  const isOneColumn = input.names.length === 2 || estimateLineLength(input, grid) < MIN_LINE_LENGTH;
  return isOneColumn ? { ...grid, columnCount: 1 } : grid;
}

/** True for an area that is too short to stack the card above the targets. */
export function isShortLandscape({
  width,
  height,
}: Pick<LayoutInput, 'width' | 'height'>): boolean {
  return width > height && height < MIN_STACKED_HEIGHT_PT;
}

export function calculatePlayerLayout(input: LayoutInput): PlayerLayout {
  const { width, height, textScale, names } = input;
  const isSideBySide = isShortLandscape(input);
  const gridWidth = isSideBySide ? Math.floor(width * SIDE_BY_SIDE_TARGET_WIDTH_FRACTION) : width;
  const gridInput = { ...input, width: gridWidth };
  const grid = chooseGrid(gridInput, isSideBySide ? 2 : names.length);

  const rowCount = Math.ceil(names.length / grid.columnCount);
  const heightFraction = rowCount === 1 ? ONE_ROW_HEIGHT_FRACTION : SEVERAL_ROWS_HEIGHT_FRACTION;
  const gridHeight = isSideBySide ? height : height * heightFraction;
  const rowHeight = Math.floor((gridHeight - TARGET_GAP_PT * (rowCount - 1)) / rowCount);
  const minHeight = clamp(rowHeight, SIZES.categoryTarget, MAX_TARGET_HEIGHT_PT);
  const targetWidth = getTargetWidth(gridWidth, grid.columnCount);

  const isImageBesideName = grid.columnCount === 1;
  const nameHeight =
    estimateLineCount(gridInput, grid) * TYPOGRAPHY[grid.nameVariant].lineHeight * textScale;
  const freeSize = isImageBesideName
    ? Math.min(minHeight, targetWidth / 4)
    : Math.min(minHeight - nameHeight - SPACING.md, targetWidth * IMAGE_WIDTH_FRACTION);
  const imageSize = clamp(
    Math.floor(freeSize - TARGET_INSET_PT),
    MIN_IMAGE_SIZE_PT,
    MAX_IMAGE_SIZE_PT,
  );

  const { nameVariant } = grid;
  return {
    isSideBySide,
    gridWidth,
    target: { width: targetWidth, minHeight, imageSize, nameVariant, isImageBesideName },
  };
}
