import type { WriterLock } from '@/services/storage';

export interface FakeWriterLock extends WriterLock {
  isHeldElsewhere: boolean;
  /** Simulates another window taking the lock. */
  loseLock(): void;
}

export function createFakeWriterLock(): FakeWriterLock {
  let notifyLockLost: (() => void) | undefined;

  const writerLock: FakeWriterLock = {
    isHeldElsewhere: false,
    async acquireLock(onLockLost) {
      if (writerLock.isHeldElsewhere) return false;
      notifyLockLost = onLockLost;
      return true;
    },
    async takeOverLock(onLockLost) {
      writerLock.isHeldElsewhere = false;
      notifyLockLost = onLockLost;
    },
    loseLock() {
      writerLock.isHeldElsewhere = true;
      notifyLockLost?.();
      notifyLockLost = undefined;
    },
  };
  return writerLock;
}
