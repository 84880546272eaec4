import type { Settings } from '@/lib/settings/settings';

import { setData } from './dataSlice';
import type { AppThunk } from './types';
import { updateData } from './updateData';

export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return updateData((data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}

/** Without a PIN, a failed write changes the mode in memory, so that a backup can still be made. */
export function switchToAuthorMode(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(updateSettings({ mode: 'author' }));
    } catch (error) {
      const { data, storage } = getState();
      // Settings that are not fully loaded may have a PIN that could not be read.
      if (data.settings.pinLock || storage.status !== 'ready') throw error;
      console.warn('Cannot store mode "author"; applying it in memory', error);
      dispatch(setData({ ...data, settings: { ...data.settings, mode: 'author' } }));
    }
  };
}
