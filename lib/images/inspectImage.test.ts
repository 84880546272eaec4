import { createQuadrantImage, createTransparentDrawing } from '@/test/testImages';

import { inspectImage } from './inspectImage';

function inspectText(text) {
  return inspectImage(new TextEncoder().encode(text));
}

it.each(['jpeg', 'png', 'gif', 'webp', 'tiff', 'avif'])('identifies %s', async (format) => {
  const bytes = await createQuadrantImage(16, 16).toFormat(format).toBuffer();

  expect(inspectImage(bytes)).toMatchObject({ status: 'accepted', format });
});

it.each([
  ['heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['svg', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['svg', '\ufeff<?xml version="1.0"?>\r\n<!-- Editor -->\r\n<svg\r\n>'],
])('identifies %s from the header %j', (format, header) => {
  expect(inspectText(header)).toMatchObject({ status: 'accepted', format });
});

it.each([
  ['an empty file', ''],
  ['a video', '\0\0\0\x18ftypmp42\0\0\0\0isom'],
  ['text that starts like a BMP', 'BMX bikes for the transport lesson'],
  ['a web page with an inline SVG', '<!doctype html><html><svg></svg></html>'],
  ['JSON that mentions SVG', '{"label":"<svg >"}'],
])('refuses %s', (_description, header) => {
  expect(inspectText(header)).toEqual({ status: 'unsupportedFormat' });
});

it('refuses a small file that declares too many pixels', async () => {
  const png = await createQuadrantImage(16, 16).png().toBuffer();
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(20_000, 20);

  expect(inspectImage(png)).toEqual({ status: 'tooManyPixels' });
});

it.each(['jpeg', 'png', 'avif'])('rules out transparency in an opaque %s', async (format) => {
  const bytes = await createQuadrantImage(16, 16).toFormat(format).toBuffer();

  expect(inspectImage(bytes)).toMatchObject({ canBeTransparent: false });
});

it.each([
  ['png', {}],
  ['png', { palette: true }],
  ['avif', {}],
])('detects transparency in a %s with the options %j', async (format, options) => {
  const bytes = await createTransparentDrawing().toFormat(format, options).toBuffer();

  expect(inspectImage(bytes)).toMatchObject({ canBeTransparent: true });
});
