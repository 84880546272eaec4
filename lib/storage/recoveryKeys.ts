import { COLLECTION_KEYS } from './appData';
import type { Stores } from './stores';

const RECOVERY_KEY_PREFIX = 'recovery:';

export async function listCollectionRecoveryKeys(stores: Stores): Promise<string[]> {
  const prefixes = COLLECTION_KEYS.map((key) => RECOVERY_KEY_PREFIX + key);
  const keys = await stores.keyValueStore.listKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Keeps the invalid `text` of `key` under a new key, so that `key` may be overwritten. */
export async function copyToRecoveryKey(stores: Stores, key: string, text: string): Promise<void> {
  for (let index = 0; ; index += 1) {
    const recoveryKey = `${RECOVERY_KEY_PREFIX}${key}:${index}`;
    const existingText = await stores.keyValueStore.getItem(recoveryKey);
    if (existingText === text) return;
    if (existingText === null) return stores.keyValueStore.setItem(recoveryKey, text);
  }
}
