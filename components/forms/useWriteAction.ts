import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStorageErrorMessage } from '@/components/recovery/getStorageErrorMessage';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { AppThunk } from '@/store/types';

interface WriteAction {
  /** Why the last write failed, in the user's words. */
  errorMessage: string | undefined;
  clearError: () => void;
  /**
   * Dispatches `thunk` and calls `onSuccess` once it is stored. A call with `onSuccess` is ignored
   * during another write, so that a double tap cannot save or navigate twice.
   */
  runWrite: <T>(thunk: AppThunk<Promise<T>>, onSuccess?: (result: T) => void) => void;
}

export function useWriteAction(): WriteAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isWritingRef = useRef(false);

  return {
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    runWrite: (thunk, onSuccess) => {
      if (onSuccess && isWritingRef.current) return;
      isWritingRef.current = true;
      setErrorMessage(undefined);
      void dispatch(thunk)
        .then(onSuccess, (error: unknown) => setErrorMessage(getStorageErrorMessage(error, t)))
        .finally(() => {
          isWritingRef.current = false;
        });
    },
  };
}
