import escape from 'lodash/escape';

import { LIGHT_COLORS } from '@/constants/theme';

import {
  CHART_SERIES,
  createLegendPath,
  getChartStyles,
  LEGEND_SYMBOL_SIZE_PT,
  type PathStyle,
} from '../chartStyles';
import { describeChart, type Translator } from '../describeResults';
import { layoutChart } from '../layoutChart';
import type { MasteryGoal } from '../masteryGoal';
import type { SessionSummary } from '../summarizeSession';

const CHART_SIZE = { width: 660, height: 150, fontSize: 10 };

function buildPath(
  data: string,
  { fill, stroke, strokeWidth, strokeDasharray = 'none' }: PathStyle,
): string {
  return `<path d="${data}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
    stroke-dasharray="${strokeDasharray}" stroke-linejoin="round"/>`;
}

export function buildChartHtml(
  summaries: SessionSummary[],
  goal: MasteryGoal,
  translator: Translator,
): string {
  const { width, height, fontSize } = CHART_SIZE;
  const { paths, labels, isDense } = layoutChart(summaries, goal, CHART_SIZE, translator);
  const { description, legend } = describeChart(summaries, goal, translator.t);
  const styles = getChartStyles(LIGHT_COLORS, isDense);
  const seriesHtml = CHART_SERIES.map((series) => buildPath(paths[series], styles[series]));
  const labelsHtml = labels.map(
    ({ x, y, anchor, text }) =>
      `<text x="${x}" y="${y}" text-anchor="${anchor}">${escape(text)}</text>`,
  );
  const legendHtml = legend
    .filter(({ series }) => paths[series])
    .map(
      ({
        series,
        label,
      }) => `<svg width="${LEGEND_SYMBOL_SIZE_PT}" height="${LEGEND_SYMBOL_SIZE_PT}">
        ${buildPath(createLegendPath(series), styles[series])}</svg><span>${escape(label)}</span>`,
    );
  return `<svg class="chart" role="img" aria-label="${escape(description)}"
    viewBox="0 0 ${width} ${height}" font-size="${fontSize}">
    ${seriesHtml.join('')}${labelsHtml.join('')}</svg>
    <div class="legend">${legendHtml.join('')}</div>`;
}
