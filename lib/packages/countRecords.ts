import type { Session } from '@/lib/results/schemas';
import { getStudentKey } from '@/lib/students/studentIdentity';

import type { RecordCounts } from './importPlan';
import type { PackageContent } from './packageContent';

export type SessionIdentity = Pick<Session, 'studentId' | 'studentName'>;

export function countSessionStudents(sessions: readonly SessionIdentity[]): number {
  return new Set(sessions.map(getStudentKey)).size;
}

/** Returns the counts that describe a package of this type to the user. */
export function countRecords(content: PackageContent<SessionIdentity>): RecordCounts {
  if (content.packageType === 'results') {
    return { students: countSessionStudents(content.sessions), sessions: content.sessions.length };
  }
  const counts = { lessons: content.lessons.length, cards: content.cards.length };
  return content.packageType === 'lessons'
    ? { ...counts, categories: content.categories.length }
    : { ...counts, students: content.students.length, sessions: content.sessions.length };
}
