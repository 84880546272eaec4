import { expect, test } from './support/fixtures';
import { getButton, pressButton } from './support/pageActions';
import { SAMPLE_APP_URL } from './support/staticServer';
import { waitForStablePage } from './support/waitForStablePage';

test.use({ baseURL: SAMPLE_APP_URL });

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
  await page.goto('/category/fruit');

  await reorderByDragging(page, getButton(page, 'Apple'), getButton(page, 'Banana'));
  await pressButton(page, 'Banana');

  await expect(getButton(page, 'Move earlier')).toBeDisabled();
});

test('reorders the categories of a lesson by dragging', async ({ page }) => {
  await page.goto('/lesson/fruit-or-vegetable');
  const handles = page.getByTestId('drag-handle');

  await reorderByDragging(page, handles.first(), handles.last());
  await pressButton(page, 'More options for Vegetables');

  await expect(getButton(page, 'Move earlier')).toBeDisabled();
});

test('crops an image by dragging a corner', async ({ page }) => {
  await page.goto('/card/banana');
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

test('asks before browser back discards an edit, and can still save it', async ({ page }) => {
  await page.goto('/cards');
  await pressButton(page, 'Apple');
  await page.getByLabel('Label').fill('Apple pie');

  await page.goBack();
  await pressButton(page, 'Keep editing');
  await page.getByLabel('Label').press('Enter');

  await expect(getButton(page, 'Apple pie')).toBeVisible();
  await expect(page).toHaveURL('/cards');
});
