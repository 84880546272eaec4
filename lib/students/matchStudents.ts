import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import { indexById } from '@/lib/library/indexById';
import type { Session } from '@/lib/results/schemas';

import type { Student } from './schemas';
import { addAlias, removeAlias } from './studentAliases';
import {
  findSimilarStudents,
  findStudentsByName,
  includesName,
  isSameName,
} from './studentIdentity';

/** One student of an imported file, and the local student who receives those sessions. */
export interface StudentMatch {
  key: string;
  importedId?: string;
  importedName: string;
  sessionCount: number;
  /** What agrees with a local student. `idAndName` is certain; `aliasAndName` was confirmed earlier. */
  basis: 'idAndName' | 'aliasAndName' | 'id' | 'name' | 'none';
  /** The local student who has `importedId`, as an id or as an alias. */
  idOwnerId?: string;
  /** Absent when the import adds a new student. */
  studentId?: string;
}

interface StudentRecords {
  sessions: Session[];
  students: Student[];
}

/** Includes the name, because devices set up from one backup give several students the same id. */
function getMatchKey({ studentId = '', studentName }: Session): string {
  return `${studentId}:${studentName.toLowerCase()}`;
}

/** Prefers students with exactly `name` to those whose longer or accented name includes it. */
function findNameCandidates(students: readonly Student[], name: string): Student[] {
  const sameNameStudents = findStudentsByName(students, name);
  if (sameNameStudents.length > 0) return sameNameStudents;
  return findSimilarStudents(students, name).filter((student) => includesName(student.name, name));
}

function findMatch(
  { studentId: importedId = '', studentName }: Session,
  students: readonly Student[],
): Pick<StudentMatch, 'basis' | 'idOwnerId' | 'studentId'> {
  const idOwners = students.filter(
    ({ id, aliasIds }) => id === importedId || aliasIds?.includes(importedId),
  );
  const sameNameStudent = idOwners.find(({ name, aliasNames = [] }) =>
    [name, ...aliasNames].some((knownName) => isSameName(knownName, studentName)),
  );
  if (sameNameStudent) {
    const isIdentical =
      sameNameStudent.id === importedId && isSameName(sameNameStudent.name, studentName);
    const basis = isIdentical ? 'idAndName' : 'aliasAndName';
    return { basis, idOwnerId: sameNameStudent.id, studentId: sameNameStudent.id };
  }
  const [idOwner] = idOwners;
  if (idOwner) return { basis: 'id', idOwnerId: idOwner.id, studentId: idOwner.id };
  const [candidate, ...otherCandidates] = findNameCandidates(students, studentName);
  if (!candidate) return { basis: 'none' };
  return { basis: 'name', studentId: otherCandidates.length === 0 ? candidate.id : undefined };
}

/** Proposes a local student for each student in `sessions`: by id, then by name. */
export function matchStudents(
  sessions: readonly Session[],
  students: readonly Student[],
): StudentMatch[] {
  const sessionCounts = countBy(sessions, getMatchKey);
  const matches = uniqBy(sessions, getMatchKey).map((session) => ({
    key: getMatchKey(session),
    importedId: session.studentId,
    importedName: session.studentName,
    sessionCount: sessionCounts[getMatchKey(session)] ?? 0,
    ...findMatch(session, students),
  }));
  // Two imported students are never merged by default.
  return matches.map((match) => {
    const isPartial = match.basis === 'id' || match.basis === 'name';
    const hasConflictingMatch = matches.some(
      (other) => other !== match && other.studentId === match.studentId,
    );
    return isPartial && hasConflictingMatch ? { ...match, studentId: undefined } : match;
  });
}

/**
 * Assigns each session to the student of its match. Adds the new students, and moves each imported
 * id and name to the aliases of its student, so that the next file from that device matches.
 */
export function applyStudentMatches(
  { sessions, students }: StudentRecords,
  matches: readonly StudentMatch[],
  { createId, updatedAt }: { createId: () => string; updatedAt: string },
): StudentRecords {
  const studentsById = indexById(students);
  const studentsByKey = new Map<string, Student | undefined>();

  function addStudent({ importedId, importedName }: StudentMatch): string {
    const id = importedId && !studentsById.has(importedId) ? importedId : createId();
    studentsById.set(id, { id, name: importedName, isImported: true, updatedAt });
    return id;
  }

  function updateStudent(studentId: string, update: (student: Student) => Student): void {
    const student = studentsById.get(studentId);
    if (!student) return;
    const updatedStudent = update(student);
    if (!isEqual(updatedStudent, student))
      studentsById.set(studentId, { ...updatedStudent, updatedAt });
  }

  for (const match of matches) {
    const { importedId, importedName, idOwnerId } = match;
    const studentId = match.studentId ?? addStudent(match);
    if (importedId) {
      const alias = { id: importedId, name: importedName };
      if (idOwnerId && idOwnerId !== studentId) {
        updateStudent(idOwnerId, (student) => removeAlias(student, alias));
      }
      updateStudent(studentId, (student) => addAlias(student, alias));
    }
    studentsByKey.set(match.key, studentsById.get(studentId));
  }

  const nextStudents = [...studentsById.values()];
  return {
    students: isEqual(nextStudents, students) ? students : nextStudents,
    sessions: sessions.map((session) => {
      const student = studentsByKey.get(getMatchKey(session));
      if (!student) return session;
      return {
        ...session,
        studentId: student.id,
        studentName: student.name || session.studentName,
      };
    }),
  };
}
