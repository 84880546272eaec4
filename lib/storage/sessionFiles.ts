import type { Session } from '@/lib/results/schemas';

import { getSessionPath } from './filePaths';
import { mapInBatches } from './mapInBatches';
import { StorageError } from './StorageError';
import { decodeValue, isObject, isRecordArray, type StoredValue } from './storedValue';
import type { Stores } from './stores';

/** Unlike an `invalid` file, an `unavailable` one may be readable after a retry or an app update. */
type SessionFile = { id: string } & (StoredValue<Session> | { status: 'unavailable' });

export interface SessionReadResult {
  /** In the order of the requested ids. */
  sessions: Session[];
  unreadableIds: string[];
}

export function decodeSession(text: string | null): StoredValue<Session> {
  return decodeValue(
    text,
    (data) => isObject(data) && typeof data.startedAt === 'string' && isRecordArray(data.attempts),
  );
}

export function readSessionFiles(stores: Stores, ids: readonly string[]): Promise<SessionFile[]> {
  return mapInBatches(ids, async (id): Promise<SessionFile> => {
    try {
      return { id, ...decodeSession(await stores.fileStore.readText(getSessionPath(id))) };
    } catch (error) {
      if (error instanceof StorageError) return { id, status: 'unavailable' };
      throw error;
    }
  });
}

export function partitionSessionFiles(files: readonly SessionFile[]): SessionReadResult {
  return {
    sessions: files.filter((file) => file.status === 'valid').map((file) => file.data),
    unreadableIds: files.filter((file) => file.status !== 'valid').map((file) => file.id),
  };
}
