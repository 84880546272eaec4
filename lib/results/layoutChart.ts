import { scaleLinear } from 'd3-scale';
import { curveStep, line } from 'd3-shape';
import clamp from 'lodash/clamp';

import { getChanceLevel } from './accuracy';
import { meetsGoalCriterion } from './evaluateGoal';
import type { MasteryGoal } from './masteryGoal';
import type { SessionSummary } from './summarizeSession';

export const MARKER_RADIUS = 4.5;
const MIN_MARKER_SPACING = 11;
const MAX_BAR_WIDTH = 12;
const PLOT_INSET = 10;
const LABEL_GAP = 6;
/** Label widths in multiples of the font size. */
const PERCENT_LABEL_WIDTH = 2.8;
const DATE_LABEL_WIDTH = 5;

type Point = [x: number, y: number];

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface ChartLayout {
  /** SVG path data. */
  paths: Record<'grid' | 'prompted' | 'chance' | 'goal' | 'accuracy', string>;
  /** The stroke width of `paths.prompted`. */
  barWidth: number;
  /** One for each session, oldest first. */
  points: { x: number; y: number; meetsGoal: boolean; summary: SessionSummary }[];
  /** False when markers would overlap. */
  hasMarkers: boolean;
  percentLabels: { x: number; y: number; percent: number }[];
  dateLabels: { x: number; y: number; anchor: 'start' | 'middle' | 'end'; time: string }[];
}

function joinLines(lines: Point[][]): string {
  return lines.map((points) => line()(points)).join('');
}

function getLabelAnchor(index: number, lastIndex: number): 'start' | 'middle' | 'end' {
  if (lastIndex === 0) return 'middle';
  if (index === 0) return 'start';
  return index === lastIndex ? 'end' : 'middle';
}

/** Lays out the accuracy chart for the screen and the report. `summaries` are newest first. */
export function layoutChart(
  summaries: readonly SessionSummary[],
  goal: MasteryGoal,
  { width, height, fontSize }: ChartSize,
): ChartLayout {
  const left = PERCENT_LABEL_WIDTH * fontSize + LABEL_GAP;
  const lastIndex = summaries.length - 1;
  const getX = scaleLinear([0, lastIndex], [left + PLOT_INSET, width - PLOT_INSET]);
  const getY = scaleLinear(
    [0, 1],
    [height - fontSize - 2 * LABEL_GAP, Math.max(PLOT_INSET, fontSize / 2)],
  );
  const spacing = (width - left) / summaries.length;

  const points = [...summaries].reverse().map((summary, index) => ({
    x: getX(index),
    y: getY(summary.correct / summary.total),
    meetsGoal: meetsGoalCriterion(summary, goal),
    summary,
  }));
  const createRule = (percent: number): Point[] => [
    [left, getY(percent / 100)],
    [width, getY(percent / 100)],
  ];
  const bars = points
    .filter(({ summary }) => summary.promptedCount > 0)
    .map(({ x, summary }): Point[] => [
      [x, getY(0)],
      [x, getY(summary.promptedCount / summary.total)],
    ]);
  // The chance level steps where the lesson's category count changed, and reaches both edges.
  const chancePoints = points.flatMap(({ x, summary }, index): Point[] => {
    const y = getY(getChanceLevel(summary));
    return [
      [index === 0 ? left : x, y],
      [index === lastIndex ? width : x, y],
    ];
  });
  const hasMiddleLabel = lastIndex >= 4 && width - left > 4 * DATE_LABEL_WIDTH * fontSize;
  const labelIndexes = [0, hasMiddleLabel ? Math.floor(lastIndex / 2) : 0, lastIndex];
  const percents = [0, 50, 100];

  return {
    paths: {
      grid: joinLines(percents.map(createRule)),
      prompted: joinLines(bars),
      chance: line().curve(curveStep)(chancePoints) ?? '',
      goal: joinLines([createRule(goal.accuracyPercent)]),
      accuracy: joinLines([points.map(({ x, y }) => [x, y])]),
    },
    barWidth: clamp(spacing / 2, 1, MAX_BAR_WIDTH),
    points,
    hasMarkers: spacing >= MIN_MARKER_SPACING,
    percentLabels: percents.map((percent) => ({
      x: left - LABEL_GAP,
      y: getY(percent / 100) + fontSize / 3,
      percent,
    })),
    dateLabels: points.flatMap(({ x, summary }, index) =>
      labelIndexes.includes(index)
        ? {
            x,
            y: height - fontSize / 3,
            anchor: getLabelAnchor(index, lastIndex),
            time: summary.startedAt,
          }
        : [],
    ),
  };
}
