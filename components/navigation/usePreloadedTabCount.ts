import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { loadDeferredScreens } from '@/components/deferred/loadDeferredScreens';
import { createFailureLogger } from '@/services/shared/createFailureLogger';

import { TABS } from './tabs';

/** Follows `useScreenPreload`, which loads the code and the data of the tabs. */
const INITIAL_PRELOAD_DELAY_MS = 1500;
/** Lets input through between two tabs. */
const PRELOAD_INTERVAL_MS = 200;

/**
 * Returns the number of leading TABS to mount before their first visit. It grows by one at a time,
 * and not while an editor or another screen covers the tabs.
 */
export function usePreloadedTabCount(): number {
  const [tabCount, setTabCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (tabCount === TABS.length) return;
      const delayMs = tabCount === 0 ? INITIAL_PRELOAD_DELAY_MS : PRELOAD_INTERVAL_MS;
      // A hidden tab that mounted without its code would replace a working screen with the error.
      const preloadNextTab = (): Promise<void> =>
        loadDeferredScreens().then(
          () => setTabCount(tabCount + 1),
          createFailureLogger('preloadNextTab'),
        );
      const timerId = setTimeout(preloadNextTab, delayMs);
      return () => clearTimeout(timerId);
    }, [tabCount]),
  );
  return tabCount;
}
