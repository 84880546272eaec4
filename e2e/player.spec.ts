import { expect, test } from './support/fixtures';
import { openWithSampleData } from './support/openWithSampleData';
import { getButton } from './support/pageActions';
import { dragCardOver, getCard, skipInputGuard, waitForCard } from './support/playerActions';
import { getSampleTarget, ROAD_OR_SKY_CARD_COUNT } from './support/sampleLessons';
import { VIEWPORTS } from './support/viewports';

const POSITIONS = Array.from({ length: ROAD_OR_SKY_CARD_COUNT }, (_, index) => index + 1);
const NO_DELAY = { advanceDelayMs: 0 };
/** Exceeds the test timeout, so that a timer of the app cannot race with a test's steps. */
const MAX_DELAY_MS = 600_000;
const MAX_TAB_COUNT = 12;

function openStudentUrl(page, url, { accessSettings = {}, states = [] } = {}) {
  return openWithSampleData(page, url, { states: ['studentMode', ...states], accessSettings });
}

async function tabToButton(page, name) {
  const button = getButton(page, name);
  const isFocused = () => button.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(button).toBeFocused();
}

async function activateButton(page, name) {
  await tabToButton(page, name);
  await page.keyboard.press('Enter');
}

const getCategoryName = (page, label) => getSampleTarget(page, label).getAttribute('aria-label');

test.describe('keyboard', () => {
  test('plays from Student Home to Replay with Tab, Enter and the number keys', async ({
    page,
  }) => {
    await openStudentUrl(page, '/student', { accessSettings: NO_DELAY });

    await activateButton(page, 'Play Road or sky?');
    for (const position of POSITIONS) {
      const categoryName = await getCategoryName(page, await waitForCard(page, position));
      await page.keyboard.press(categoryName === 'Road' ? '1' : '2');
    }
    await expect(page.getByText('6/6')).toBeVisible();
    await skipInputGuard(page);
    await activateButton(page, 'Replay');

    await expect(page.getByRole('progressbar', { name: 'Card 1 of 6' })).toBeVisible();
  });

  for (const key of ['Space', 'Enter']) {
    test(`${key} held across a card change and into the Summary does nothing more`, async ({
      page,
    }) => {
      await openStudentUrl(page, '/play/road-or-sky', {
        accessSettings: {
          ...NO_DELAY,
          scanMode: key === 'Space' ? 'oneSwitch' : 'off',
          scanIntervalMs: MAX_DELAY_MS,
        },
      });

      for (const position of POSITIONS) {
        await waitForCard(page, position);
        // A second `down` without an `up` is an auto-repeat.
        if (position > 1) await page.keyboard.down(key);
        await page.keyboard.up(key);
        await expect(page.getByRole('progressbar')).toHaveAccessibleName(`Card ${position} of 6`);
        await tabToButton(page, 'Road');
        await page.keyboard.down(key);
      }
      await expect(page.getByText('3/6')).toBeVisible();
      await skipInputGuard(page);
      await page.keyboard.down(key);
      await page.keyboard.up(key);

      await expect(page.getByText('3/6')).toBeVisible();
    });
  }
});

test('gives a screen reader the whole transcript from Student Home to Replay', async ({ page }) => {
  await page.addInitScript(() => {
    window.transcript = [];
    speechSynthesis.speak = ({ text }) => transcript.push(`app speech: ${text}`);
    // The buttons that Tab passes on the way are the user's own navigation.
    document.addEventListener('focusin', ({ target }) => {
      if (target.role !== 'button') transcript.push(target.ariaLabel ?? target.textContent);
    });
    new MutationObserver((records) => {
      for (const { target, addedNodes } of records) {
        if (target.ariaLive) addedNodes.forEach((node) => transcript.push(node.textContent));
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await openStudentUrl(page, '/student', {
    accessSettings: { ...NO_DELAY, isScreenReaderUser: true },
  });
  const instructions = 'Choose where each card goes.';
  const expectedTranscript = ['Hello, Sam'];

  await activateButton(page, 'Play Road or sky?');
  for (const position of POSITIONS) {
    const label = await waitForCard(page, position);
    await activateButton(page, 'Sky');
    expectedTranscript.push(label, ...(position === 1 ? [instructions] : []), 'Placed in Sky');
  }
  await getButton(page, 'Replay').waitFor();
  await skipInputGuard(page);
  await activateButton(page, 'Replay');
  expectedTranscript.push(
    'Good effort, Sam!',
    '3 out of 6 correct, 50%',
    await waitForCard(page, 1),
    instructions,
  );

  expect(await page.evaluate(() => window.transcript)).toEqual(expectedTranscript);
});

test.describe('dragging', () => {
  test.beforeEach(async ({ page }) => {
    await openStudentUrl(page, '/play/road-or-sky', { accessSettings: { advanceMode: 'manual' } });
    await waitForCard(page, 1);
  });

  test('places the card in the target, and the next card starts in the slot', async ({ page }) => {
    const slotBox = await getCard(page).boundingBox();

    await dragCardOver(page, getButton(page, 'Sky'));
    await page.mouse.up();
    await expect(page.getByTestId('player-status')).toHaveText('Placed in Sky');
    await skipInputGuard(page);
    await getButton(page, 'Next').click();

    await expect.poll(() => getCard(page).boundingBox()).toEqual(slotBox);
  });

  test('returns a card that is dropped elsewhere, unscored', async ({ page }) => {
    const slotBox = await getCard(page).boundingBox();

    await dragCardOver(page, page.getByRole('progressbar'));
    await expect.poll(() => getCard(page).boundingBox()).not.toEqual(slotBox);
    await page.mouse.up();

    await expect.poll(() => getCard(page).boundingBox()).toEqual(slotBox);
    await expect(page.getByTestId('player-status')).toHaveText('Where does it go?');
  });
});

test.describe('layout', () => {
  test('keeps four unbroken 40-character names readable and reachable at 320 pt and 200% text', async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS.small);
    await openStudentUrl(page, '/play/long-names', {
      states: ['longContent', 'largeText'],
      accessSettings: { scanMode: 'twoSwitches' },
    });
    await waitForCard(page, 1);
    const targets = page.getByRole('button', { name: /^\w{40}$/ });
    await expect(targets).toHaveCount(4);

    for (const target of await targets.all()) {
      await page.keyboard.press('Space');

      await expect(target).toBeInViewport({ ratio: 1 });
      const overflow = await target
        .getByText(/\w{40}/)
        .evaluate((text) => [
          text.scrollWidth - text.clientWidth,
          text.scrollHeight - text.clientHeight,
        ]);
      expect(overflow).toEqual([0, 0]);
    }
  });

  test('fits four targets in the smallest window, and keeps the card when it rotates', async ({
    page,
  }) => {
    await openStudentUrl(page, '/play/house');
    const label = await waitForCard(page, 1);

    for (const size of [
      { width: 320, height: 568 },
      { width: 568, height: 320 },
    ]) {
      await page.setViewportSize(size);

      await expect(getButton(page, 'Instruments')).toBeInViewport({ ratio: 1 });
      await expect(getCard(page)).toBeInViewport({ ratio: 1 });
      await expect(getCard(page)).toHaveAccessibleName(label);
    }
  });

  test('moves nothing when feedback appears', async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.small);
    await openStudentUrl(page, '/play/house', {
      accessSettings: { advanceDelayMs: MAX_DELAY_MS },
    });
    const label = await waitForCard(page, 1);
    const measureParts = () =>
      page
        .getByTestId(/^(player-card|target-)/)
        .evaluateAll((parts) => parts.map((part) => part.getBoundingClientRect().toJSON()));
    const expectedRects = await measureParts();

    await getSampleTarget(page, label, false).click();
    await page.getByTestId('incorrect-badge').waitFor();

    expect(await measureParts()).toEqual(expectedRects);
  });
});
