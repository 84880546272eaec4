import {
  COLLECTION_KEYS,
  EMPTY_APP_DATA,
  hasCollectionShape,
  type AppData,
  type CollectionKey,
} from './appData';
import { deleteImportUndo } from './importUndoFile';
import {
  createSessionNotices,
  readStoredNotices,
  RECOVERY_NOTICE_KEY,
  type StorageNotice,
} from './notices';
import { copyToRecoveryKey } from './recoveryKeys';
import { readSessionIndex } from './sessionIndex';
import { readSnapshots } from './snapshots';
import { decodeValue, type StoredValue } from './storedValue';
import type { Stores } from './stores';
import { commitTransaction, rollBackTransaction, type Write } from './transaction';
import type { Writer } from './writeQueue';

interface LoadResult {
  data: AppData;
  notices: StorageNotice[];
  /** True when every collection was present and valid. */
  isLoadedInFull: boolean;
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

function planCollectionWrites(data: AppData, keys: readonly CollectionKey[]): Write[] {
  return keys.map((key) => ({ key, data: data[key] }));
}

/** Settings that cannot be read may have locked the editors, so they never open Author mode. */
function applyStudentMode(data: AppData): AppData {
  return { ...data, settings: { ...data.settings, mode: 'student' } };
}

export const LOCKED_EMPTY_DATA = applyStudentMode(EMPTY_APP_DATA);

/** Keeps the valid collections, which may be newer than the snapshot. */
async function recoverCollections(
  writer: Writer,
  collections: StoredCollection[],
): Promise<AppData> {
  const [snapshot] = await readSnapshots(writer);
  for (const { key, text } of collections.filter((value) => value.status === 'invalid')) {
    await copyToRecoveryKey(writer, key, text);
  }
  // Without a snapshot, a missing collection has never been written.
  const lostKeys = collections
    .filter(({ status }) => (snapshot ? status !== 'valid' : status === 'invalid'))
    .map(({ key }) => key);
  const hasInvalidSettings = collections.some(
    ({ key, status }) => key === 'settings' && status === 'invalid',
  );
  const fallback = snapshot ?? EMPTY_APP_DATA;
  const data = mergeCollections(
    hasInvalidSettings ? applyStudentMode(fallback) : fallback,
    collections,
  );
  if (lostKeys.length === 0) return data;

  // The undo file describes the records that were lost.
  await deleteImportUndo(writer);
  const notice: StorageNotice = { type: snapshot ? 'snapshotRestored' : 'collectionsReset' };
  await commitTransaction(writer, [
    ...planCollectionWrites(data, lostKeys),
    { key: RECOVERY_NOTICE_KEY, data: notice },
  ]);
  return data;
}

/**
 * Reads the collections, after reverting an interrupted transaction, and recovers from an empty or
 * damaged store. Rejects if a read fails or a value has a newer version, and overwrites neither.
 */
export async function loadAppData(writer: Writer): Promise<LoadResult> {
  await rollBackTransaction(writer);
  const [collections, notices] = await Promise.all([
    readCollections(writer),
    readStoredNotices(writer),
  ]);
  if (collections.every(({ status }) => status === 'valid')) {
    return { data: mergeCollections(EMPTY_APP_DATA, collections), notices, isLoadedInFull: true };
  }

  const { repairWrites, unreadableIds } = await readSessionIndex(writer);
  const data = await recoverCollections(writer, collections);
  await commitTransaction(writer, repairWrites);
  return {
    data,
    notices: [...(await readStoredNotices(writer)), ...createSessionNotices(unreadableIds.length)],
    isLoadedInFull: false,
  };
}

/**
 * Call it before saving a snapshot, because `loadAppData` takes a missing key beside a snapshot
 * for data loss. It also refills a store that has reset itself while the app was running.
 */
export async function writeMissingCollections(writer: Writer, data: AppData): Promise<void> {
  const storedKeys = await writer.keyValueStore.listKeys();
  const missingKeys = COLLECTION_KEYS.filter((key) => !storedKeys.includes(key));
  await commitTransaction(writer, planCollectionWrites(data, missingKeys));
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
  return mergeCollections(snapshot ? applyStudentMode(snapshot) : LOCKED_EMPTY_DATA, collections);
}
