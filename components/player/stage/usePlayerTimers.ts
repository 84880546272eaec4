import { useEffect } from 'react';

import { useDeadline } from '@/hooks/useDeadline';
import { getFeedbackDurationMs, getPromptDelayMs } from '@/lib/player/pacing';

import { useAccess } from '../useAccess';
import type { Player } from '../usePlayer';

/** Gives the "Show me" prompt, and ends feedback once its duration and its speech are both over. */
export function usePlayerTimers({ state, dispatchEvent }: Player, isNarrating: boolean): void {
  const access = useAccess();

  // The delay starts once the card has been spoken, except that a delay of 0 is immediate.
  const promptDelayMs = getPromptDelayMs(state, access);
  const isPromptDeferred = isNarrating && promptDelayMs !== 0;
  useEffect(() => {
    if (promptDelayMs === undefined || isPromptDeferred) return;
    const timer = setTimeout(() => dispatchEvent({ type: 'prompt' }), promptDelayMs);
    return () => clearTimeout(timer);
  }, [dispatchEvent, isPromptDeferred, promptDelayMs]);

  const feedbackDurationMs = getFeedbackDurationMs(state, access);
  const canAdvance = feedbackDurationMs !== undefined && !isNarrating;
  useDeadline(canAdvance ? state.phaseStartedAtMs + feedbackDurationMs : undefined, () =>
    dispatchEvent({ type: 'advance' }),
  );
}
