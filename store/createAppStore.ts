import { configureStore } from '@reduxjs/toolkit';

import { guardStores } from '@/lib/storage/guardStores';
import { createWriteQueue } from '@/lib/storage/writeQueue';
import type { Services } from '@/services/services';

import { rootReducer } from './rootReducer';
import type { AppStore, Persistence } from './types';

/** The store is empty and refuses changes until `openStorage` has been dispatched. */
export function createAppStore(services: Services): AppStore {
  const stores = guardStores(services, () => store.getState().storage.status !== 'openElsewhere');
  const persistence: Persistence = {
    stores,
    writeQueue: createWriteQueue(stores),
    editorMediaPaths: new Set(),
    importMediaPaths: new Set(),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence } },
        // Both checks traverse every card on every action in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
