import xor from 'lodash/xor';

import type { AppData } from '@/lib/storage/appData';
import type { Student } from '@/lib/students/schemas';
import { isSameName } from '@/lib/students/studentIdentity';

import { commitEdit, ensureSummariesLoaded } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import { readUpdatedSessions } from './resultThunks';
import { selectActiveStudent } from './selectors';
import { loadSessionSummaries } from './sessionThunks';
import type { AppThunk } from './types';
import { updateData } from './updateData';

type StudentChanges = Partial<Omit<Student, 'id' | 'updatedAt'>>;

function applyStudentChanges(
  data: AppData,
  studentId: string,
  getChanges: (student: Student) => StudentChanges,
): AppData {
  const updatedAt = new Date().toISOString();
  const students = data.students.map((student) =>
    student.id === studentId ? { ...student, ...getChanges(student), updatedAt } : student,
  );
  return { ...data, students };
}

/** Resolves to the id of the new student. */
export function addStudent(name: string, { isActive = false } = {}): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { crypto }) => {
    const student = { id: crypto.createId(), name, updatedAt: new Date().toISOString() };
    await dispatch(
      updateData((data) => ({
        ...data,
        students: [...data.students, student],
        settings: isActive
          ? { ...data.settings, activeStudentId: student.id, isStudentChoicePending: false }
          : data.settings,
      })),
    );
    return student.id;
  };
}

/** Resolves to the active student. Stores an unnamed one first if there is none. */
export function ensureActiveStudent(): AppThunk<Promise<Student>> {
  return async (dispatch, getState, { crypto }) => {
    const activeStudent = selectActiveStudent(getState());
    if (activeStudent) return activeStudent;
    const student = { id: crypto.createId(), name: '', updatedAt: new Date().toISOString() };
    // A concurrent call may have stored its student by the time that this update runs.
    await dispatch(
      updateData((data) => (data.students.length > 0 ? data : { ...data, students: [student] }), {
        isAutomatic: true,
      }),
    );
    return selectActiveStudent(getState()) ?? student;
  };
}

/**
 * `getChanges` receives the latest stored student, so that quick successive changes all apply.
 * A name is changed with `renameStudent`, which also updates the sessions.
 */
export function updateStudent(
  studentId: string,
  getChanges: (student: Student) => Omit<StudentChanges, 'name'>,
): AppThunk<Promise<void>> {
  return updateData((data) => applyStudentChanges(data, studentId, getChanges));
}

/** A student who had every lesson keeps the other existing ones. */
export function toggleLessonAssignment(
  studentId: string,
  lessonId: string,
): AppThunk<Promise<void>> {
  return updateData((data) =>
    applyStudentChanges(data, studentId, (student) => {
      const lessonIds = student.assignedLessonIds ?? data.lessons.map(({ id }) => id);
      return { assignedLessonIds: xor(lessonIds, [lessonId]) };
    }),
  );
}

/** Sets the name on the student and on all of the student's sessions, in one transaction. */
export function renameStudent(studentId: string, name: string): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch) => {
    const summaries = await dispatch(ensureSummariesLoaded(writer));
    const outdatedIds = summaries
      .filter((summary) => summary.studentId === studentId && summary.studentName !== name)
      .map((summary) => summary.id);
    const sessions = await dispatch(readUpdatedSessions(outdatedIds, { studentName: name }));
    await dispatch(
      commitEdit(writer, {
        update: (data) => applyStudentChanges(data, studentId, () => ({ name })),
        sessions,
      }),
    );
  });
}

export function renameActiveStudent(name: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const student = await dispatch(ensureActiveStudent());
    await dispatch(renameStudent(student.id, name));
  };
}

/** Sessions that are kept stay listed under the name that they carry. */
export function deleteStudent(
  studentId: string,
  options: { isDeletingResults: boolean; undoMessage: string },
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch) => {
    const summaries = await dispatch(ensureSummariesLoaded(writer));
    const sessionIds = summaries
      .filter((summary) => summary.studentId === studentId)
      .map((summary) => summary.id);
    await dispatch(
      commitEdit(writer, {
        update: (data) => ({
          ...data,
          students: data.students.filter((student) => student.id !== studentId),
        }),
        deletedSessionIds: options.isDeletingResults ? sessionIds : [],
        undoMessage: options.undoMessage,
      }),
    );
  });
}

export function countStudentSessions(studentId: string): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const summaries = await dispatch(loadSessionSummaries());
    return summaries.filter((summary) => summary.studentId === studentId).length;
  };
}

/**
 * Resolves to false, and changes nothing, when results exist under another name: `name` may then
 * be a different student's. Without a `student`, it names the active one.
 */
export function renameStudentIfUnambiguous(
  student: Student | undefined,
  name: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { id, name: storedName } = student ?? (await dispatch(ensureActiveStudent()));
    if (!isSameName(storedName, name) && (await dispatch(countStudentSessions(id))) > 0)
      return false;
    await dispatch(renameStudent(id, name));
    return true;
  };
}
