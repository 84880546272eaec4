import { File } from 'expo-file-system';

import type { InputFile } from '../fileTransfer';
import { deleteIfExists, readByteRange } from './fileOperations';
import { allocateTemporaryFile, deleteTemporaryFile } from './temporaryFiles';

interface InputFileSource {
  uri: string;
  name: string;
  /** Whether a `file:` URI is a copy that the system made for the app, to delete on release. */
  isTemporary: boolean;
}

function openLocalFile({ uri, name, isTemporary }: InputFileSource): InputFile {
  const file = new File(uri);
  if (!file.exists) throw new Error(`Input file "${uri}" does not exist`);
  return {
    name,
    sizeBytes: file.size,
    readBytes: async (offset, length) => readByteRange(file, offset, length),
    readText: () => file.text(),
    async releaseFile() {
      if (isTemporary) deleteIfExists(file);
    },
  };
}

async function copyToCache(source: File): Promise<File> {
  const copy = allocateTemporaryFile('input');
  try {
    await source.copy(copy);
    // `copy` transfers nothing, without an error, from a provider that serves a pipe.
    if (copy.size === 0) copy.write(await source.bytes());
    return copy;
  } catch (error) {
    deleteTemporaryFile(copy);
    throw error;
  }
}

/**
 * Android's content providers rarely allow random access, so ranges are read from a copy. The copy
 * is made on demand, which lets a caller refuse a file by its size or its first bytes without one.
 */
async function openContentUri({ uri, name }: InputFileSource): Promise<InputFile> {
  const source = new File(uri);
  let pendingCopy: Promise<File> | undefined;
  let copy: File | undefined;

  async function loadCopy(): Promise<File> {
    pendingCopy ??= copyToCache(source);
    copy = await pendingCopy;
    return copy;
  }

  return {
    name,
    // A provider reports an unknown size as 0.
    sizeBytes: source.size || (await loadCopy()).size,
    async readBytes(offset, length) {
      try {
        if (offset === 0 && !copy) return readByteRange(source, offset, length);
      } catch {
        // Only seekable documents support handles. Any other cause recurs in `loadCopy`.
      }
      return readByteRange(await loadCopy(), offset, length);
    },
    readText: () => (copy ?? source).text(),
    async releaseFile() {
      if (copy) deleteTemporaryFile(copy);
    },
  };
}

export async function openInputFile(source: InputFileSource): Promise<InputFile> {
  return source.uri.startsWith('content:') ? openContentUri(source) : openLocalFile(source);
}

/** A file that cannot be opened fails when it is read, so the rest of a selection stays usable. */
export function openPickedFile(uri: string, name: string): Promise<InputFile> {
  return openInputFile({ uri, name, isTemporary: true }).catch((error: unknown) => ({
    name,
    sizeBytes: 0,
    readBytes: () => Promise.reject(error),
    readText: () => Promise.reject(error),
    releaseFile: async () => {},
  }));
}
