import { getStudentKey } from '@/lib/students/studentIdentity';

import { getDayStartMs } from './localDay';
import type { SessionSummary } from './summarizeSession';

export interface SessionFilter {
  studentKey?: string;
  lessonKey?: string;
}

export const PERIODS = ['week', 'month', 'quarter', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_DAY_COUNTS = { week: 7, month: 30, quarter: 90 };

/** Identifies a session's lesson across imported copies. */
export function getLessonKey(session: Pick<SessionSummary, 'lessonId' | 'lessonOriginId'>): string {
  return session.lessonOriginId ?? session.lessonId;
}

export function filterSessions(
  summaries: readonly SessionSummary[],
  { studentKey, lessonKey }: SessionFilter,
): SessionSummary[] {
  return summaries.filter(
    (summary) =>
      (studentKey === undefined || getStudentKey(summary) === studentKey) &&
      (lessonKey === undefined || getLessonKey(summary) === lessonKey),
  );
}

/** A period consists of whole local days and includes today. */
export function filterByPeriod(
  summaries: SessionSummary[],
  period: Period,
  nowMs: number,
): SessionSummary[] {
  if (period === 'all') return summaries;
  const startMs = getDayStartMs(nowMs, 1 - PERIOD_DAY_COUNTS[period]);
  return summaries.filter((summary) => Date.parse(summary.startedAt) >= startMs);
}
