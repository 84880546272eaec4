import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageNotice } from '@/lib/storage/notices';

/** Only `ready` permits changes. `readOnly` is the user's choice after `unreadable`. */
export type StorageStatus =
  'loading' | 'ready' | 'readOnly' | 'unreadable' | 'newerVersion' | 'openElsewhere';

interface StorageState {
  status: StorageStatus;
  /** At most one of each type. */
  notices: StorageNotice[];
}

const initialState: StorageState = { status: 'loading', notices: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setStorageStatus: (state, action: PayloadAction<StorageStatus>) => {
      state.status = action.payload;
    },
    addNotices: (state, action: PayloadAction<StorageNotice[]>) => {
      for (const notice of action.payload) {
        state.notices = [...state.notices.filter(({ type }) => type !== notice.type), notice];
      }
    },
    removeNotice: (state, action: PayloadAction<StorageNotice['type']>) => {
      state.notices = state.notices.filter(({ type }) => type !== action.payload);
    },
  },
});

export const { setStorageStatus, addNotices, removeNotice } = storageSlice.actions;
