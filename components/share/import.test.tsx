import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { existsSync, readFileSync } from 'node:fs';

import { SPINNER_DELAY_MS } from '@/constants/motion';
import { MAX_BATCH_FILE_COUNT } from '@/lib/packages/parsePackage';
import { EMPTY_APP_DATA } from '@/lib/storage/appData';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import backupFixture from '@/test/fixtures/packages/backup-v1.json';
import {
  assignImageHashes,
  createLessonsJson,
  createPackageFile,
  createResultsJson,
  listContentFiles,
} from '@/test/packages';
import { createTestPinLock, enterPin, TEST_PIN } from '@/test/pin';
import { openLesson } from '@/test/playLesson';
import {
  createCard,
  createCategory,
  createLesson,
  createLibrary,
  createSession,
  createStudent,
} from '@/test/records';
import { advanceTime, renderApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { pickFiles } from '@/test/shareActions';
import { pressButton, pressControl } from '@/test/userActions';

const ALL_RECORDS = '1 lesson, 2 categories and 6 cards';
const INVALID_MESSAGE = "This file isn't a lesson package.";
const LONG_WAIT_MS = 1000;

function createLessonsFile(library) {
  return createPackageFile(createLessonsJson(library));
}

function createResultsFile(...sessionFields) {
  return createPackageFile(createResultsJson(sessionFields.map(createSession)));
}

async function pickFromShare(files, options) {
  const { services } = await renderApp({ url: '/share', ...options });
  await pickFiles(services, files);
  return services;
}

async function emitFiles(services, files) {
  act(() => services.incomingFiles.emitFiles(files));
  await advanceTime(0);
  await advanceTime(LONG_WAIT_MS);
}

it('opens one file picker for a double tap', async () => {
  const { services } = await renderApp({ url: '/share' });
  services.filePicker.pickFiles = jest.fn(() => new Promise(() => {}));

  await pressButton(/^Import a file/);
  await pressButton(/^Import a file/);

  expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(1);
});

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

  it('warns before overwriting a more recent edit', async () => {
    const data = assignImageHashes(
      createLibrary({ title: 'Mine', updatedAt: '2027-02-01T00:00:00Z' }),
    );

    await pickFromShare([createLessonsFile()], { data });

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

  it('undoes an import from its report', async () => {
    const data = createLibrary({ title: 'Mine' });
    const services = await pickFromShare([createLessonsFile()], { data });
    await pressButton('Import');

    await pressButton('Undo this import');

    expect(await readStoredData(services)).toMatchObject(data);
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

  it('leaves storage unchanged after Stop during a slow read', async () => {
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
    expect((await screen.findByRole('progressbar')).props['aria-valuenow']).toBeGreaterThan(0);
    expect(listContentFiles(services)).not.toEqual([]);

    await pressButton('Stop');
    await advanceTime(SPINNER_DELAY_MS);

    expect(listContentFiles(services)).toEqual([]);
    expect(file.isReleased).toBe(true);
  });
});

describe('rejected files', () => {
  it('tells the user to update the app for a newer format', async () => {
    await pickFromShare([createPackageFile({ formatVersion: 2 })]);

    expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });

  it('names the limit for a file of 201 MB', async () => {
    await pickFromShare([createFakeInputFile('large', '{', { sizeBytes: 201_000_000 })]);

    expect(
      await screen.findByText('This file is too large. The limit is 200 MB.'),
    ).toBeOnTheScreen();
  });

  it('offers to choose another file', async () => {
    const services = await pickFromShare([createPackageFile('Dear parents')]);

    await pickFiles(services, [createLessonsFile()], 'Choose another file');

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('names the rejected file and previews the valid one', async () => {
    await pickFromShare([createFakeInputFile('letter.txt', 'Dear parents'), createResultsFile({})]);

    expect(await screen.findByRole('heading', { name: 'Import results' })).toBeOnTheScreen();
    expect(screen.getByText(/File: letter.txt/)).toBeOnTheScreen();
  });
});

describe('results and backups', () => {
  it('imports several overlapping results files at once', async () => {
    const services = await pickFromShare([
      createResultsFile({ id: 'first' }),
      createResultsFile({ id: 'first' }, { id: 'second' }),
      createResultsFile({ id: 'third', studentId: 'noor', studentName: 'Noor' }),
    ]);

    await pressButton('Import');

    expect(await screen.findByLabelText('Added, 2 students and 3 sessions')).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toHaveLength(3);
  });

  it('keeps two students of the same name apart when the author says so', async () => {
    const services = await pickFromShare([createResultsFile({ studentId: 'other-sam' })], {
      data: { students: [createStudent()] },
    });

    await pressControl('radio', 'A new student');
    await pressButton('Import');

    expect(await readStoredSessions(services)).toMatchObject([{ studentId: 'other-sam' }]);
  });

  describe('from "Zoe", with "Zoë Miller" on the device', () => {
    const createZoeFile = (id) =>
      createResultsFile({ id, studentId: 'remote', studentName: 'Zoe' });

    async function importFirstFile() {
      const data = { students: [createStudent({ id: 'zoe', name: 'Zoë Miller' })] };
      const services = await pickFromShare([createZoeFile('first')], { data });
      await pressControl('radio', /^Zoë Miller/);
      await pressButton('Import');
      return services;
    }

    async function pickSecondFile() {
      const services = await importFirstFile();
      await pressButton('Done');
      await pickFiles(services, [createZoeFile('second')]);
    }

    it('reports the match in place of an updated student', async () => {
      await importFirstFile();

      expect(await screen.findByLabelText('Filed under, Zoë Miller')).toBeOnTheScreen();
      expect(screen.queryByText('Updated')).toBeNull();
    });

    it('states the confirmed match instead of asking again', async () => {
      await pickSecondFile();

      expect(await screen.findByText(/is filed under Zoë Miller/)).toBeOnTheScreen();
      expect(screen.queryByRole('radio')).toBeNull();
    });

    it('lets the author correct the confirmed match', async () => {
      await pickSecondFile();

      await pressButton('Choose another student');
      await pressControl('radio', 'A new student');
      await pressButton('Import');

      expect(await screen.findByLabelText('Filed under, Zoe')).toBeOnTheScreen();
    });
  });

  it('ends at once for a results file with nothing new', async () => {
    await pickFromShare([createResultsFile({})], { sessions: [createSession()] });

    expect(
      await screen.findByRole('heading', { name: 'Nothing new in this file' }),
    ).toBeOnTheScreen();
  });

  it('does not offer to undo the previous import for a file with nothing new', async () => {
    const services = await pickFromShare([createResultsFile({})]);
    await pressButton('Import');
    await pressButton('Done');

    await pickFiles(services, [createResultsFile({})]);

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', { name: 'Undo this import' })).toBeNull();
  });

  it('says that the PIN was not restored', async () => {
    await pickFromShare([createPackageFile(backupFixture)]);

    await pressButton('Import');

    expect(await screen.findByText('The PIN was not restored')).toBeOnTheScreen();
  });

  it('takes files of different kinds one after another', async () => {
    await pickFromShare([createResultsFile({}), createLessonsFile()]);

    await pressButton('Import');
    await pressButton('Next file');

    expect(await screen.findByRole('heading', { name: 'Import results' })).toBeOnTheScreen();
  });

  it('says what a restore will overwrite', async () => {
    const data = createLibrary({ updatedAt: '2026-01-01T00:00:00Z' });

    await pickFromShare([createPackageFile(backupFixture)], { data });

    expect(await screen.findByText(/^Overwrites 1 lesson you already have/)).toBeOnTheScreen();
  });

  it('restores a backup', async () => {
    await pickFromShare([createPackageFile(backupFixture)]);

    await pressButton('Import');

    expect(
      await screen.findByLabelText(
        'Added, 1 lesson, 2 categories, 3 cards, 1 student and 1 session',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Student mode', () => {
  async function renderLockedHome() {
    const settings = { mode: 'student', pinLock: await createTestPinLock() };
    return (await renderApp({ url: '/student', settings })).services;
  }

  it('adds lessons after the PIN and stays in Student mode', async () => {
    const services = await renderLockedHome();

    await pressButton('Add lessons');
    await enterPin(TEST_PIN);
    await pickFiles(services, [createLessonsFile()], 'Choose a file');
    await pressButton('Import');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Play Fruit or vehicle?' })).toBeOnTheScreen();
  });

  it('says to whom the added lessons were assigned', async () => {
    const data = { students: [createStudent({ assignedLessonIds: [] })] };
    const { services } = await renderApp({ url: '/student', data, settings: { mode: 'student' } });

    await pickFiles(services, [createLessonsFile()], 'Add lessons');
    await pressButton('Import');

    expect(await screen.findByLabelText('Assigned to, Sam')).toBeOnTheScreen();
  });

  it('releases an opened file unread when the PIN prompt is closed', async () => {
    const services = await renderLockedHome();
    const file = createLessonsFile();
    await emitFiles(services, [file]);
    expect(await screen.findByRole('heading', { name: 'Enter the author PIN' })).toBeOnTheScreen();

    await pressButton('Close');

    expect(file).toMatchObject({ bytesRead: 0, isReleased: true });
  });
});

describe('a file opened from another app', () => {
  it('opens the preview after a cold start', async () => {
    const services = createFakeServices();
    services.incomingFiles.emitFiles([createLessonsFile()]);

    await renderApp({ services });

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('opens the preview over the Cards tab, which listens for images', async () => {
    const { services } = await renderApp({ url: '/cards' });

    await emitFiles(services, [createLessonsFile()]);

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('waits until an editor is closed', async () => {
    const { services } = await renderApp({ url: '/lesson/lesson', data: createLibrary() });
    const file = createLessonsFile();
    await emitFiles(services, [file]);
    expect(file.bytesRead).toBe(0);

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('waits until a lesson is left', async () => {
    const { services } = await renderApp({
      url: '/student',
      data: createLibrary(),
      settings: { mode: 'student' },
    });
    await openLesson();
    const file = createLessonsFile();
    await emitFiles(services, [file]);
    expect(file.bytesRead).toBe(0);

    await pressButton('Stop the lesson');
    await pressButton('Stop');

    expect(await screen.findByRole('heading', { name: 'Import lessons' })).toBeOnTheScreen();
  });

  it('waits until the previous import is closed', async () => {
    const services = await pickFromShare([createLessonsFile()]);
    const file = createResultsFile({});
    await emitFiles(services, [file]);
    expect(file.bytesRead).toBe(0);

    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: 'Import results' })).toBeOnTheScreen();
  });

  it('says when the file cannot be opened', async () => {
    const { services } = await renderApp();

    act(() => services.incomingFiles.emitError(new Error('Permission denied')));

    expect(await screen.findByText("This file couldn't be opened.")).toBeOnTheScreen();
  });
});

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

  it('drops and reports the missing card of dangling-card-id.json', async () => {
    const services = await importSample('dangling-card-id.json');

    expect(screen.getByText('1 card was missing.')).toBeOnTheScreen();
    expect((await readStoredData(services)).categories[0].cardIds).toHaveLength(3);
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
