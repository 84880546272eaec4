import { useEffect, useSyncExternalStore } from 'react';

let lockCount = 0;
const listeners = new Set<() => void>();

function changeLockCount(delta: number): void {
  lockCount += delta;
  listeners.forEach((notifyListener) => notifyListener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Defers interruptions, such as a file opened from another app, while the caller is mounted. */
export function useInterruptionLock(): void {
  useEffect(() => {
    changeLockCount(1);
    return () => changeLockCount(-1);
  }, []);
}

export function useCanInterrupt(): boolean {
  return useSyncExternalStore(addListener, () => lockCount === 0);
}
