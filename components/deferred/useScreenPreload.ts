import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { createFailureLogger } from '@/services/shared/createFailureLogger';
import { selectSettings } from '@/store/selectors';

import { loadDeferredScreens } from './loadDeferredScreens';

const PRELOAD_DELAY_MS = 750;

/** Loads the deferred screens after the first screen has had time to show its images. */
export function useScreenPreload(): void {
  const dispatch = useAppDispatch();
  const { language } = useTranslation().i18n;
  const mode = useAppSelector((state) => selectSettings(state).mode);

  useEffect(() => {
    async function preloadScreens(): Promise<unknown> {
      const screens = await loadDeferredScreens();
      if (mode === 'author') await dispatch(screens.preloadAuthorMode(language));
      // Reading an export evaluates its modules, so that the first lesson opens without that work.
      return screens.PlayScreen;
    }
    // After a failure, the first screen that needs the bundle or the data reports it.
    const logFailure = createFailureLogger('preloadScreens');
    const timer = setTimeout(() => preloadScreens().catch(logFailure), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, language, mode]);
}
