import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useState } from 'react';

import { loadDeferredScreens } from '@/components/deferred/loadDeferredScreens';
import { createFailureLogger } from '@/services/shared/createFailureLogger';

import { TABS } from './tabs';

/** Lets the tab that has just opened show its images first. */
const INITIAL_PRELOAD_DELAY_MS = 1500;
/** Lets input through between two tabs. */
const PRELOAD_INTERVAL_MS = 200;

/**
 * Returns the number of leading TABS to mount before their first visit. It grows by one at a time,
 * and not while an editor or another screen covers the tabs.
 */
export function usePreloadedTabCount(): number {
  const pathname = usePathname();
  const [{ tabCount, previousPathname }, setProgress] = useState({
    tabCount: 0,
    previousPathname: '',
  });
  useFocusEffect(
    useCallback(() => {
      if (tabCount === TABS.length) return;
      const delayMs =
        pathname === previousPathname ? PRELOAD_INTERVAL_MS : INITIAL_PRELOAD_DELAY_MS;
      // A hidden tab that mounted without its code would replace a working screen with the error.
      const preloadNextTab = (): Promise<void> =>
        loadDeferredScreens().then(
          () => setProgress({ tabCount: tabCount + 1, previousPathname: pathname }),
          createFailureLogger('preloadNextTab'),
        );
      const timerId = setTimeout(preloadNextTab, delayMs);
      return () => clearTimeout(timerId);
    }, [pathname, previousPathname, tabCount]),
  );
  return tabCount;
}
