import { mapInBatches } from './mapInBatches';
import { decodeValue, encodeKeyValue, encodeValue } from './storedValue';
import type { Stores } from './stores';
import type { Writer } from './writeQueue';

/** Holds the previous contents of everything in a transaction. Deleting it is the commit. */
const JOURNAL_PATH = 'journal/pendingTransaction.json';

type Location = { key: string } | { path: string };

/** A `data` of null deletes the value or file. */
export type Write = Location & { data: unknown };

interface JournalEntry {
  location: Location;
  text: string | null;
}

function readText(stores: Stores, location: Location): Promise<string | null> {
  return 'key' in location
    ? stores.keyValueStore.getItem(location.key)
    : stores.fileStore.readText(location.path);
}

function writeText(stores: Stores, location: Location, text: string | null): Promise<void> {
  const { keyValueStore, fileStore } = stores;
  if ('key' in location) {
    const { key } = location;
    return text === null ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, text);
  }
  const { path } = location;
  return text === null ? fileStore.deleteFile(path) : fileStore.writeText(path, text);
}

function encodeWrite(write: Write): string | null {
  if (write.data === null) return null;
  return 'key' in write ? encodeKeyValue(write.key, write.data) : encodeValue(write.data);
}

export async function applyWrite(stores: Stores, write: Write): Promise<void> {
  await writeText(stores, write, encodeWrite(write));
}

/** Reverts a transaction that failed or was interrupted. Safe to repeat. */
export async function rollBackTransaction(stores: Stores): Promise<void> {
  const journalText = await stores.fileStore.readText(JOURNAL_PATH);
  const journal = decodeValue<JournalEntry[]>(journalText, Array.isArray);
  if (journal.status === 'missing') return;

  if (journal.status === 'valid') {
    // A key-value store that has reset itself must stay empty for start-up to restore a snapshot.
    const isStoreEmpty = (await stores.keyValueStore.listKeys()).length === 0;
    const entries = journal.data.filter(({ location }) => 'path' in location || !isStoreEmpty);
    // Deletions go first, because they free the space that the other writes may need.
    const deletions = entries.filter(({ text }) => text === null);
    const replacements = entries.filter(({ text }) => text !== null);
    for (const group of [deletions, replacements]) {
      await mapInBatches(group, async ({ location, text }) => {
        if ((await readText(stores, location)) !== text) await writeText(stores, location, text);
      });
    }
  }
  await stores.fileStore.deleteFile(JOURNAL_PATH);
}

/** Applies all of `writes` or none. A later failure of the same task does not revert them. */
export async function commitTransaction(writer: Writer, writes: readonly Write[]): Promise<void> {
  if (writes.length === 0) return;
  const journal: JournalEntry[] = await mapInBatches(writes, async ({ data, ...location }) => ({
    location,
    text: await readText(writer, location),
  }));
  await writer.fileStore.writeText(JOURNAL_PATH, encodeValue(journal));
  writer.addRollback(() => rollBackTransaction(writer));

  await mapInBatches(writes, (write) => applyWrite(writer, write));
  await writer.fileStore.deleteFile(JOURNAL_PATH);
}
