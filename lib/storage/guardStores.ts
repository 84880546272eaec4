import { COLLECTION_KEYS } from './appData';
import { createReadError, createWriteError, StorageError } from './StorageError';
import type { Stores } from './stores';

/**
 * Returns stores that reject only with `StorageError`. `hasWriterLock` is checked before each
 * write, because another window can take the lock in the middle of a transaction.
 */
export function guardStores(stores: Stores, hasWriterLock: () => boolean): Stores {
  const { keyValueStore, fileStore } = stores;
  const failedCollectionKeys = new Set<string>();

  /** After a failed read, iOS reports the key as absent until the app restarts. */
  async function readValue(key: string): Promise<string | null> {
    try {
      const text = await keyValueStore.getItem(key);
      if (text === null && failedCollectionKeys.has(key)) {
        throw new Error(`Key "${key}" is absent after a failed read`);
      }
      return text;
    } catch (error) {
      if (COLLECTION_KEYS.some((collectionKey) => collectionKey === key))
        failedCollectionKeys.add(key);
      throw error;
    }
  }

  async function guardRead<Result>(name: string, read: () => Promise<Result>): Promise<Result> {
    try {
      return await read();
    } catch (error) {
      throw createReadError(name, error);
    }
  }

  async function guardWrite(name: string, write: () => Promise<void>): Promise<void> {
    if (!hasWriterLock()) {
      throw new StorageError('lockLost', `Cannot write "${name}" without the writer lock`);
    }
    try {
      await write();
    } catch (error) {
      throw createWriteError(name, error);
    }
  }

  return {
    keyValueStore: {
      getItem: (key) => guardRead(key, () => readValue(key)),
      listKeys: () => guardRead('keys', () => keyValueStore.listKeys()),
      setItem: (key, value) => guardWrite(key, () => keyValueStore.setItem(key, value)),
      removeItem: (key) => guardWrite(key, () => keyValueStore.removeItem(key)),
    },
    fileStore: {
      readText: (path) => guardRead(path, () => fileStore.readText(path)),
      getSizeBytes: (path) => guardRead(path, () => fileStore.getSizeBytes(path)),
      listFiles: (directory) => guardRead(directory, () => fileStore.listFiles(directory)),
      writeText: (path, text) => guardWrite(path, () => fileStore.writeText(path, text)),
      writeBytes: (path, bytes) => guardWrite(path, () => fileStore.writeBytes(path, bytes)),
      deleteFile: (path) => guardWrite(path, () => fileStore.deleteFile(path)),
    },
  };
}
