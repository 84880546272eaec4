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
export function useSessionFiles(ids: readonly string[]): SessionFiles {
  const dispatch = useAppDispatch();
  const idList = ids.join();
  const [loaded, setLoaded] = useState<SessionReadResult & { idList: string }>();
  const result = loaded?.idList === idList ? loaded : undefined;

  useEffect(() => {
    if (result) return;
    let isCurrent = true;
    void dispatch(readSessions(idList.split(','))).then((files) => {
      if (isCurrent) setLoaded({ ...files, idList });
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, idList, result]);

  return {
    sessions: result?.sessions,
    unreadableCount: result?.unreadableIds.length ?? 0,
    retryLoad: () => setLoaded(undefined),
  };
}
