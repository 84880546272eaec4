import '@/test/expo/mockExpoModules';

import { Platform } from 'react-native';

import { addFile, disk, listCachedFiles, readFileText } from '@/test/expo/disk';
import { shareSheet } from '@/test/expo/sharing';

import { createFileExporter } from './createFileExporter';

jest.mock('./waitForDismissal');

const HOUR_MS = 60 * 60 * 1000;
const DIRECTORY_URI = Platform.select({ ios: 'file:///drive', android: 'content://drive/tree/1' });

async function createExport(name = 'Fruit.cubbysort') {
  const file = await createFileExporter().createFile(name, 'application/json');
  await file.appendText('["🍌",');
  await file.appendText('"é"]');
  return file;
}

afterEach(() => jest.useRealTimers());

describe('share sheet', () => {
  it('shares the appended parts as one file', async () => {
    const file = await createExport();

    expect(await file.deliverFile('shareSheet')).toBe('delivered');
    expect(shareSheet.sharedFiles).toMatchObject([
      { name: 'Fruit.cubbysort', text: '["🍌","é"]', mimeType: 'application/json' },
    ]);
  });

  it('appends the text of a Blob', async () => {
    const file = await createFileExporter().createFile('Fruit.cubbysort', 'application/json');

    await file.appendText(new Blob(['"é"']));
    await file.deliverFile('shareSheet');

    expect(shareSheet.sharedFiles).toMatchObject([{ text: '"é"' }]);
  });

  it('keeps URI syntax in a file name as text', async () => {
    const name = 'Week [2] #1 100% ^ りんご.cubbysort';

    await (await createExport(name)).deliverFile('shareSheet');

    expect(shareSheet.sharedFiles).toMatchObject([{ name }]);
  });

  it('anchors the iPad popover inside the window', async () => {
    await (await createExport()).deliverFile('shareSheet');

    expect(shareSheet.sharedFiles[0].anchor).toMatchObject({ x: 375, y: 667 });
  });

  it('reports a cancel when a share sheet is already open', async () => {
    shareSheet.isOpen = true;

    expect(await (await createExport()).deliverFile('shareSheet')).toBe('canceled');
  });

  it.each([
    ['keeps', 23, '["🍌","é"]'],
    ['deletes', 25, undefined],
  ])('%s a shared file after %i hours', async (_description, hours, expectedText) => {
    jest.useFakeTimers();
    await (await createExport()).deliverFile('shareSheet');

    jest.advanceTimersByTime(hours * HOUR_MS);
    await createExport();

    expect(readFileText(shareSheet.sharedFiles[0].uri)).toBe(expectedText);
  });
});

describe('directory', () => {
  beforeEach(() => {
    disk.directories.add(DIRECTORY_URI);
    disk.pickedDirectoryUri = DIRECTORY_URI;
  });

  it('moves the file out of the cache into the picked directory', async () => {
    expect(await (await createExport()).deliverFile('directory')).toBe('delivered');

    expect(readFileText(`${DIRECTORY_URI}/Fruit.cubbysort`)).toBe('["🍌","é"]');
    expect(listCachedFiles()).toEqual([]);
  });

  it('numbers the file instead of overwriting one of the same name', async () => {
    addFile(`${DIRECTORY_URI}/Fruit.cubbysort`, 'first');
    addFile(`${DIRECTORY_URI}/Fruit (2).cubbysort`, 'second');

    await (await createExport()).deliverFile('directory');

    expect(readFileText(`${DIRECTORY_URI}/Fruit.cubbysort`)).toBe('first');
    expect(readFileText(`${DIRECTORY_URI}/Fruit (3).cubbysort`)).toBe('["🍌","é"]');
  });

  it('reports a canceled picker and leaves no file', async () => {
    disk.pickedDirectoryUri = undefined;

    expect(await (await createExport()).deliverFile('directory')).toBe('canceled');
    expect(disk.files.size).toBe(0);
  });

  it('rejects when the directory is full', async () => {
    const file = await createExport();
    disk.isFull = true;

    await expect(file.deliverFile('directory')).rejects.toThrow('ENOSPC');
  });

  it('allows discarding a file that was delivered', async () => {
    const file = await createExport();
    await file.deliverFile('directory');

    await expect(file.discardFile()).resolves.toBeUndefined();
  });
});

it('leaves no file or handle after a discard', async () => {
  await (await createExport()).discardFile();

  expect(listCachedFiles()).toEqual([]);
  expect(disk.openHandleCount).toBe(0);
});
