import type { KeyboardService, KeyEvent } from '@/services/accessibility';

export interface FakeKeyboard extends KeyboardService {
  /** Returns true when a listener prevented the default action. */
  emitKey(event: KeyEvent): boolean;
  /** Emits `down` and then `up`. */
  pressKey(key: string): void;
  getListenerCount(): number;
}

export function createFakeKeyboard(): FakeKeyboard {
  const listeners = new Set<(event: KeyEvent) => boolean>();

  function emitKey(event: KeyEvent): boolean {
    return [...listeners].map((listener) => listener(event)).includes(true);
  }

  return {
    emitKey,
    pressKey(key) {
      emitKey({ key, type: 'down' });
      emitKey({ key, type: 'up' });
    },
    getListenerCount: () => listeners.size,
    addKeyListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
