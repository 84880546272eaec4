import { combineSlices } from '@reduxjs/toolkit';

import { dataSlice } from './dataSlice';
import { mediaRevisionSlice } from './mediaRevisionSlice';
import { sessionsSlice } from './sessionsSlice';
import { storageSlice } from './storageSlice';
import { undoSlice } from './undoSlice';

export const rootReducer = combineSlices(
  dataSlice,
  mediaRevisionSlice,
  sessionsSlice,
  storageSlice,
  undoSlice,
);
