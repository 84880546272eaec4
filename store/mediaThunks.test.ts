import { getAudioPath, getImagePath } from '@/lib/storage/filePaths';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { createCard, createCategory, createStudent } from '@/test/records';
import { restartStore, runBackgroundTasks, startStore } from '@/test/startStore';

import { beginImport } from './importTransaction';
import { saveImage } from './mediaThunks';
import { dismissNotice } from './startupThunks';
import { setStorageStatus } from './storageSlice';
import { updateData } from './updateData';

jest.useFakeTimers();

const BYTES = createFakeJpeg('banana');
const HASH = 'b'.repeat(64);
const IMAGE_PATH = getImagePath(HASH);
const CARD = createCard({ imageHash: HASH });

function deleteAllCards(options?) {
  return updateData((data) => ({ ...data, cards: [] }), options);
}

async function startWithFile(data, path = IMAGE_PATH) {
  const app = await startStore({ data });
  app.services.fileStore.files.set(path, BYTES);
  return { ...app, hasFile: () => app.services.fileStore.files.has(path) };
}

describe('saveImage', () => {
  it('stores equal images once, under their hash', async () => {
    const { services, store } = await startStore();

    await store.dispatch(saveImage(BYTES));
    const hash = await store.dispatch(saveImage(BYTES));

    expect(hash).toBe(await services.crypto.hashBytes(BYTES));
    expect(services.fileStore.files.get(getImagePath(hash))).toEqual(BYTES);
    expect(services.disk.getCounters().writeCount).toBe(1);
  });
});

describe('media clean-up', () => {
  it.each([IMAGE_PATH, getAudioPath(HASH)])('deletes the unreferenced file %s', async (path) => {
    const { hasFile } = await startWithFile({}, path);

    await runBackgroundTasks();

    expect(hasFile()).toBe(false);
  });

  it.each([
    ['card picture', { cards: [CARD] }, IMAGE_PATH],
    ['card clip', { cards: [createCard({ audioHash: HASH })] }, getAudioPath(HASH)],
    ['category picture', { categories: [createCategory({ imageHash: HASH })] }, IMAGE_PATH],
    ['student picture', { students: [createStudent({ imageHash: HASH })] }, IMAGE_PATH],
  ])('keeps a %s', async (_name, data, path) => {
    const { hasFile } = await startWithFile(data, path);

    await runBackgroundTasks();

    expect(hasFile()).toBe(true);
  });

  it('keeps an image that only a snapshot refers to', async () => {
    const { services, store, hasFile } = await startWithFile({ cards: [CARD] });
    await runBackgroundTasks();
    await store.dispatch(deleteAllCards());
    await restartStore(services);

    await runBackgroundTasks();

    expect(hasFile()).toBe(true);
  });

  it('keeps the image of an undoable deletion', async () => {
    const { store, hasFile } = await startWithFile({ cards: [CARD] });
    await store.dispatch(deleteAllCards({ undoMessage: 'Banana deleted' }));

    await runBackgroundTasks();

    expect(hasFile()).toBe(true);
  });

  it('keeps an image that an open editor has saved', async () => {
    const { services, store } = await startStore({ data: {} });
    const hash = await store.dispatch(saveImage(BYTES));

    await runBackgroundTasks();

    expect(services.fileStore.files.has(getImagePath(hash))).toBe(true);
  });

  it('keeps an image of an open import', async () => {
    const { store, hasFile } = await startWithFile({});
    await store.dispatch(beginImport()).writeImage(HASH, BYTES);

    await runBackgroundTasks();

    expect(hasFile()).toBe(true);
  });

  it('is not blocked by an invalid active session', async () => {
    const { services, hasFile } = await startWithFile({});
    services.keyValueStore.values.set('activeSession', '{');
    await restartStore(services);

    await runBackgroundTasks();

    expect(hasFile()).toBe(false);
  });

  it('deletes nothing while a collection has a recovery key', async () => {
    const { services, hasFile } = await startWithFile({ cards: [CARD] });
    services.keyValueStore.values.set('cards', '{');
    await restartStore(services);
    await restartStore(services);

    await runBackgroundTasks();

    expect(hasFile()).toBe(true);
  });

  it('resumes after the recovery notice is dismissed', async () => {
    const { services, hasFile } = await startWithFile({ cards: [CARD] });
    services.keyValueStore.values.set('cards', '{');
    const store = await restartStore(services);
    await store.dispatch(dismissNotice('collectionsReset'));
    await restartStore(services);

    await runBackgroundTasks();

    expect(hasFile()).toBe(false);
  });
});

describe('closeImport', () => {
  it('deletes the files of an import that did not commit', async () => {
    const { services, store } = await startStore();
    const transaction = store.dispatch(beginImport());
    await transaction.writeImage(HASH, BYTES);
    await transaction.writeAudioClip(HASH, BYTES);

    await transaction.closeImport();

    expect([...services.fileStore.files.keys()]).toEqual([]);
  });

  it("leaves a card's image missing when the import that has it did not commit", async () => {
    const { services, store } = await startStore({ data: { cards: [CARD] } });
    services.fileStore.files.delete(IMAGE_PATH);
    const transaction = store.dispatch(beginImport());
    await transaction.writeImage(HASH, BYTES);

    await transaction.closeImport();

    expect(services.fileStore.files.has(IMAGE_PATH)).toBe(false);
  });

  it('deletes the written files of a batch in which one write failed', async () => {
    const { services, store } = await startStore();
    const transaction = store.dispatch(beginImport());
    services.disk.failWrites((path) => path === IMAGE_PATH);
    const writes = [transaction.writeImage(HASH, BYTES), transaction.writeAudioClip(HASH, BYTES)];
    await expect(Promise.all(writes)).rejects.toThrow();

    await transaction.closeImport();

    expect([...services.fileStore.files.keys()]).toEqual([]);
  });

  it('keeps only the files that the committed records use', async () => {
    const { services, store } = await startStore();
    const transaction = store.dispatch(beginImport());
    await transaction.writeImage(HASH, BYTES);
    await transaction.writeImage('c'.repeat(64), BYTES);
    await transaction.commitImport({ update: (data) => ({ ...data, cards: [CARD] }) });

    await transaction.closeImport();

    expect(await services.fileStore.listFiles('images')).toEqual([IMAGE_PATH]);
  });

  it('keeps a file that existed before the import', async () => {
    const { store, hasFile } = await startWithFile({});
    const transaction = store.dispatch(beginImport());
    await transaction.writeImage(HASH, BYTES);

    await transaction.closeImport();

    expect(hasFile()).toBe(true);
  });

  it('writes a file after an earlier write was refused', async () => {
    const { services, store } = await startStore();
    const transaction = store.dispatch(beginImport());
    store.dispatch(setStorageStatus('openElsewhere'));
    await expect(transaction.writeImage(HASH, BYTES)).rejects.toMatchObject({ reason: 'lockLost' });
    store.dispatch(setStorageStatus('ready'));

    await transaction.writeImage(HASH, BYTES);

    expect(services.fileStore.files.has(IMAGE_PATH)).toBe(true);
  });

  it('keeps a file that another open import needs', async () => {
    const { services, store } = await startStore();
    const transaction = store.dispatch(beginImport());
    await transaction.writeImage(HASH, BYTES);
    await store.dispatch(beginImport()).writeImage(HASH, BYTES);

    await transaction.closeImport();

    expect(services.fileStore.files.has(IMAGE_PATH)).toBe(true);
  });
});
