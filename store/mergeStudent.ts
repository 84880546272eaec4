import type { AppData } from '@/lib/storage/appData';
import { partitionSessionFiles, readSessionFiles } from '@/lib/storage/sessionFiles';
import { findActiveStudent } from '@/lib/students/findActiveStudent';
import type { Student } from '@/lib/students/schemas';
import { mergeAliases } from '@/lib/students/studentAliases';

import { commitEdit, ensureSummariesLoaded } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import type { AppThunk } from './types';

function getStudent({ students }: AppData, studentId: string): Student {
  const student = students.find(({ id }) => id === studentId);
  if (!student) throw new Error(`No student has id "${studentId}"`);
  return student;
}

function replaceStudents(data: AppData, sourceId: string, mergedStudent: Student): AppData {
  const students = data.students
    .filter((student) => student.id !== sourceId)
    .map((student) => (student.id === mergedStudent.id ? mergedStudent : student));
  if (findActiveStudent(data)?.id !== sourceId) return { ...data, students };
  return { ...data, students, settings: { ...data.settings, activeStudentId: mergedStudent.id } };
}

/**
 * Moves the source's sessions and import identity to the target, and deletes the source. An unnamed
 * target takes the source's name. A session whose file is damaged stays under its previous name.
 */
export function mergeStudent(
  sourceId: string,
  targetId: string,
  undoMessage: string,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch, getState) => {
    const source = getStudent(getState().data, sourceId);
    const target = getStudent(getState().data, targetId);
    const name = target.name || source.name;
    const updatedAt = new Date().toISOString();
    const mergedStudent = mergeAliases({ ...target, name, updatedAt }, source);

    const summaries = await dispatch(ensureSummariesLoaded(writer));
    const outdatedIds = summaries
      .filter(
        ({ studentId, studentName }) =>
          studentId === sourceId || (studentId === targetId && studentName !== name),
      )
      .map(({ id }) => id);
    const files = await readSessionFiles(writer, outdatedIds);
    const unavailableFile = files.find(({ status }) => status === 'unavailable');
    if (unavailableFile) throw new Error(`Cannot read session "${unavailableFile.id}"`);

    const changes = { studentId: targetId, studentName: name, updatedAt };
    await dispatch(
      commitEdit(writer, {
        update: (data) => replaceStudents(data, sourceId, mergedStudent),
        sessions: partitionSessionFiles(files).sessions.map((session) => ({
          ...session,
          ...changes,
        })),
        undoMessage,
      }),
    );
  });
}
