import { expect, test } from './support/fixtures';
import { getButton, pressButton } from './support/pageActions';
import { VIEWPORTS } from './support/viewports';
import { waitForStablePage } from './support/waitForStablePage';

test.use({ viewport: VIEWPORTS.desktop });

function getPageHeading(page, name) {
  return page.getByRole('heading', { name, level: 1 });
}

async function openEditedCategory(page) {
  await page.goto('/categories');
  await pressButton(page, 'Create a category');
  await page.getByRole('textbox', { name: 'Name' }).fill('Fruit');
}

test('names each section in the page title', async ({ page }) => {
  await page.goto('/');

  for (const section of ['Categories', 'Cards', 'Results', 'Lessons', 'Settings']) {
    await pressButton(page, section);
    await expect(page).toHaveTitle(`${section} · Cubby Sort`);
  }
});

test('draws a focus ring on the control that Tab reaches', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Lessons').focus();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Categories')).toHaveCSS('outline', /solid 3px/);
});

test('focuses the heading of a section that is opened again from the sidebar', async ({ page }) => {
  await page.goto('/categories');
  await getButton(page, 'Create a category').focus();
  await pressButton(page, 'Lessons');

  await pressButton(page, 'Categories');

  await expect(getPageHeading(page, 'Categories')).toBeFocused();
});

test('closes a dialog with Escape', async ({ page }) => {
  await openEditedCategory(page);
  await pressButton(page, 'Close');
  // react-native-web adds the role, and then its Escape listener, after the content has appeared.
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await waitForStablePage(page);

  await page.keyboard.press('Escape');

  await expect(page.getByText('Discard your changes?')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Fruit');
});

test('submits a form with Enter', async ({ page }) => {
  await openEditedCategory(page);

  await page.keyboard.press('Enter');

  await expect(getButton(page, /^Fruit/)).toBeVisible();
});

test('stays on the same screen after a reload', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Settings');
  await expect(page).toHaveURL('/settings');

  await page.reload();

  await expect(getPageHeading(page, 'Settings')).toBeVisible();
});

test('returns to the previous section with browser back', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Cards');
  await pressButton(page, 'Categories');
  await expect(page).toHaveURL('/categories');

  await page.goBack();

  await expect(getPageHeading(page, 'Cards')).toBeVisible();
});

test('closes an editor that was opened by its URL to Home', async ({ page }) => {
  await page.goto('/card/new');

  await pressButton(page, 'Close');

  await expect(getPageHeading(page, 'Lessons')).toBeVisible();
});

for (const url of [
  '/unknown',
  '/card/unknown',
  '/category/unknown',
  '/lesson/unknown',
  '/session/unknown',
  '/students/unknown',
]) {
  test(`leads from the not-found screen of ${url} to Home`, async ({ page }) => {
    await page.goto(url);

    await pressButton(page, 'Go to lessons');

    await expect(getPageHeading(page, 'Lessons')).toBeVisible();
  });
}
