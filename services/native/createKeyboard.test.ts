import '@/test/expo/mockExpoModules';

import { AppState, DeviceEventEmitter } from 'react-native';

import { emitNativeKey, hardwareKeyboard } from '@/test/expo/keyEvent';

import { createKeyboard } from './createKeyboard';

const SPACE = { ios: 44, android: 62 };

let unsubscribe;

afterEach(() => unsubscribe());

function recordKeys(keyboard = createKeyboard()) {
  const events = [];
  unsubscribe = keyboard.addKeyListener((event) => {
    events.push(event);
    return true;
  });
  return events;
}

it.each([
  ['Space', SPACE, ' '],
  ['Enter', { ios: 40, android: 66 }, '\n'],
  ['Enter', { ios: 88, android: 160 }, '\n'],
  ['ArrowLeft', { ios: 80, android: 21 }, 'UIKeyInputLeftArrow'],
  ['1', { ios: 30, android: 8 }, '1'],
  ['A', { ios: 4, android: 29 }, 'a'],
  ['#131', { ios: 131, android: 131 }, null],
])('reports %s for the key codes %j', (key, keyCodes, character) => {
  const events = recordKeys();

  emitNativeKey(keyCodes, { character });

  expect(events).toEqual([{ key, type: 'down' }]);
});

it('reports a held key as one press and one release', () => {
  const events = recordKeys();

  emitNativeKey(SPACE);
  emitNativeKey(SPACE, { repeat: true });
  emitNativeKey(SPACE, { eventType: 'release' });

  expect(events.map(({ type }) => type)).toEqual(['down', 'up']);
});

it('uses one hidden view for several listeners', () => {
  const keyboard = createKeyboard();
  const removeFirstListener = keyboard.addKeyListener(() => false);

  recordKeys(keyboard);

  expect(hardwareKeyboard.listenerViewCount).toBe(1);
  removeFirstListener();
});

it('releases the focus when the last listener unsubscribes', () => {
  recordKeys();

  unsubscribe();

  expect(hardwareKeyboard.listenerViewCount).toBe(0);
});

it('receives keys again when the window regains the focus', () => {
  const events = recordKeys();
  hardwareKeyboard.hasFocus = false;

  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
  notifyAppState('active');
  emitNativeKey(SPACE);

  expect(events).toHaveLength(1);
});

it('leaves the focus in a text field until its keyboard hides', () => {
  const keyboard = createKeyboard();
  DeviceEventEmitter.emit('keyboardDidShow', {});
  recordKeys(keyboard);
  expect(hardwareKeyboard.hasFocus).toBe(false);

  DeviceEventEmitter.emit('keyboardDidHide', {});

  expect(hardwareKeyboard.hasFocus).toBe(true);
});

it('reports no keys in Expo Go, which lacks the native module', () => {
  hardwareKeyboard.isModuleInstalled = false;
  const events = recordKeys();

  emitNativeKey(SPACE);

  expect(events).toEqual([]);
});
