import { screen } from '@testing-library/react-native';

import backupFixture from '@/test/fixtures/packages/backup-v1.json';
import { createLessonsFile, createPackageFile, createResultsFile } from '@/test/packages';
import { createLibrary, createSession, createStudent } from '@/test/records';
import { readStoredSessions } from '@/test/seedStorage';
import { pickFiles, pickFromShare } from '@/test/shareActions';
import { pressButton, pressControl } from '@/test/userActions';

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

  it('asks nothing about a name that resembles no student', async () => {
    await pickFromShare([createResultsFile({ studentId: 'noor', studentName: 'Noor' })], {
      data: { students: [createStudent()] },
    });

    expect(await screen.findByText('“Noor” will be added as a new student.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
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
