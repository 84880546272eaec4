import { calculatePercentage } from '@/lib/player/calculateScore';

import { isCountedInProgress, isPercentReached } from './accuracy';
import { getDayStartMs } from './localDay';
import type { MasteryGoal } from './masteryGoal';
import type { SessionSummary } from './summarizeSession';

export type GoalProgress =
  | { status: 'met' | 'notMet'; runLength: number }
  /** An earlier run met the goal at `metAt`, and a later session broke it. */
  | { status: 'metEarlier'; runLength: number; metAt: string };

export function isGoalCriterionMet(summary: SessionSummary, goal: MasteryGoal): boolean {
  return isPercentReached(summary, goal.accuracyPercent) && !summary.isSinglePosition;
}

/** True when only its single position keeps a session from extending the run. */
export function isDisqualifiedByPosition(summary: SessionSummary, goal: MasteryGoal): boolean {
  return (
    summary.isSinglePosition &&
    isCountedInProgress(summary) &&
    isPercentReached(summary, goal.accuracyPercent)
  );
}

/** True when the displayed percentage reaches the goal, and the exact fraction does not. */
export function isRoundedUpToGoal(
  summary: SessionSummary,
  { accuracyPercent }: MasteryGoal,
): boolean {
  return (
    isCountedInProgress(summary) &&
    calculatePercentage(summary.correct, summary.total) === accuracyPercent &&
    !isPercentReached(summary, accuracyPercent)
  );
}

/** `summaries` are one student's sessions of one lesson, newest first. */
export function evaluateGoal(
  summaries: readonly SessionSummary[],
  goal: MasteryGoal,
): GoalProgress {
  // The run holds sessions, or days when the goal asks for different days.
  const run = new Set<string | number>();
  let metAt: string | undefined;
  for (const summary of summaries.filter(isCountedInProgress).reverse()) {
    if (isGoalCriterionMet(summary, goal)) {
      run.add(goal.isOnDifferentDays ? getDayStartMs(summary.startedAt) : summary.id);
    } else {
      run.clear();
    }
    if (run.size >= goal.sessionCount) metAt ??= summary.startedAt;
  }
  const runLength = run.size;
  if (runLength >= goal.sessionCount) return { status: 'met', runLength };
  return metAt ? { status: 'metEarlier', runLength, metAt } : { status: 'notMet', runLength };
}
