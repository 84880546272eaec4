import { createStore, del, get, getMany, promisifyRequest, setMany } from 'idb-keyval';
import once from 'lodash/once';

import { detectAudioFormat } from '@/lib/audio/detectAudioFormat';
import { BATCH_SIZE } from '@/lib/storage/mapInBatches';

import { createFailureLogger } from '../shared/createFailureLogger';
import type { FileStore } from '../storage';
import { batchCalls } from './batchCalls';
import { createObjectUrlCache } from './createObjectUrlCache';
import { runFileWorker, type BinaryFile, type StoredFile } from './runFileWorker';

const STORE_LOCATION = { databaseName: 'cubby-sort-files', storeName: 'files' };
/** Several times the number of thumbnails that fit on a large display. */
const MAX_OBJECT_URL_COUNT = 1000;
/** A read of less than a full batch takes less time than starting the worker. */
const MIN_WORKER_READ_COUNT = BATCH_SIZE;
const AUDIO_MIME_TYPES = { m4a: 'audio/mp4', wav: 'audio/wav' };

/** Safari plays a Blob only when it has the right type. */
function getMimeType(path: string, bytes: Uint8Array): string | undefined {
  if (path.endsWith('.jpg')) return 'image/jpeg';
  const audioFormat = detectAudioFormat(bytes);
  return audioFormat && AUDIO_MIME_TYPES[audioFormat];
}

export function createFileStore(): FileStore {
  const store = createStore(STORE_LOCATION.databaseName, STORE_LOCATION.storeName);
  // A transaction costs more than a small file, so concurrent calls share one.
  const readInBatch = batchCalls((paths: string[]) =>
    paths.length < MIN_WORKER_READ_COUNT
      ? getMany<StoredFile | undefined>(paths, store)
      : runFileWorker('readFiles', { storeLocation: STORE_LOCATION, paths }),
  );
  const writeTextInBatch = batchCalls((entries: [string, string][]) => setMany(entries, store));
  const writeBytesInBatch = batchCalls((files: BinaryFile[]) =>
    runFileWorker(
      'writeFiles',
      { storeLocation: STORE_LOCATION, files },
      files.map(({ bytes }) => bytes.buffer),
    ),
  );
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

  function readBase64Blob(path: string): Promise<Blob | null> {
    return readBlob(path, (blob) => runFileWorker('encodeBase64', blob));
  }

  async function finishWrite(path: string, pendingWrite: Promise<unknown>): Promise<void> {
    await pendingWrite;
    objectUrls.revokeUrl(path);
    requestPersistence();
  }

  return {
    async readText(path) {
      const file = await readFile(path);
      return file instanceof Blob ? file.text() : (file ?? null);
    },
    readBase64: async (path) => (await readBase64Blob(path))?.text() ?? null,
    readBase64Blob,
    getSizeBytes: (path) => readBlob(path, (blob) => blob.size),
    writeText: (path, text) => finishWrite(path, writeTextInBatch([path, text])),
    writeBytes: (path, bytes) =>
      finishWrite(path, writeBytesInBatch({ path, bytes, type: getMimeType(path, bytes) })),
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
