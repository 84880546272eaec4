import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import union from 'lodash/union';

import { indexById } from '@/lib/library/indexById';
import type { Session } from '@/lib/results/schemas';

import type { Student } from './schemas';
import { findStudentsByName, getStudentKey } from './studentIdentity';

/** One student of an imported file, and the local student who receives those sessions. */
export interface StudentMatch {
  /** The `getStudentKey` of the imported sessions. */
  key: string;
  importedId?: string;
  importedName: string;
  sessionCount: number;
  /** Only a match by `id` is certain: two children can share a name. */
  basis: 'id' | 'name' | 'none';
  /** Absent when the import adds a new student. */
  studentId?: string;
}

interface StudentRecords {
  sessions: Session[];
  students: Student[];
}

function findMatch(
  { studentId: importedId, studentName }: Session,
  students: readonly Student[],
): Pick<StudentMatch, 'basis' | 'studentId'> {
  const knownStudent =
    students.find(({ id }) => id === importedId) ??
    students.find(({ aliasIds }) => importedId && aliasIds?.includes(importedId));
  if (knownStudent) return { basis: 'id', studentId: knownStudent.id };
  const [candidate, ...otherCandidates] = findStudentsByName(students, studentName);
  if (!candidate) return { basis: 'none' };
  return { basis: 'name', studentId: otherCandidates.length === 0 ? candidate.id : undefined };
}

/** Proposes a local student for each student in `sessions`: by id, then by name ignoring case. */
export function matchStudents(
  sessions: readonly Session[],
  students: readonly Student[],
): StudentMatch[] {
  return Object.entries(groupBy(sessions, getStudentKey)).flatMap(([key, studentSessions]) => {
    const latest = maxBy(studentSessions, (session) => Date.parse(session.startedAt));
    if (!latest) return [];
    return {
      key,
      importedId: latest.studentId,
      importedName: latest.studentName,
      sessionCount: studentSessions.length,
      ...findMatch(latest, students),
    };
  });
}

/**
 * Assigns each session to the student of its match. Adds the new students, and records imported
 * ids as aliases so that the next file from the same device matches by id.
 */
export function applyStudentMatches(
  { sessions, students }: StudentRecords,
  matches: readonly StudentMatch[],
  { createId, updatedAt }: { createId: () => string; updatedAt: string },
): StudentRecords {
  const studentsById = indexById(students);
  const studentsByKey = new Map<string, Student>();
  for (const { key, importedId, importedName, studentId } of matches) {
    const id = studentId ?? importedId ?? createId();
    let student = studentsById.get(id) ?? { id, name: importedName, updatedAt };
    if (importedId && importedId !== id && !student.aliasIds?.includes(importedId)) {
      student = { ...student, aliasIds: union(student.aliasIds, [importedId]), updatedAt };
    }
    studentsById.set(id, student);
    studentsByKey.set(key, student);
  }
  const nextStudents = [...studentsById.values()];
  return {
    students: isEqual(nextStudents, students) ? students : nextStudents,
    sessions: sessions.map((session) => {
      const student = studentsByKey.get(getStudentKey(session));
      if (!student) return session;
      return {
        ...session,
        studentId: student.id,
        studentName: student.name || session.studentName,
      };
    }),
  };
}
