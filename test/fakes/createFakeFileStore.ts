import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/services/storage';

import { createFakeDisk } from './createFakeDisk';
import { decodeContent, encodeContent, type FileContent } from './fileContent';

const PATH_PATTERN = /^[\w-]+\/[\w-][\w.-]*$/;

export interface FakeFileStore extends FileStore {
  /** The stored files by path. Direct access bypasses the disk's faults and counters. */
  files: Map<string, FileContent>;
  /** The prefix of every URI. Assign to it to move the document directory. */
  baseUri: string;
}

export function createFakeFileStore(disk = createFakeDisk()): FakeFileStore {
  const files = new Map<string, FileContent>();

  async function readFile<T>(
    path: string,
    convert: (content: FileContent) => T,
  ): Promise<T | null> {
    const content = files.get(path);
    disk.recordRead(path, encodeContent(content ?? '').length);
    return content === undefined ? null : convert(content);
  }

  async function writeFile(path: string, content: FileContent): Promise<void> {
    if (!PATH_PATTERN.test(path)) throw new Error(`path "${path}" is not <directory>/<name>`);
    disk.recordWrite(path, encodeContent(content).length);
    files.set(path, content);
  }

  const fileStore: FakeFileStore = {
    files,
    baseUri: 'file:///documents/',
    readText: (path) => readFile(path, decodeContent),
    readBase64: (path) => readFile(path, (content) => fromByteArray(encodeContent(content))),
    writeText: writeFile,
    writeBytes: (path, bytes) => writeFile(path, new Uint8Array(bytes)),
    async getSizeBytes(path) {
      disk.recordRead(path, 0);
      const content = files.get(path);
      return content === undefined ? null : encodeContent(content).length;
    },
    async deleteFile(path) {
      disk.recordWrite(path, 0);
      files.delete(path);
    },
    async listFiles(directory) {
      disk.recordRead(`${directory}/`, 0);
      return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
    },
    loadUri: async (path) => (files.has(path) ? fileStore.baseUri + path : null),
    getCachedUri: (path) => fileStore.baseUri + path,
  };
  return fileStore;
}
