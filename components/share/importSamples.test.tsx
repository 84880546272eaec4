import { screen } from '@testing-library/react-native';
import { existsSync, readFileSync } from 'node:fs';

import { EMPTY_APP_DATA } from '@/lib/storage/appData';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { listContentFiles } from '@/test/packages';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { pickFiles, pickFromShare } from '@/test/shareActions';
import { pressButton } from '@/test/userActions';

const ALL_RECORDS = '1 lesson, 2 categories and 6 cards';
const INVALID_MESSAGE = "This file isn't a lesson package.";
const SAMPLE_DIRECTORY = '../shared/packages';
const describeSamples = existsSync(SAMPLE_DIRECTORY) ? describe : describe.skip;

describeSamples('sample packages outside the repository', () => {
  function readSample(name) {
    return createFakeInputFile(name, new Uint8Array(readFileSync(`${SAMPLE_DIRECTORY}/${name}`)));
  }

  async function importSample(name) {
    const services = await pickFromShare([readSample(name)]);
    await pressButton('Import');
    await screen.findByRole('button', { name: 'Done' });
    return services;
  }

  it.each(['spec-fields-only.json', 'saved-by-notepad.txt', 'images-first.bin'])(
    'imports %s whole',
    async (name) => {
      const services = await importSample(name);

      expect(screen.getByLabelText(`Added, ${ALL_RECORDS}`)).toBeOnTheScreen();
      expect(listContentFiles(services)).toHaveLength(6);
    },
  );

  it('keeps the labels of other-scripts.json as typed', async () => {
    const { cards } = JSON.parse(await readSample('other-scripts.json').readText());

    const services = await importSample('other-scripts.json');

    expect((await readStoredData(services)).cards).toMatchObject(
      cards.map(({ label }) => ({ label })),
    );
  });

  it('names the card without an image in missing-image.json', async () => {
    await importSample('missing-image.json');

    expect(screen.getByText('The picture for Apple is missing.')).toBeOnTheScreen();
  });

  it('drops the missing card of dangling-card-id.json', async () => {
    const services = await importSample('dangling-card-id.json');

    expect((await readStoredData(services)).categories[0].cardIds).toHaveLength(3);
  });

  it('reports the missing card of dangling-card-id.json', async () => {
    await importSample('dangling-card-id.json');

    expect(screen.getByText('1 card was missing.')).toBeOnTheScreen();
  });

  it.each(['truncated.json', 'newer-version.json', 'invalid-hash.json'])(
    'rejects %s and changes nothing',
    async (name) => {
      const services = await pickFromShare([readSample(name)]);

      expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
      expect(await readStoredData(services)).toEqual(EMPTY_APP_DATA);
      expect(listContentFiles(services)).toEqual([]);
    },
  );

  it('imports results-spec-fields-only.json once', async () => {
    const services = await importSample('results-spec-fields-only.json');
    await pressButton('Done');

    await pickFiles(services, [readSample('results-spec-fields-only.json')]);

    expect(await screen.findByLabelText('Already here, 1 session')).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toMatchObject([
      { correct: 5, total: 6, source: 'imported' },
    ]);
  });
});
