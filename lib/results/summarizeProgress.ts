import groupBy from 'lodash/groupBy';

import { calculateTrend, type Trend } from './calculateTrend';
import { evaluateGoal, type GoalProgress } from './evaluateGoal';
import type { MasteryGoal } from './masteryGoal';
import { getLessonKey } from './sessionFilter';
import type { SessionSummary } from './summarizeSession';

export interface ProgressSummary {
  trend: Trend;
  /** One for each lesson that the student has played. */
  goals: GoalProgress[];
}

/** `summaries` are one student's sessions, newest first. */
export function summarizeProgress(
  summaries: readonly SessionSummary[],
  goal: MasteryGoal,
): ProgressSummary {
  const summariesByLesson = Object.values(groupBy(summaries, getLessonKey));
  return {
    trend: calculateTrend(summariesByLesson),
    goals: summariesByLesson.map((lessonSummaries) => evaluateGoal(lessonSummaries, goal)),
  };
}
