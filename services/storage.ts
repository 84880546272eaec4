export interface KeyValueStore {
  /** Resolves to null when `key` is absent. Rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  /** Atomic for one key. There is no transaction across keys. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

/**
 * The app's private files. A path is relative, of the form `<directory>/<name>`. Reads resolve to
 * null for a missing file. Writes are atomic and create the directory.
 */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string | null>;
  /** Like `readBase64`, but encodes off the main thread, which phones cannot. */
  readBase64Blob?: (path: string) => Promise<Blob | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Takes ownership of `bytes`: desktop transfers its buffer to a worker, which leaves it empty. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  getSizeBytes(path: string): Promise<number | null>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to the relative paths of the files in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Resolves to a URI for an image view or an audio player. The URI must not be stored. */
  loadUri(path: string): Promise<string | null>;
  /** Returns the URI if it is known without I/O. The file may still be missing. */
  getCachedUri(path: string): string | undefined;
}

/** Lets one window at a time write to storage. A phone has one window, which always holds it. */
export interface WriterLock {
  /** Resolves to false when another window holds the lock. */
  acquireLock(onLockLost: () => void): Promise<boolean>;
  /** Takes the lock from the window that holds it, which has its `onLockLost` called. */
  takeOverLock(onLockLost: () => void): Promise<void>;
}
