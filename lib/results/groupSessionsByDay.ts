import { getDayStartMs } from './localDay';
import type { SessionSummary } from './summarizeSession';

export type SessionListItem =
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'session'; key: string; summary: SessionSummary };

/** Puts a heading before each local day's sessions. `summaries` must be newest first. */
export function groupSessionsByDay(summaries: readonly SessionSummary[]): SessionListItem[] {
  const items: SessionListItem[] = [];
  let dayStartMs = Infinity;
  for (const summary of summaries) {
    if (Date.parse(summary.startedAt) < dayStartMs) {
      dayStartMs = getDayStartMs(summary.startedAt);
      items.push({ type: 'day', key: `day:${dayStartMs}`, dayStartMs });
    }
    items.push({ type: 'session', key: summary.id, summary });
  }
  return items;
}
