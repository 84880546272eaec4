import { createMountTracker } from './createMountTracker';

const lockHolders = createMountTracker();

/** Defers interruptions, such as a file opened from another app, while the caller is mounted. */
export const useInterruptionLock = lockHolders.useRegistration;

export function useCanInterrupt(): boolean {
  return !lockHolders.useIsAnyMounted();
}
