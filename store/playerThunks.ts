import type { UnassignedSession } from '@/lib/player/buildSession';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import type { AccessSettings } from '@/lib/students/accessSettings';

import { finishSession, saveActiveSession } from './sessionThunks';
import { ensureActiveStudent, updateStudent } from './studentThunks';
import type { AppThunk } from './types';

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

export function updateAccessSettings(
  studentId: string,
  changes: Partial<AccessSettings>,
): AppThunk<Promise<void>> {
  return updateStudent(studentId, ({ accessSettings }) => ({
    accessSettings: { ...DEFAULT_ACCESS_SETTINGS, ...accessSettings, ...changes },
  }));
}
