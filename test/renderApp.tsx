import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

import { AppProviders } from '@/components/app/AppProviders';
import type { Session } from '@/lib/results/schemas';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import type { AppData } from '@/lib/storage/appData';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { seedStorage } from './seedStorage';

setUpTests();
// Views have no native tag under Jest, so Reanimated would warn about every animated ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export interface RenderOptions {
  url?: string;
  data?: Partial<Omit<AppData, 'settings'>>;
  settings?: Partial<Settings>;
  sessions?: Session[];
  services?: FakeServices;
}

interface RenderedApp {
  services: FakeServices;
  getPathname: () => string;
}

/** Advances the fake timers and settles the promises and renders that they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app through its router, on fake services and fake timers. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { url = '/', data, settings, sessions, services = createFakeServices() } = options;
  if (data || settings || sessions) {
    await seedStorage(services, {
      data: { ...data, settings: { ...DEFAULT_SETTINGS, ...settings } },
      sessions,
    });
  }
  const { getPathname } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return { services, getPathname };
}

/** Stops the app and starts it again on the same storage. */
export function restartApp(services: FakeServices, url?: string): Promise<RenderedApp> {
  screen.unmount();
  return renderApp({ services, url });
}
