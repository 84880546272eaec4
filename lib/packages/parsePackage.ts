import { mapInBatches } from '@/lib/storage/mapInBatches';

import { createRecordCollector, type ParsedPackage } from './createRecordCollector';
import { decodeMedia } from './decodeMedia';
import { FORMAT_VERSION, type ProgressReporter } from './packageContent';
import type { PackageFile } from './packageEntry';
import { PackageError } from './PackageError';
import { assertPackageSize, MAX_BUFFERED_PACKAGE_BYTES } from './packageLimits';
import { isMediaField, MEDIA_BATCH_SIZE, type MediaField } from './packageMedia';
import { readBufferedEntries } from './readBufferedEntries';
import { readStreamedEntries } from './readStreamedEntries';

const PREFIX_LENGTH_BYTES = 1024;
const OBJECT_PREFIX_PATTERN = /^\s*\{/;
const BACKUP_PREFIX_PATTERN = /^\s*\{\s*"packageType"\s*:\s*"backup"/;

interface ParseOptions {
  hashBytes: (bytes: Uint8Array) => Promise<string>;
  /** Receives each image and clip that matches its hash, possibly before the file is rejected. */
  writeMedia: (field: MediaField, hash: string, bytes: Uint8Array) => Promise<void>;
  reportProgress: ProgressReporter;
}

interface EncodedMedia {
  field: MediaField;
  hash: string;
  value: unknown;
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
  const mediaBatch: EncodedMedia[] = [];

  async function addMedia({ field, hash, value }: EncodedMedia): Promise<void> {
    const bytes = decodeMedia(field, value);
    if (bytes && (await hashBytes(bytes)) === hash) await writeMedia(field, hash, bytes);
  }

  const readEntries =
    file.sizeBytes > MAX_BUFFERED_PACKAGE_BYTES ? readStreamedEntries : readBufferedEntries;
  await readEntries(file, async (entry, fraction) => {
    const { field, value } = entry;
    if (field === 'formatVersion') assertVersionIsNotNewer(value);
    if (entry.type === 'member' && isMediaField(field)) {
      mediaBatch.push({ field, hash: entry.key, value });
    } else {
      records.addEntry(entry);
    }
    // A `field` entry follows the last member of its field.
    if (entry.type === 'field' || mediaBatch.length === MEDIA_BATCH_SIZE) {
      await mapInBatches(mediaBatch.splice(0), addMedia);
    }
    await reportProgress(fraction);
  });
  return records.finishPackage();
}
