import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import { calculatePercentage } from '@/lib/player/calculateScore';
import { formatDate } from '@/locales/formatDate';

import { getChanceLevel } from './accuracy';
import type { ChartSeries } from './chartStyles';
import type { ConfusionMatrix } from './confusionMatrix';
import type { GoalProgress } from './evaluateGoal';
import type { CardDifficulty } from './findHardestCards';
import type { PositionBias } from './findPositionBias';
import { getDayStartMs } from './localDay';
import type { MasteryGoal } from './masteryGoal';
import type { SessionCategory } from './resolveSessionCategory';
import type { ResponseTimes } from './responseTimes';
import type { SessionSummary } from './summarizeSession';

// The wording that the screens, the report and the CSV files share.

export interface Translator {
  t: TFunction;
  language: string;
}

export interface Figure {
  value: string;
  label: string;
}

const POSITION_NAMES = ['first', 'second', 'third', 'fourth'] as const;

const getDecimalFormatter = memoize(
  (language: string) =>
    new Intl.NumberFormat(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
);

export function formatSeconds(durationMs: number, { t, language }: Translator): string {
  return t('results.seconds', { seconds: getDecimalFormatter(language).format(durationMs / 1000) });
}

export function formatCategoryName(category: SessionCategory, t: TFunction): string {
  return category.name ?? t('results.unknownCategory');
}

export function formatDay(
  time: string | number,
  nowMs: number,
  { t, language }: Translator,
): string {
  const dayStartMs = getDayStartMs(time);
  if (dayStartMs === getDayStartMs(nowMs)) return t('results.today');
  if (dayStartMs === getDayStartMs(nowMs, -1)) return t('results.yesterday');
  const isCurrentYear = new Date(time).getFullYear() === new Date(nowMs).getFullYear();
  return formatDate(time, isCurrentYear ? 'weekday' : 'weekdayAndYear', language);
}

/** A session that stopped early is scored out of its answers, and has no percentage. */
export function describeScore(summary: SessionSummary, t: TFunction): Figure {
  const { correct, total, answeredCount } = summary;
  if (summary.status !== 'completed') {
    return {
      value: t('results.countOfTotal', { part: correct, total: answeredCount }),
      label: t('results.stoppedEarly'),
    };
  }
  return {
    value: t('results.percent', { percent: calculatePercentage(correct, total) }),
    label: t('results.fraction', { correct, total }),
  };
}

export function describeResponseTimes(
  { directMs, switchMs }: ResponseTimes,
  translator: Translator,
): Figure[] {
  const { t } = translator;
  const figures: Figure[] = [];
  if (directMs !== undefined) {
    figures.push({
      value: formatSeconds(directMs, translator),
      label: t('progress.figures.perCard'),
    });
  }
  if (switchMs !== undefined) {
    figures.push({
      value: formatSeconds(switchMs, translator),
      label: t('progress.figures.perCardSwitch'),
    });
  }
  return figures;
}

/** `summaries` are the counted sessions of one lesson, newest first. */
export function describeLessonFigures(
  summaries: readonly SessionSummary[],
  responseTimes: ResponseTimes,
  translator: Translator,
): Figure[] {
  const { t } = translator;
  const [latest] = summaries;
  if (!latest) return [];
  return [
    { value: describeScore(latest, t).value, label: t('progress.figures.latest') },
    {
      value: String(summaries.length),
      label: t('progress.figures.sessions', { count: summaries.length }),
    },
    ...describeResponseTimes(responseTimes, translator),
  ];
}

function getGoalUnit(goal: MasteryGoal): 'days' | 'sessions' {
  return goal.isOnDifferentDays ? 'days' : 'sessions';
}

export function describeGoal(goal: MasteryGoal, t: TFunction): string {
  return t(`progress.goal.${getGoalUnit(goal)}.summary`, {
    percent: goal.accuracyPercent,
    count: goal.sessionCount,
  });
}

export function describeGoalProgress(
  progress: GoalProgress,
  goal: MasteryGoal,
  { t, language }: Translator,
): string {
  const { runLength } = progress;
  switch (progress.status) {
    case 'met':
      return t(`progress.goal.${getGoalUnit(goal)}.met`, { count: runLength });
    case 'notMet':
      return t(`progress.goal.${getGoalUnit(goal)}.notMet`, {
        runLength,
        count: goal.sessionCount,
      });
    case 'metEarlier':
      return t('progress.goal.metEarlier', {
        date: formatDate(progress.metAt, 'date', language),
        runLength,
        total: goal.sessionCount,
      });
  }
}

/** Returns the chart's text equivalent and its legend. `summaries` are newest first. */
export function describeChart(
  summaries: readonly SessionSummary[],
  goal: MasteryGoal,
  t: TFunction,
): { description: string; legend: readonly { series: ChartSeries; label: string }[] } {
  const percents = summaries.map(({ correct, total }) => calculatePercentage(correct, total));
  const [chance = 0] = summaries.map((summary) => Math.round(100 * getChanceLevel(summary)));
  const legend = [
    { series: 'meetsGoal', label: t('progress.chart.meetsGoal') },
    { series: 'belowGoal', label: t('progress.chart.belowGoal') },
    { series: 'goal', label: t('progress.chart.goal', { percent: goal.accuracyPercent }) },
    { series: 'chance', label: t('progress.chart.chance', { percent: chance }) },
    { series: 'prompted', label: t('progress.chart.prompted') },
  ] as const;
  return {
    description: t('progress.chart.description', {
      count: summaries.length,
      first: percents.at(-1) ?? 0,
      latest: percents[0] ?? 0,
      lowest: Math.min(...percents),
      highest: Math.max(...percents),
      goal: goal.accuracyPercent,
      chance,
    }),
    legend,
  };
}

export function describeMostFrequentError(
  { rows, mostFrequentError }: ConfusionMatrix,
  t: TFunction,
): string {
  const hasAnswers = rows.some(({ cells }) => cells.some(({ count }) => count > 0));
  if (!hasAnswers) return t('progress.mixUps.noAnswers');
  if (!mostFrequentError) return t('progress.mixUps.none');
  return t('progress.mixUps.commonest', {
    correct: formatCategoryName(mostFrequentError.correct, t),
    chosen: formatCategoryName(mostFrequentError.chosen, t),
    count: mostFrequentError.count,
  });
}

export function describeCardDifficulty(
  { missCount, promptedCount, attemptCount }: CardDifficulty,
  t: TFunction,
): string {
  if (promptedCount === 0) return t('progress.hardestCards.missed', { missCount, attemptCount });
  if (missCount === 0) return t('progress.hardestCards.prompted', { promptedCount, attemptCount });
  return t('progress.hardestCards.missedAndPrompted', { missCount, promptedCount, attemptCount });
}

export function describePositionBias(
  { targetIndex, choiceCount, opportunityCount }: PositionBias,
  t: TFunction,
): { title: string; message: string } {
  return {
    title: t(`progress.positionBias.${POSITION_NAMES[targetIndex] ?? 'fourth'}`),
    message: t('progress.positionBias.message', { choiceCount, opportunityCount }),
  };
}
