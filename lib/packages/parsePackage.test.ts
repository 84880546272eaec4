import { fromByteArray } from 'base64-js';

import { MAX_BACKUP_BYTES, MAX_PACKAGE_BYTES } from '@/constants/limits';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import backupFixture from '@/test/fixtures/packages/backup-v1.json';
import {
  createLessonsJson,
  createPackageFile,
  createResultsJson,
  hashBytes,
  ignoreProgress,
  JSON_READERS,
} from '@/test/packages';
import { createCard, createCategory, createSession } from '@/test/records';

import {
  MAX_ENTRY_LENGTH,
  MAX_JSON_DEPTH,
  MAX_PACKAGE_IMAGE_EDGE_PX,
  MAX_RECORD_COUNT,
} from './packageLimits';
import { parsePackage } from './parsePackage';

const EMPTY_PACKAGE = { formatVersion: 1, cards: [], categories: [], lessons: [] };

async function parseFile(file, reportProgress = ignoreProgress) {
  const writtenHashes = [];
  const parsed = await parsePackage(file, {
    reportProgress,
    hashBytes: async (bytes) => hashBytes(bytes),
    writeMedia: async (_field, hash) => void writtenHashes.push(hash),
  });
  return { ...parsed, writtenHashes };
}

function createSizedFile(json, sizeBytes) {
  return createFakeInputFile('large', JSON.stringify(json), { sizeBytes });
}

/** A start marker followed by a frame header that declares the size. */
function createJpegHeader(edgePx) {
  const edge = [edgePx >> 8, edgePx & 0xff];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, ...edge, ...edge, 1, 1, 0x11, 0]);
}

describe.each(JSON_READERS)('%s', (reader) => {
  const parseJson = (json) => parseFile(createPackageFile(json, reader));
  const parseCard = (fields) => parseJson({ ...EMPTY_PACKAGE, cards: [createCard(fields)] });

  it.each([
    ['lessons', createLessonsJson()],
    ['results', createResultsJson([createSession()])],
  ])('recognizes %s without a packageType', async (packageType, json) => {
    expect((await parseJson(json)).content.packageType).toBe(packageType);
  });

  it.each([
    ['an empty file', ''],
    ['plain text', 'Dear parents'],
    ['an array', '[]'],
    ['JSON from another app', { name: 'cards' }],
    ['a truncated file', JSON.stringify(createLessonsJson()).slice(0, -1)],
    ['text after the JSON', `${JSON.stringify(EMPTY_PACKAGE)} x`],
    ['a missing version', { ...EMPTY_PACKAGE, formatVersion: undefined }],
    ['version 0', { ...EMPTY_PACKAGE, formatVersion: 0 }],
    ['an unknown packageType', { ...EMPTY_PACKAGE, packageType: 'stickers' }],
    ['a missing collection', { ...EMPTY_PACKAGE, cards: undefined }],
    ['a collection that is an object', { ...EMPTY_PACKAGE, cards: { first: createCard() } }],
    ['results without any valid session', createResultsJson([{}])],
    ['a null record', { ...EMPTY_PACKAGE, cards: [null] }],
    [
      'an invalid record before the version',
      { cards: [{}], categories: [], lessons: [], formatVersion: 1 },
    ],
  ])('rejects %s', async (_name, content) => {
    await expect(parseJson(content)).rejects.toMatchObject({ reason: 'invalid' });
  });

  it.each([
    { id: '../settings' },
    { imageHash: '../apple' },
    { label: ' ' },
    { label: 'a'.repeat(61) },
    { label: { toString: 1 } },
    { updatedAt: '2027-13-45T00:00:00Z' },
  ])('rejects a card with %j', async (fields) => {
    await expect(parseCard(fields)).rejects.toMatchObject({ reason: 'invalid' });
  });

  it.each([
    ['results package', createResultsJson([])],
    ['backup', backupFixture],
  ])('omits and counts an invalid session of a %s', async (_name, json) => {
    const sessions = [createSession({ id: 'invalid', correct: -1 }), createSession()];

    const { content, invalidRecordCount } = await parseJson({ ...json, sessions });

    expect(content.sessions).toEqual([createSession()]);
    expect(invalidRecordCount).toBe(1);
  });

  it('reports a newer version that follows records of an unknown shape', async () => {
    await expect(parseJson({ cards: [{ face: 'new' }], formatVersion: 2 })).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  it('drops unknown fields, even one named like an Object member', async () => {
    const { content } = await parseCard({ constructor: 'x', sticker: true });

    expect(content.cards).toStrictEqual([createCard()]);
  });

  it('reads null in an optional field as absent', async () => {
    expect((await parseCard({ description: null })).content.cards).toStrictEqual([createCard()]);
  });

  it('normalizes text as the forms do', async () => {
    expect((await parseCard({ label: ' Cafe\u0301 ' })).content.cards[0].label).toBe('Caf\u00e9');
  });

  it("takes a category's image hash from its imagePath", async () => {
    const imageHash = 'c'.repeat(64);
    const category = createCategory({ imagePath: `file:///other/images/${imageHash}.jpg` });

    const { content } = await parseJson({ ...EMPTY_PACKAGE, categories: [category] });

    expect(content.categories).toEqual([createCategory({ imageHash })]);
  });

  it.each([
    ['does not match its hash', fromByteArray(createFakeJpeg('other'))],
    ['is not base64', '%%%'],
    ['is not a string', 7],
    [
      'supplies its own hash',
      { bytes: [...createFakeJpeg('other')], hash: hashBytes(createFakeJpeg('banana')) },
    ],
  ])('skips an image that %s', async (_name, value) => {
    const images = { [hashBytes(createFakeJpeg('banana'))]: value };

    expect((await parseJson({ ...EMPTY_PACKAGE, images })).writtenHashes).toEqual([]);
  });

  it.each([
    ['an image that is not a JPEG', 'images', new TextEncoder().encode('<svg></svg>')],
    ['an image with too many pixels', 'images', createJpegHeader(MAX_PACKAGE_IMAGE_EDGE_PX + 1)],
    ['a clip that is not audio', 'audioClips', createFakeJpeg('banana')],
  ])('skips %s although it matches its hash', async (_name, field, bytes) => {
    const json = { ...EMPTY_PACKAGE, [field]: { [hashBytes(bytes)]: fromByteArray(bytes) } };

    expect((await parseJson(json)).writtenHashes).toEqual([]);
  });

  it('rejects nesting beyond the depth limit', async () => {
    const extra = JSON.parse('['.repeat(MAX_JSON_DEPTH) + ']'.repeat(MAX_JSON_DEPTH));

    await expect(parseJson({ ...EMPTY_PACKAGE, extra })).rejects.toThrow('MAX_JSON_DEPTH');
  });

  it('rejects a collection beyond the record limit', async () => {
    const extra = Array(MAX_RECORD_COUNT + 1).fill(0);

    await expect(parseJson({ ...EMPTY_PACKAGE, extra })).rejects.toMatchObject({
      reason: 'tooManyRecords',
    });
  });

  it('rejects a string beyond the length limit', async () => {
    const extra = 'a'.repeat(MAX_ENTRY_LENGTH * 1.1);

    await expect(parseJson({ ...EMPTY_PACKAGE, extra })).rejects.toMatchObject({
      reason: 'entryTooLarge',
    });
  });

  it('stops when the progress reporter rejects', async () => {
    const reportProgress = jest.fn().mockRejectedValue(new Error('Aborted'));

    await expect(
      parseFile(createPackageFile(createLessonsJson(), reader), reportProgress),
    ).rejects.toThrow('Aborted');
    expect(reportProgress).toHaveBeenCalledTimes(1);
  });
});

describe('file size', () => {
  it('streams a file that reports 199 MB, with progress', async () => {
    const paddedText = JSON.stringify(createLessonsJson()).replace(
      '"images"',
      `${' '.repeat(300_000)}"images"`,
    );
    const readText = jest.fn();
    const fractions = [];

    const { writtenHashes } = await parseFile(
      createFakeInputFile('large', paddedText, { sizeBytes: 199_000_000, readText }),
      async (fraction) => void fractions.push(fraction),
    );

    expect(writtenHashes).toHaveLength(6);
    expect(readText).not.toHaveBeenCalled();
    expect(fractions.at(-1)).toBeGreaterThan(fractions[0]);
  });

  it('refuses a package of 201 MB after its first kilobyte', async () => {
    const file = createSizedFile(createLessonsJson(), 201_000_000);

    await expect(parseFile(file)).rejects.toMatchObject({ reason: 'packageTooLarge' });
    expect(file.bytesRead).toBe(1024);
  });

  it('reads a backup beyond the package limit', async () => {
    const { content } = await parseFile(createSizedFile(backupFixture, MAX_PACKAGE_BYTES + 1));

    expect(content.packageType).toBe('backup');
  });

  it('applies the package limit to a backup whose first field is not packageType', async () => {
    const file = createSizedFile({ formatVersion: 1, ...backupFixture }, MAX_PACKAGE_BYTES + 1);

    await expect(parseFile(file)).rejects.toMatchObject({ reason: 'packageTooLarge' });
  });

  it('refuses a backup beyond the backup limit', async () => {
    const file = createSizedFile(backupFixture, MAX_BACKUP_BYTES + 1);

    await expect(parseFile(file)).rejects.toMatchObject({ reason: 'backupTooLarge' });
  });

  it('refuses a binary file after its first kilobyte', async () => {
    const file = createFakeInputFile('video.mp4', new Uint8Array(5000).fill(0xff));

    await expect(parseFile(file)).rejects.toMatchObject({ reason: 'invalid' });
    expect(file.bytesRead).toBe(1024);
  });
});

it('drops an invalid setting from a backup and keeps the others', async () => {
  const settings = { language: 'fr', theme: 'dark' };

  const { content } = await parseFile(createPackageFile({ ...backupFixture, settings }));

  expect(content.settings).toEqual({ theme: 'dark' });
});
