import {
  alignWithClock,
  createPinLock,
  getRemainingLockoutMs,
  isPinCorrect,
  recordFailure,
  recordSuccess,
} from '@/lib/pin/pinLock';
import type { PinLock } from '@/lib/settings/settings';

import { selectSettings } from './selectors';
import { updateSettings } from './settingsThunks';
import type { AppThunk } from './types';
import { updateData } from './updateData';

function updatePinLock(update: (lock: PinLock) => PinLock): AppThunk<Promise<void>> {
  return updateData((data) => {
    const { settings } = data;
    const pinLock = settings.pinLock && update(settings.pinLock);
    return pinLock === settings.pinLock ? data : { ...data, settings: { ...settings, pinLock } };
  });
}

export function setPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crypto }) => {
    const pinLock = await createPinLock(pin, crypto.createId(), crypto.hashBytes);
    await dispatch(updateSettings({ pinLock }));
  };
}

/**
 * Resolves to whether `pin` is accepted. Both outcomes are stored first, so neither a restart nor
 * a failing disk gives an uncounted attempt.
 */
export function verifyPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { crypto }) => {
    const { pinLock } = selectSettings(getState());
    if (!pinLock) return true;
    if (getRemainingLockoutMs(pinLock, Date.now()) > 0) return false;
    const isCorrect = await isPinCorrect(pin, pinLock, crypto.hashBytes);
    await dispatch(
      updatePinLock((lock) => (isCorrect ? recordSuccess(lock) : recordFailure(lock, Date.now()))),
    );
    return isCorrect;
  };
}

export function alignPinLockWithClock(): AppThunk<Promise<void>> {
  return updatePinLock((lock) => alignWithClock(lock, Date.now()));
}

export function requestPinReset(): AppThunk<Promise<void>> {
  return updatePinLock((lock) => ({ ...lock, resetRequestedAt: new Date().toISOString() }));
}

export function completePinReset(): AppThunk<Promise<void>> {
  return updateSettings({ pinLock: undefined, pinResetAt: new Date().toISOString() });
}
