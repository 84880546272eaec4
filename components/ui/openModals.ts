import { createMountTracker } from '@/hooks/createMountTracker';

/** Every modal registers itself, so that the screen under it can suspend its timers and keys. */
export const { useRegistration: useModalRegistration, useIsAnyMounted: useIsModalOpen } =
  createMountTracker();
