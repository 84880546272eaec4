import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import { AppState, Platform } from 'react-native';

import type { DeviceService, HapticPattern } from '../device';
import { createFailureLogger } from '../shared/createFailureLogger';
import { savePendingPick } from './pendingImagePick';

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

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function reloadNativeModules(): Promise<void> {
  // The picker's result has arrived by the time the new activity resumes.
  await waitUntilActive();
  await savePendingPick().catch(createFailureLogger('savePendingPick'));
  await reloadAppAsync('The activity was recreated');
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createDevice(): DeviceService {
  SplashScreen.preventAutoHideAsync().catch(createFailureLogger('preventAutoHideAsync'));
  return {
    playHaptic,
    keepDisplayAwake,
    preventUnload: () => noop,
    setWindowTitle: noop,
    setDocumentLanguage: noop,
    hideSplashScreen: SplashScreen.hide,
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    reloadNativeModules: Platform.OS === 'android' ? reloadNativeModules : undefined,
    openSystemSettings: openSettings,
  };
}
