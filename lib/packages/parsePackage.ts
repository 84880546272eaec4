import { createRecordCollector } from './createRecordCollector';
import { decodeMedia } from './decodeMedia';
import { FORMAT_VERSION, type PackageContent, type ProgressReporter } from './packageContent';
import type { PackageEntry, PackageFile } from './packageEntry';
import { PackageError } from './PackageError';
import { assertPackageSize, MAX_BUFFERED_PACKAGE_BYTES } from './packageLimits';
import { isMediaField, type MediaField } from './packageMedia';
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
): Promise<PackageContent> {
  await assertPackagePrefix(file);
  const records = createRecordCollector();
  let hasReadVersion = false;
  let recordError: unknown;

  async function addMedia(field: MediaField, hash: string, value: unknown): Promise<void> {
    const bytes = decodeMedia(field, value);
    if (bytes && (await hashBytes(bytes)) === hash) await writeMedia(field, hash, bytes);
  }

  function addRecord(entry: PackageEntry): void {
    if (entry.field === 'formatVersion') {
      assertVersionIsNotNewer(entry.value);
      hasReadVersion = true;
    }
    try {
      if (!recordError) records.addEntry(entry);
    } catch (error) {
      recordError = error;
    }
    // Until the version is known, an invalid record may be a valid one of a newer format.
    if (recordError && hasReadVersion) throw recordError;
  }

  const readEntries =
    file.sizeBytes > MAX_BUFFERED_PACKAGE_BYTES ? readStreamedEntries : readBufferedEntries;
  await readEntries(file, async (entry, fraction) => {
    if (entry.type === 'member' && isMediaField(entry.field)) {
      await addMedia(entry.field, entry.key, entry.value);
    } else {
      addRecord(entry);
    }
    await reportProgress(fraction);
  });
  return records.buildContent();
}
