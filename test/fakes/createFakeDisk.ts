/** Receives a storage key or a file path. */
type NamePredicate = (name: string) => boolean;

interface DiskCounters {
  bytesRead: number;
  bytesWritten: number;
  /** Attempted writes and deletions, including those that failed. */
  writeCount: number;
}

/** Fault injection and I/O counters, shared by the fake key-value store and the fake file store. */
export interface FakeDisk {
  getCounters(): DiskCounters;
  resetCounters(): void;
  failReads(isAffected?: NamePredicate): void;
  failWrites(isAffected?: NamePredicate): void;
  /** Fails one write or deletion. `writeNumber` 1 is the next one. */
  failNthWrite(writeNumber: number): void;
  /** Lets `writeCount` more writes or deletions succeed and fails the rest, like a stopped app. */
  failWritesAfter(writeCount: number): void;
  clearFaults(): void;
  /** Called by a store before it reads. Throws the injected fault. */
  recordRead(name: string, sizeBytes: number): void;
  /** Called by a store before it writes or deletes. Throws the injected fault. */
  recordWrite(name: string, sizeBytes: number): void;
}

const ZERO_COUNTERS: DiskCounters = { bytesRead: 0, bytesWritten: 0, writeCount: 0 };

export function createFakeDisk(): FakeDisk {
  let counters = { ...ZERO_COUNTERS };
  let isReadFailing: NamePredicate | undefined;
  let isWriteFailing: NamePredicate | undefined;

  return {
    getCounters: () => ({ ...counters }),
    resetCounters() {
      counters = { ...ZERO_COUNTERS };
    },
    failReads(isAffected = () => true) {
      isReadFailing = isAffected;
    },
    failWrites(isAffected = () => true) {
      isWriteFailing = isAffected;
    },
    failNthWrite(writeNumber) {
      let attemptCount = 0;
      isWriteFailing = () => ++attemptCount === writeNumber;
    },
    failWritesAfter(writeCount) {
      let attemptCount = 0;
      isWriteFailing = () => ++attemptCount > writeCount;
    },
    clearFaults() {
      isReadFailing = undefined;
      isWriteFailing = undefined;
    },
    recordRead(name, sizeBytes) {
      if (isReadFailing?.(name)) throw new Error(`Injected read failure for "${name}"`);
      counters.bytesRead += sizeBytes;
    },
    recordWrite(name, sizeBytes) {
      counters.writeCount += 1;
      if (isWriteFailing?.(name)) throw new Error(`Injected write failure for "${name}"`);
      counters.bytesWritten += sizeBytes;
    },
  };
}
