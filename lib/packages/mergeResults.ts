import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { applyStudentMatches, type StudentMatch } from '@/lib/students/matchStudents';
import type { Student } from '@/lib/students/schemas';

import { classifyRecords, type ImportPlan, type RecordChanges } from './importPlan';
import type { PackageContent } from './packageContent';

interface StoredResults {
  summaries: readonly SessionSummary[];
  students: Student[];
}

/** A session whose id is already stored is skipped, so the author's edits to it are kept. */
export function classifySessions(
  summaries: readonly SessionSummary[],
  sessions: readonly Session[],
): RecordChanges<Session> {
  return classifyRecords(summaries, sessions, () => false);
}

/** Returns the plan that skips all of `sessions`, or undefined if any of them is new. */
export function planRedundantImport(
  summaries: readonly SessionSummary[],
  content: PackageContent,
): ImportPlan | undefined {
  if (content.packageType !== 'results') return undefined;
  const changes = classifySessions(summaries, content.sessions);
  return changes.added.length === 0 ? { sessions: changes } : undefined;
}

/** `matches` must cover the students of the sessions that are not stored yet. */
export function planResultsImport(
  stored: StoredResults,
  incoming: { sessions: readonly Session[]; matches: readonly StudentMatch[] },
  context: { createId: () => string; updatedAt: string },
): ImportPlan {
  const { added, skipped } = classifySessions(stored.summaries, incoming.sessions);
  const { sessions, students } = applyStudentMatches(
    {
      sessions: added.map((session) => ({ ...session, source: 'imported' })),
      students: stored.students,
    },
    incoming.matches,
    context,
  );
  const changedStudents = students.filter((student) => !stored.students.includes(student));
  return {
    sessions: { added: sessions, updated: [], skipped },
    students: classifyRecords(stored.students, changedStudents, () => true),
  };
}
