import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import type { Session } from '@/lib/results/schemas';
import type { SessionReadResult } from '@/lib/storage/sessionFiles';
import { readSessions } from '@/store/sessionThunks';

interface SessionFiles {
  /** Absent while loading. */
  sessions?: Session[];
  unreadableCount: number;
  retryLoad: () => void;
}

/** Reads whole sessions for their attempts. Attempts never change, so only new ids cause a read. */
export function useSessionFiles(ids: string[]): SessionFiles {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<{ ids: string[]; result?: SessionReadResult }>({ ids });
  if (!isEqual(request.ids, ids)) setRequest({ ids });

  useEffect(() => {
    if (request.result) return;
    const setResult = (result: SessionReadResult): void =>
      setRequest((current) => (current === request ? { ...request, result } : current));
    dispatch(readSessions(request.ids)).then(setResult, () =>
      setResult({ sessions: [], unreadableIds: request.ids }),
    );
  }, [dispatch, request]);

  return {
    sessions: request.result?.sessions,
    unreadableCount: request.result?.unreadableIds.length ?? 0,
    retryLoad: () => setRequest({ ids }),
  };
}
