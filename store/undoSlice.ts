import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/lib/results/schemas';
import type { AppData } from '@/lib/storage/appData';

/** What the last edit replaced. */
export interface UndoEntry {
  /** Translated text that names the edit. */
  message: string;
  data: AppData;
  settingsAfterEdit: AppData['settings'];
  /** The previous versions of the sessions that the edit replaced or deleted. */
  sessions: Session[];
  savedSessionIds: string[];
}

export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as UndoEntry | null,
  reducers: {
    setUndoEntry: (_state, action: PayloadAction<UndoEntry | null>) => freeze(action.payload),
  },
});

export const { setUndoEntry } = undoSlice.actions;
