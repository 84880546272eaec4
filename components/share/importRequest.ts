import type { FilePicker, InputFile } from '@/services/fileTransfer';

/** `pick` defers the file picker until the PIN is entered. `error` is a file that did not open. */
export type ImportRequest =
  { type: 'files'; files: InputFile[] } | { type: 'pick' } | { type: 'error'; error: unknown };

const openPickers = new WeakSet<FilePicker>();

/** Opens the file picker. Calls `onRequest` unless the user cancels. */
export function pickImportFiles(
  filePicker: FilePicker,
  onRequest: (request: ImportRequest) => void,
): void {
  // On phones the second call of a double tap would reject while the first picker is open.
  if (openPickers.has(filePicker)) return;
  openPickers.add(filePicker);
  filePicker
    .pickFiles()
    .finally(() => openPickers.delete(filePicker))
    .then(
      (files) => files.length > 0 && onRequest({ type: 'files', files }),
      (error: unknown) => onRequest({ type: 'error', error }),
    );
}
