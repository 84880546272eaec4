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
  | { type: 'collectionsReset'; keys: CollectionKey[] }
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

/** Only the files tell a fresh install from a key-value store that has reset itself. */
async function recoverEmptyStore(writer: Writer): Promise<LoadResult> {
  const [snapshot] = await readSnapshots(writer);
  // The index comes first: once the collections exist, the next start skips this recovery.
  const { unreadableIds } = await repairSessionIndex(writer);
  const notices = createSessionNotices(unreadableIds.length);
  if (!snapshot) return { data: EMPTY_APP_DATA, notices };

  await writeCollections(writer, snapshot, COLLECTION_KEYS);
  return { data: snapshot, notices: [{ type: 'snapshotRestored' }, ...notices] };
}

/** Replaces only the invalid collections, because the valid ones may be newer than the snapshot. */
async function recoverInvalidCollections(
  writer: Writer,
  collections: StoredCollection[],
): Promise<LoadResult> {
  const [snapshot] = await readSnapshots(writer);
  const invalidCollections = collections.filter((collection) => collection.status === 'invalid');
  for (const { key, text } of invalidCollections) await copyToRecoveryKey(writer, key, text);

  const keys = invalidCollections.map(({ key }) => key);
  const emptyData = keys.includes('settings') ? setStudentMode(EMPTY_APP_DATA) : EMPTY_APP_DATA;
  const data = mergeCollections(snapshot ?? emptyData, collections);
  await writeCollections(writer, data, keys);
  return {
    data,
    notices: [snapshot ? { type: 'snapshotRestored' } : { type: 'collectionsReset', keys }],
  };
}

/** Settings that cannot be read may have locked the editors, so they never open Author mode. */
function setStudentMode(data: AppData): AppData {
  return { ...data, settings: { ...data.settings, mode: 'student' } };
}

/**
 * Reads the collections, after reverting an interrupted transaction, and recovers from an empty or
 * damaged store. Rejects if a read fails or a value has a newer version, and overwrites neither.
 */
export async function loadAppData(writer: Writer): Promise<LoadResult> {
  await rollBackTransaction(writer);
  const collections = await readCollections(writer);
  if (collections.every(({ status }) => status === 'missing')) return recoverEmptyStore(writer);
  if (collections.some(({ status }) => status === 'invalid')) {
    return recoverInvalidCollections(writer, collections);
  }
  return { data: mergeCollections(EMPTY_APP_DATA, collections), notices: [] };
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
  return mergeCollections(snapshot ?? setStudentMode(EMPTY_APP_DATA), collections);
}
