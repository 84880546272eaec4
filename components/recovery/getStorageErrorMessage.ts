import type { TFunction } from 'i18next';

import { StorageError } from '@/lib/storage/StorageError';

/** Returns the user-facing text for any failed write. */
export function getStorageErrorMessage(error: unknown, t: TFunction): string {
  return t(`recovery.errors.${error instanceof StorageError ? error.reason : 'writeFailed'}`);
}
