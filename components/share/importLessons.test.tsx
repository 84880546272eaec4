import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { SPINNER_DELAY_MS } from '@/constants/motion';
import { MAX_BATCH_FILE_COUNT } from '@/lib/packages/parsePackage';
import { EMPTY_APP_DATA } from '@/lib/storage/appData';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  assignImageHashes,
  createLessonsFile,
  createLessonsJson,
  createPackageFile,
  listContentFiles,
  storeCardImages,
} from '@/test/packages';
import { createCard, createCategory, createLesson, createLibrary } from '@/test/records';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { pickFiles, pickFromShare } from '@/test/shareActions';
import { pressButton } from '@/test/userActions';

const ALL_RECORDS = '1 lesson, 2 categories and 6 cards';

describe('lessons', () => {
  it('previews the counts', async () => {
    await pickFromShare([createLessonsFile()]);

    expect(await screen.findByLabelText('1 lesson')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 categories')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 cards')).toBeOnTheScreen();
  });

  it('names the lessons in the preview', async () => {
    await pickFromShare([createLessonsFile()]);

    expect(await screen.findByText('“Fruit or vehicle?”')).toBeOnTheScreen();
  });

  it.each([
    ['something', { cards: createLibrary().cards }, /^Replace matching items/],
    ['nothing', {}, `Add to this device, Adds ${ALL_RECORDS}.`],
  ])('words the default choice for a device on which %s matches', async (_match, data, name) => {
    await pickFromShare([createLessonsFile()], { data });

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  it('reports what was added, updated and already there', async () => {
    const data = { ...assignImageHashes(), categories: [createCategory()], lessons: [] };
    await pickFromShare([createLessonsFile()], { data });

    await pressButton('Import');

    expect(await screen.findByLabelText('Added, 1 lesson and 1 category')).toBeOnTheScreen();
    expect(screen.getByLabelText('Updated, 1 category')).toBeOnTheScreen();
    expect(screen.getByLabelText('Already here, 6 cards')).toBeOnTheScreen();
  });

  it('reports the missing images that a file with nothing else new restores', async () => {
    await pickFromShare([createLessonsFile()], { data: assignImageHashes() });

    await pressButton('Import');

    expect(
      await screen.findByLabelText('Brought back, 6 missing pictures or recordings'),
    ).toBeOnTheScreen();
  });

  it('shows a restored image on a screen that had its placeholder', async () => {
    const { services } = await renderApp({ url: '/cards', data: assignImageHashes() });
    fireEvent(screen.getAllByTestId('stored-image', { includeHiddenElements: true })[0], 'error', {
      nativeEvent: { error: 'File not found' },
    });
    await pressButton('Share');
    await pickFiles(services, [createLessonsFile()]);

    await pressButton('Import');

    expect(screen.queryByTestId('image-placeholder', { includeHiddenElements: true })).toBeNull();
  });

  it('warns before overwriting a more recent edit', async () => {
    const data = assignImageHashes(
      createLibrary({ title: 'Mine', updatedAt: '2027-02-01T00:00:00Z' }),
    );
    const services = createFakeServices();
    storeCardImages(services, data);

    await pickFromShare([createLessonsFile()], { data, services });

    expect(await screen.findByText('Overwrites 1 lesson you already have.')).toBeOnTheScreen();
    expect(screen.getByText(/1 item was edited here more recently/)).toBeOnTheScreen();
  });

  it('names a stored lesson that would become a draft', async () => {
    const data = {
      cards: assignImageHashes().cards,
      categories: [
        createCategory({ cardIds: ['apple'] }),
        createCategory({ id: 'yellow', cardIds: ['banana'] }),
      ],
      lessons: [
        createLesson({ id: 'own', title: 'Yellow things', categoryIds: ['fruit', 'yellow'] }),
      ],
    };

    await pickFromShare([createLessonsFile()], { data });

    expect(await screen.findByText(/Yellow things will become a draft/)).toBeOnTheScreen();
  });

  it('says when the lesson is already here as a copy', async () => {
    const data = assignImageHashes(createLibrary({ id: 'copy', originId: 'lesson' }));

    await pickFromShare([createLessonsFile()], { data });

    expect(
      await screen.findByText(/Fruit or vehicle\? is already here as a copy/),
    ).toBeOnTheScreen();
  });

  it('names the card whose image is missing in the report', async () => {
    const json = createLessonsJson();
    delete json.images[json.cards[0].imageHash];
    await pickFromShare([createPackageFile(json)]);

    await pressButton('Import');

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.getByText('The picture for Apple is missing.')).toBeOnTheScreen();
  });

  it("moves the screen reader's focus to the title of the report", async () => {
    const { screenReader } = await pickFromShare([createLessonsFile()]);

    await pressButton('Import');

    expect(screenReader.transcript.at(-1)).toEqual({ type: 'focus', text: 'Lessons imported' });
  });

  it('undoes an import from its report', async () => {
    const data = createLibrary({ title: 'Mine' });
    const services = await pickFromShare([createLessonsFile()], { data });
    await pressButton('Import');

    await pressButton('Undo this import');

    expect(await readStoredData(services)).toMatchObject(data);
  });

  it('undoes an import from Share after its bar is dismissed', async () => {
    const data = createLibrary({ title: 'Mine' });
    const services = await pickFromShare([createLessonsFile()], { data });
    await pressButton('Import');
    await pressButton('Done');
    await pressButton('Back');
    await pressButton('Dismiss');
    await pressButton('Share');

    await pressButton(/^Undo the last import/);
    await pressButton('Undo this import');

    expect(await readStoredData(services)).toMatchObject(data);
  });

  it('says what Undo will remove and restore after a restart', async () => {
    const data = { ...assignImageHashes(), categories: [createCategory()], lessons: [] };
    const services = await pickFromShare([createLessonsFile()], { data });
    await pressButton('Import');
    await restartApp(services, '/share');

    await pressButton(/^Undo the last import/);

    expect(
      screen.getByText(
        /^Removes 1 lesson and 1 category\. Brings back the earlier version of 1 category\./,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a failed save and lets the user try again', async () => {
    const services = await pickFromShare([createLessonsFile()]);
    services.disk.failWrites((name) => name === 'lessons');
    await pressButton('Import');
    expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();

    services.disk.clearFaults();
    await pressButton('Import');

    expect(await screen.findByLabelText(`Added, ${ALL_RECORDS}`)).toBeOnTheScreen();
  });

  it('leaves storage unchanged after Cancel', async () => {
    const services = await pickFromShare([createLessonsFile()]);

    await pressButton('Cancel');

    expect(await readStoredData(services)).toEqual(EMPTY_APP_DATA);
    expect(listContentFiles(services)).toEqual([]);
  });

  describe('during a slow read', () => {
    async function startSlowRead() {
      const services = createFakeServices();
      const { hashBytes } = services.crypto;
      services.crypto.hashBytes = (bytes) =>
        new Promise((resolve) => setTimeout(() => resolve(hashBytes(bytes)), SPINNER_DELAY_MS));
      const cards = range(4 * MAX_BATCH_FILE_COUNT).map((index) =>
        createCard({ id: `card-${index}` }),
      );
      const file = createLessonsFile({ cards, categories: [], lessons: [] });
      await pickFromShare([file], { services });
      await advanceTime(2 * SPINNER_DELAY_MS);
      return { services, file };
    }

    it('shows the progress', async () => {
      await startSlowRead();

      expect((await screen.findByRole('progressbar')).props['aria-valuenow']).toBeGreaterThan(0);
    });

    it('leaves storage unchanged after Stop', async () => {
      const { services } = await startSlowRead();
      await screen.findByRole('progressbar');
      expect(listContentFiles(services)).not.toEqual([]);

      await pressButton('Stop');
      await advanceTime(SPINNER_DELAY_MS);

      expect(listContentFiles(services)).toEqual([]);
    });

    it('releases the file after Stop', async () => {
      const { file } = await startSlowRead();

      await pressButton('Stop');
      await advanceTime(SPINNER_DELAY_MS);

      expect(file.isReleased).toBe(true);
    });
  });
});
