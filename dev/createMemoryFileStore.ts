import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/services/storage';
import type { FakeDisk } from '@/test/fakes/createFakeDisk';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { encodeContent } from '@/test/fakes/fileContent';

/** An in-memory store that returns data URIs, which real image views and audio players can load. */
export function createMemoryFileStore(disk: FakeDisk): FileStore {
  const fileStore = createFakeFileStore(disk);

  function createDataUri(path: string): string | undefined {
    const content = fileStore.files.get(path);
    if (content === undefined) return undefined;
    const mimeType = path.endsWith('.jpg') ? 'image/jpeg' : 'audio/mp4';
    return `data:${mimeType};base64,${fromByteArray(encodeContent(content))}`;
  }

  return {
    ...fileStore,
    getCachedUri: createDataUri,
    loadUri: async (path) => createDataUri(path) ?? null,
  };
}
