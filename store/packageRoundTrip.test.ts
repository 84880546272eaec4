import fc from 'fast-check';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { getOriginId } from '@/lib/library/getOriginId';
import { cardSchema, categorySchema, lessonSchema } from '@/lib/library/schemas';
import {
  buildBackupExport,
  buildLibraryExport,
  buildResultsExport,
} from '@/lib/packages/exportContent';
import { sessionSchema } from '@/lib/results/schemas';
import { getImagePath } from '@/lib/storage/filePaths';
import { studentSchema } from '@/lib/students/schemas';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { findMissingFields } from '@/test/findMissingFields';
import backupFixture from '@/test/fixtures/packages/backup-v1.json';
import lessonsFixture from '@/test/fixtures/packages/lessons-v1.json';
import resultsFixture from '@/test/fixtures/packages/results-v1.json';
import { libraryArbitrary } from '@/test/packageArbitraries';
import {
  createPackageFile,
  exportToText,
  importFile,
  JSON_READERS,
  storeCardImages,
} from '@/test/packages';
import { restartStore, startStore } from '@/test/startStore';

import { selectLibrary } from './selectors';
import { loadSessionSummaries } from './sessionThunks';

jest.useFakeTimers({ now: new Date(backupFixture.exportedAt) });

const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 40 };
const COLLECTIONS = ['cards', 'categories', 'lessons'];
const readerArbitrary = fc.constantFrom(...JSON_READERS);

async function transferLibrary(library, { mergeChoice, reader, storedLibrary }) {
  const sender = await startStore({ data: library });
  storeCardImages(sender.services, library);
  const text = await exportToText(sender, buildLibraryExport(library));
  const { store, services } = await startStore({ data: storedLibrary });
  await importFile(store, createPackageFile(text, reader), mergeChoice);
  return { services, received: selectLibrary((await restartStore(services)).getState()) };
}

/** Replaces each id with the record's index, so that a library equals its copy. */
function normalizeIds({ cards, categories, lessons }) {
  const mapToIndexes = (ids, records) =>
    ids?.map((id) => records.findIndex((record) => record.id === id));
  const removeId = (record) => ({ ...omit(record, 'id'), originId: getOriginId(record) });
  return {
    cards: cards.map(removeId),
    categories: categories.map((category) => ({
      ...removeId(category),
      cardIds: mapToIndexes(category.cardIds, cards),
    })),
    lessons: lessons.map((lesson) => ({
      ...removeId(lesson),
      categoryIds: mapToIndexes(lesson.categoryIds, categories),
      excludedCardIds: mapToIndexes(lesson.excludedCardIds, cards),
    })),
  };
}

describe('export then import of any library', () => {
  it('with "replace" stores every record as sent and keeps the other stored ones', async () => {
    const property = fc.asyncProperty(
      libraryArbitrary,
      libraryArbitrary,
      readerArbitrary,
      async (library, storedLibrary, reader) => {
        const { received } = await transferLibrary(library, {
          mergeChoice: 'replace',
          reader,
          storedLibrary,
        });

        for (const key of COLLECTIONS) {
          const expectedRecords = unionBy(library[key], storedLibrary[key], 'id');
          expect(sortBy(received[key], 'id')).toEqual(sortBy(expectedRecords, 'id'));
        }
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('with "copy" appends the same structure under new ids and changes no stored record', async () => {
    const property = fc.asyncProperty(
      libraryArbitrary,
      libraryArbitrary,
      readerArbitrary,
      async (library, storedLibrary, reader) => {
        const { received } = await transferLibrary(library, {
          mergeChoice: 'copy',
          reader,
          storedLibrary,
        });

        const copies = {};
        for (const key of COLLECTIONS) {
          const storedCount = storedLibrary[key].length;
          copies[key] = received[key].slice(storedCount);
          expect(received[key].slice(0, storedCount)).toEqual(storedLibrary[key]);
          expect(unionBy(copies[key], library[key], 'id')).toHaveLength(2 * library[key].length);
        }
        expect(normalizeIds(copies)).toEqual(normalizeIds(library));
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['replace', 'copy'])('with "%s" keeps the bytes of every image', async (mergeChoice) => {
    const property = fc.asyncProperty(
      libraryArbitrary,
      readerArbitrary,
      async (library, reader) => {
        const { received, services } = await transferLibrary(library, { mergeChoice, reader });

        const images = received.cards.map(({ imageHash }) =>
          services.fileStore.files.get(getImagePath(imageHash)),
        );
        expect(images).toEqual(library.cards.map(({ id }) => createFakeJpeg(id)));
      },
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
  });
});

function reverseKeys(_key, value) {
  const isPlainObject = value?.constructor === Object;
  return isPlainObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

const ENCODINGS = {
  'as written': (json) => JSON.stringify(json),
  'with a byte order mark': (json) => `\uFEFF${JSON.stringify(json)}`,
  'with CRLF and indentation': (json) =>
    `\n${JSON.stringify(json, null, '\t')}\n`.replaceAll('\n', '\r\n'),
  'with its keys reversed': (json) => JSON.stringify(JSON.parse(JSON.stringify(json)), reverseKeys),
  'with escaped slashes and non-ASCII text': (json) =>
    JSON.stringify(json)
      .replace(/[^ -~]/g, escapeCharacter)
      .replaceAll('/', '\\/'),
};

async function importAndRestart(file) {
  const { store: firstStore, services } = await startStore();
  await importFile(firstStore, file);
  const store = await restartStore(services);
  const summaries = await store.dispatch(loadSessionSummaries());
  return { store, services, summaries, data: store.getState().data };
}

describe.each(JSON_READERS)('format 1 fixtures, %s', (reader) => {
  it('imports and exports the lesson package whole', async () => {
    const device = await importAndRestart(createPackageFile(lessonsFixture, reader));

    const text = await exportToText(device, buildLibraryExport(device.data));

    expect(JSON.parse(text)).toEqual(lessonsFixture);
  });

  it('imports and exports the results package whole, marked as imported', async () => {
    const device = await importAndRestart(createPackageFile(resultsFixture, reader));

    const text = await exportToText(
      device,
      buildResultsExport(device.summaries, device.data.students, { hasNotes: true }),
    );

    const sessions = resultsFixture.sessions.map((session) => ({ ...session, source: 'imported' }));
    expect(JSON.parse(text)).toEqual({ ...resultsFixture, sessions });
  });

  it.each(Object.keys(ENCODINGS))('restores and exports the backup whole, %s', async (encoding) => {
    const device = await importAndRestart(
      createPackageFile(ENCODINGS[encoding](backupFixture), reader),
    );

    const text = await exportToText(device, buildBackupExport(device.data, device.summaries));

    expect(JSON.parse(text)).toEqual(backupFixture);
  });
});

it.each([
  ['card', cardSchema, lessonsFixture.cards],
  ['category', categorySchema, lessonsFixture.categories],
  ['lesson', lessonSchema, lessonsFixture.lessons],
  ['session', sessionSchema, resultsFixture.sessions],
  ['student', studentSchema, backupFixture.students],
])('has every field of a %s in the fixtures', (_name, schema, [record]) => {
  expect(findMissingFields(schema.describe(), record)).toEqual([]);
});
