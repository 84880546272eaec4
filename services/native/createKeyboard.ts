import { type NativeModule, requireOptionalNativeModule } from 'expo';
import type { ExpoKeyEventModuleEvents, KeyEvent as NativeKeyEvent } from 'expo-key-event';
import noop from 'lodash/noop';
import { AppState, Keyboard, Platform } from 'react-native';

import type { KeyboardService, KeyEvent } from '../accessibility';
import { getKeyName } from './getKeyName';

interface KeyEventModule extends InstanceType<typeof NativeModule<ExpoKeyEventModuleEvents>> {
  /** Adds a hidden view that takes the keyboard focus and receives the keys. */
  startListening(): void;
  stopListening(): void;
}

const FOCUS_NAVIGATION_KEY_PATTERN = /^(Tab|Arrow)/;

function connectKeyboard(keyEventModule: KeyEventModule): KeyboardService {
  const listeners = new Set<(event: KeyEvent) => boolean>();

  function reclaimFocus(): void {
    const isEditingText = Keyboard.isVisible();
    if (listeners.size === 0 || isEditingText) return;
    // Without the stop, iOS ignores the start and Android adds a second view.
    keyEventModule.stopListening();
    keyEventModule.startListening();
  }

  function dispatchKey({ key: keyCode, character, eventType, repeat }: NativeKeyEvent): void {
    if (repeat) return;
    const key = getKeyName(Number(keyCode), character ?? '');
    const type = eventType === 'press' ? 'down' : 'up';
    const isHandled = [...listeners].map((listener) => listener({ key, type })).includes(true);
    // The module cannot prevent the default action, which for these keys moves the focus away.
    if (isHandled && type === 'down' && FOCUS_NAVIGATION_KEY_PATTERN.test(key)) reclaimFocus();
  }

  keyEventModule.addListener('onKeyPress', dispatchKey);
  keyEventModule.addListener('onKeyRelease', dispatchKey);
  Keyboard.addListener('keyboardDidHide', reclaimFocus);
  // Android emits `focus` when a dialog closes, as well as when the app returns.
  AppState.addEventListener(Platform.OS === 'android' ? 'focus' : 'change', reclaimFocus);

  return {
    addKeyListener(listener) {
      listeners.add(listener);
      reclaimFocus();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) keyEventModule.stopListening();
        else reclaimFocus();
      };
    },
  };
}

export function createKeyboard(): KeyboardService {
  // Importing expo-key-event throws in Expo Go, which lacks its native module.
  const keyEventModule = requireOptionalNativeModule<KeyEventModule>('ExpoKeyEvent');
  return keyEventModule ? connectKeyboard(keyEventModule) : { addKeyListener: () => noop };
}
