import { listCollectionRecoveryKeys } from './recoveryKeys';
import { decodeValue, isObject } from './storedValue';
import type { Stores } from './stores';

/** Holds the notice of the last recovery until an author dismisses it. */
export const RECOVERY_NOTICE_KEY = 'recoveryNotice';

export type StorageNotice =
  | { type: 'snapshotRestored' }
  | { type: 'collectionsReset' }
  | { type: 'unreadableSessions'; count: number };

export function createSessionNotices(unreadableCount: number): StorageNotice[] {
  return unreadableCount > 0 ? [{ type: 'unreadableSessions', count: unreadableCount }] : [];
}

export async function readStoredNotices(stores: Stores): Promise<StorageNotice[]> {
  const text = await stores.keyValueStore.getItem(RECOVERY_NOTICE_KEY);
  const notice = decodeValue<StorageNotice>(text, isObject);
  return notice.status === 'valid' ? [notice.data] : [];
}

/** Deletes the stored notice and the recovery keys that it reports, so media clean-up resumes. */
export async function deleteRecoveryData(stores: Stores): Promise<void> {
  // The notice goes last, so that it is shown again after a failure.
  for (const key of [...(await listCollectionRecoveryKeys(stores)), RECOVERY_NOTICE_KEY]) {
    await stores.keyValueStore.removeItem(key);
  }
}
