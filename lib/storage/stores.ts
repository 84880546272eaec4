import type { FileStore, KeyValueStore } from '@/services/storage';

/** The part of `Services` that this directory uses. */
export interface Stores {
  keyValueStore: KeyValueStore;
  fileStore: Pick<
    FileStore,
    'readText' | 'getSizeBytes' | 'listFiles' | 'writeText' | 'writeBytes' | 'deleteFile'
  >;
}

/** Resolves to the names of the JSON files in `directory`, without directory and extension. */
export async function listJsonFileNames(stores: Stores, directory: string): Promise<string[]> {
  const paths = await stores.fileStore.listFiles(directory);
  return paths
    .filter((path) => path.endsWith('.json'))
    .map((path) => path.slice(`${directory}/`.length, -'.json'.length));
}
