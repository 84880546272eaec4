import { Platform } from 'react-native';

import { createTestState } from './createTestState';

export const hardwareKeyboard = createTestState(() => ({
  isModuleInstalled: true,
  listenerViewCount: 0,
  /** Keys reach the module only while its hidden view has the focus. */
  hasFocus: false,
  listeners: new Map<string, (event: object) => void>(),
}));

const keyEventModule: object = {
  addListener: (eventName: string, listener: (event: object) => void) =>
    hardwareKeyboard.listeners.set(eventName, listener),
  startListening() {
    if (Platform.OS === 'ios' && hardwareKeyboard.listenerViewCount > 0) return;
    hardwareKeyboard.listenerViewCount += 1;
    hardwareKeyboard.hasFocus = true;
  },
  stopListening() {
    hardwareKeyboard.listenerViewCount = Math.max(0, hardwareKeyboard.listenerViewCount - 1);
    hardwareKeyboard.hasFocus = false;
  },
};

export function emitNativeKey(
  keyCodes: { ios: number; android: number },
  { eventType = 'press', character = '', repeat = false } = {},
): void {
  if (!hardwareKeyboard.hasFocus) return;
  const key = String(Platform.select(keyCodes));
  const eventName = eventType === 'press' ? 'onKeyPress' : 'onKeyRelease';
  hardwareKeyboard.listeners.get(eventName)?.({ key, eventType, character, repeat });
}

export const expoModule: object = {
  requireOptionalNativeModule: (name: string) =>
    name === 'ExpoKeyEvent' && hardwareKeyboard.isModuleInstalled ? keyEventModule : null,
};
