import type { FileExporter, OutputFile, TextPart } from '../fileTransfer';

/** No event reports that a download has started, after which its URL is no longer needed. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;
/** Creating a Blob waits for the browser process, which is not worthwhile for shorter text. */
const MIN_BLOB_TEXT_LENGTH = 1000;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

async function createFile(fileName: string, mimeType: string): Promise<OutputFile> {
  // The browser keeps Blobs outside the JavaScript heap and pages them to disk.
  const parts: TextPart[] = [];
  return {
    async appendText(text) {
      const isLongText = typeof text === 'string' && text.length >= MIN_BLOB_TEXT_LENGTH;
      parts.push(isLongText ? new Blob([text]) : text);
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
