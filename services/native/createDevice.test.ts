import '@/test/expo/mockExpoModules';

import { system } from '@/test/expo/system';
import { flushPromises } from '@/test/flushPromises';

import { createDevice } from './createDevice';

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
