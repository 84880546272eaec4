import '@/test/expo/mockExpoModules';

import { disk } from '@/test/expo/disk';

import { createFileStore } from './createFileStore';

const PATH = 'sessions/one.json';

function moveDocumentDirectory(newUri) {
  const rebaseKey = (key) => `${key}/`.replace(disk.documentUri, newUri).slice(0, -1);
  disk.files = new Map([...disk.files].map(([key, bytes]) => [rebaseKey(key), bytes]));
  disk.directories = new Set([...disk.directories].map(rebaseKey));
  disk.documentUri = newUri;
}

it('reads back text in any script', async () => {
  await createFileStore().writeText(PATH, 'تفاحة りんご 🍌');

  expect(await createFileStore().readText(PATH)).toBe('تفاحة りんご 🍌');
});

it('reads back the base64 and the size of bytes', async () => {
  const store = createFileStore();

  await store.writeBytes('images/a.jpg', Uint8Array.of(255, 0, 1));

  expect(await store.readBase64('images/a.jpg')).toBe('/wAB');
  expect(await store.getSizeBytes('images/a.jpg')).toBe(3);
});

it.each(['readText', 'readBase64', 'getSizeBytes', 'loadUri'])(
  'resolves %s to null for a missing file',
  async (method) => {
    expect(await createFileStore()[method](PATH)).toBeNull();
  },
);

it('lists the files of one directory', async () => {
  const store = createFileStore();
  await store.writeText(PATH, '{}');
  await store.writeText('snapshots/one.json', '{}');

  expect(await store.listFiles('sessions')).toEqual([PATH]);
});

it('lists a missing directory as empty', async () => {
  expect(await createFileStore().listFiles('sessions')).toEqual([]);
});

it('deletes a file', async () => {
  const store = createFileStore();
  await store.writeText(PATH, '{}');

  await store.deleteFile(PATH);

  expect(await store.readText(PATH)).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(createFileStore().deleteFile(PATH)).resolves.toBeUndefined();
});

it('accepts concurrent writes of the same new file', async () => {
  const store = createFileStore();

  await Promise.all([store.writeText(PATH, 'same'), store.writeText(PATH, 'same')]);

  expect(await store.readText(PATH)).toBe('same');
});

it('keeps the old content and no partial file when the disk is full', async () => {
  const store = createFileStore();
  await store.writeText(PATH, 'old');
  disk.isFull = true;

  await expect(store.writeText(PATH, 'new')).rejects.toThrow('ENOSPC');

  expect(await store.readText(PATH)).toBe('old');
  expect(disk.files.size).toBe(1);
});

it('does not apply a rejected overwrite at the next launch', async () => {
  const store = createFileStore();
  await store.writeText(PATH, 'old');
  disk.lockedUris.add(store.getCachedUri(PATH));

  await expect(store.writeText(PATH, 'new')).rejects.toThrow('locked');
  disk.lockedUris.clear();

  expect(await createFileStore().readText(PATH)).toBe('old');
});

describe.each([0, 1, 2, 3, 4])('when the app is killed after %i disk operations', (count) => {
  async function writeUntilKilled(store) {
    disk.remainingMutationCount = count;
    await expect(store.writeText(PATH, 'new')).rejects.toThrow('killed');
    disk.remainingMutationCount = Infinity;
  }

  it('has the whole old or new content of an overwritten file at the next launch', async () => {
    const store = createFileStore();
    await store.writeText(PATH, 'old');

    await writeUntilKilled(store);

    expect(await createFileStore().readText(PATH)).toMatch(/^(old|new)$/);
    expect(disk.files.size).toBe(1);
  });

  it('has no part of a new file at the next launch', async () => {
    await writeUntilKilled(createFileStore());

    expect(await createFileStore().listFiles('sessions')).toEqual([]);
    expect(disk.files.size).toBe(0);
  });
});

it('finds an image after the document directory changes between launches', async () => {
  await createFileStore().writeBytes('images/a.jpg', Uint8Array.of(1));

  moveDocumentDirectory('file:///updated-app/Documents/');

  const store = createFileStore();
  expect(await store.loadUri('images/a.jpg')).toBe('file:///updated-app/Documents/images/a.jpg');
  expect(store.getCachedUri('images/a.jpg')).toBe('file:///updated-app/Documents/images/a.jpg');
});
