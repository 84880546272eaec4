import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { TABS } from './tabs';

/** Follows `useScreenPreload`, which loads the code and the data of the tabs. */
const FIRST_DELAY_MS = 1500;
/** Lets input through between two tabs. */
const LATER_DELAY_MS = 200;

/**
 * Returns the number of leading TABS to mount before their first visit. It grows by one at a time,
 * and not while an editor or another screen covers the tabs.
 */
export function usePreloadedTabCount(): number {
  const [tabCount, setTabCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (tabCount === TABS.length) return;
      const delayMs = tabCount === 0 ? FIRST_DELAY_MS : LATER_DELAY_MS;
      const timerId = setTimeout(() => setTabCount(tabCount + 1), delayMs);
      return () => clearTimeout(timerId);
    }, [tabCount]),
  );
  return tabCount;
}
