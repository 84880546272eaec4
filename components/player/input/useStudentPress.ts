import { useRef } from 'react';
import { Platform } from 'react-native';

import type { Press } from '@/lib/player/press';

import { useAccess } from '../useAccess';
import { createPress } from './createPress';
import { useHold } from './useHold';

interface PressHandlers {
  onTouchStart: () => void;
  onTouchEnd: () => void;
  onTouchCancel: () => void;
  onPressIn: (event?: { type: string }) => void;
  onPressOut: () => void;
  onPress: () => void;
}

/** Returns the handlers for a student's control. They apply the hold time and report the start. */
export function useStudentPress(onActivate: (press: Press) => void): PressHandlers {
  const { holdDurationMs, isScreenReaderOn } = useAccess();
  const { startHold, cancelHold } = useHold(holdDurationMs);
  const pressRef = useRef<Press>(undefined);
  /** Lasts while the finger is down. A finger that leaves and re-enters causes a new press-in. */
  const touchRef = useRef<Press>(undefined);
  const pointerMethod = isScreenReaderOn ? 'screenReader' : 'touch';

  function isHoldRequired(press: Press): boolean {
    return holdDurationMs > 0 && press.inputMethod === 'touch';
  }

  function endTouch(): void {
    touchRef.current = undefined;
    // A phone has already called onPress, unless the press was canceled. A browser calls it later.
    if (Platform.OS !== 'web') pressRef.current = undefined;
  }

  return {
    onTouchStart() {
      touchRef.current = createPress(pointerMethod);
    },
    onTouchEnd: endTouch,
    onTouchCancel: endTouch,
    onPressIn(event) {
      const isKeyboard = event?.type === 'keydown' && !isScreenReaderOn;
      const press = touchRef.current ?? createPress(isKeyboard ? 'keyboard' : pointerMethod);
      pressRef.current = press;
      if (isHoldRequired(press)) startHold(() => onActivate(press));
    },
    onPressOut: cancelHold,
    onPress() {
      const press = pressRef.current;
      pressRef.current = undefined;
      // Assistive technology activates a control without a press-in.
      if (!press) onActivate(createPress(pointerMethod));
      else if (!isHoldRequired(press)) onActivate(press);
    },
  };
}
