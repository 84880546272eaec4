import { useRef } from 'react';

import type { Press } from '@/lib/player/press';

import { useAccess } from '../useAccess';
import { useHold } from './useHold';

interface PressHandlers {
  onPressIn: (event?: { type: string }) => void;
  onPressOut: () => void;
  onPress: () => void;
}

/** Returns the handlers for a student's control. They apply the hold time and report the start. */
export function useStudentPress(onActivate: (press: Press) => void): PressHandlers {
  const { holdDurationMs, isScreenReaderOn } = useAccess();
  const { startHold, cancelHold } = useHold(holdDurationMs);
  const pressRef = useRef<Press>(undefined);

  function createPress(inputMethod: 'touch' | 'keyboard'): Press {
    return {
      startedAtMs: Date.now(),
      inputMethod: isScreenReaderOn ? 'screenReader' : inputMethod,
    };
  }

  function isHoldRequired(press: Press): boolean {
    return holdDurationMs > 0 && press.inputMethod === 'touch';
  }

  return {
    onPressIn(event) {
      const press = createPress(event?.type === 'keydown' ? 'keyboard' : 'touch');
      pressRef.current = press;
      if (isHoldRequired(press)) startHold(() => onActivate(press));
    },
    onPressOut: cancelHold,
    onPress() {
      const press = pressRef.current;
      pressRef.current = undefined;
      // Assistive technology activates a control without a press-in.
      if (!press) onActivate(createPress('touch'));
      else if (!isHoldRequired(press)) onActivate(press);
    },
  };
}
