import { createLesson } from '../support/authorActions';
import { createDeployment, deleteDeployment } from '../support/deployment';
import { expect, test } from '../support/fixtures';
import { getButton, pressButton } from '../support/pageActions';
import { dragCardOver, getCard, waitForCard } from '../support/playerActions';

const FRUIT = ['Banana', 'Grapes', 'Lemon'];
const ANIMALS = ['Cow', 'Pig', 'Horse'];

function getCorrectTarget(page, label) {
  return getButton(page, FRUIT.includes(label) ? 'Fruit' : 'Animals');
}

function getIncorrectTarget(page, label) {
  return getButton(page, FRUIT.includes(label) ? 'Animals' : 'Fruit');
}

test.beforeEach(createDeployment);
test.afterEach(deleteDeployment);

test('goes from a fresh install to a score of 5/6 (83%)', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No lessons yet')).toBeVisible();

  await createLesson(page, 'First sort', { Fruit: FRUIT, Animals: ANIMALS });
  await pressButton(page, 'Student mode');
  await expect(getButton(page, 'Play First sort')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Play First sort');
  await expect(getCard(page).locator('img')).toHaveJSProperty('naturalWidth', 1024);

  await dragCardOver(page, getCorrectTarget(page, await waitForCard(page, 1)));
  await page.mouse.up();
  await getIncorrectTarget(page, await waitForCard(page, 2)).click();
  for (const position of [3, 4, 5, 6]) {
    await getCorrectTarget(page, await waitForCard(page, position)).click();
  }

  await expect(page.getByText('5/6', { exact: true })).toBeVisible();
  await expect(page.getByText('83%', { exact: true })).toBeVisible();
});
