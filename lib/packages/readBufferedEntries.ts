import sortBy from 'lodash/sortBy';

import type { EntryReader, PackageEntry, PackageFile } from './packageEntry';
import { PackageError } from './PackageError';
import { assertEntryLength, assertJsonDepth, assertRecordCount } from './packageLimits';
import { BASE64_CHARACTERS_PER_BYTE, MEDIA_FIELDS } from './packageMedia';

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function assertValueLimits(value: unknown, depth: number): void {
  if (value instanceof Uint8Array)
    return assertEntryLength(value.length * BASE64_CHARACTERS_PER_BYTE);
  if (typeof value === 'string') assertEntryLength(value.length);
  if (!isContainer(value)) return;
  assertJsonDepth(depth);
  for (const member of Object.values(value)) assertValueLimits(member, depth + 1);
}

function listMemberEntries(field: string, container: object): PackageEntry[] {
  assertRecordCount(Object.values(container).length, field);
  return Object.entries(container).map(([key, value]) => ({ type: 'member', field, key, value }));
}

async function parseRoot(file: PackageFile): Promise<object> {
  try {
    if (file.parseJson) return (await file.parseJson(MEDIA_FIELDS)) as object;
    // `trimStart` also removes a byte order mark.
    return JSON.parse((await file.readText()).trimStart());
  } catch (cause) {
    // A RangeError is a stack overflow on deeply nested JSON. Any other error is a failed read.
    if (!(cause instanceof SyntaxError || cause instanceof RangeError)) throw cause;
    throw new PackageError('invalid', `Invalid JSON: ${String(cause)}`, { cause });
  }
}

async function parseEntries(file: PackageFile): Promise<PackageEntry[]> {
  const root = await parseRoot(file);
  assertValueLimits(root, 1);
  // The arrays of records go last, so that they are validated while the media are written.
  const fields = sortBy(Object.entries(root), ([, value]) => Array.isArray(value));
  return fields.flatMap(([field, value]): PackageEntry[] => [
    ...(isContainer(value) ? listMemberEntries(field, value) : []),
    { type: 'field', field, value },
  ]);
}

/** Reads the whole file with `JSON.parse`, which is several times faster than streaming. */
export const readBufferedEntries: EntryReader = async (file, onEntry) => {
  const entries = await parseEntries(file);
  for (const [index, entry] of entries.entries()) {
    await onEntry(entry, (index + 1) / entries.length);
  }
};
