import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStorageErrorMessage } from '@/components/recovery/getStorageErrorMessage';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { buildSession } from '@/lib/player/buildSession';
import { isSessionComplete, type PlayerState } from '@/lib/player/playerState';
import type { Session } from '@/lib/results/schemas';
import { recordSession } from '@/store/playerThunks';

export interface SessionRecorder {
  /** Why the latest write failed. Each write holds the whole session, so a success clears it. */
  errorMessage: string | undefined;
  saveSession: (status: Session['status']) => void;
}

/** Stores the session when it starts and after each answer, unless `isPreview`. */
export function useSessionRecorder(
  lesson: ResolvedLesson,
  state: PlayerState,
  isPreview: boolean,
): SessionRecorder {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const dispatch = useAppDispatch();
  const [identity] = useState(() => ({
    id: crypto.createId(),
    startedAt: new Date().toISOString(),
  }));
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveSession(status: Session['status']): void {
    if (isPreview) return;
    const updatedAt = new Date().toISOString();
    dispatch(recordSession(buildSession(state, { ...identity, lesson, status, updatedAt }))).then(
      () => setErrorMessage(undefined),
      (error: unknown) => setErrorMessage(getStorageErrorMessage(error, t)),
    );
  }

  const saveProgress = useEffectEvent(() =>
    saveSession(isSessionComplete(state) ? 'completed' : 'in_progress'),
  );
  useEffect(() => saveProgress(), [state.answers]);

  return { errorMessage, saveSession };
}
