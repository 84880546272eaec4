import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsModalOpen } from '@/components/ui/openModals';

/** False while the app is in the background, or another screen or a modal covers the caller's. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isModalOpen = useIsModalOpen();
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && isInForeground && !isModalOpen;
}
