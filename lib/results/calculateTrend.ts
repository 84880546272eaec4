import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';

import { isCountedInProgress } from './accuracy';
import type { SessionSummary } from './summarizeSession';

const MIN_WINDOW_SIZE = 2;
const MAX_WINDOW_SIZE = 3;
const MIN_CHANGE_POINTS = 10;

export type Trend = 'improving' | 'steady' | 'declining' | 'unknown';

function getMeanPercent(summaries: SessionSummary[]): number {
  return meanBy(summaries, ({ correct, total }) => (100 * correct) / total);
}

/** Returns the percentage points by which the latest sessions exceed those just before them. */
function calculateChangePoints(summaries: readonly SessionSummary[]): number | undefined {
  const counted = summaries.filter(isCountedInProgress);
  const windowSize = Math.min(Math.floor(counted.length / 2), MAX_WINDOW_SIZE);
  if (windowSize < MIN_WINDOW_SIZE) return undefined;
  return (
    getMeanPercent(counted.slice(0, windowSize)) -
    getMeanPercent(counted.slice(windowSize, 2 * windowSize))
  );
}

/**
 * Takes one list for each lesson, newest first. Each lesson is compared only with itself, so
 * starting a harder lesson is not a decline.
 */
export function calculateTrend(summariesByLesson: readonly SessionSummary[][]): Trend {
  const changes = summariesByLesson
    .map(calculateChangePoints)
    .filter((change) => change !== undefined);
  if (changes.length === 0) return 'unknown';
  const change = mean(changes);
  if (Math.round(Math.abs(change)) < MIN_CHANGE_POINTS) return 'steady';
  return change > 0 ? 'improving' : 'declining';
}
