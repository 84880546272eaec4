import type { InputFile } from '../fileTransfer';
import { readBlobBytes } from './blobs';
import { runFileWorker } from './runFileWorker';

export function createInputFile(file: File): InputFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
    readText: () => file.text(),
    parseJson: (base64Fields) => runFileWorker('parseJson', { blob: file, base64Fields }),
    // The browser reads the user's file in place, so there is no copy to delete.
    releaseFile: async () => {},
  };
}
