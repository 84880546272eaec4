import type { Page } from '@playwright/test';
import chunk from 'lodash/chunk';

import type { FakeServices } from '@/test/fakes/createFakeServices';
import type { FileContent } from '@/test/fakes/fileContent';

type SerializedEntry = [key: string, content: string | { jpegBase64: string }];

const BATCH_SIZE = 200;

/** Runs in the page. Uses the databases and value types of the stores in services/web. */
async function putEntries(batch: { storeName: string; entriesJson: string }): Promise<void> {
  const { storeName, entriesJson } = batch;
  const request = indexedDB.open(`cubby-sort-${storeName}`);
  request.onupgradeneeded = () => request.result.createObjectStore(storeName);
  await new Promise((onsuccess, onerror) => Object.assign(request, { onsuccess, onerror }));

  function createJpegBlob(base64: string): Blob {
    return new Blob([Uint8Array.fromBase64(base64)], { type: 'image/jpeg' });
  }

  const transaction = request.result.transaction(storeName, 'readwrite');
  const entries: SerializedEntry[] = JSON.parse(entriesJson);
  for (const [key, content] of entries) {
    const value = typeof content === 'string' ? content : createJpegBlob(content.jpegBase64);
    transaction.objectStore(storeName).put(value, key);
  }
  await new Promise((oncomplete, onabort) => Object.assign(transaction, { oncomplete, onabort }));
}

function serializeEntry([key, content]: [string, FileContent]): SerializedEntry {
  if (typeof content === 'string') return [key, content];
  return [key, { jpegBase64: Buffer.from(content).toString('base64') }];
}

/** Copies the storage of a fake device into the IndexedDB of the page's origin. */
export async function seedIndexedDb(page: Page, services: FakeServices): Promise<void> {
  const contentsByStoreName = {
    values: services.keyValueStore.values,
    files: services.fileStore.files,
  };
  for (const [storeName, contents] of Object.entries(contentsByStoreName)) {
    for (const entries of chunk([...contents], BATCH_SIZE)) {
      await page.evaluate(putEntries, {
        storeName,
        entriesJson: JSON.stringify(entries.map(serializeEntry)),
      });
    }
  }
}
