import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/constants/time';
import { captureWarnings } from '@/test/captureWarnings';
import { listRouteUrls } from '@/test/listRouteUrls';
import { createTestPinLock, enterPin, TEST_PIN } from '@/test/pin';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { enterText, pressButton } from '@/test/userActions';

async function openPinPrompt(lockFields) {
  const pinLock = await createTestPinLock(lockFields);
  const app = await renderApp({ url: '/student', settings: { mode: 'student', pinLock } });
  await pressButton('Author mode');
  return app;
}

async function openSettingsWithPin() {
  return renderApp({ url: '/settings', settings: { pinLock: await createTestPinLock() } });
}

async function readPinLock(services) {
  return (await readStoredData(services)).settings.pinLock;
}

describe('Student mode', () => {
  it.each(listRouteUrls('app/(author)', 'some-id'))(
    'redirects the author route %s',
    async (url) => {
      const { getPathname } = await renderApp({ url, settings: { mode: 'student' } });
      expect(getPathname()).toBe('/student');
    },
  );

  it('ignores a link to an author route while the app is running', async () => {
    const { getPathname } = await renderApp({ url: '/student', settings: { mode: 'student' } });
    act(() => router.push('/settings'));
    await advanceTime(0);
    expect(getPathname()).toBe('/student');
  });

  it('opens Author mode without a PIN although writes fail', async () => {
    captureWarnings();
    const app = await renderApp({ url: '/student', settings: { mode: 'student' } });
    app.services.disk.failWrites();
    await pressButton('Author mode');
    expect(app.getPathname()).toBe('/');
  });

  it('opens Author mode at once when no PIN is set', async () => {
    const { getPathname } = await renderApp({ url: '/student', settings: { mode: 'student' } });
    await pressButton('Author mode');
    expect(getPathname()).toBe('/');
  });
});

describe('the PIN prompt', () => {
  it('opens Author mode for the right PIN', async () => {
    const { getPathname } = await openPinPrompt();
    await enterPin(TEST_PIN);
    expect(getPathname()).toBe('/');
  });

  it('stays in Student mode for a wrong PIN', async () => {
    const { getPathname } = await openPinPrompt();
    await enterPin('0000');
    expect(screen.getByText("That isn't the PIN. Try again.")).toBeOnTheScreen();
    expect(getPathname()).toBe('/student');
  });

  it('announces the number of digits and the outcome, but no digit', async () => {
    const { services } = await openPinPrompt();
    await enterPin('9999');
    expect(services.screenReader.getAnnouncements()).toEqual([
      '1 of 4 digits entered',
      '2 of 4 digits entered',
      '3 of 4 digits entered',
      "That isn't the PIN. Try again.",
    ]);
  });

  it('disables the keypad after the fifth wrong PIN', async () => {
    await openPinPrompt({ failureCount: 4 });
    await enterPin('0000');
    expect(screen.getByText('Too many tries. Wait 30 s.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  });

  it('ends a lockout about 30 s after the clock moves back a year', async () => {
    const { getPathname } = await openPinPrompt({ failureCount: 4 });
    await enterPin('0000');
    jest.setSystemTime(Date.now() - 365 * DAY_MS);
    await advanceTime(1000);
    await advanceTime(31_000);
    await enterPin(TEST_PIN);
    expect(getPathname()).toBe('/');
  });
});

describe('a forgotten PIN', () => {
  async function requestReset(confirmation) {
    const app = await openPinPrompt();
    await pressButton('Forgot the PIN?');
    await enterText('Type RESET to confirm', confirmation);
    await pressButton('Start the 24-hour wait');
    return app;
  }

  it('starts no wait without the typed confirmation', async () => {
    const { services } = await requestReset('yes');
    expect(screen.getByText('Type the word RESET to start the wait.')).toBeOnTheScreen();
    expect((await readPinLock(services)).resetRequestedAt).toBeUndefined();
  });

  it('is shown as pending on Student Home', async () => {
    const { services } = await requestReset('reset');
    await restartApp(services, '/student');
    expect(screen.getByText('A PIN reset is pending')).toBeOnTheScreen();
  });

  async function completeReset() {
    const { services } = await requestReset('reset');
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(1000);
    await pressButton('Remove the PIN');
    return services;
  }

  it('can be removed after 24 hours', async () => {
    expect(await readPinLock(await completeReset())).toBeUndefined();
  });

  it('is reported on Author Home once it is removed', async () => {
    await completeReset();
    expect(await screen.findByText('The PIN was reset')).toBeOnTheScreen();
  });
});

describe('the PIN settings', () => {
  it('set a PIN that is entered twice', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Set a PIN');
    await enterPin('1357');
    await enterPin('1357');
    expect(screen.getByRole('button', { name: 'Change the PIN' })).toBeOnTheScreen();
  });

  it('set no PIN when the two entries differ', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressButton('Set a PIN');
    await enterPin('1357');
    await enterPin('1358');
    expect(screen.getByText("The PINs didn't match. Start again.")).toBeOnTheScreen();
    expect(await readPinLock(services)).toBeUndefined();
  });

  it.each(['Change the PIN', 'Remove the PIN'])(
    'refuse "%s" after a wrong current PIN',
    async (action) => {
      await openSettingsWithPin();
      await pressButton(action);
      await enterPin('0000');
      expect(screen.getByRole('heading', { name: 'Enter the author PIN' })).toBeOnTheScreen();
    },
  );

  it('change the PIN after the current one', async () => {
    const { services } = await openSettingsWithPin();
    const previousLock = await readPinLock(services);
    await pressButton('Change the PIN');
    await enterPin(TEST_PIN);
    await enterPin('1357');
    await enterPin('1357');
    expect((await readPinLock(services)).hash).not.toBe(previousLock.hash);
  });

  it('remove the PIN after the current one', async () => {
    const { services } = await openSettingsWithPin();
    await pressButton('Remove the PIN');
    await enterPin(TEST_PIN);
    await pressButton('Remove');
    expect(await readPinLock(services)).toBeUndefined();
  });
});
