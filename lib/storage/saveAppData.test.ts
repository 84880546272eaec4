import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createCard, createCategory, createLibrary } from '@/test/records';

import { EMPTY_APP_DATA } from './appData';
import { saveAppData } from './saveAppData';
import { createWriteQueue } from './writeQueue';

/** Resolves to the key and the record ids of each write, in order. */
async function recordWrites(previous, next) {
  const services = createFakeServices();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');
  await createWriteQueue(services).enqueueTask((writer) =>
    saveAppData(writer, { ...EMPTY_APP_DATA, ...previous }, { ...EMPTY_APP_DATA, ...next }),
  );
  return setItem.mock.calls.map(([key, text]) => ({
    key,
    ids: JSON.parse(text).data.map((record) => record.id),
  }));
}

describe('saveAppData', () => {
  it('adds a record before the records that refer to it', async () => {
    const writes = await recordWrites({}, createLibrary());

    expect(writes.map(({ key }) => key)).toEqual(['cards', 'categories', 'lessons']);
  });

  it('deletes a record after the records that refer to it', async () => {
    const writes = await recordWrites(createLibrary(), {});

    expect(writes.map(({ key }) => key)).toEqual(['lessons', 'categories', 'cards']);
  });

  it('stores both cards while a category moves from one to the other', async () => {
    const createData = (id) => ({
      cards: [createCard({ id })],
      categories: [createCategory({ cardIds: [id] })],
    });

    expect(await recordWrites(createData('old'), createData('new'))).toEqual([
      { key: 'cards', ids: ['new', 'old'] },
      { key: 'categories', ids: ['fruit'] },
      { key: 'cards', ids: ['new'] },
    ]);
  });
});
