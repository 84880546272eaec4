import '@/test/expo/mockExpoModules';

import { captureWarnings } from '@/test/captureWarnings';
import { asyncStorage } from '@/test/expo/asyncStorage';
import { disk } from '@/test/expo/disk';

import { createKeyValueStore } from './createKeyValueStore';

const store = createKeyValueStore();

it('reads back a value', async () => {
  await store.setItem('cards', '[]');

  expect(await store.getItem('cards')).toBe('[]');
});

it('lists the keys that have not been removed', async () => {
  await store.setItem('cards', '[]');
  await store.setItem('lessons', '[]');

  await store.removeItem('cards');

  expect(await store.listKeys()).toEqual(['lessons']);
});

it('rejects a failed read instead of reporting an absent key', async () => {
  asyncStorage.isReadable = false;

  await expect(store.getItem('cards')).rejects.toThrow('Failed to read');
});

it.each(['setItem', 'removeItem'])('keeps the old value when %s fails', async (method) => {
  captureWarnings();
  await store.setItem('cards', 'old');
  disk.isFull = true;

  await expect(store[method]('cards', 'new')).rejects.toThrow('disk is full');

  expect(await store.getItem('cards')).toBe('old');
});
