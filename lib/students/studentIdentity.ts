import type { Session } from '@/lib/results/schemas';

import type { Student } from './schemas';

/** Identifies a session's student: by id, or by name for a session that has no student id. */
export function getStudentKey(session: Pick<Session, 'studentId' | 'studentName'>): string {
  return session.studentId ?? `name:${session.studentName.toLowerCase()}`;
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** An empty `name` matches nobody. */
export function findStudentsByName(students: readonly Student[], name: string): Student[] {
  return name === '' ? [] : students.filter((student) => isSameName(student.name, name));
}
