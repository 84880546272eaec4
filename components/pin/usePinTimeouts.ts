import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  alignWithClock,
  getRemainingLockoutMs,
  getResetState,
  type PinResetState,
} from '@/lib/pin/pinLock';
import type { PinLock } from '@/lib/settings/settings';
import { createFailureLogger } from '@/services/shared/createFailureLogger';
import { alignPinLockWithClock } from '@/store/pinThunks';

const SECOND_MS = 1000;

interface PinTimeouts {
  lockoutSeconds: number;
  reset: PinResetState;
}

/** Follows the lockout and the reset of `lock` as time passes. */
export function usePinTimeouts(lock: PinLock): PinTimeouts {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime(SECOND_MS);

  useEffect(() => {
    if (alignWithClock(lock, nowMs) === lock) return;
    // A failure loses nothing, and the write is repeated on the next tick.
    dispatch(alignPinLockWithClock()).catch(createFailureLogger('alignPinLockWithClock'));
  }, [dispatch, lock, nowMs]);

  return {
    lockoutSeconds: Math.ceil(getRemainingLockoutMs(lock, nowMs) / SECOND_MS),
    reset: getResetState(lock, nowMs),
  };
}
