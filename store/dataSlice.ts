import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_APP_DATA, type AppData } from '@/lib/storage/appData';

/** Mirrors the stored collections. Change it with `updateData`. */
export const dataSlice = createSlice({
  name: 'data',
  initialState: EMPTY_APP_DATA,
  reducers: {
    // Immer does not traverse a frozen object, so a shallow freeze avoids a deep one of every card.
    setData: (_state, action: PayloadAction<AppData>) => freeze(action.payload),
  },
});

export const { setData } = dataSlice.actions;
