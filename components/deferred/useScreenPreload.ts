import { useEffect } from 'react';

import { loadDeferredScreens } from './loadDeferredScreens';

const PRELOAD_DELAY_MS = 750;

/** Loads the deferred screens after the first screen has had time to show its images. */
export function useScreenPreload(): void {
  useEffect(() => {
    // Reading an export evaluates its modules, so that the first lesson opens without that work.
    const timer = setTimeout(
      () => void loadDeferredScreens().then((screens) => screens.PlayScreen),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
