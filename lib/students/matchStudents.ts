import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';

import { indexById } from '@/lib/library/indexById';
import type { Session } from '@/lib/results/schemas';

import type { Student } from './schemas';
import { findStudentsByName, isSameName } from './studentIdentity';

/** One student of an imported file, and the local student who receives those sessions. */
export interface StudentMatch {
  key: string;
  importedId?: string;
  importedName: string;
  sessionCount: number;
  /** What agrees with a local student. Only `idAndName` is certain; an alias may be a mistake. */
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

/** Includes the name, because devices set up from one backup give several children the same id. */
function getMatchKey({ studentId = '', studentName }: Session): string {
  return `${studentId}:${studentName.toLowerCase()}`;
}

function findMatch(
  { studentId: importedId = '', studentName }: Session,
  students: readonly Student[],
): Pick<StudentMatch, 'basis' | 'idOwnerId' | 'studentId'> {
  const idOwners = students.filter(
    ({ id, aliasIds }) => id === importedId || aliasIds?.includes(importedId),
  );
  const namesake = idOwners.find(({ name }) => isSameName(name, studentName));
  if (namesake) {
    const basis = namesake.id === importedId ? 'idAndName' : 'aliasAndName';
    return { basis, idOwnerId: namesake.id, studentId: namesake.id };
  }
  const [idOwner] = idOwners;
  if (idOwner) return { basis: 'id', idOwnerId: idOwner.id, studentId: idOwner.id };
  const [candidate, ...otherCandidates] = findStudentsByName(students, studentName);
  if (!candidate) return { basis: 'none' };
  return { basis: 'name', studentId: otherCandidates.length === 0 ? candidate.id : undefined };
}

/** Proposes a local student for each student in `sessions`: by id, then by name ignoring case. */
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
    const isContested = matches.some(
      (other) => other !== match && other.studentId === match.studentId,
    );
    return isPartial && isContested ? { ...match, studentId: undefined } : match;
  });
}

/**
 * Assigns each session to the student of its match. Adds the new students, and moves each imported
 * id to the aliases of its student, so that the next file from that device proposes the same one.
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

  function setAlias(studentId: string, aliasId: string, isOwned: boolean): void {
    const student = studentsById.get(studentId);
    if (!student || studentId === aliasId) return;
    const { aliasIds = [] } = student;
    if (aliasIds.includes(aliasId) === isOwned) return;
    studentsById.set(studentId, { ...student, aliasIds: xor(aliasIds, [aliasId]), updatedAt });
  }

  for (const match of matches) {
    const { importedId, idOwnerId } = match;
    const studentId = match.studentId ?? addStudent(match);
    if (importedId && idOwnerId !== studentId) {
      if (idOwnerId) setAlias(idOwnerId, importedId, false);
      setAlias(studentId, importedId, true);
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
