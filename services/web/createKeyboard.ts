import type { KeyboardService, KeyEvent } from '../accessibility';
import { isTextField } from './isTextField';

function getKeyName({ key, code }: KeyboardEvent): string {
  // On some layouts, such as AZERTY, the number row types digits only with Shift.
  if (code.startsWith('Digit')) return code.slice(-1);
  if (key === ' ') return 'Space';
  return key.length === 1 ? key.toUpperCase() : key;
}

export function createKeyboard(): KeyboardService {
  const listeners = new Set<(event: KeyEvent) => boolean>();
  /** The repeats and release of a handled press must not activate a button on the next screen. */
  const handledKeys = new Set<string>();

  function dispatchKey(event: KeyboardEvent, type: KeyEvent['type']): void {
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (isShortcut || isTextField(event.target)) return;

    const key = getKeyName(event);
    if (!event.repeat) {
      // The previous release is missed when the window loses the focus while the key is down.
      if (type === 'down') handledKeys.delete(key);
      for (const listener of [...listeners]) {
        if (listener({ key, type })) handledKeys.add(key);
      }
    }
    if (handledKeys.has(key)) {
      event.preventDefault();
      // react-native-web activates a focused button from its own key handlers.
      event.stopPropagation();
    }
    if (type === 'up') handledKeys.delete(key);
  }

  window.addEventListener('keydown', (event) => dispatchKey(event, 'down'), { capture: true });
  window.addEventListener('keyup', (event) => dispatchKey(event, 'up'), { capture: true });

  return {
    addKeyListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
