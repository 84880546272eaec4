import { combineSlices } from '@reduxjs/toolkit';

import { dataSlice } from './dataSlice';
import { sessionsSlice } from './sessionsSlice';
import { storageSlice } from './storageSlice';
import { undoSlice } from './undoSlice';

export const rootReducer = combineSlices(dataSlice, sessionsSlice, storageSlice, undoSlice);
