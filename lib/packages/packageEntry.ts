import type { InputFile } from '@/services/fileTransfer';

export type PackageFile = Pick<InputFile, 'sizeBytes' | 'readBytes' | 'readText' | 'parseJson'>;

/**
 * The unit that both JSON readers emit. A top-level array or object yields one `member` entry for
 * each of its members, then its `field` entry, whose value may no longer contain those members.
 */
export type PackageEntry =
  | { type: 'member'; field: string; key: string; value: unknown }
  | { type: 'field'; field: string; value: unknown };

/** `fraction` is the part of the file that has been read, from 0 to 1. */
type EntryHandler = (entry: PackageEntry, fraction: number) => Promise<void>;

/** Calls `onEntry` for one entry at a time. Rejects with a `PackageError` for invalid JSON. */
export type EntryReader = (file: PackageFile, onEntry: EntryHandler) => Promise<void>;
