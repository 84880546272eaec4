import noop from 'lodash/noop';

import type { DeviceService } from '../device';
import { createFailureLogger } from '../shared/createFailureLogger';
import { createBackInterceptor } from './createBackInterceptor';

async function holdWakeLock(signal: AbortSignal): Promise<void> {
  const wakeLock = await navigator.wakeLock.request('screen');
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
  await wakeLock.release();
}

function keepDisplayAwake(): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function requestWakeLock(): void {
    if (!document.hidden) holdWakeLock(signal).catch(createFailureLogger('keepDisplayAwake'));
  }

  requestWakeLock();
  // The browser releases a wake lock whenever the page is hidden.
  document.addEventListener('visibilitychange', requestWakeLock, { signal });
  return () => controller.abort();
}

function preventUnload(): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  return () => controller.abort();
}

function ignoreDoubleClick(): void {
  window.addEventListener('click', (event) => event.detail > 1 && event.stopPropagation(), {
    capture: true,
    once: true,
  });
}

export function createDevice(): DeviceService {
  return {
    playHaptic: noop,
    keepDisplayAwake,
    preventUnload,
    interceptBrowserBack: createBackInterceptor(),
    ignoreDoubleClick,
    setWindowTitle(title) {
      document.title = title;
    },
    setDocumentLanguage(languageTag) {
      document.documentElement.lang = languageTag;
    },
    hideSplashScreen: noop,
    getLanguageTags: () => [...navigator.languages],
    reloadAtRootUrl: () => window.location.assign('/'),
  };
}
