import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** While `isEnabled`, the browser's Back button calls `onBack` instead of navigating. */
export function useBrowserBack(isEnabled: boolean, onBack: () => void): void {
  const { device } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? device.interceptBrowserBack?.(() => handleBack()) : undefined),
    [device, isEnabled],
  );
}
