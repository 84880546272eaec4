import '@/test/expo/mockExpoModules';

import { AppState, Platform } from 'react-native';

import { addFile } from '@/test/expo/disk';
import { pickers } from '@/test/expo/pickers';
import { system } from '@/test/expo/system';
import { flushPromises } from '@/test/flushPromises';

import { createDevice } from './createDevice';
import { createImagePicker } from './createImagePicker';

it('keeps the splash screen until it is hidden', () => {
  const device = createDevice();
  expect(system.splashScreen).toBe('visible');

  device.hideSplashScreen();

  expect(system.splashScreen).toBe('hidden');
});

it.each(['selection', 'success'])('plays the %s haptic', (pattern) => {
  createDevice().playHaptic(pattern);

  expect(system.haptics).toEqual([pattern]);
});

it('lets the display sleep after an immediate release', async () => {
  const releaseDisplay = createDevice().keepDisplayAwake();

  releaseDisplay();
  await flushPromises();

  expect(system.wakeLockTags.size).toBe(0);
});

it('keeps the display awake while another caller needs it', async () => {
  const device = createDevice();
  const releaseDisplay = device.keepDisplayAwake();
  device.keepDisplayAwake();

  releaseDisplay();
  await flushPromises();

  expect(system.wakeLockTags.size).toBe(1);
});

it('returns the language tags in order of preference', () => {
  expect(createDevice().getLanguageTags()).toEqual(['es-MX', 'en-GB']);
});

it('opens the system settings', async () => {
  await createDevice().openSystemSettings();

  expect(system.isSettingsOpen).toBe(true);
});

describe('reloadNativeModules', () => {
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => platform.restore());

  it('waits until the new activity has resumed', async () => {
    AppState.currentState = 'background';
    const reload = createDevice().reloadNativeModules();
    await flushPromises();
    expect(system.reloadCount).toBe(0);

    const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
    notifyAppState('active');
    await reload;

    expect(system.reloadCount).toBe(1);
  });

  it('delivers a pending photo once after the reload', async () => {
    AppState.currentState = 'active';
    pickers.pendingResult = { assets: [{ uri: addFile('file:///app/Caches/a.jpg', 'photo') }] };

    await createDevice().reloadNativeModules();

    expect(await createImagePicker().getPendingImages()).toMatchObject([{ sizeBytes: 5 }]);
    expect(await createImagePicker().getPendingImages()).toEqual([]);
  });
});
