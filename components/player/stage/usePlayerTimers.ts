import { useDeadline } from '@/hooks/useDeadline';
import { isTrialComplete } from '@/lib/player/playerState';

import { useAccess } from '../useAccess';
import type { Player } from '../usePlayer';

/** Gives the "Show me" prompt, and ends feedback once its delay and its speech are both over. */
export function usePlayerTimers({ state, dispatchEvent }: Player, isNarrating: boolean): void {
  const { advanceMode, advanceDelayMs } = useAccess();
  const { method, promptDelayMs } = state.rules.teachingOptions;
  const phaseType = state.pausedAtMs === undefined ? state.phase.type : undefined;

  const isPromptDue = phaseType === 'question' && method === 'showMe';
  useDeadline(isPromptDue ? state.phaseStartedAtMs + promptDelayMs : undefined, () =>
    dispatchEvent({ type: 'prompt' }),
  );

  const isWaitingForNext = advanceMode === 'manual' && isTrialComplete(state);
  const isAdvanceDue = phaseType === 'feedback' && !isWaitingForNext && !isNarrating;
  useDeadline(isAdvanceDue ? state.phaseStartedAtMs + advanceDelayMs : undefined, () =>
    dispatchEvent({ type: 'advance' }),
  );
}
