import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { buildDeck } from '@/lib/player/buildDeck';
import { createPlayerState, type PlayerState } from '@/lib/player/playerState';
import { reducePlayer, type PlayerEvent } from '@/lib/player/reducePlayer';
import { resolveTeachingOptions } from '@/lib/player/teachingDefaults';

import { useAccess } from './useAccess';
import { useIsScreenActive } from './useIsScreenActive';

export interface Player {
  state: PlayerState;
  dispatchEvent: (event: PlayerEvent) => void;
}

/** Runs one session of `lesson` on the monotonic clock, paused while the screen is not active. */
export function usePlayer(lesson: ResolvedLesson): Player {
  const { crypto } = useServices();
  const { repeatIgnoreMs } = useAccess();
  const isScreenActive = useIsScreenActive();
  const [state, setState] = useState(() => {
    const { feedback, retryWrong } = lesson;
    const rules = {
      feedback,
      retryWrong,
      repeatIgnoreMs,
      teachingOptions: resolveTeachingOptions(lesson),
    };
    return createPlayerState(buildDeck(lesson, crypto.getRandomNumber), rules, performance.now());
  });

  const dispatchEvent = useCallback((event: PlayerEvent) => {
    const nowMs = performance.now();
    setState((current) => reducePlayer(current, event, nowMs));
  }, []);

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the event needs the clock, which a render must not read
    dispatchEvent({ type: isScreenActive ? 'resume' : 'pause' });
  }, [dispatchEvent, isScreenActive]);

  return { state, dispatchEvent };
}
