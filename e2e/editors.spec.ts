import { expect, test } from './support/fixtures';
import { openWithSampleData } from './support/openWithSampleData';
import { getButton, pressButton } from './support/pageActions';
import { waitForStablePage } from './support/waitForStablePage';

/** Holds `source` until it lifts, which enlarges it, and then drags it onto `destination`. */
async function reorderByDragging(page, source, destination) {
  await destination.waitFor();
  await waitForStablePage(page);
  const sourceBox = await source.boundingBox();
  const { x, y, width, height } = await destination.boundingBox();
  await source.hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await source.boundingBox()).width)
    .toBeGreaterThan(sourceBox.width);
  await page.mouse.move(x + width * 0.75, y + height * 0.75, { steps: 12 });
  await expect.poll(() => destination.boundingBox()).not.toMatchObject({ x, y });
  await page.mouse.up();
}

test('reorders the cards of a category by dragging', async ({ page }) => {
  await openWithSampleData(page, '/category/fruit');

  await reorderByDragging(page, getButton(page, 'Apple'), getButton(page, 'Banana'));
  await pressButton(page, 'Banana');

  await expect(getButton(page, 'Move earlier')).toBeDisabled();
});

test('reorders the categories of a lesson by dragging', async ({ page }) => {
  await openWithSampleData(page, '/lesson/fruit-or-vegetable');
  const handles = page.getByTestId('drag-handle');

  await reorderByDragging(page, handles.first(), handles.last());
  await pressButton(page, 'More options for Vegetables');

  await expect(getButton(page, 'Move earlier')).toBeDisabled();
});

test('crops an image by dragging a corner', async ({ page }) => {
  await openWithSampleData(page, '/card/banana');
  await pressButton(page, 'Crop');
  const handle = page.getByTestId('crop-handle-top-left');
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 100, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, 'Done');

  const image = page.locator('img').filter({ visible: true }).last();
  await expect
    .poll(() => image.evaluate((img) => img.naturalWidth / img.naturalHeight))
    .toBeLessThan(0.8);
});

test.describe('browser back in a changed editor', () => {
  test.beforeEach(async ({ page }) => {
    await openWithSampleData(page, '/');
    await pressButton(page, 'Cards');
    await pressButton(page, 'Apple');
    await page.getByRole('textbox', { name: 'Label' }).fill('Apple pie');
  });

  test('asks each time and keeps the URL', async ({ page }) => {
    for (let pressCount = 0; pressCount < 2; pressCount += 1) {
      await page.goBack();
      await pressButton(page, 'Keep editing');
    }

    await expect(page).toHaveURL(/\/card\//);
    await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Apple pie');
  });

  test('returns to the list after Discard', async ({ page }) => {
    await page.goBack();
    await pressButton(page, 'Discard');

    await expect(getButton(page, 'Apple')).toBeVisible();
    await expect(page).toHaveURL('/cards');
  });

  test('closes only an open sheet', async ({ page }) => {
    await pressButton(page, 'Crop');
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.goBack();

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Apple pie');
  });
});

test('ignores the second click of a double click on Save', async ({ page }) => {
  await openWithSampleData(page, '/card/banana');
  await pressButton(page, 'Save');
  await getButton(page, 'Settings').hover();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await pressButton(page, 'Cards');

  await expect(page).toHaveURL('/cards');
});

test('moves the focus to a remaining control when the focused one is removed', async ({ page }) => {
  await openWithSampleData(page, '/lesson/colors');

  await getButton(page, /^Leave Banana out/).press('Enter');

  await expect(getButton(page, 'Put Banana back')).toBeVisible();
  await expect(page.locator('button:focus')).toBeVisible();
});

test('chooses a radio with an arrow key', async ({ page }) => {
  await openWithSampleData(page, '/lesson/colors');

  await page.getByRole('radio', { name: 'Immediate' }).press('ArrowRight');

  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('returns the focus to the card that opened the editor', async ({ page }) => {
  await openWithSampleData(page, '/cards');
  await getButton(page, 'Banana').press('Enter');

  await getButton(page, 'Save').press('Enter');

  await expect(getButton(page, 'Banana')).toBeFocused();
});

test('returns the focus to the heading when a renamed card has moved', async ({ page }) => {
  await openWithSampleData(page, '/cards');
  await getButton(page, 'Banana').press('Enter');
  await page.getByRole('textbox', { name: 'Label' }).fill('Yellow banana');

  await getButton(page, 'Save').press('Enter');

  await expect(page.getByRole('heading', { name: 'Cards', level: 1 })).toBeFocused();
});
