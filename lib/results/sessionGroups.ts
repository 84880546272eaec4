import { indexById } from '@/lib/library/indexById';
import type { Lesson } from '@/lib/library/schemas';
import type { Student } from '@/lib/students/schemas';
import { getStudentKey } from '@/lib/students/studentIdentity';

import { getLessonKey } from './sessionFilter';
import type { SessionSummary } from './summarizeSession';

export interface SessionGroup {
  key: string;
  /** The student's name or the lesson's title. From the latest session if the record was deleted. */
  name: string;
  latestAt: string;
  /** Newest first. */
  summaries: SessionSummary[];
}

export interface StudentGroup extends SessionGroup {
  /** Absent for a deleted student whose results were kept. */
  student?: Student;
}

/** `summaries` must be newest first. The groups are then in the same order. */
function groupSessions(
  summaries: readonly SessionSummary[],
  getKey: (summary: SessionSummary) => string,
  getName: (key: string, latest: SessionSummary) => string,
): SessionGroup[] {
  const groupsByKey = new Map<string, SessionGroup>();
  for (const summary of summaries) {
    const key = getKey(summary);
    const group = groupsByKey.get(key) ?? {
      key,
      name: getName(key, summary),
      latestAt: summary.startedAt,
      summaries: [],
    };
    group.summaries.push(summary);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function groupByStudent(
  summaries: readonly SessionSummary[],
  students: readonly Student[],
): StudentGroup[] {
  const studentsById = indexById(students);
  return groupSessions(
    summaries,
    getStudentKey,
    (key, latest) => studentsById.get(key)?.name || latest.studentName,
  ).map((group) => ({ ...group, student: studentsById.get(group.key) }));
}

export function groupByLesson(
  summaries: readonly SessionSummary[],
  lessonsByKey: ReadonlyMap<string, Lesson>,
): SessionGroup[] {
  return groupSessions(
    summaries,
    getLessonKey,
    (key, latest) => lessonsByKey.get(key)?.title ?? latest.lessonTitle,
  );
}
