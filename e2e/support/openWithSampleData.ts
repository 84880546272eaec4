import type { Page } from '@playwright/test';

import type { DevOptions } from '@/dev/devStates';
import { seedSampleData } from '@/dev/seedSampleData';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { seedIndexedDb } from './seedIndexedDb';

/** Opens `url` with the sample data in IndexedDB. States that inject a fault have no effect. */
export async function openWithSampleData(
  page: Page,
  url: string,
  { states = [], accessSettings }: Partial<DevOptions> = {},
): Promise<void> {
  const services = createFakeServices();
  await seedSampleData(services, { states, accessSettings });
  // A static file gives the page the app's origin without starting the app.
  await page.goto('/metadata.json');
  await seedIndexedDb(page, services);
  await page.goto(url);
}
