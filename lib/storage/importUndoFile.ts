import type { AppData } from './appData';
import { createImportDiff, revertImportDiff, type ImportDiff } from './importDiff';
import { decodeValue, isObject } from './storedValue';
import type { Stores } from './stores';
import type { Write } from './transaction';
import type { UndoEntry } from './undoEntry';

/** Exists from an import until the next edit. */
const IMPORT_UNDO_PATH = 'undo/lastImport.json';

/** An `UndoEntry` whose `data` is reduced to its differences from the stored collections. */
interface StoredUndoEntry extends Omit<UndoEntry, 'message' | 'data'> {
  diff: ImportDiff;
}

export const DELETE_IMPORT_UNDO: Write = { path: IMPORT_UNDO_PATH, data: null };

export function planImportUndoWrite(
  { message, data, ...fields }: UndoEntry,
  importedData: AppData,
): Write {
  const diff = createImportDiff(data, importedData);
  const storedEntry: StoredUndoEntry = { ...fields, diff };
  return { path: IMPORT_UNDO_PATH, data: storedEntry };
}

/** Resolves to null when the file is missing or damaged. */
export async function readImportUndo(
  stores: Stores,
  importedData: AppData,
): Promise<UndoEntry | null> {
  const text = await stores.fileStore.readText(IMPORT_UNDO_PATH);
  const storedEntry = decodeValue<StoredUndoEntry>(text, isObject);
  if (storedEntry.status !== 'valid') return null;
  const { diff, ...fields } = storedEntry.data;
  return { ...fields, data: { ...importedData, ...revertImportDiff(importedData, diff) } };
}

export async function deleteImportUndo({ fileStore }: Stores): Promise<void> {
  const sizeBytes = await fileStore.getSizeBytes(IMPORT_UNDO_PATH);
  if (sizeBytes !== null) await fileStore.deleteFile(IMPORT_UNDO_PATH);
}
