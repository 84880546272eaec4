import type { Locator, Page } from '@playwright/test';

import { SAMPLE_CATALOG } from '@/dev/sample/sampleCatalog';

import { waitForCard } from './playerActions';

export const ROAD_OR_SKY_CARD_COUNT = 6;

/** Returns the target on screen that holds the card named `cardName`, or one that does not. */
export function getSampleTarget(page: Page, cardName: string, isCorrect = true): Locator {
  const names = SAMPLE_CATALOG.categories
    .filter((category) =>
      Object.values(category.labelsByEmojiName).includes(cardName.split(',')[0] ?? ''),
    )
    .map((category) => category.name);
  const namePattern = new RegExp(names.join('|'));
  return page
    .getByTestId(/^target-/)
    .getByRole('button')
    .filter(isCorrect ? { hasText: namePattern } : { hasNotText: namePattern })
    .first();
}

/** Returns the label of the card that was answered. */
export async function answerSampleCard(
  page: Page,
  { position, isCorrect }: { position: number; isCorrect: boolean },
): Promise<string> {
  const label = await waitForCard(page, position);
  await getSampleTarget(page, label, isCorrect).click();
  return label;
}

/** Plays the open lesson "Road or sky?" to 5/6. */
export async function playRoadOrSky(page: Page): Promise<void> {
  for (let position = 1; position <= ROAD_OR_SKY_CARD_COUNT; position += 1) {
    await answerSampleCard(page, { position, isCorrect: position > 1 });
  }
  await page.getByText('5/6').waitFor();
}
