import type { FilePicker, InputFile } from '@/services/fileTransfer';

/** `pick` defers the file picker until the PIN is entered. `error` is a file that did not open. */
export type ImportRequest =
  { type: 'files'; files: InputFile[] } | { type: 'pick' } | { type: 'error'; error: unknown };

/** Opens the file picker. Calls `onRequest` unless the user cancels. */
export function pickImportFiles(
  filePicker: FilePicker,
  onRequest: (request: ImportRequest) => void,
): void {
  filePicker.pickFiles().then(
    (files) => files.length > 0 && onRequest({ type: 'files', files }),
    (error: unknown) => onRequest({ type: 'error', error }),
  );
}
