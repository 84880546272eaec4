import type { FilePicker, InputFile } from '@/services/fileTransfer';

export interface FakeFilePicker extends FilePicker {
  /** Queues the result of one pick. A pick is canceled when the queue is empty. */
  queueFiles(files: InputFile[]): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const queuedPicks: InputFile[][] = [];
  return {
    queueFiles: (files) => queuedPicks.push(files),
    pickFiles: async () => queuedPicks.shift() ?? [],
  };
}
