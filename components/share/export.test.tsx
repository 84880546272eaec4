import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { getImagePath } from '@/lib/storage/filePaths';
import { captureWarnings } from '@/test/captureWarnings';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { assignImageHashes, getLastExportText, storeCardImages } from '@/test/packages';
import { createTestPinLock } from '@/test/pin';
import { createCard, createLibrary, createSession, createStudent } from '@/test/records';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { shareExport } from '@/test/shareActions';
import { pressButton, pressControl, setSwitch } from '@/test/userActions';

const LIBRARY = assignImageHashes({
  ...createLibrary(),
  cards: [...createLibrary().cards, createCard({ id: 'mum', label: 'Mum' })],
});
const STUDENTS = [createStudent(), createStudent({ id: 'noor', name: 'Noor' })];
const SESSIONS = [
  createSession({ id: 'noor-1', studentId: 'noor', studentName: 'Noor' }),
  createSession({ id: 'sam-1', note: 'Tired today' }),
  createSession({ id: 'sam-2' }),
];

beforeEach(() => jest.useFakeTimers({ now: jest.getRealSystemTime() }));

async function shareJson(services) {
  await shareExport(services);
  return JSON.parse(getLastExportText(services));
}

describe('Export lessons', () => {
  async function openExportSheet(services = createFakeServices()) {
    storeCardImages(services, LIBRARY);
    await renderApp({ url: '/export/lessons?lessonId=lesson', data: LIBRARY, services });
    return services;
  }

  async function openWithImageSize(imageSizeBytes) {
    const services = createFakeServices();
    services.fileStore.getSizeBytes = async () => imageSizeBytes;
    await openExportSheet(services);
  }

  it('needs a choice before it continues', async () => {
    await renderApp({ url: '/export/lessons', data: LIBRARY });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it("shows the preselected lesson's images and the file size first", async () => {
    await openWithImageSize(500_000);

    expect(await screen.findByText('File size: about 4 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Banana')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mum')).toBeNull();
  });

  it("returns to the lessons from the preview that a lesson's menu opened", async () => {
    const { getPathname } = await renderApp({
      url: '/export/lessons?lessonId=lesson',
      data: LIBRARY,
    });

    await pressButton('Cancel');

    expect(getPathname()).toBe('/');
  });

  it('includes cards outside any lesson with "Everything"', async () => {
    const { services } = await renderApp({ url: '/export/lessons', data: LIBRARY });

    await pressControl('checkbox', /^Everything/);
    await pressButton('Continue');

    expect((await shareJson(services)).cards).toHaveLength(7);
  });

  it('notes when the file is too large to email', async () => {
    await openWithImageSize(3_000_000);

    expect(await screen.findByText('Too large for most email')).toBeOnTheScreen();
  });

  it('refuses a selection that import would refuse', async () => {
    await openWithImageSize(30_000_000);

    expect(await screen.findByText(/One file can hold up to 200 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('names a file saved to a directory after the lesson, date and time', async () => {
    const services = await openExportSheet();
    jest.setSystemTime(new Date(2027, 2, 5, 14, 30));

    await pressButton('Save to a folder');

    expect(services.fileExporter.deliveredFiles).toMatchObject([
      { destination: 'directory', name: 'Fruit or vehicle 2027-03-05 14.30.cubbysort' },
    ]);
  });

  it('finishes and names the card when one image cannot be read', async () => {
    captureWarnings();
    const services = await openExportSheet();
    services.disk.failReads((path) => path === getImagePath(LIBRARY.cards[1].imageHash));

    const { images } = await shareJson(services);

    expect(Object.keys(images)).toHaveLength(5);
    expect(screen.getByText('The picture for Banana is missing.')).toBeOnTheScreen();
  });

  it('reports a failed write and discards the file', async () => {
    captureWarnings();
    const services = await openExportSheet();
    services.fileExporter.isFailing = true;

    await pressButton('Share');

    expect(screen.getByText(/The file couldn't be made or saved/)).toBeOnTheScreen();
    expect(services.fileExporter.openFileCount).toBe(0);
  });

  it('discards the file after Stop', async () => {
    const services = await openExportSheet();
    services.fileStore.readBase64 = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, 'AAAA'));
    await pressButton('Share');

    await pressButton('Stop');
    await advanceTime(1000);

    expect(services.fileExporter).toMatchObject({ deliveredFiles: [], openFileCount: 0 });
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});

describe('Export results', () => {
  async function openResultsSheet() {
    const { services } = await renderApp({
      url: '/share',
      data: { students: STUDENTS },
      sessions: SESSIONS,
    });
    await pressButton('Export results, 3 sessions from 2 students');
    return services;
  }

  it("exports every student's sessions without notes by default", async () => {
    const { sessions } = await shareJson(await openResultsSheet());

    expect(sessions).toEqual(SESSIONS.map((session) => ({ ...session, note: undefined })));
  });

  it("exports one student's sessions", async () => {
    const services = await openResultsSheet();

    await pressControl('radio', 'Noor');

    expect(await shareJson(services)).toMatchObject({
      studentName: 'Noor',
      sessions: [{ id: 'noor-1' }],
    });
  });

  it('includes the notes on request', async () => {
    const services = await openResultsSheet();

    await setSwitch('Include my notes', true);

    expect((await shareJson(services)).sessions).toEqual(SESSIONS);
  });
});

describe('Send results', () => {
  async function openStudentHome({ students = STUDENTS, sessions = SESSIONS, pinLock } = {}) {
    const settings = { mode: 'student', activeStudentId: 'sam', pinLock };
    const { services } = await renderApp({
      url: '/student',
      data: { ...LIBRARY, students },
      sessions,
      settings,
    });
    return services;
  }

  async function pressSendResults(options) {
    const services = await openStudentHome(options);
    await pressButton('Send results');
    return services;
  }

  it("holds all of the active student's sessions, nobody else's, and no notes", async () => {
    const json = await shareJson(await pressSendResults());

    expect(json.studentName).toBe('Sam');
    expect(json.sessions).toEqual([createSession({ id: 'sam-1' }), createSession({ id: 'sam-2' })]);
  });

  it('asks for the PIN on a device with several students', async () => {
    await pressSendResults({ pinLock: await createTestPinLock() });

    expect(await screen.findByRole('heading', { name: 'Enter the author PIN' })).toBeOnTheScreen();
  });

  it('asks for the PIN when a session of the only student came from an import', async () => {
    const sessions = [createSession({ source: 'imported' })];

    await pressSendResults({
      students: [createStudent()],
      sessions,
      pinLock: await createTestPinLock(),
    });

    expect(await screen.findByRole('heading', { name: 'Enter the author PIN' })).toBeOnTheScreen();
  });

  it('asks for the PIN when the only student came from an import', async () => {
    const students = [createStudent({ isImported: true })];

    await pressSendResults({ students, pinLock: await createTestPinLock() });

    expect(await screen.findByRole('heading', { name: 'Enter the author PIN' })).toBeOnTheScreen();
  });

  it('asks for no PIN on a device with one student', async () => {
    await pressSendResults({ students: [createStudent()], pinLock: await createTestPinLock() });

    expect(await screen.findByRole('heading', { name: "Send Sam's results" })).toBeOnTheScreen();
  });

  it('is not offered before the student has a result', async () => {
    await openStudentHome({ sessions: SESSIONS.slice(0, 1) });

    expect(screen.queryByRole('button', { name: 'Send results' })).toBeNull();
  });
});

describe('backup', () => {
  async function renderHomeWithChangeAge(dayCount) {
    const backupOutdatedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
    return (await renderApp({ data: LIBRARY, settings: { backupOutdatedAt } })).services;
  }

  it('shows the date of the last backup on Share', async () => {
    const { services } = await renderApp({ url: '/share', data: LIBRARY, sessions: SESSIONS });
    storeCardImages(services, LIBRARY);
    jest.setSystemTime(new Date(2027, 2, 5));
    await pressButton('Back up everything, No backup yet');

    await pressButton('Save to a folder');
    await pressButton('Done');

    expect(screen.getByText('Last backup 5 Mar 2027')).toBeOnTheScreen();
  });

  it.each(['Share', 'Save to a folder'])(
    'records no backup when "%s" may have been canceled',
    async (buttonName) => {
      const { services } = await renderApp({ url: '/share?sheet=backup' });
      services.fileExporter.isCanceling = true;

      await pressButton(buttonName);

      expect((await readStoredData(services)).settings.lastBackupAt).toBeUndefined();
    },
  );

  it('offers no backup while the results cannot be read', async () => {
    captureWarnings();
    const services = createFakeServices();
    await renderApp({ data: LIBRARY, sessions: SESSIONS, services });
    services.disk.failReads((name) => name.startsWith('sessions:'));

    await restartApp(services, '/share?sheet=backup');

    expect(
      await screen.findByRole('heading', { name: "The results couldn't be read" }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('shows no reminder for a change 29 days old', async () => {
    await renderHomeWithChangeAge(29);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  it('removes the reminder once a shared backup is confirmed', async () => {
    const services = await renderHomeWithChangeAge(31);

    await pressButton('Back up now');
    await shareExport(services);
    await pressButton('I saved the backup');
    await restartApp(services);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  it('keeps a dismissed reminder hidden after a restart', async () => {
    const services = await renderHomeWithChangeAge(31);

    await pressButton('Dismiss');
    await restartApp(services);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
