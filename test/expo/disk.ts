import { createTestState } from './createTestState';

interface ContentProviderFile {
  bytes: Uint8Array;
  /** Only a `document` supports handles. A `pipe` is copied as an empty file. */
  kind: 'document' | 'attachment' | 'pipe';
  reportedSize: number;
}

export const CACHE_URI = 'file:///app/Caches/';
const DOCUMENT_URI = 'file:///app/Documents/';

/** Returns the key of `uri` in `disk`: decoded, and without a trailing slash. */
export function getDiskKey(uri: string): string {
  return decodeURIComponent(uri).replace(/\/$/, '');
}

export const disk = createTestState(() => ({
  documentUri: DOCUMENT_URI,
  files: new Map<string, Uint8Array>(),
  directories: new Set([DOCUMENT_URI, CACHE_URI].map(getDiskKey)),
  providerFiles: new Map<string, ContentProviderFile>(),
  /** Undefined makes the user cancel the directory picker. */
  pickedDirectoryUri: undefined as string | undefined,
  /** Files that cannot be deleted or replaced. */
  lockedUris: new Set<string>(),
  openHandleCount: 0,
  isFull: false,
  /** The process is killed after this many system calls that change the disk. */
  remainingMutationCount: Infinity,
}));

export function mutateDisk(applyMutation: () => void): void {
  if (disk.remainingMutationCount-- <= 0) throw new Error('The process was killed');
  applyMutation();
}

/** Returns `uri`. */
export function addFile(uri: string, content: string | Uint8Array): string {
  disk.files.set(getDiskKey(uri), Buffer.from(content));
  return uri;
}

export function readFileText(uri: string): string | undefined {
  const bytes = disk.files.get(getDiskKey(uri));
  return bytes && Buffer.from(bytes).toString();
}

export function listCachedFiles(): string[] {
  return [...disk.files.keys()].filter((key) => key.startsWith(CACHE_URI));
}
