import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Sets the desktop window's title while the calling screen is focused. */
export function useWindowTitle(title: string): void {
  const { device } = useServices();
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(
      () => device.setWindowTitle(t('common.windowTitle', { title })),
      [device, t, title],
    ),
  );
}
