import type { Session } from '@/lib/results/schemas';

export type InputMethod = NonNullable<Session['inputMethod']>;

/** One activation by touch, drag, key, switch or screen reader. */
export interface Press {
  /** From `performance.now()`, which a correction of the device's clock does not move. */
  startedAtMs: number;
  inputMethod: InputMethod;
}

/** The start decides, so a press that is held from one card into the next never counts. */
export function isPressAccepted(press: Press, acceptsInputAtMs: number): boolean {
  return press.startedAtMs >= acceptsInputAtMs;
}
