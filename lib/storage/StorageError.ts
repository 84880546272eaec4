export type StorageErrorReason =
  'writeFailed' | 'diskFull' | 'valueTooLarge' | 'readFailed' | 'newerVersion' | 'lockLost';

/** What browsers, Android (SQLite, errno) and iOS (NSFileWriteOutOfSpaceError) report. */
const DISK_FULL_PATTERN = /quota|disk is full|ENOSPC|no space left|enough space|out of space/i;

export class StorageError extends Error {
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.reason = reason;
  }
}

export function createWriteError(name: string, cause: unknown): StorageError {
  const reason = DISK_FULL_PATTERN.test(String(cause)) ? 'diskFull' : 'writeFailed';
  return new StorageError(reason, `Cannot write "${name}": ${String(cause)}`, { cause });
}

export function createReadError(name: string, cause: unknown): StorageError {
  return new StorageError('readFailed', `Cannot read "${name}": ${String(cause)}`, { cause });
}
