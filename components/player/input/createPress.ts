import type { InputMethod, Press } from '@/lib/player/press';

/** Returns a press that starts now. */
export function createPress(inputMethod: InputMethod): Press {
  'worklet';
  return { startedAtMs: performance.now(), inputMethod };
}
