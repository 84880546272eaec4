import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import isObject from 'lodash/isObject';
import size from 'lodash/size';

import { buildBackupExport } from '@/lib/packages/exportContent';
import { PackageError } from '@/lib/packages/PackageError';
import backupFixture from '@/test/fixtures/packages/backup-v1.json';
import lessonsFixture from '@/test/fixtures/packages/lessons-v1.json';
import resultsFixture from '@/test/fixtures/packages/results-v1.json';
import { createPackageFile, exportToText, importFile, listContentFiles } from '@/test/packages';
import { startStore } from '@/test/startStore';

import { loadSessionSummaries } from './sessionThunks';

jest.useFakeTimers();

const PROPERTY_OPTIONS = { seed: 20270105, numRuns: 150 };
const COLLECTIONS = ['cards', 'categories', 'lessons', 'students', 'sessions'];
const PLAUSIBLE_VALUES = [
  'banana',
  'fruit',
  'unknown-id',
  '__proto__',
  'f'.repeat(64),
  0,
  7,
  true,
  null,
  [],
  {},
];

function listPaths(value, path = []) {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, member]) => [
    [...path, key],
    ...listPaths(member, [...path, key]),
  ]);
}

function applyMutation(json, { path, type, value }) {
  const parent = path.length > 1 ? get(json, path.slice(0, -1)) : json;
  const key = path.at(-1);
  if (!isObject(parent)) return;
  if (type === 'replace') parent[key] = cloneDeep(value);
  else if (!Array.isArray(parent)) delete parent[key];
  else if (type === 'remove') parent.splice(Number(key), 1);
  else parent.push(cloneDeep(parent[key]));
}

const fixtureArbitrary = fc.constantFrom(lessonsFixture, resultsFixture, backupFixture);

const mutatedValueArbitrary = fixtureArbitrary.chain((fixture) => {
  const paths = listPaths(fixture);
  const recordPaths = paths.filter((path) => path.length === 2);
  const mutationArbitrary = fc.record({
    path: fc.oneof(fc.constantFrom(...paths), fc.constantFrom(...recordPaths)),
    type: fc.constantFrom('replace', 'remove', 'duplicate'),
    value: fc.oneof(fc.constantFrom(...PLAUSIBLE_VALUES), fc.jsonValue({ maxDepth: 2 })),
  });
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const json = cloneDeep(fixture);
    for (const mutation of mutations) applyMutation(json, mutation);
    return JSON.stringify(json);
  });
});

const mutatedTextArbitrary = fixtureArbitrary.chain((fixture) => {
  const text = JSON.stringify(fixture);
  return fc
    .tuple(fc.nat(text.length), fc.constantFrom(0, 1, 40, text.length), fc.string({ maxLength: 2 }))
    .map(
      ([index, deleteCount, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + deleteCount),
    );
});

const mutatedPackageArbitrary = fc.oneof(
  { arbitrary: mutatedValueArbitrary, weight: 3 },
  mutatedTextArbitrary,
);

/** `result` is absent for a rejected package. Any error but a `PackageError` fails the test. */
async function importOnEmptyDevice(text, reader) {
  const device = await startStore();
  try {
    return { ...device, result: await importFile(device.store, createPackageFile(text, reader)) };
  } catch (error) {
    if (error instanceof PackageError) return device;
    throw error;
  }
}

function hasStatedOmission({ repairs, missingMedia, invalidRecordCount }) {
  return Object.values({ ...repairs, ...missingMedia, invalidRecordCount }).some(
    (value) => (typeof value === 'number' ? value : size(value)) > 0,
  );
}

function countChildrenPerRecord(json, content) {
  const keys = COLLECTIONS.filter((key) => key in content);
  const listChildren = (record) => record.cardIds ?? record.categoryIds ?? record.attempts;
  return keys.map((key) => json[key].map((record) => size(listChildren(record))));
}

describe('a mutated package', () => {
  it('is imported whole, imported with a stated omission, or rejected with storage unchanged', async () => {
    const outcomes = new Set();
    const property = fc.asyncProperty(mutatedPackageArbitrary, async (text) => {
      const { result, services } = await importOnEmptyDevice(text);

      if (!result) {
        outcomes.add('rejected');
        expect([...listContentFiles(services), ...services.keyValueStore.values.keys()]).toEqual(
          [],
        );
      } else if (hasStatedOmission(result)) {
        outcomes.add('omission');
      } else {
        outcomes.add('whole');
        const { content } = result;
        expect(countChildrenPerRecord(content, content)).toEqual(
          countChildrenPerRecord(JSON.parse(text), content),
        );
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);

    expect([...outcomes].sort()).toEqual(['omission', 'rejected', 'whole']);
  });

  it('leaves data whose backup restores with nothing to repair', async () => {
    const property = fc.asyncProperty(mutatedPackageArbitrary, async (text) => {
      const device = await importOnEmptyDevice(text);
      const summaries = await device.store.dispatch(loadSessionSummaries());
      const backupText = await exportToText(
        device,
        buildBackupExport(device.store.getState().data, summaries),
      );

      const { result } = await importOnEmptyDevice(backupText);

      expect(hasStatedOmission({ ...result, missingMedia: {} })).toBe(false);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has the same outcome with both JSON readers', async () => {
    const property = fc.asyncProperty(mutatedPackageArbitrary, async (text) => {
      const buffered = await importOnEmptyDevice(text, 'buffered');
      const streamed = await importOnEmptyDevice(text, 'streamed');

      expect(streamed.result?.content).toEqual(buffered.result?.content);
      expect(listContentFiles(streamed.services)).toEqual(listContentFiles(buffered.services));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
