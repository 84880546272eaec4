import { StorageError, type StorageErrorReason } from '@/lib/storage/StorageError';
import type { Writer } from '@/lib/storage/writeQueue';

import type { StorageStatus } from './storageSlice';
import type { AppDispatch, AppThunk, RootState } from './types';

const REFUSAL_REASONS: Record<Exclude<StorageStatus, 'ready'>, StorageErrorReason> = {
  loading: 'readFailed',
  readOnly: 'readFailed',
  unreadable: 'readFailed',
  newerVersion: 'newerVersion',
  openElsewhere: 'lockLost',
};

/** Runs `task` in the write queue. Rejects unless the stored data has been loaded in full. */
export function enqueueWrite<Result>(
  task: (writer: Writer, dispatch: AppDispatch, getState: () => RootState) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { persistence }) =>
    persistence.writeQueue.enqueueTask((writer) => {
      const { status } = getState().storage;
      if (status !== 'ready') {
        throw new StorageError(REFUSAL_REASONS[status], `Cannot write while status is "${status}"`);
      }
      return task(writer, dispatch, getState);
    });
}
