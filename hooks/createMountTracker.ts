import { useEffect, useSyncExternalStore } from 'react';

interface MountTracker {
  /** Counts the calling component for as long as it is mounted. */
  useRegistration: () => void;
  useIsAnyMounted: () => boolean;
}

export function createMountTracker(): MountTracker {
  let mountedCount = 0;
  const listeners = new Set<() => void>();

  function changeMountedCount(delta: number): void {
    mountedCount += delta;
    listeners.forEach((notifyListener) => notifyListener());
  }

  function addListener(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useRegistration(): void {
    useEffect(() => {
      changeMountedCount(1);
      return () => changeMountedCount(-1);
    }, []);
  }

  function useIsAnyMounted(): boolean {
    return useSyncExternalStore(addListener, () => mountedCount > 0);
  }

  return { useRegistration, useIsAnyMounted };
}
