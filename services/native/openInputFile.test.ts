import '@/test/expo/mockExpoModules';

import { addFile, disk, listCachedFiles, readFileText } from '@/test/expo/disk';

import { openInputFile } from './openInputFile';

const TEXT = '0123456789';
const CONTENT_URI = 'content://provider/42';

function openLocalFile({ isTemporary = true } = {}) {
  return openInputFile({ uri: addFile('file:///inbox/a.txt', TEXT), name: 'a.txt', isTemporary });
}

function openProviderFile(kind, reportedSize = TEXT.length) {
  disk.providerFiles.set(CONTENT_URI, { bytes: Buffer.from(TEXT), kind, reportedSize });
  return openInputFile({ uri: CONTENT_URI, name: 'a.txt', isTemporary: true });
}

async function readRange(file, offset, length) {
  return Buffer.from(await file.readBytes(offset, length)).toString();
}

describe.each([
  ['a local file', () => openLocalFile()],
  ['a document URI', () => openProviderFile('document')],
  ['an attachment URI', () => openProviderFile('attachment')],
  ['a pipe', () => openProviderFile('pipe')],
  ['a pipe of unknown size', () => openProviderFile('pipe', 0)],
])('%s', (_description, openFile) => {
  it('has its size', async () => {
    expect((await openFile()).sizeBytes).toBe(10);
  });

  it('is read as text', async () => {
    expect(await (await openFile()).readText()).toBe(TEXT);
  });

  it('is read in ranges up to its end', async () => {
    const file = await openFile();

    expect(await readRange(file, 0, 6)).toBe('012345');
    expect(await readRange(file, 6, 6)).toBe('6789');
  });

  it('leaves no copy or handle after release', async () => {
    const file = await openFile();
    await file.readBytes(4, 2);

    await file.releaseFile();

    expect(disk.files.size).toBe(0);
    expect(disk.openHandleCount).toBe(0);
  });
});

it('gives the size and first bytes of a large document without copying it', async () => {
  const file = await openProviderFile('document', 3e9);

  await file.readBytes(0, 4);

  expect(file.sizeBytes).toBe(3e9);
  expect(listCachedFiles()).toEqual([]);
});

it('leaves no partial copy when the disk is full', async () => {
  const file = await openProviderFile('attachment');
  disk.isFull = true;

  await expect(file.readBytes(0, 4)).rejects.toThrow('ENOSPC');

  expect(listCachedFiles()).toEqual([]);
});

it("keeps the user's own document on release", async () => {
  await (await openProviderFile('document')).releaseFile();

  expect(disk.providerFiles.has(CONTENT_URI)).toBe(true);
});

it("keeps the user's own local file on release", async () => {
  await (await openLocalFile({ isTemporary: false })).releaseFile();

  expect(readFileText('file:///inbox/a.txt')).toBe(TEXT);
});
