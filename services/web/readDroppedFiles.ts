import type { InputFile } from '../fileTransfer';
import { createInputFile } from './createInputFile';

/** Ends the traversal of a directory that was dropped by mistake, such as a home directory. */
const MAX_DROPPED_FILE_COUNT = 10_000;
const SYSTEM_FILE_PATTERN = /^(\.|thumbs\.db$|desktop\.ini$)/i;

function isDirectoryEntry(entry: FileSystemEntry | null): entry is FileSystemDirectoryEntry {
  return entry?.isDirectory === true;
}

async function listEntries(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const entries: FileSystemEntry[] = [];
  let batch: FileSystemEntry[];
  // Chromium returns at most 100 entries per call.
  do {
    batch = await new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    entries.push(...batch);
  } while (batch.length > 0);

  const collator = new Intl.Collator(undefined, { numeric: true });
  return entries
    .filter(({ name }) => !SYSTEM_FILE_PATTERN.test(name))
    .sort((first, second) => collator.compare(first.name, second.name));
}

async function collectFiles(
  directory: FileSystemDirectoryEntry,
  files: InputFile[],
): Promise<void> {
  for (const entry of await listEntries(directory)) {
    if (isDirectoryEntry(entry)) {
      await collectFiles(entry, files);
      continue;
    }
    if (files.length >= MAX_DROPPED_FILE_COUNT) {
      throw new RangeError(`Drop exceeds MAX_DROPPED_FILE_COUNT (${MAX_DROPPED_FILE_COUNT})`);
    }
    const fileEntry = entry as FileSystemFileEntry;
    const file = await new Promise<File>((resolve, reject) => fileEntry.file(resolve, reject));
    files.push({ ...createInputFile(file), directoryName: directory.name });
  }
}

/** Must be called during the drop event, after which the browser empties `dataTransfer`. */
export async function readDroppedFiles(dataTransfer: DataTransfer): Promise<InputFile[]> {
  const items = Array.from(dataTransfer.items, (item) => ({
    entry: item.webkitGetAsEntry(),
    file: item.getAsFile(),
  }));
  const files: InputFile[] = [];
  for (const { entry, file } of items) {
    if (isDirectoryEntry(entry)) await collectFiles(entry, files);
    else if (file) files.push(createInputFile(file));
  }
  return files;
}
