import '@/test/expo/mockExpoModules';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from './createKeyValueStore';

const store = createKeyValueStore();

beforeEach(() => AsyncStorage.clear());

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
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));

  await expect(store.getItem('cards')).rejects.toThrow('Row too big');
});
