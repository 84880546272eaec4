import type { WriterLock } from '../storage';

const LOCK_NAME = 'cubby-sort-writer';
/** After a reload, the previous page can hold the lock for a moment longer. */
const RELEASE_TIMEOUT_MS = 500;

export function createWriterLock(): WriterLock {
  let isHeld = false;
  let notifyLockLost: (() => void) | undefined;

  /** Resolves to whether the lock was granted, and then holds it for the life of the page. */
  function requestLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve, reject) => {
      let isGranted = false;

      async function holdLock(lock: Lock | null): Promise<void> {
        if (!lock) return resolve(false);
        isGranted = true;
        isHeld = true;
        resolve(true);
        await new Promise(() => {});
      }

      navigator.locks.request(LOCK_NAME, options, holdLock).catch((error: unknown) => {
        if (isGranted) {
          isHeld = false;
          notifyLockLost?.();
        } else if (options.signal?.aborted) {
          resolve(isHeld);
        } else {
          reject(error);
        }
      });
    });
  }

  return {
    async acquireLock(onLockLost) {
      notifyLockLost = onLockLost;
      if (isHeld || (await requestLock({ ifAvailable: true }))) return true;
      return requestLock({ signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) });
    },
    async takeOverLock(onLockLost) {
      notifyLockLost = onLockLost;
      if (!isHeld) await requestLock({ steal: true });
    },
  };
}
