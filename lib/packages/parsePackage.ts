import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import { mapInBatches } from '@/lib/storage/mapInBatches';
import type { DecodedFile } from '@/services/fileTransfer';

import { createRecordCollector, type ParsedPackage } from './createRecordCollector';
import { decodeMedia } from './decodeMedia';
import { FORMAT_VERSION, type ProgressReporter } from './packageContent';
import type { PackageFile } from './packageEntry';
import { PackageError } from './PackageError';
import { assertPackageSize, MAX_BUFFERED_PACKAGE_BYTES } from './packageLimits';
import { isMediaField, type MediaField } from './packageMedia';
import { readBufferedEntries } from './readBufferedEntries';
import { readStreamedEntries } from './readStreamedEntries';

const PREFIX_LENGTH_BYTES = 1024;
const OBJECT_PREFIX_PATTERN = /^\s*\{/;
const BACKUP_PREFIX_PATTERN = /^\s*\{\s*"packageType"\s*:\s*"backup"/;

/** Media are verified and written in batches, each of which ends at the first of these limits. */
export const MAX_BATCH_FILE_COUNT = 100;
const MAX_BATCH_BYTES = 16 * BYTES_PER_MEGABYTE;

interface ParseOptions {
  hashBytes: (bytes: Uint8Array) => Promise<string>;
  /** Receives each image and clip that matches its hash, possibly before the file is rejected. */
  writeMedia: (field: MediaField, hash: string, bytes: Uint8Array) => Promise<void>;
  reportProgress: ProgressReporter;
}

interface MediaFile extends DecodedFile {
  field: MediaField;
  expectedHash: string;
}

function isBatchFull(batch: MediaFile[]): boolean {
  return (
    batch.length >= MAX_BATCH_FILE_COUNT ||
    sumBy(batch, ({ bytes }) => bytes.length) >= MAX_BATCH_BYTES
  );
}

/** Refuses a file by its size and first bytes, so that a video or a huge file is never loaded. */
async function assertPackagePrefix(file: PackageFile): Promise<void> {
  const prefix = new TextDecoder().decode(await file.readBytes(0, PREFIX_LENGTH_BYTES));
  assertPackageSize(file.sizeBytes, BACKUP_PREFIX_PATTERN.test(prefix) ? 'backup' : 'lessons');
  if (!OBJECT_PREFIX_PATTERN.test(prefix)) {
    throw new PackageError('invalid', 'The file does not start with a JSON object');
  }
}

function assertVersionIsNotNewer(formatVersion: unknown): void {
  if (typeof formatVersion !== 'number' || formatVersion <= FORMAT_VERSION) return;
  const message = `formatVersion ${formatVersion} exceeds FORMAT_VERSION (${FORMAT_VERSION})`;
  throw new PackageError('newerVersion', message);
}

/** Resolves to the validated records of `file`. Relations between records are not checked. */
export async function parsePackage(
  file: PackageFile,
  { hashBytes, writeMedia, reportProgress }: ParseOptions,
): Promise<ParsedPackage> {
  await assertPackagePrefix(file);
  const records = createRecordCollector();
  const mediaBatch: MediaFile[] = [];
  let pendingWrites: Promise<unknown> | undefined;

  /** Verifies this batch while the previous one is written. */
  async function flushMediaBatch(): Promise<void> {
    const batch = mediaBatch.splice(0);
    const actualHashes = await mapInBatches(
      batch,
      async ({ bytes, hash }) => hash ?? hashBytes(bytes),
    );
    const validFiles = batch.filter(
      ({ expectedHash }, index) => expectedHash === actualHashes[index],
    );
    await pendingWrites;
    pendingWrites = mapInBatches(validFiles, ({ field, expectedHash, bytes }) =>
      writeMedia(field, expectedHash, bytes),
    );
    // A failure is thrown by the next `await pendingWrites`, and is not unhandled until then.
    pendingWrites.catch(noop);
  }

  const readEntries =
    file.sizeBytes > MAX_BUFFERED_PACKAGE_BYTES ? readStreamedEntries : readBufferedEntries;
  // The last writes must settle even after a rejection, because the caller then deletes their files.
  await readEntries(file, async (entry, fraction) => {
    const { field, value } = entry;
    if (field === 'formatVersion') assertVersionIsNotNewer(value);
    if (entry.type === 'member' && isMediaField(field)) {
      const decodedFile = decodeMedia(field, value);
      if (decodedFile) mediaBatch.push({ ...decodedFile, field, expectedHash: entry.key });
    } else {
      records.addEntry(entry);
    }
    // A `field` entry follows the last member of its field.
    if (entry.type === 'field' || isBatchFull(mediaBatch)) await flushMediaBatch();
    await reportProgress(fraction);
  }).finally(() => pendingWrites);
  return records.finishPackage();
}
