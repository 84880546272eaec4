import { revertSettingChanges } from '@/lib/settings/settingChanges';

import { commitEdit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import type { AppThunk } from './types';

/** Does nothing if a later edit has cleared the undo entry. The entry survives a failed write. */
export function undoLastEdit(): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch, getState) => {
    const { undo } = getState();
    if (!undo) return;
    const { data, settingChanges, sessions, savedSessionIds } = undo;
    await dispatch(
      commitEdit(writer, {
        update: ({ settings }) => ({
          ...data,
          settings: revertSettingChanges(settings, settingChanges),
        }),
        sessions,
        deletedSessionIds: savedSessionIds,
      }),
    );
  });
}
