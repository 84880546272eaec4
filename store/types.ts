import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppData } from '@/lib/storage/appData';
import type { Stores } from '@/lib/storage/stores';
import type { WriteQueue } from '@/lib/storage/writeQueue';
import type { Services } from '@/services/services';

import type { rootReducer } from './rootReducer';

/** The storage state of one launch that no screen shows. */
export interface Persistence {
  stores: Stores;
  writeQueue: WriteQueue;
  snapshotTimer?: ReturnType<typeof setTimeout>;
  /** The data of the newest snapshot, once this launch has saved one. */
  snapshotData?: AppData;
  /** Media that an open editor may refer to: everything that one has saved since launch. */
  editorMediaPaths: Set<string>;
  /** The media of each open import. */
  importMediaPaths: Set<Set<string>>;
}

interface ThunkExtra extends Services {
  persistence: Persistence;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
