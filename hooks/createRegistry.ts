interface Registry<Entry> {
  /** Returns the function that removes `entry`. */
  addEntry: (entry: Entry) => () => void;
  /** Oldest first. */
  listEntries: () => readonly Entry[];
  /** The `subscribe` argument of `useSyncExternalStore`. */
  addListener: (listener: () => void) => () => void;
}

/** A list that components in different parts of the tree add to and observe. */
export function createRegistry<Entry>(): Registry<Entry> {
  let entries: readonly Entry[] = [];
  const listeners = new Set<() => void>();

  function setEntries(nextEntries: readonly Entry[]): void {
    entries = nextEntries;
    listeners.forEach((notifyListener) => notifyListener());
  }

  return {
    addEntry(entry) {
      setEntries([...entries, entry]);
      return () => setEntries(entries.filter((other) => other !== entry));
    },
    listEntries: () => entries,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
