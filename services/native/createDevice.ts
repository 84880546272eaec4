import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

import type { DeviceService, HapticPattern } from '../device';
import { createFailureLogger } from '../shared/createFailureLogger';

function playHaptic(pattern: HapticPattern): void {
  const playback =
    pattern === 'success'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.selectionAsync();
  playback.catch(createFailureLogger('playHaptic'));
}

function keepDisplayAwake(): () => void {
  const tag = uniqueId('display-');
  const logFailure = createFailureLogger('keepDisplayAwake');
  const activation = activateKeepAwakeAsync(tag).catch(logFailure);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
  };
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createDevice(): DeviceService {
  SplashScreen.preventAutoHideAsync().catch(createFailureLogger('preventAutoHideAsync'));
  return {
    playHaptic,
    keepDisplayAwake,
    preventUnload: () => noop,
    setWindowTitle: noop,
    hideSplashScreen: SplashScreen.hide,
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    openSystemSettings: openSettings,
  };
}
