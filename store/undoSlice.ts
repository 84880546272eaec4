import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { UndoEntry } from '@/lib/storage/undoEntry';

export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as UndoEntry | null,
  reducers: {
    setUndoEntry: (_state, action: PayloadAction<UndoEntry | null>) => freeze(action.payload),
    hideUndoBar(entry) {
      delete entry?.message;
    },
  },
});

export const { setUndoEntry, hideUndoBar } = undoSlice.actions;
