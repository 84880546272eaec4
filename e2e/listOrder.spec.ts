import sortBy from 'lodash/sortBy';

import { createImageFile } from './support/createImageFile';
import { expect, test } from './support/fixtures';
import { openWithSampleData } from './support/openWithSampleData';
import { chooseFiles, getButton, pressButton } from './support/pageActions';
import { waitForStablePage } from './support/waitForStablePage';

function getTiles(page) {
  return page.getByRole('button').filter({ has: page.getByTestId('stored-image') });
}

/** Tab and screen readers follow the order of the DOM. */
async function expectVisualOrder(locator) {
  await waitForStablePage(locator.page());
  const positions = await locator.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y } = element.getBoundingClientRect();
      return { x, y };
    }),
  );
  expect(positions.length).toBeGreaterThan(1);
  expect(positions).toEqual(sortBy(positions, ['y', 'x']));
}

test.describe('the Cards grid', () => {
  test.beforeEach(({ page }) => openWithSampleData(page, '/cards'));

  test('is in visual order after a search is cleared', async ({ page }) => {
    const searchField = page.getByRole('textbox', { name: 'Search' });
    await searchField.fill('b');

    await searchField.clear();

    await expectVisualOrder(getTiles(page));
  });

  test('is in visual order after a card is renamed', async ({ page }) => {
    await pressButton(page, 'Apple');
    await page.getByRole('textbox', { name: 'Label' }).fill('Abacus');

    await pressButton(page, 'Save');

    await expect(getTiles(page).first()).toHaveAccessibleName('Abacus');
    await expectVisualOrder(getTiles(page));
  });

  test('lets Tab reach the last card through recycled cells', async ({ page }) => {
    const placeholder = await page.getByRole('textbox').getAttribute('placeholder');
    const cardCount = Number(/\d+/.exec(placeholder)[0]);
    await getTiles(page).first().focus();

    for (let index = 1; index < cardCount; index += 1) {
      await page.keyboard.press('Tab');
      await waitForStablePage(page);
    }

    await expect(getButton(page, 'Zebra')).toBeFocused();
  });
});

test('scrolls a focused control clear of the dock', async ({ page }) => {
  await openWithSampleData(page, '/');
  const button = getButton(page, /^More options/).nth(1);
  await button.waitFor();
  await waitForStablePage(page);
  const initialBox = await button.boundingBox();
  // The window ends just below the button, so the dock covers it.
  await page.setViewportSize({ width: 390, height: Math.ceil(initialBox.y + initialBox.height) });
  await waitForStablePage(page);

  await button.focus();

  const { y, height } = await button.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await page.getByRole('navigation').boundingBox()).y);
});

test('keeps added pictures in visual order when the first one finishes last', async ({ page }) => {
  const labelFields = page.getByRole('textbox', { name: 'Label' });
  await page.goto('/cards');
  const releaseConversion = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    let postFirstMessage;
    Worker.prototype.postMessage = function delayFirstMessage(...parameters) {
      Worker.prototype.postMessage = postMessage;
      postFirstMessage = () => this.postMessage(...parameters);
    };
    return () => postFirstMessage();
  });
  const files = await Promise.all(['banana', 'carrot', 'pear'].map(createImageFile));
  await chooseFiles(getButton(page, 'Add pictures'), files);
  await expect(labelFields).toHaveCount(2);

  await releaseConversion.evaluate((postFirstMessage) => postFirstMessage());

  await expect(labelFields).toHaveCount(3);
  await expectVisualOrder(labelFields);
});
