import type { Session } from '@/lib/results/schemas';
import { foldText } from '@/lib/text/foldText';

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

function splitName(name: string): string[] {
  return foldText(name)
    .split(/[\s.,-]+/)
    .filter(Boolean);
}

/** Returns the students who have `name` or one of its words, ignoring case, accents and initials. */
export function findSimilarStudents(students: readonly Student[], name: string): Student[] {
  const sameNameStudents = findStudentsByName(students, name);
  const words = splitName(name).filter((word) => word.length > 1);
  return students.filter(
    (student) =>
      sameNameStudents.includes(student) ||
      splitName(student.name).some((word) => words.includes(word)),
  );
}

/** Whether `fullName` has every word of `partialName`, ignoring case and accents. */
export function includesName(fullName: string, partialName: string): boolean {
  const words = splitName(fullName);
  return splitName(partialName).every((word) => words.includes(word));
}
