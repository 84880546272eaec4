import type { EntryReader, PackageEntry, PackageFile } from './packageEntry';
import { wrapParseErrors } from './PackageError';
import { assertEntryLength, assertJsonDepth, assertRecordCount } from './packageLimits';

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function assertValueLimits(value: unknown, depth: number): void {
  if (typeof value === 'string') assertEntryLength(value.length);
  if (!isContainer(value)) return;
  assertJsonDepth(depth);
  for (const member of Object.values(value)) assertValueLimits(member, depth + 1);
}

function listMemberEntries(field: string, container: object): PackageEntry[] {
  assertRecordCount(Object.values(container).length, field);
  return Object.entries(container).map(([key, value]) => ({ type: 'member', field, key, value }));
}

async function parseEntries(file: PackageFile): Promise<PackageEntry[]> {
  const text = await file.readText();
  // `trimStart` also removes a byte order mark.
  const root = wrapParseErrors('JSON', (): object => JSON.parse(text.trimStart()));
  assertValueLimits(root, 1);
  return Object.entries(root).flatMap(([field, value]): PackageEntry[] => [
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
