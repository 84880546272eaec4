import { useEffect, useSyncExternalStore } from 'react';

import { createRegistry } from './createRegistry';

interface MountTracker {
  /** Counts the calling component for as long as it is mounted. */
  useRegistration: () => void;
  useIsAnyMounted: () => boolean;
}

export function createMountTracker(): MountTracker {
  const { addEntry, listEntries, addListener } = createRegistry<symbol>();

  function useRegistration(): void {
    useEffect(() => addEntry(Symbol('mounted component')), []);
  }

  function useIsAnyMounted(): boolean {
    return useSyncExternalStore(addListener, () => listEntries().length > 0);
  }

  return { useRegistration, useIsAnyMounted };
}
