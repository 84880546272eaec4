import { expect, test } from './support/fixtures';
import { pressButton } from './support/pageActions';

function getOpenElsewhereHeading(page) {
  return page.getByRole('heading', { name: 'Cubby Sort is open in another window' });
}

function getCategoryRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function addCategory(page, name) {
  await pressButton(page, 'Add a new category');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(page).toHaveURL('/categories');
  await expect(getCategoryRow(page, name)).toBeVisible();
}

test.use({ viewport: { width: 390, height: 844 } });

test('two tabs take turns and keep the changes of both', async ({ page: firstTab, context }) => {
  await firstTab.goto('/categories');
  await addCategory(firstTab, 'Fruit');
  const secondTab = await context.newPage();
  await secondTab.goto('/categories');
  await expect(getOpenElsewhereHeading(secondTab)).toBeVisible();
  await addCategory(firstTab, 'Vehicles');

  await pressButton(secondTab, 'Use it here');
  await expect(getOpenElsewhereHeading(firstTab)).toBeVisible();
  await addCategory(secondTab, 'Animals');
  await pressButton(firstTab, 'Use it here');
  await addCategory(firstTab, 'Clothes');
  await firstTab.reload();

  for (const name of ['Animals', 'Clothes', 'Fruit', 'Vehicles']) {
    await expect(getCategoryRow(firstTab, name)).toBeVisible();
  }
});
