import { findChangedKeys, type AppData, type CollectionKey } from './appData';
import { encodeKeyValue, encodeValue } from './storedValue';
import type { Writer } from './writeQueue';

interface CollectionWrite {
  key: CollectionKey;
  before: unknown;
  after: unknown;
}

type Records = readonly { id: string }[];

function findDeletedRecords(before: Records, after: Records): Records {
  const remainingIds = new Set(after.map((record) => record.id));
  return before.filter((record) => !remainingIds.has(record.id));
}

function hasNewOrChangedRecords(before: Records, after: Records): boolean {
  const previousRecords = new Set(before);
  return after.some((record) => !previousRecords.has(record));
}

/**
 * Orders the writes so that no reference dangles after any of them: additions and changes in
 * dependency order, then deletions in reverse. A collection that has both is written twice.
 */
function planWrites(previous: AppData, next: AppData): CollectionWrite[] {
  const updates: CollectionWrite[] = [];
  const deletions: CollectionWrite[] = [];
  for (const key of findChangedKeys(previous, next)) {
    if (key === 'settings') {
      updates.push({ key, before: previous.settings, after: next.settings });
      continue;
    }
    const before = previous[key];
    const after = next[key];
    const deletedRecords = findDeletedRecords(before, after);
    if (deletedRecords.length === 0) {
      updates.push({ key, before, after });
    } else if (hasNewOrChangedRecords(before, after)) {
      const union = [...after, ...deletedRecords];
      updates.push({ key, before, after: union });
      deletions.unshift({ key, before: union, after });
    } else {
      deletions.unshift({ key, before, after });
    }
  }
  return [...updates, ...deletions];
}

/** Writes the collections that differ between `previous` and `next`. */
export async function saveAppData(writer: Writer, previous: AppData, next: AppData): Promise<void> {
  // Encoding everything first refuses an oversized value before any write.
  const writes = planWrites(previous, next).map(({ key, before, after }) => ({
    key,
    before,
    text: encodeKeyValue(key, after),
  }));
  for (const { key, before, text } of writes) {
    await writer.keyValueStore.setItem(key, text);
    writer.addRollback(() => writer.keyValueStore.setItem(key, encodeValue(before)));
  }
}
