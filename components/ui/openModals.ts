import { useEffect, useSyncExternalStore } from 'react';

let openModalCount = 0;
const listeners = new Set<() => void>();

function changeOpenModalCount(change: number): void {
  openModalCount += change;
  listeners.forEach((listener) => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling component as an open modal for as long as it is mounted. */
export function useModalRegistration(): void {
  useEffect(() => {
    changeOpenModalCount(1);
    return () => changeOpenModalCount(-1);
  }, []);
}

/** Lets a screen suspend its timers and key listeners while a modal covers it. */
export function useIsModalOpen(): boolean {
  return useSyncExternalStore(addListener, () => openModalCount > 0);
}
