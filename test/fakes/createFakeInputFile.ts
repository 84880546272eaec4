import type { InputFile } from '@/services/fileTransfer';

import { decodeContent, encodeContent, type FileContent } from './fileContent';

export interface FakeInputFile extends InputFile {
  isReleased: boolean;
  bytesRead: number;
}

/** `overrides.sizeBytes` makes a small file report a large size. Reads fail after release. */
export function createFakeInputFile(
  name: string,
  content: FileContent,
  overrides: Partial<InputFile> = {},
): FakeInputFile {
  const bytes = encodeContent(content);

  function recordRead(sizeBytes: number): void {
    if (file.isReleased) throw new Error(`Cannot read "${name}" after releaseFile`);
    file.bytesRead += sizeBytes;
  }

  const file: FakeInputFile = {
    name,
    sizeBytes: bytes.length,
    isReleased: false,
    bytesRead: 0,
    async readBytes(offset, length) {
      const chunk = bytes.slice(offset, offset + length);
      recordRead(chunk.length);
      return chunk;
    },
    async readText() {
      recordRead(bytes.length);
      return decodeContent(content);
    },
    async releaseFile() {
      file.isReleased = true;
    },
    ...overrides,
  };
  return file;
}
