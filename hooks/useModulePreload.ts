import noop from 'lodash/noop';
import { useEffect } from 'react';

/** Lets the calling screen paint first. Safari has no requestIdleCallback. */
const PRELOAD_DELAY_MS = 250;

/** Loads and evaluates a module shortly after mount. `importModule` must be a stable function. */
export function useModulePreload(importModule: () => Promise<unknown>): void {
  useEffect(() => {
    // After a failure, the real use of the module loads it again and reports the error.
    const timer = setTimeout(() => void importModule().catch(noop), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [importModule]);
}
