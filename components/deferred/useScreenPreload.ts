import { useEffect } from 'react';

import { createFailureLogger } from '@/services/shared/createFailureLogger';

import { loadDeferredScreens } from './loadDeferredScreens';

const PRELOAD_DELAY_MS = 750;

function preloadScreens(): void {
  loadDeferredScreens()
    // Reading an export evaluates its modules, so that the first lesson opens without that work.
    .then((screens) => screens.PlayScreen)
    // The first deferred screen to open loads the bundle again.
    .catch(createFailureLogger('loadDeferredScreens'));
}

/** Loads the deferred screens after the first screen has had time to show its images. */
export function useScreenPreload(): void {
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
