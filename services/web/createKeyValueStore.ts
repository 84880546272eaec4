import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '../storage';

export function createKeyValueStore(): KeyValueStore {
  const store = createStore('cubby-sort-values', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    listKeys: () => keys<string>(store),
  };
}
