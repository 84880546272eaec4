import isEqual from 'lodash/isEqual';

import type { AppData } from '@/lib/storage/appData';
import type { UndoEntry } from '@/lib/storage/undoEntry';

import { commitEdit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import type { AppThunk } from './types';

/** Keeps settings that have changed since the edit, so Undo never reverts the PIN or the mode. */
function revertData(current: AppData, { data, settingsAfterEdit }: UndoEntry): AppData {
  return isEqual(current.settings, settingsAfterEdit)
    ? data
    : { ...data, settings: current.settings };
}

/** Does nothing if a later edit has cleared the undo entry. The entry survives a failed write. */
export function undoLastEdit(): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer, dispatch, getState) => {
    const { undo } = getState();
    if (!undo) return;
    const { sessions, savedSessionIds } = undo;
    await dispatch(
      commitEdit(writer, {
        update: (data) => revertData(data, undo),
        sessions,
        deletedSessionIds: savedSessionIds,
      }),
    );
  });
}
