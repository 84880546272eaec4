import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createFailureLogger } from '../shared/createFailureLogger';
import type { KeyValueStore } from '../storage';

function writeValue(key: string, value: string | null): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
}

/**
 * On iOS, AsyncStorage changes its memory before the disk, so a rejected value would be read back
 * and persisted with the next write. Writing the old value restores the memory even if it fails.
 */
async function writeValueOrRestore(key: string, value: string | null): Promise<void> {
  const previousValue = await AsyncStorage.getItem(key);
  try {
    await writeValue(key, value);
  } catch (error) {
    await writeValue(key, previousValue).catch(createFailureLogger(`Restoring key "${key}"`));
    throw error;
  }
}

export function createKeyValueStore(): KeyValueStore {
  const writeAtomically = Platform.OS === 'ios' ? writeValueOrRestore : writeValue;
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: writeAtomically,
    removeItem: (key) => writeAtomically(key, null),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
