import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useKeyListener } from '@/hooks/useKeyListener';
import { useServices } from '@/hooks/useServices';
import { PIN_LENGTH } from '@/lib/pin/pinLock';

interface PinInput {
  digitCount: number;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
}

/** Collects digits from the keypad and a desktop keyboard, and starts again after each PIN. */
export function usePinInput(onComplete: (pin: string) => void, isDisabled: boolean): PinInput {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  // A ref, because several hardware keys can arrive between two renders.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);

  function setDigits(digits: string): void {
    const isComplete = digits.length === PIN_LENGTH;
    digitsRef.current = isComplete ? '' : digits;
    setDigitCount(digitsRef.current.length);
    if (isComplete) onComplete(digits);
    else void screenReader.announceText(t('pin.digitsEntered', { count: digits.length }));
  }

  const appendDigit = (digit: string): void => setDigits(digitsRef.current + digit);
  const deleteDigit = (): void => setDigits(digitsRef.current.slice(0, -1));

  // On a phone a key listener would take the focus away from the screen reader.
  useKeyListener(Platform.OS === 'web' && !isDisabled, ({ key, type }) => {
    const isDigit = /^\d$/.test(key);
    if (type !== 'down' || (!isDigit && key !== 'Backspace')) return false;
    if (isDigit) appendDigit(key);
    else deleteDigit();
    return true;
  });

  return { digitCount, appendDigit, deleteDigit };
}
