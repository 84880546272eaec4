import type { Locator, Page } from '@playwright/test';

import { INPUT_GUARD_MS } from '@/lib/player/playerState';

import { expect } from './fixtures';

export function getCard(page: Page): Locator {
  return page.getByTestId('player-card');
}

/** A new card or the Summary ignores presses for a fixed time, with no visible state to wait for. */
export async function skipInputGuard(page: Page): Promise<void> {
  await page.waitForTimeout(INPUT_GUARD_MS);
}

/** Waits until the card at `position`, counted from 1, accepts input. Returns its accessible name. */
export async function waitForCard(page: Page, position: number): Promise<string> {
  await expect(page.getByRole('progressbar', { name: `Card ${position} of` })).toBeVisible();
  await skipInputGuard(page);
  return (await getCard(page).getAttribute('aria-label')) ?? '';
}

/** Drags the card over `destination` and keeps the mouse button down. */
export async function dragCardOver(page: Page, destination: Locator): Promise<void> {
  const box = await destination.boundingBox();
  if (!box) throw new Error('The drag destination is not visible');
  await getCard(page).hover();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 4, { steps: 12 });
}
