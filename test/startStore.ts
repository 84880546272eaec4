import type { Services } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';
import { openStorage } from '@/store/startupThunks';
import type { AppStore } from '@/store/types';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { seedStorage, type StorageSeed } from './seedStorage';

/** Launches a store without screens on a new fake device. Needs Jest's fake timers. */
export async function startStore(
  seed: StorageSeed = {},
): Promise<{ services: FakeServices; store: AppStore }> {
  const services = createFakeServices();
  await seedStorage(services, seed);
  return { services, store: await restartStore(services) };
}

/** Launches a new store on `services`. Cancels all timers, as the end of a process does. */
export async function restartStore(services: Services): Promise<AppStore> {
  jest.clearAllTimers();
  const store = createAppStore(services);
  await store.dispatch(openStorage());
  return store;
}

/** Runs the pending snapshot and media clean-up to completion. */
export async function runBackgroundTasks(): Promise<void> {
  await jest.runAllTimersAsync();
}
