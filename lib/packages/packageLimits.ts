import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES, MAX_PACKAGE_BYTES } from '@/constants/limits';

import type { PackageType } from './packageContent';
import { PackageError } from './PackageError';

/** A larger file is streamed, because `JSON.parse` needs about four times its size in memory. */
export const MAX_BUFFERED_PACKAGE_BYTES = 48 * BYTES_PER_MEGABYTE;
/** Attachments grow by a third in transit, and most mail services stop at 25 MB. */
export const MAX_EMAIL_ATTACHMENT_BYTES = 18 * BYTES_PER_MEGABYTE;

/** Applies to each collection of a package: cards, sessions, images and so on. */
export const MAX_RECORD_COUNT = 50_000;
export const MAX_JSON_DEPTH = 32;
/** The longest string, in characters. A streamed file has the same limit for one whole record. */
export const MAX_ENTRY_LENGTH = 8 * BYTES_PER_MEGABYTE;
/** A package's images are stored without re-encoding, so a larger one counts as damaged. */
export const MAX_PACKAGE_IMAGE_EDGE_PX = 4096;

export function findSizeError(
  sizeBytes: number,
  packageType: PackageType,
): PackageError | undefined {
  const isBackup = packageType === 'backup';
  const maxSizeBytes = isBackup ? MAX_BACKUP_BYTES : MAX_PACKAGE_BYTES;
  if (sizeBytes <= maxSizeBytes) return undefined;
  const message = `sizeBytes ${sizeBytes} exceeds the limit of ${maxSizeBytes}`;
  return new PackageError(isBackup ? 'backupTooLarge' : 'packageTooLarge', message);
}

export function assertPackageSize(sizeBytes: number, packageType: PackageType): void {
  const error = findSizeError(sizeBytes, packageType);
  if (error) throw error;
}

export function assertRecordCount(recordCount: number, field: string): void {
  if (recordCount <= MAX_RECORD_COUNT) return;
  const message = `"${field}" has more than MAX_RECORD_COUNT (${MAX_RECORD_COUNT}) members`;
  throw new PackageError('tooManyRecords', message);
}

export function assertEntryLength(length: number): void {
  if (length <= MAX_ENTRY_LENGTH) return;
  const message = `length ${length} exceeds MAX_ENTRY_LENGTH (${MAX_ENTRY_LENGTH})`;
  throw new PackageError('entryTooLarge', message);
}

export function assertJsonDepth(depth: number): void {
  if (depth <= MAX_JSON_DEPTH) return;
  throw new PackageError('invalid', `depth ${depth} exceeds MAX_JSON_DEPTH (${MAX_JSON_DEPTH})`);
}
