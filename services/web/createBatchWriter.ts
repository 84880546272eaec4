import { setMany, type UseStore } from 'idb-keyval';

/** Commits concurrent writes in one transaction, since a transaction costs more than a small value. */
export function createBatchWriter(store: UseStore): (key: string, value: unknown) => Promise<void> {
  const pendingEntries: [string, unknown][] = [];
  let pendingCommit = Promise.resolve();

  return (key, value) => {
    if (pendingEntries.length === 0) {
      pendingCommit = Promise.resolve().then(() => setMany(pendingEntries.splice(0), store));
    }
    pendingEntries.push([key, value]);
    return pendingCommit;
  };
}
