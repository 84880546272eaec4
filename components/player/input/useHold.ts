import { useState } from 'react';

import { useDeadline } from '@/hooks/useDeadline';

interface Hold {
  isHolding: boolean;
  /** Calls `onComplete` after the duration unless canceled first, and at once if it is 0. */
  startHold: (onComplete: () => void) => void;
  cancelHold: () => void;
}

/** Times a held press. Unlike Pressable's long press, pointer movement does not cancel it. */
export function useHold(durationMs: number): Hold {
  const [hold, setHold] = useState<{ endsAtMs: number; onComplete: () => void }>();

  useDeadline(hold?.endsAtMs, () => {
    setHold(undefined);
    hold?.onComplete();
  });

  return {
    isHolding: hold !== undefined,
    startHold: (onComplete) =>
      durationMs === 0
        ? onComplete()
        : setHold({ endsAtMs: performance.now() + durationMs, onComplete }),
    cancelHold: () => setHold(undefined),
  };
}
