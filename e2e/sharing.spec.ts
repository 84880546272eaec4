import { expect, test } from './support/fixtures';
import { createJsonFile, downloadExport, renderLessonsJson } from './support/packageFiles';
import { chooseFiles, getButton, pressButton } from './support/pageActions';
import { getCard, skipInputGuard, waitForCard } from './support/playerActions';

const FRUIT_LABELS = ['Apple', 'Banana', 'Grapes'];

async function importFile(page, file, buttonName = /^Import a file/) {
  await chooseFiles(getButton(page, buttonName), file);
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
}

async function answerAllCards(page) {
  for (let position = 1; position <= 6; position += 1) {
    const label = await waitForCard(page, position);
    await expect(getCard(page).locator('img')).toHaveJSProperty('naturalWidth', 256);
    await pressButton(page, FRUIT_LABELS.includes(label) ? 'Fruit' : 'Vehicles');
  }
  await expect(page.getByText('6/6')).toBeVisible();
  await skipInputGuard(page);
}

test('a lesson reaches a family and its results return to the teacher', async ({
  page: teacher,
  secondPage: family,
}) => {
  await teacher.goto('/share');
  await importFile(teacher, createJsonFile(await renderLessonsJson()));
  await pressButton(teacher, /^Export lessons/);
  await teacher.getByRole('checkbox', { name: 'Fruit or vehicle?' }).click();
  await pressButton(teacher, 'Continue');
  const lessonFile = await downloadExport(teacher);

  await family.goto('/');
  await pressButton(family, 'Student mode');
  await importFile(family, lessonFile, 'Add lessons');
  await pressButton(family, 'Play Fruit or vehicle?');
  await answerAllCards(family);
  await pressButton(family, 'Send results');
  await family.getByRole('textbox', { name: 'Name' }).fill('Noor');
  await pressButton(family, 'Save');
  const resultsFile = await downloadExport(family);

  await teacher.goto('/share');
  await importFile(teacher, resultsFile);
  await teacher.goto('/results');

  await expect(getButton(teacher, /Fruit or vehicle\?.*Noor.*100%/)).toBeVisible();
  expect(resultsFile.name).toMatch(/^Noor results [\d-]+ [\d.]+\.cubbysort$/);
});

test('imports a package whatever its name and MIME type', async ({ page }) => {
  const file = createJsonFile(await renderLessonsJson());
  await page.goto('/');

  await importFile(page, { ...file, name: 'attachment.txt', mimeType: 'text/plain' });

  await expect(page.getByText('Fruit or vehicle?')).toBeVisible();
});

test('opens the import preview for a file dropped on the window', async ({ page }) => {
  await page.goto('/');
  const dataTransfer = await page.evaluateHandle(
    (text) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text], 'lesson.cubbysort'));
      return transfer;
    },
    JSON.stringify(await renderLessonsJson()),
  );

  await getButton(page, 'Import a file').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByRole('heading', { name: 'Import lessons' })).toBeVisible();
});

for (const [description, text] of [
  ['truncated', '{"formatVersion":1,"cards":['],
  ['deeply nested', `{"formatVersion":1,"cards":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
]) {
  test(`rejects a ${description} file`, async ({ page }) => {
    await page.goto('/');

    await chooseFiles(getButton(page, 'Import a file'), {
      ...createJsonFile({}),
      buffer: Buffer.from(text),
    });

    await expect(page.getByRole('dialog')).toContainText("This file isn't a lesson package.");
  });
}

test('imports a file with a byte order mark and CRLF line endings', async ({ page }) => {
  const text = JSON.stringify(await renderLessonsJson(), null, 2).replaceAll('\n', '\r\n');
  await page.goto('/');

  await importFile(page, { ...createJsonFile({}), buffer: Buffer.from(`\uFEFF${text}`) });

  await expect(page.getByTestId('stored-image').first()).toHaveJSProperty('naturalWidth', 256);
});

test('reports a picture that does not match its hash as missing', async ({ page }) => {
  const json = await renderLessonsJson();
  const [card, otherCard] = json.cards;
  json.images[card.imageHash] = json.images[otherCard.imageHash];
  await page.goto('/');

  await chooseFiles(getButton(page, /^Import a file/), createJsonFile(json));

  await expect(page.getByRole('dialog')).toContainText(`The picture for ${card.label} is missing.`);
});

test('keeps the report open after a double click on Import', async ({ page }) => {
  await page.clock.install({ time: '2027-01-04T09:00:00Z' });
  await page.goto('/');
  await chooseFiles(getButton(page, /^Import a file/), createJsonFile(await renderLessonsJson()));
  await getButton(page, 'Import').hover();
  await page.clock.pauseAt('2027-01-04T10:00:00Z');

  await pressButton(page, 'Import');
  await getButton(page, 'Done').click({ force: true });

  await expect(page.getByRole('heading', { name: 'Lessons imported' })).toBeVisible();
});
