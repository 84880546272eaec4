import { COLLECTION_KEYS, hasCollectionShape, type AppData } from './appData';
import { decodeValue, encodeValue, isObject } from './storedValue';
import { listJsonFileNames, type Stores } from './stores';

const SNAPSHOT_DIRECTORY = 'snapshots';
const SNAPSHOT_COUNT = 2;

/** Snapshots are ordered by a sequence number, because the device clock can go backwards. */
function getSnapshotPath(sequenceNumber: number): string {
  return `${SNAPSHOT_DIRECTORY}/${sequenceNumber}.json`;
}

/** Newest first. */
async function listSequenceNumbers(stores: Stores): Promise<number[]> {
  const names = await listJsonFileNames(stores, SNAPSHOT_DIRECTORY);
  return names
    .map(Number)
    .filter(Number.isInteger)
    .sort((first, second) => second - first);
}

function hasAppDataShape(data: unknown): boolean {
  return isObject(data) && COLLECTION_KEYS.every((key) => hasCollectionShape(key, data[key]));
}

/** Resolves to the valid snapshots, newest first. */
export async function readSnapshots(stores: Stores): Promise<AppData[]> {
  const snapshots: AppData[] = [];
  for (const sequenceNumber of await listSequenceNumbers(stores)) {
    const text = await stores.fileStore.readText(getSnapshotPath(sequenceNumber));
    const snapshot = decodeValue<AppData>(text, hasAppDataShape);
    if (snapshot.status === 'valid') snapshots.push(snapshot.data);
  }
  return snapshots;
}

/** Adds a snapshot, unless the newest one equals `data`, and deletes the oldest. */
export async function saveSnapshot(stores: Stores, data: AppData): Promise<void> {
  const sequenceNumbers = await listSequenceNumbers(stores);
  const newestNumber = sequenceNumbers[0] ?? 0;
  // A fixed key order makes the text of equal data equal.
  const text = encodeValue(Object.fromEntries(COLLECTION_KEYS.map((key) => [key, data[key]])));
  if (text === (await stores.fileStore.readText(getSnapshotPath(newestNumber)))) return;

  await stores.fileStore.writeText(getSnapshotPath(newestNumber + 1), text);
  for (const sequenceNumber of sequenceNumbers.slice(SNAPSHOT_COUNT - 1)) {
    await stores.fileStore.deleteFile(getSnapshotPath(sequenceNumber));
  }
}
