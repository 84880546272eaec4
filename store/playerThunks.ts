import type { UnassignedSession } from '@/lib/player/buildSession';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import type { AccessSettings } from '@/lib/students/accessSettings';
import type { Student } from '@/lib/students/schemas';

import { finishSession, saveActiveSession } from './sessionThunks';
import { ensureActiveStudent } from './studentThunks';
import type { AppThunk } from './types';
import { updateData } from './updateData';

/** Stores the session under the active student: as the running one, or as a result once ended. */
export function recordSession(unassignedSession: UnassignedSession): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const student = await dispatch(ensureActiveStudent());
    const session = { ...unassignedSession, studentId: student.id, studentName: student.name };
    await dispatch(
      session.status === 'in_progress' ? saveActiveSession(session) : finishSession(session),
    );
  };
}

/** Merges `changes` into the latest stored settings, so that quick successive changes all apply. */
export function updateAccessSettings(
  studentId: string,
  changes: Partial<AccessSettings>,
): AppThunk<Promise<void>> {
  const applyChanges = (student: Student): Student => ({
    ...student,
    accessSettings: { ...DEFAULT_ACCESS_SETTINGS, ...student.accessSettings, ...changes },
    updatedAt: new Date().toISOString(),
  });
  return updateData((data) => ({
    ...data,
    students: data.students.map((student) =>
      student.id === studentId ? applyChanges(student) : student,
    ),
  }));
}
