import { Platform } from 'react-native';

/** `ios` is a USB HID usage id and `android` is a `KeyEvent` key code. */
const NAMED_KEYS = [
  { name: 'Enter', ios: 40, android: 66 },
  { name: 'Enter', ios: 88, android: 160 }, // Numeric keypad
  { name: 'Escape', ios: 41, android: 111 },
  { name: 'Backspace', ios: 42, android: 67 },
  { name: 'Tab', ios: 43, android: 61 },
  { name: 'Space', ios: 44, android: 62 },
  { name: 'PageUp', ios: 75, android: 92 },
  { name: 'PageDown', ios: 78, android: 93 },
  { name: 'ArrowRight', ios: 79, android: 22 },
  { name: 'ArrowLeft', ios: 80, android: 21 },
  { name: 'ArrowDown', ios: 81, android: 20 },
  { name: 'ArrowUp', ios: 82, android: 19 },
];

/** A key without a name or a character is named by its code, so that a switch can still use it. */
export function getKeyName(keyCode: number, character: string): string {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const namedKey = NAMED_KEYS.find((key) => key[platform] === keyCode);
  if (namedKey) return namedKey.name;
  const isPrintable = character.length === 1 && character > ' ';
  return isPrintable ? character.toUpperCase() : `#${keyCode}`;
}
