import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionSummary } from '@/lib/results/summarizeSession';
import { sortNewestFirst } from '@/lib/storage/sessionIndex';

export interface SessionsState {
  status: 'loading' | 'loaded' | 'failed';
  /** Newest first. Empty until `status` is `loaded`. */
  summaries: SessionSummary[];
}

const initialState: SessionsState = { status: 'loading', summaries: [] };

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    setSummaries: (_state, action: PayloadAction<SessionSummary[]>): SessionsState => ({
      status: 'loaded',
      summaries: freeze(sortNewestFirst(action.payload)),
    }),
    markSummariesFailed: (): SessionsState => ({ ...initialState, status: 'failed' }),
    resetSummaries: () => initialState,
  },
});

export const { setSummaries, markSummariesFailed, resetSummaries } = sessionsSlice.actions;
