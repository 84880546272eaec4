import { useEffect } from 'react';

import { createFailureLogger } from '@/services/shared/createFailureLogger';
import { resetSummaries, type SessionsState } from '@/store/sessionsSlice';
import { loadSessionSummaries } from '@/store/sessionThunks';

import { useAppDispatch, useAppSelector } from './useAppStore';

/** Loads the session summaries on first use. They then follow every saved or deleted session. */
export function useSessionSummaries(): SessionsState & { retryLoad: () => void } {
  const dispatch = useAppDispatch();
  const { status, summaries } = useAppSelector((state) => state.sessions);

  useEffect(() => {
    // The thunk also reports its failure in `status`, which is what a screen shows.
    if (status === 'loading') {
      dispatch(loadSessionSummaries()).catch(createFailureLogger('loadSessionSummaries'));
    }
  }, [dispatch, status]);

  return { status, summaries, retryLoad: () => dispatch(resetSummaries()) };
}
