import {
  COLLECTION_KEYS,
  EMPTY_APP_DATA,
  hasCollectionShape,
  type AppData,
  type CollectionKey,
} from './appData';
import { copyToRecoveryKey } from './recoveryKeys';
import { repairSessionIndex } from './sessionIndex';
import { readSnapshots } from './snapshots';
import { decodeValue, type StoredValue } from './storedValue';
import type { Stores } from './stores';
import { commitTransaction, rollBackTransaction } from './transaction';
import type { Writer } from './writeQueue';

export type StorageNotice =
  | { type: 'snapshotRestored' }
  | { type: 'collectionsReset' }
  | { type: 'unreadableSessions'; count: number };

interface LoadResult {
  data: AppData;
  notices: StorageNotice[];
}

type StoredCollection = StoredValue<AppData[CollectionKey]> & { key: CollectionKey };

async function readCollection(stores: Stores, key: CollectionKey): Promise<StoredCollection> {
  const text = await stores.keyValueStore.getItem(key);
  return { key, ...decodeValue(text, (data) => hasCollectionShape(key, data)) };
}

export function readCollections(stores: Stores): Promise<StoredCollection[]> {
  return Promise.all(COLLECTION_KEYS.map((key) => readCollection(stores, key)));
}

/** Returns `fallback` with each valid collection in place of its own. */
export function mergeCollections(fallback: AppData, collections: StoredCollection[]): AppData {
  return collections
    .filter((collection) => collection.status === 'valid')
    .reduce((data, collection) => ({ ...data, [collection.key]: collection.data }), fallback);
}

function writeCollections(
  writer: Writer,
  data: AppData,
  keys: readonly CollectionKey[],
): Promise<void> {
  const writes = keys.map((key) => ({ key, data: data[key] }));
  return commitTransaction(writer, writes);
}

export function createSessionNotices(unreadableCount: number): StorageNotice[] {
  return unreadableCount > 0 ? [{ type: 'unreadableSessions', count: unreadableCount }] : [];
}

/** Settings that cannot be read may have locked the editors, so they never open Author mode. */
const LOCKED_EMPTY_DATA: AppData = {
  ...EMPTY_APP_DATA,
  settings: { ...EMPTY_APP_DATA.settings, mode: 'student' },
};

/** Keeps the valid collections, which may be newer than the snapshot. */
async function restoreSnapshot(
  writer: Writer,
  collections: StoredCollection[],
  snapshot: AppData,
): Promise<LoadResult> {
  // The index comes first: once the collections exist, the next start skips the recovery.
  const { unreadableIds } = await repairSessionIndex(writer);
  const data = mergeCollections(snapshot, collections);
  const keys = collections.filter(({ status }) => status !== 'valid').map(({ key }) => key);
  await writeCollections(writer, data, keys);
  return {
    data,
    notices: [{ type: 'snapshotRestored' }, ...createSessionNotices(unreadableIds.length)],
  };
}

/** Without a snapshot, a missing collection has never been written and an invalid one is reset. */
async function loadWithoutSnapshot(
  writer: Writer,
  collections: StoredCollection[],
): Promise<LoadResult> {
  if (collections.every(({ status }) => status === 'missing')) {
    const { unreadableIds } = await repairSessionIndex(writer);
    return { data: EMPTY_APP_DATA, notices: createSessionNotices(unreadableIds.length) };
  }
  const keys = collections.filter(({ status }) => status === 'invalid').map(({ key }) => key);
  const emptyData = keys.includes('settings') ? LOCKED_EMPTY_DATA : EMPTY_APP_DATA;
  const data = mergeCollections(emptyData, collections);
  await writeCollections(writer, data, keys);
  return { data, notices: keys.length > 0 ? [{ type: 'collectionsReset' }] : [] };
}

/**
 * Reads the collections, after reverting an interrupted transaction, and recovers from an empty or
 * damaged store. Rejects if a read fails or a value has a newer version, and overwrites neither.
 */
export async function loadAppData(writer: Writer): Promise<LoadResult> {
  await rollBackTransaction(writer);
  const collections = await readCollections(writer);
  if (collections.every(({ status }) => status === 'valid')) {
    return { data: mergeCollections(EMPTY_APP_DATA, collections), notices: [] };
  }

  const [snapshot] = await readSnapshots(writer);
  for (const { key, text } of collections.filter((value) => value.status === 'invalid')) {
    await copyToRecoveryKey(writer, key, text);
  }
  return snapshot
    ? restoreSnapshot(writer, collections, snapshot)
    : loadWithoutSnapshot(writer, collections);
}

/**
 * Call it before saving a snapshot, because `loadAppData` takes a missing key beside a snapshot
 * for data loss. It also refills a store that has reset itself while the app was running.
 */
export async function writeMissingCollections(writer: Writer, data: AppData): Promise<void> {
  const storedKeys = await writer.keyValueStore.listKeys();
  const missingKeys = COLLECTION_KEYS.filter((key) => !storedKeys.includes(key));
  if (missingKeys.length === 0) return;
  await repairSessionIndex(writer);
  await writeCollections(writer, data, missingKeys);
}

/** Resolves to whatever can be read after `loadAppData` has failed. Writes nothing. */
export async function readAvailableData(stores: Stores): Promise<AppData> {
  const [snapshots, ...results] = await Promise.allSettled([
    readSnapshots(stores),
    ...COLLECTION_KEYS.map((key) => readCollection(stores, key)),
  ]);
  const snapshot = snapshots.status === 'fulfilled' ? snapshots.value[0] : undefined;
  const collections = results
    .filter((result) => result.status === 'fulfilled')
    .map((result) => result.value);
  return mergeCollections(snapshot ?? LOCKED_EMPTY_DATA, collections);
}
