import type { Colors } from '@/constants/theme';

/** In drawing order. */
export const CHART_SERIES = [
  'grid',
  'prompted',
  'chance',
  'goal',
  'accuracy',
  'belowGoal',
  'meetsGoal',
] as const;
export type ChartSeries = (typeof CHART_SERIES)[number];

export const LEGEND_SYMBOL_SIZE_PT = 18;
const MARKER_RADIUS_PT = 4.5;

export interface PathStyle {
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

/** Each series differs in shape or dash as well as in color, so a monochrome print is readable. */
export function getChartStyles(colors: Colors, isDense = false): Record<ChartSeries, PathStyle> {
  return {
    grid: { fill: 'none', stroke: colors.divider, strokeWidth: 1 },
    prompted: { fill: colors.fill, stroke: colors.inputBorder, strokeWidth: isDense ? 0.25 : 1 },
    chance: {
      fill: 'none',
      stroke: colors.secondaryText,
      strokeWidth: 1.5,
      strokeDasharray: '1.5 3',
    },
    goal: { fill: 'none', stroke: colors.warning, strokeWidth: 1.5, strokeDasharray: '7 4' },
    accuracy: { fill: 'none', stroke: colors.primary, strokeWidth: isDense ? 1 : 2.5 },
    belowGoal: { fill: colors.surface, stroke: colors.primary, strokeWidth: 2 },
    meetsGoal: { fill: colors.primary, stroke: colors.primary, strokeWidth: 2 },
  };
}

export function createMarkerPath({ x, y }: { x: number; y: number }): string {
  const halfCircle = `a${MARKER_RADIUS_PT},${MARKER_RADIUS_PT} 0 1 0`;
  return `M${x - MARKER_RADIUS_PT},${y}${halfCircle} ${2 * MARKER_RADIUS_PT},0${halfCircle} ${-2 * MARKER_RADIUS_PT},0z`;
}

export function createBarPath(centerX: number, width: number, bottom: number, top: number): string {
  return `M${centerX - width / 2},${bottom}V${top}h${width}V${bottom}z`;
}

/** Returns a sample of `series` that fits a square of LEGEND_SYMBOL_SIZE_PT. */
export function createLegendPath(series: ChartSeries): string {
  const center = LEGEND_SYMBOL_SIZE_PT / 2;
  if (series === 'meetsGoal' || series === 'belowGoal')
    return createMarkerPath({ x: center, y: center });
  if (series === 'prompted') return createBarPath(center, center, LEGEND_SYMBOL_SIZE_PT - 2, 2);
  return `M0,${center}H${LEGEND_SYMBOL_SIZE_PT}`;
}
