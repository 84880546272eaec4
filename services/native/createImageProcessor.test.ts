import '@/test/expo/mockExpoModules';

import { captureWarnings } from '@/test/captureWarnings';
import { addFile, disk, listCachedFiles } from '@/test/expo/disk';
import { sharedObjects } from '@/test/expo/FakeSharedObject';
import { imageDecoder } from '@/test/expo/images';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import {
  createPhonePhoto,
  createQuadrantImage,
  createTransparentDrawing,
  describeImage,
  DRAWING_ON_WHITE_COLORS,
  QUADRANT_COLORS,
} from '@/test/testImages';

import { createImageProcessor } from './createImageProcessor';

const processor = createImageProcessor();

function convertBytes(bytes) {
  return processor.convertToJpeg(createFakeInputFile('image', bytes));
}

async function describeConversion(bytes) {
  const { jpegBytes } = await convertBytes(bytes);
  return describeImage(jpegBytes);
}

function createJpeg(width, height) {
  return createQuadrantImage(width, height).jpeg().toBuffer();
}

describe('convertToJpeg', () => {
  it.each(['png', 'gif', 'webp', 'avif'])('puts a transparent %s on white', async (format) => {
    const drawing = await createTransparentDrawing().toFormat(format).toBuffer();

    expect(await describeConversion(drawing)).toMatchObject({
      format: 'jpeg',
      colors: DRAWING_ON_WHITE_COLORS,
    });
  });

  it('keeps the colors of an opaque image that has an alpha channel', async () => {
    const png = await createQuadrantImage(61, 41).ensureAlpha().png().toBuffer();

    expect(await describeConversion(png)).toMatchObject({ colors: QUADRANT_COLORS });
  });

  it('turns a photo with EXIF orientation 6 upright', async () => {
    expect(await describeConversion(await createPhonePhoto(6))).toMatchObject({
      width: 40,
      height: 60,
      colors: ['blue', 'red', 'yellow', 'green'],
    });
  });

  it('keeps no location data in the result or in a cache', async () => {
    const photo = await createPhonePhoto(6);

    const result = await describeConversion(photo);

    expect(await describeImage(photo)).toMatchObject({ hasExif: true });
    expect(result).toMatchObject({ hasExif: false });
    expect([...imageDecoder.diskCache, ...listCachedFiles()]).toEqual([]);
  });

  it('downscales a large photo without decoding it at full size', async () => {
    const result = await describeConversion(await createJpeg(1500, 2000));

    expect(result).toMatchObject({ width: 768, height: 1024 });
    expect(imageDecoder.largestBitmapEdgePx).toBe(1024);
  });

  it('downscales an image whose decoder cannot subsample', async () => {
    imageDecoder.canSubsample = false;

    const result = await describeConversion(await createJpeg(4000, 1));

    expect(result).toMatchObject({ width: 1024, height: 1 });
  });

  it('does not enlarge a small image', async () => {
    const result = await describeConversion(await createJpeg(30, 20));

    expect(result).toMatchObject({ width: 30, height: 20 });
  });

  it('refuses a file that is not an image', async () => {
    expect(await convertBytes('%PDF-1.7')).toEqual({ status: 'unsupportedFormat' });
  });

  it('refuses a damaged image', async () => {
    captureWarnings();

    expect(await convertBytes(createFakeJpeg('damaged'))).toEqual({ status: 'unsupportedFormat' });
  });

  it('rejects on a full disk instead of reporting an unsupported format', async () => {
    disk.isFull = true;

    await expect(convertBytes(await createJpeg(30, 20))).rejects.toThrow('ENOSPC');
  });

  it('releases every bitmap and temporary file', async () => {
    await convertBytes(await createTransparentDrawing().png().toBuffer());

    expect(sharedObjects.live.size).toBe(0);
    expect(listCachedFiles()).toEqual([]);
  });
});

it('deletes the decoded images that an earlier launch cached', () => {
  imageDecoder.diskCache.push(createFakeJpeg('deleted photo'));

  createImageProcessor();

  expect(imageDecoder.diskCache).toEqual([]);
});

describe('editImage', () => {
  async function describeEdit(edit) {
    const uri = addFile('file:///app/Documents/images/a.jpg', await createJpeg(60, 40));
    return describeImage(await processor.editImage(uri, edit));
  }

  it('rotates clockwise', async () => {
    expect(await describeEdit({ rotationDegrees: 90 })).toMatchObject({
      width: 40,
      height: 60,
      colors: ['blue', 'red', 'yellow', 'green'],
    });
  });

  it('crops after rotating', async () => {
    const crop = { x: 0.5, y: 0, width: 0.5, height: 1 };

    expect(await describeEdit({ rotationDegrees: 90, crop })).toMatchObject({
      width: 20,
      height: 60,
      colors: ['red', 'red', 'green', 'green'],
    });
  });

  it('releases every bitmap and temporary file', async () => {
    await describeEdit({ rotationDegrees: 180 });

    expect(sharedObjects.live.size).toBe(0);
    expect(listCachedFiles()).toEqual([]);
  });
});
