import { useEffect, useEffectEvent } from 'react';

import type { KeyEvent } from '@/services/accessibility';

import { useServices } from './useServices';

/** Reports hardware keys while `isEnabled`. `onKey` returns true for a key that it handles. */
export function useKeyListener(isEnabled: boolean, onKey: (event: KeyEvent) => boolean): void {
  const { keyboard } = useServices();
  const handleKey = useEffectEvent(onKey);
  useEffect(
    () => (isEnabled ? keyboard.addKeyListener((event) => handleKey(event)) : undefined),
    [isEnabled, keyboard],
  );
}
