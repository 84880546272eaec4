import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';

import { MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import {
  createPhonePhoto,
  createQuadrantImage,
  createTransparentDrawing,
  describeImage,
  DRAWING_ON_WHITE_COLORS,
  QUADRANT_COLORS,
} from '@/test/testImages';

import { expect, test } from './support/fixtures';
import { chooseFiles, getButton, pressButton } from './support/pageActions';

/** Optional real files, listed with their upright sizes in its expected.tsv. */
const SAMPLE_DIRECTORY = process.env.IMAGE_SAMPLE_DIRECTORY ?? '../shared/pictures/formats';
/** Allows for JPEG loss and for decoders that manage color differently. The range is 0 to 255. */
const MAX_MEAN_SAMPLE_DIFFERENCE = 12;

/** Runs `changeImage` and resolves to the stored bytes of the image that the editor then shows. */
async function readImageAfter(page, changeImage) {
  const [previousUrl] = await page.locator('img').evaluateAll((all) => all.map(({ src }) => src));
  await changeImage();
  const bytes = await page
    .locator(`img[src^="blob:"]:not([src="${previousUrl}"])`)
    .evaluate(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()));
  await expect(page.locator('img')).toHaveCount(1);
  return Buffer.from(bytes);
}

function chooseImage(page, buffer) {
  const file = { name: 'image', mimeType: 'application/octet-stream', buffer };
  return chooseFiles(getButton(page, /^(Add image|Change)$/), file);
}

function convertImage(page, buffer) {
  return readImageAfter(page, () => chooseImage(page, buffer));
}

/** Takes two passes, because in one sharp would shrink a WebP before flattening it. */
async function renderThumbnail(bytes) {
  const flattened = sharp(bytes).autoOrient().flatten({ background: 'white' });
  const image = sharp(await flattened.jpeg().toBuffer());
  return image.resize(8, 8, { fit: 'fill' }).toColorspace('srgb').raw().toBuffer();
}

async function calculateMeanDifference(firstImage, secondImage) {
  const [first, second] = await Promise.all([firstImage, secondImage].map(renderThumbnail));
  const sum = first.reduce((total, sample, index) => total + Math.abs(sample - second[index]), 0);
  return sum / first.length;
}

test.beforeEach(({ page }) => page.goto('/card/new'));

test('puts a transparent drawing on white without enlarging it', async ({ page }) => {
  const jpeg = await convertImage(page, await createTransparentDrawing().png().toBuffer());

  expect(await describeImage(jpeg)).toMatchObject({
    format: 'jpeg',
    width: 50,
    colors: DRAWING_ON_WHITE_COLORS,
  });
});

test('stores a phone photo upright and without its location', async ({ page }) => {
  const jpeg = await convertImage(page, await createPhonePhoto(6));

  expect(await describeImage(jpeg)).toMatchObject({
    width: 40,
    height: 60,
    colors: ['blue', 'red', 'yellow', 'green'],
    hasExif: false,
  });
});

test('downscales a large photo', async ({ page }) => {
  const jpeg = await convertImage(page, await createQuadrantImage(1500, 2000).jpeg().toBuffer());

  expect(await describeImage(jpeg)).toMatchObject({
    width: 768,
    height: 1024,
    colors: QUADRANT_COLORS,
  });
});

test('renders an SVG without a size in the proportions of its view box', async ({ page }) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 4"><path d="M0 0h1v2H0"/></svg>';

  expect(await describeImage(await convertImage(page, Buffer.from(svg)))).toMatchObject({
    width: 512,
    height: 1024,
    colors: DRAWING_ON_WHITE_COLORS,
  });
});

test('rotates an image clockwise', async ({ page }) => {
  await convertImage(page, await createPhonePhoto(1));

  const jpeg = await readImageAfter(page, () => pressButton(page, 'Rotate'));

  expect(await describeImage(jpeg)).toMatchObject({ colors: ['blue', 'red', 'yellow', 'green'] });
});

test('refuses a TIFF and names the formats that work', async ({ page }) => {
  await chooseImage(page, await createQuadrantImage(8, 8).tiff().toBuffer());

  await expect(page.locator('#root').getByText('Use a JPEG, PNG, HEIC')).toBeVisible();
});

test('converts every sample file', async ({ page }) => {
  test.skip(!existsSync(SAMPLE_DIRECTORY), 'IMAGE_SAMPLE_DIRECTORY does not exist');
  const table = readFileSync(path.join(SAMPLE_DIRECTORY, 'expected.tsv'), 'utf8');
  const { data: samples } = Papa.parse(table.trim(), { header: true, dynamicTyping: true });

  for (const { file, width, height } of samples.filter(({ file }) => !file.endsWith('.tiff'))) {
    await test.step(file, async () => {
      const source = readFileSync(path.join(SAMPLE_DIRECTORY, file));
      const fitScale = MAX_IMAGE_EDGE_PX / Math.max(width, height);
      const scale = file.endsWith('.svg') ? fitScale : Math.min(1, fitScale);

      const jpeg = await convertImage(page, source);

      expect.soft(await describeImage(jpeg)).toMatchObject({
        format: 'jpeg',
        width: Math.round(width * scale),
        height: Math.round(height * scale),
        hasExif: false,
      });
      // sharp, the reference decoder, reads neither HEIC nor BMP, and ignores a PNG's gamma.
      if (/\.(heic|bmp)$/i.test(file) || source.includes('gAMA')) return;
      const difference = await calculateMeanDifference(source, jpeg);
      expect.soft(difference, file).toBeLessThan(MAX_MEAN_SAMPLE_DIFFERENCE);
    });
  }
});
