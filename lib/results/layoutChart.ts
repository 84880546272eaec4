import { scaleLinear } from 'd3-scale';
import { curveStep, line } from 'd3-shape';
import partition from 'lodash/partition';

import { DAY_MS } from '@/constants/time';
import { formatDate } from '@/locales/formatDate';

import { getChanceLevel } from './accuracy';
import { createBarPath, createMarkerPath, type ChartSeries } from './chartStyles';
import type { Translator } from './describeResults';
import { isGoalCriterionMet } from './evaluateGoal';
import type { MasteryGoal } from './masteryGoal';
import type { SessionSummary } from './summarizeSession';

const GRID_PERCENTS = [0, 50, 100];
const MIN_MARKER_SPACING_PT = 11;
const MAX_BAR_WIDTH_PT = 12;
const PLOT_INSET_PT = 10;
const LABEL_GAP_PT = 6;
const PERCENT_LABEL_WIDTH_EM = 2.8;
const MIN_WIDTH_FOR_MIDDLE_DATE_EM = 18;
const MIN_POINT_COUNT_FOR_MIDDLE_DATE = 5;
const MAX_SPAN_WITHOUT_YEAR_MS = 300 * DAY_MS;

interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

interface ChartPoint {
  x: number;
  y: number;
  summary: SessionSummary;
}

interface ChartLabel {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  text: string;
}

export interface ChartLayout {
  /** SVG path data. */
  paths: Record<ChartSeries, string>;
  /** One for each session, oldest first. */
  points: ChartPoint[];
  labels: ChartLabel[];
  /** True when markers would overlap, and are therefore left out. */
  isDense: boolean;
}

interface Plot {
  left: number;
  right: number;
  getY: (fraction: number) => number;
  points: ChartPoint[];
  pointSpacing: number;
}

function createPaths(
  { left, right, getY, points, pointSpacing }: Plot,
  goal: MasteryGoal,
): ChartLayout['paths'] {
  const createRule = (percent: number): string => `M${left},${getY(percent / 100)}H${right}`;
  const barWidth = Math.min(pointSpacing / 2, MAX_BAR_WIDTH_PT);
  const [meetingPoints, otherPoints] = partition(
    pointSpacing < MIN_MARKER_SPACING_PT ? [] : points,
    ({ summary }) => isGoalCriterionMet(summary, goal),
  );
  // The chance level reaches both edges, and steps where the lesson's category count changed.
  const chancePoints = points.flatMap(({ x, summary }, index): [number, number][] => {
    const y = getY(getChanceLevel(summary));
    return [
      [index === 0 ? left : x, y],
      [index === points.length - 1 ? right : x, y],
    ];
  });
  return {
    grid: GRID_PERCENTS.map(createRule).join(''),
    prompted: points
      .filter(({ summary }) => summary.promptedCount > 0)
      .map(({ x, summary }) =>
        createBarPath(x, barWidth, getY(0), getY(summary.promptedCount / summary.total)),
      )
      .join(''),
    chance: line().curve(curveStep)(chancePoints) ?? '',
    goal: createRule(goal.accuracyPercent),
    accuracy: line()(points.map(({ x, y }) => [x, y])) ?? '',
    belowGoal: otherPoints.map(createMarkerPath).join(''),
    meetsGoal: meetingPoints.map(createMarkerPath).join(''),
  };
}

/** Returns the text anchor of each point that gets a date, by the point's index. */
function getDateAnchors(
  { left, right, points }: Plot,
  fontSize: number,
): Map<number, ChartLabel['anchor']> {
  if (points.length === 1) return new Map([[0, 'middle']]);
  const lastIndex = points.length - 1;
  const anchors = new Map<number, ChartLabel['anchor']>([
    [0, 'start'],
    [lastIndex, 'end'],
  ]);
  const canFitMiddleDate = right - left >= MIN_WIDTH_FOR_MIDDLE_DATE_EM * fontSize;
  if (canFitMiddleDate && points.length >= MIN_POINT_COUNT_FOR_MIDDLE_DATE) {
    anchors.set(Math.floor(lastIndex / 2), 'middle');
  }
  return anchors;
}

function getDateFormat(summaries: readonly SessionSummary[]): 'dayAndMonth' | 'monthAndYear' {
  const timesMs = summaries.map(({ startedAt }) => Date.parse(startedAt));
  const spanMs = Math.max(...timesMs) - Math.min(...timesMs);
  return spanMs > MAX_SPAN_WITHOUT_YEAR_MS ? 'monthAndYear' : 'dayAndMonth';
}

/** Lays out the accuracy chart for the screen and the report. `summaries` are newest first. */
export function layoutChart(
  summaries: readonly SessionSummary[],
  goal: MasteryGoal,
  { width, height, fontSize }: ChartSize,
  { t, language }: Translator,
): ChartLayout {
  const left = PERCENT_LABEL_WIDTH_EM * fontSize + LABEL_GAP_PT;
  const getX = scaleLinear(
    [0, summaries.length - 1],
    [left + PLOT_INSET_PT, width - PLOT_INSET_PT],
  );
  const getY = scaleLinear([0, 1], [height - fontSize - 2 * LABEL_GAP_PT, PLOT_INSET_PT]);
  const points = [...summaries].reverse().map((summary, index) => ({
    x: getX(index),
    y: getY(summary.correct / summary.total),
    summary,
  }));
  const plot = { left, right: width, getY, points, pointSpacing: (width - left) / points.length };

  const percentLabels = GRID_PERCENTS.map((percent): ChartLabel => ({
    x: left - LABEL_GAP_PT,
    y: getY(percent / 100) + fontSize / 3,
    anchor: 'end',
    text: t('results.percent', { percent }),
  }));
  const dateAnchors = getDateAnchors(plot, fontSize);
  const dateFormat = getDateFormat(summaries);
  const dateLabels = points.flatMap(({ x, summary }, index) => {
    const anchor = dateAnchors.get(index);
    if (!anchor) return [];
    return {
      x,
      y: height - fontSize / 3,
      anchor,
      text: formatDate(summary.startedAt, dateFormat, language),
    };
  });

  return {
    paths: createPaths(plot, goal),
    points,
    labels: [...percentLabels, ...dateLabels],
    isDense: plot.pointSpacing < MIN_MARKER_SPACING_PT,
  };
}
