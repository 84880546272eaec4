import { createCard, createLibrary } from '@/test/records';
import { readStoredData } from '@/test/seedStorage';
import { startStore } from '@/test/startStore';

import { updateData } from './updateData';

jest.useFakeTimers({ now: new Date('2027-02-01T10:00:00.000Z') });

function addCards(...cards) {
  return updateData((data) => ({ ...data, cards: [...data.cards, ...cards] }));
}

function disableSound() {
  return updateData((data) => ({ ...data, settings: { ...data.settings, soundOn: false } }));
}

function clearLibrary() {
  return updateData((data) => ({ ...data, cards: [], categories: [], lessons: [] }));
}

describe('updateData', () => {
  it('applies concurrent updates one after the other', async () => {
    const { services, store } = await startStore();

    await Promise.all(['a', 'b'].map((id) => store.dispatch(addCards(createCard({ id })))));

    expect((await readStoredData(services)).cards).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });

  it('writes only the changed collection', async () => {
    const { services, store } = await startStore({ data: createLibrary() });
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await store.dispatch(disableSound());

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['settings']);
  });

  it('reverts the earlier writes when a later one fails', async () => {
    const { services, store } = await startStore({ data: createLibrary() });
    const previousData = store.getState().data;
    services.disk.failWrites((key) => key === 'cards');

    await expect(store.dispatch(clearLibrary())).rejects.toMatchObject({ reason: 'writeFailed' });

    expect(store.getState().data).toBe(previousData);
    expect(await readStoredData(services)).toEqual(previousData);
  });

  it('finishes a failed rollback before the next update', async () => {
    const { services, store } = await startStore({ data: createLibrary() });
    services.disk.failWritesAfter(3);
    await expect(store.dispatch(clearLibrary())).rejects.toThrow();
    services.disk.clearFaults();

    await store.dispatch(disableSound());

    expect(await readStoredData(services)).toMatchObject(createLibrary());
  });

  it('refuses a value by its size in bytes, before any write', async () => {
    const { services, store } = await startStore();
    const card = createCard({ description: 'り'.repeat(700_000) });

    await expect(store.dispatch(addCards(card))).rejects.toMatchObject({ reason: 'valueTooLarge' });

    expect(services.disk.getCounters().writeCount).toBe(0);
  });

  it.each([
    'QuotaExceededError',
    'database or disk is full (code 13 SQLITE_FULL)',
    'write failed: ENOSPC (No space left on device)',
  ])('reports a full disk for "%s"', async (message) => {
    const { services, store } = await startStore();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error(message));

    await expect(store.dispatch(disableSound())).rejects.toMatchObject({ reason: 'diskFull' });
  });

  it('does not deep-freeze the cards', async () => {
    const { store } = await startStore({ data: createLibrary() });

    await store.dispatch(addCards(createCard({ id: 'pear' })));

    expect(store.getState().data.cards.some(Object.isFrozen)).toBe(false);
  });
});

describe('settings.backupOutdatedAt', () => {
  it('keeps the time of the first library change', async () => {
    const { store } = await startStore();
    const firstChangeAt = new Date().toISOString();

    await store.dispatch(addCards(createCard({ id: 'a' })));
    jest.setSystemTime(Date.now() + 60_000);
    await store.dispatch(addCards(createCard({ id: 'b' })));

    expect(store.getState().data.settings.backupOutdatedAt).toBe(firstChangeAt);
  });

  it('is not set by a change of settings', async () => {
    const { store } = await startStore();

    await store.dispatch(disableSound());

    expect(store.getState().data.settings.backupOutdatedAt).toBeUndefined();
  });
});
