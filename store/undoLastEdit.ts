import { commitEdit } from './commitThunks';
import { enqueueWrite } from './enqueueWrite';
import type { AppThunk } from './types';

/** Does nothing if a later edit has cleared the undo entry. The entry survives a failed write. */
export function undoLastEdit(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      enqueueWrite(async (writer) => {
        const { undo } = getState();
        if (!undo) return;
        const { data, sessions, savedSessionIds } = undo;
        await dispatch(
          commitEdit(writer, { update: () => data, sessions, deletedSessionIds: savedSessionIds }),
        );
      }),
    );
}
