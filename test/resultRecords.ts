import type { Attempt, Session } from '@/lib/results/schemas';
import { summarizeSession, type SessionSummary } from '@/lib/results/summarizeSession';

import { createAttempt, createSession } from './records';

const CATEGORY_SNAPSHOTS = [
  { id: 'fruit', name: 'Fruit' },
  { id: 'vehicles', name: 'Vehicles' },
];

/** Attempt fields for a Fruit card that was placed in Vehicles. */
export const WRONG_CHOICE = { chosenCategoryId: 'vehicles', isCorrect: false };

export function createSummary(fields: Partial<SessionSummary> = {}): SessionSummary {
  return { ...summarizeSession(createSession()), categoryCount: 2, ...fields };
}

/** Returns an ISO timestamp for a local time in January 2027. */
export function createLocalTime(day: number, hour = 9, minute = 0): string {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

/** Takes ten-card sessions oldest first, one a day from 1 January, and returns them newest first. */
export function createHistory(...entries: (number | Partial<SessionSummary>)[]): SessionSummary[] {
  const summaries = entries.map((entry, index) =>
    createSummary({
      id: `session-${index}`,
      startedAt: createLocalTime(index + 1),
      total: 10,
      ...(typeof entry === 'number' ? { correct: entry } : entry),
    }),
  );
  return summaries.reverse();
}

export function createSessionWithAttempts(
  attempts: Partial<Attempt>[],
  fields: Partial<Session> = {},
): Session {
  return createSession({
    categorySnapshots: CATEGORY_SNAPSHOTS,
    attempts: attempts.map((attempt, order) =>
      createAttempt({ id: `attempt-${order}`, order, ...attempt }),
    ),
    ...fields,
  });
}
