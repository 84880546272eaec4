import noop from 'lodash/noop';

import type { DeviceService, HapticPattern } from '@/services/device';

export interface FakeDevice extends DeviceService {
  playedHaptics: HapticPattern[];
  /** Calls to `keepDisplayAwake` that have not been released. */
  wakeLockCount: number;
  /** Calls to `preventUnload` that have not been released. */
  unloadGuardCount: number;
  windowTitle: string;
  isSplashScreenVisible: boolean;
  languageTags: string[];
  systemSettingsOpenCount: number;
}

export function createFakeDevice(): FakeDevice {
  function incrementUntilReleased(counter: 'wakeLockCount' | 'unloadGuardCount'): () => void {
    device[counter] += 1;
    return () => {
      device[counter] -= 1;
    };
  }

  const device: FakeDevice = {
    playedHaptics: [],
    wakeLockCount: 0,
    unloadGuardCount: 0,
    windowTitle: '',
    isSplashScreenVisible: true,
    languageTags: ['en-GB'],
    systemSettingsOpenCount: 0,
    playHaptic(pattern) {
      device.playedHaptics.push(pattern);
    },
    keepDisplayAwake: () => incrementUntilReleased('wakeLockCount'),
    preventUnload: () => incrementUntilReleased('unloadGuardCount'),
    setWindowTitle(title) {
      device.windowTitle = title;
    },
    setDocumentLanguage: noop,
    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
    getLanguageTags: () => device.languageTags,
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
  };
  return device;
}
