import { createStore, del, get, getMany, promisifyRequest, setMany } from 'idb-keyval';
import once from 'lodash/once';

import { detectAudioFormat } from '@/lib/audio/detectAudioFormat';

import { createFailureLogger } from '../shared/createFailureLogger';
import type { FileStore } from '../storage';
import { batchCalls } from './batchCalls';
import { createBlob } from './blobs';
import { createObjectUrlCache } from './createObjectUrlCache';
import { runFileWorker } from './runFileWorker';

/** Several times the number of thumbnails that fit on a large display. */
const MAX_OBJECT_URL_COUNT = 1000;
const AUDIO_MIME_TYPES = { m4a: 'audio/mp4', wav: 'audio/wav' };

/** Text is stored as a string, because each stored Blob costs the browser a file of its own. */
type StoredFile = string | Blob;

/** Safari plays a Blob only when it has the right type. */
function getMimeType(path: string, bytes: Uint8Array): string | undefined {
  if (path.endsWith('.jpg')) return 'image/jpeg';
  const audioFormat = detectAudioFormat(bytes);
  return audioFormat && AUDIO_MIME_TYPES[audioFormat];
}

export function createFileStore(): FileStore {
  const store = createStore('cubby-sort-files', 'files');
  // A transaction costs more than a small file, so concurrent calls share one.
  const readInBatch = batchCalls((paths: string[]) => getMany<StoredFile>(paths, store));
  const writeInBatch = batchCalls((entries: [string, StoredFile][]) => setMany(entries, store));
  const objectUrls = createObjectUrlCache(MAX_OBJECT_URL_COUNT);
  // Firefox prompts for this, so it waits until there is something to keep.
  const requestPersistence = once(() => {
    navigator.storage.persist().catch(createFailureLogger('navigator.storage.persist'));
  });

  function readFile(path: string): Promise<StoredFile | undefined> {
    // One unreadable file aborts its whole batch, so each file is then read on its own.
    return readInBatch(path).catch(() => get<StoredFile>(path, store));
  }

  async function readBlob<T>(
    path: string,
    readContent: (blob: Blob) => T | Promise<T>,
  ): Promise<T | null> {
    const file = await readFile(path);
    if (file === undefined) return null;
    return readContent(typeof file === 'string' ? new Blob([file]) : file);
  }

  async function writeFile(path: string, file: StoredFile): Promise<void> {
    await writeInBatch([path, file]);
    objectUrls.revokeUrl(path);
    requestPersistence();
  }

  return {
    async readText(path) {
      const file = await readFile(path);
      return file instanceof Blob ? file.text() : (file ?? null);
    },
    readBase64: (path) => readBlob(path, (blob) => runFileWorker('encodeBase64', blob)),
    getSizeBytes: (path) => readBlob(path, (blob) => blob.size),
    writeText: writeFile,
    writeBytes: (path, bytes) => writeFile(path, createBlob(bytes, getMimeType(path, bytes))),
    async deleteFile(path) {
      await del(path, store);
      objectUrls.revokeUrl(path);
    },
    async listFiles(directory) {
      const range = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
      const paths = await store('readonly', (files) => promisifyRequest(files.getAllKeys(range)));
      return paths.map(String);
    },
    loadUri: async (path) =>
      objectUrls.getUrl(path) ?? readBlob(path, (blob) => objectUrls.addBlob(path, blob)),
    getCachedUri: objectUrls.getUrl,
  };
}
