import { createSlice } from '@reduxjs/toolkit';

/** Increments when missing media files are restored, so that failed loads are repeated. */
export const mediaRevisionSlice = createSlice({
  name: 'mediaRevision',
  initialState: 0,
  reducers: { incrementMediaRevision: (revision) => revision + 1 },
});

export const { incrementMediaRevision } = mediaRevisionSlice.actions;
