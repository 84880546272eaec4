import { AccessibilityInfo, Platform } from 'react-native';

import { estimateSpeechMs } from '@/lib/player/phrase';

import type { ScreenReaderService } from '../accessibility';

/** VoiceOver reports the end itself, so its timeout only has to outlast a slow speaking rate. */
const VOICE_OVER_TIMEOUT_FACTOR = 3;

function waitForAnnouncement(text: string): Promise<void> {
  const estimatedMs = estimateSpeechMs(text);
  const timeoutMs = Platform.OS === 'ios' ? estimatedMs * VOICE_OVER_TIMEOUT_FACTOR : estimatedMs;

  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const subscription = AccessibilityInfo.addEventListener('announcementFinished', (event) => {
      if (event.announcement === text) stopWaiting();
    });

    function stopWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

export function createScreenReader(): ScreenReaderService {
  return {
    canDetectScreenReader: true,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    addChangeListener(listener) {
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    async announceText(text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
      if (await AccessibilityInfo.isScreenReaderEnabled()) await waitForAnnouncement(text);
    },
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
