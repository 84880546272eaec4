import type { FileExporter, OutputFile } from '../fileTransfer';
import { runFileWorker } from './runFileWorker';

/** No event reports that a download has started, after which its URL is no longer needed. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

async function createFile(fileName: string, mimeType: string): Promise<OutputFile> {
  // The browser keeps Blobs outside the JavaScript heap and pages them to disk.
  const parts: Blob[] = [];
  return {
    async appendText(text) {
      parts.push(await runFileWorker('encodeText', text));
    },
    async deliverFile() {
      const blob = new Blob(parts.splice(0), { type: mimeType });
      // A Blob that exceeded the browser's quota fails only when it is read.
      await blob.slice(-1).arrayBuffer();
      downloadBlob(blob, fileName);
      return 'delivered';
    },
    async discardFile() {
      parts.length = 0;
    },
  };
}

export function createFileExporter(): FileExporter {
  return { destinations: ['download'], createFile };
}
