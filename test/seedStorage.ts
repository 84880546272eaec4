import type { Session } from '@/lib/results/schemas';
import { COLLECTION_KEYS, EMPTY_APP_DATA, type AppData } from '@/lib/storage/appData';
import { SESSION_DIRECTORY } from '@/lib/storage/filePaths';
import { mergeCollections, readCollections } from '@/lib/storage/loadAppData';
import { partitionSessionFiles, readSessionFiles } from '@/lib/storage/sessionFiles';
import { planSessionWrites, sortNewestFirst } from '@/lib/storage/sessionIndex';
import { listJsonFileNames, type Stores } from '@/lib/storage/stores';
import { commitTransaction } from '@/lib/storage/transaction';
import { createWriteQueue } from '@/lib/storage/writeQueue';

export interface StorageSeed {
  data?: Partial<AppData>;
  sessions?: Session[];
}

/** Stores `seed` as an earlier launch would have. Call it before the app loads. */
export async function seedStorage(stores: Stores, seed: StorageSeed): Promise<void> {
  const { sessions = [] } = seed;
  const data = { ...(await readStoredData(stores)), ...seed.data };
  const keys = seed.data ? COLLECTION_KEYS : [];
  await createWriteQueue(stores).enqueueTask(async (writer) =>
    commitTransaction(writer, [
      ...keys.map((key) => ({ key, data: data[key] })),
      ...(await planSessionWrites(writer, { saved: sessions, removed: [] })),
    ]),
  );
}

/** Reads the stored collections without any recovery. */
export async function readStoredData(stores: Stores): Promise<AppData> {
  return mergeCollections(EMPTY_APP_DATA, await readCollections(stores));
}

/** Reads the session files, newest first. The active session is not among them. */
export async function readStoredSessions(stores: Stores): Promise<Session[]> {
  const ids = await listJsonFileNames(stores, SESSION_DIRECTORY);
  const { sessions } = partitionSessionFiles(await readSessionFiles(stores, ids));
  return sortNewestFirst(sessions);
}
