import '@/test/expo/mockExpoModules';

import { addFile, CACHE_URI, disk, listCachedFiles } from '@/test/expo/disk';
import { pickers } from '@/test/expo/pickers';

import { createPlatformServices } from './createPlatformServices';

jest.mock('./native/waitForDismissal');

it('hashes bytes to lowercase hex with leading zeros', async () => {
  const hash = await createPlatformServices().crypto.hashBytes(Buffer.from('abc'));

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

it('picks several files at once', async () => {
  pickers.selection = [
    { name: 'lesson.bin', text: '{}' },
    { name: 'results', text: '{}' },
  ];

  const files = await createPlatformServices().filePicker.pickFiles();

  expect(files.map(({ name }) => name)).toEqual(['lesson.bin', 'results']);
});

it('always holds the writer lock on a phone', async () => {
  expect(await createPlatformServices().writerLock.acquireLock(jest.fn())).toBe(true);
});

it('deletes the stale temporary files of an earlier launch', () => {
  disk.directories.add(`${CACHE_URI}temporary`).add(`${CACHE_URI}temporary/1000-1`);
  addFile(`${CACHE_URI}temporary/1000-1/Backup.cubbysort`, '{}');

  createPlatformServices();

  expect(listCachedFiles()).toEqual([]);
});
