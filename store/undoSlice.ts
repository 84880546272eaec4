import { createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { UndoEntry } from '@/lib/storage/undoEntry';

export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as UndoEntry | null,
  reducers: {
    setUndoEntry: (_state, action: PayloadAction<UndoEntry | null>) => freeze(action.payload),
    dismissUndoBar: (entry) =>
      entry?.importedAt ? freeze({ ...current(entry), message: undefined }) : null,
  },
});

export const { setUndoEntry, dismissUndoBar } = undoSlice.actions;
