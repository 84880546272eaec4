import { Platform } from 'react-native';

import { createTestState } from './createTestState';
import { disk } from './disk';

export const asyncStorage = createTestState(() => ({
  values: new Map<string, string>(),
  isReadable: true,
}));

/** A failed write is rolled back by SQLite on Android, but stays in memory on iOS. */
async function applyWrite(changeValues: () => void): Promise<void> {
  if (Platform.OS === 'ios' || !disk.isFull) changeValues();
  if (disk.isFull) throw new Error('database or disk is full');
}

export const asyncStorageModule: object = {
  async getItem(key: string) {
    if (!asyncStorage.isReadable) throw new Error('Failed to read storage file');
    return asyncStorage.values.get(key) ?? null;
  },
  setItem: (key: string, value: string) => applyWrite(() => asyncStorage.values.set(key, value)),
  removeItem: (key: string) => applyWrite(() => asyncStorage.values.delete(key)),
  getAllKeys: async () => [...asyncStorage.values.keys()],
};
