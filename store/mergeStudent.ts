import type { AppData } from '@/lib/storage/appData';
import type { Student } from '@/lib/students/schemas';
import { mergeAliases } from '@/lib/students/studentAliases';

import { commitEdit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import { readUpdatedSessions } from './resultThunks';
import { listStudentSessionIds } from './studentThunks';
import type { AppThunk } from './types';

/** Moves the sessions and the import identity of `source` to `target`, and deletes `source`. */
export function mergeStudent(
  source: Student,
  target: Student,
  undoMessage: string,
): AppThunk<Promise<void>> {
  const updatedAt = new Date().toISOString();

  function mergeRecords(data: AppData): AppData {
    const students = data.students
      .filter((student) => student.id !== source.id)
      .map((student) =>
        student.id === target.id ? { ...mergeAliases(student, source), updatedAt } : student,
      );
    const isSourceActive = data.settings.activeStudentId === source.id;
    const settings = isSourceActive
      ? { ...data.settings, activeStudentId: target.id }
      : data.settings;
    return { ...data, students, settings };
  }

  return enqueueWrite(async (writer, dispatch) => {
    const sessionIds = await dispatch(listStudentSessionIds(writer, source.id));
    const changes = { studentId: target.id, studentName: target.name, updatedAt };
    const sessions = await dispatch(readUpdatedSessions(sessionIds, changes));
    if (sessions.length < sessionIds.length) {
      throw new Error(
        `Read ${sessions.length} of ${sessionIds.length} sessions of student "${source.id}"`,
      );
    }
    await dispatch(commitEdit(writer, { update: mergeRecords, sessions, undoMessage }));
  });
}
