import type { ExportDestination, FileExporter } from '@/services/fileTransfer';

interface DeliveredFile {
  name: string;
  mimeType: string;
  text: string;
  destination: ExportDestination;
}

export interface FakeFileExporter extends FileExporter {
  deliveredFiles: DeliveredFile[];
  /** Files that were created and are neither delivered nor discarded. */
  openFileCount: number;
  /** Makes the directory picker report a cancel. */
  isCanceling: boolean;
  /** Makes `appendText` reject, like a full disk. */
  isFailing: boolean;
}

export function createFakeFileExporter(): FakeFileExporter {
  const exporter: FakeFileExporter = {
    destinations: ['shareSheet', 'directory'],
    deliveredFiles: [],
    openFileCount: 0,
    isCanceling: false,
    isFailing: false,
    async createFile(name, mimeType) {
      const parts: string[] = [];
      let isOpen = true;
      exporter.openFileCount += 1;

      async function closeFile(): Promise<void> {
        if (isOpen) exporter.openFileCount -= 1;
        isOpen = false;
      }

      function assertOpen(): void {
        if (!isOpen) throw new Error(`File "${name}" was already delivered or discarded`);
      }

      return {
        async appendText(text) {
          assertOpen();
          if (exporter.isFailing) throw new Error(`Injected write failure for "${name}"`);
          parts.push(typeof text === 'string' ? text : await text.text());
        },
        async deliverFile(destination) {
          assertOpen();
          await closeFile();
          if (exporter.isCanceling && destination === 'directory') return 'canceled';
          exporter.deliveredFiles.push({ name, mimeType, text: parts.join(''), destination });
          return 'delivered';
        },
        discardFile: closeFile,
      };
    },
  };
  return exporter;
}
