import { setImmediate } from 'node:timers/promises';

/** Resolves once every pending promise callback has run. Fake timers do not affect it. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
