import { screen } from '@testing-library/react-native';

import { version } from '@/package.json';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { createLibrary, createSession, createStudent } from '@/test/records';
import { renderApp, restartApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { enterText, pressButton, pressControl, setSwitch } from '@/test/userActions';

const sam = createStudent();
const noor = createStudent({ id: 'noor', name: 'Noor' });

describe('preferences', () => {
  it.each([
    ['Sound and speech', 'soundOn', false],
    ['Reduce motion', 'reduceMotion', true],
  ])('stores "%s" at once', async (label, field, value) => {
    const { services } = await renderApp({ url: '/settings' });
    await setSwitch(label, value);
    expect((await readStoredData(services)).settings[field]).toBe(value);
  });

  it('stores the theme', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressControl('radio', 'Dark');
    expect((await readStoredData(services)).settings.theme).toBe('dark');
  });

  it('doubles the text at 200%', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('radio', '200%');
    expect(screen.getByText(`Version ${version}`)).toHaveStyle({ fontSize: 26 });
  });

  it('speaks a sentence to test the voice', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressButton(/^Test the voice/);
    expect(services.speech.getSpokenTexts()).toEqual(['Hello! This is how the cards will sound.']);
  });

  it('keeps the previous value when the write fails', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.disk.failWrites();
    await pressControl('radio', 'Dark');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('the student name', () => {
  async function saveName(name, { students = [], sessions = [] } = {}) {
    const { services } = await renderApp({ url: '/settings', data: { students }, sessions });
    await enterText('Student name', name);
    await pressButton('Save name');
    return services;
  }

  it('creates the first student', async () => {
    const services = await saveName(' Sam ');
    expect((await readStoredData(services)).students).toMatchObject([{ name: 'Sam' }]);
  });

  it('is limited to 40 characters', async () => {
    await saveName('a'.repeat(41));
    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  it('goes on sessions that were played before it was set', async () => {
    const services = await saveName('Sam', {
      students: [createStudent({ name: '' })],
      sessions: [createSession({ studentName: '' })],
    });
    await pressButton(/^The same student/);
    expect(await readStoredSessions(services)).toMatchObject([{ studentName: 'Sam' }]);
  });

  it('renames the results of the same student', async () => {
    const services = await saveName('Samuel', { students: [sam], sessions: [createSession()] });
    await pressButton(/^The same student/);
    expect(await readStoredSessions(services)).toMatchObject([
      { studentId: 'sam', studentName: 'Samuel' },
    ]);
  });

  it('leaves the results with the previous student when it names a new one', async () => {
    const services = await saveName('Leo', { students: [sam], sessions: [createSession()] });
    await pressButton(/^A new student/);
    const { students, settings } = await readStoredData(services);
    expect(students).toMatchObject([sam, { id: settings.activeStudentId, name: 'Leo' }]);
    expect(await readStoredSessions(services)).toEqual([createSession()]);
  });
});

describe('several students', () => {
  const data = { ...createLibrary(), students: [sam, noor] };

  async function openStudent() {
    const sessions = [createSession(), createSession({ id: 'other', studentId: 'noor' })];
    const { services } = await renderApp({ url: '/settings', data, sessions });
    await pressButton(/^Sam/);
    return services;
  }

  const readStudent = async (services) => (await readStoredData(services)).students[0];

  it('replace the name field with a list', async () => {
    await renderApp({ url: '/settings', data: { students: [sam] } });
    await pressButton(/^Add a student/);
    await enterText('Name', 'Noor');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Noor, All lessons' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Student name')).toBeNull();
  });

  it('cannot be given the same name', async () => {
    await openStudent();
    await enterText('Student name', 'noor');
    await pressButton('Save name');
    expect(screen.getByText(/^Another student has this name/)).toBeOnTheScreen();
  });

  it('include someone else when the only student came from an import', async () => {
    await renderApp({ data: { students: [{ ...noor, isImported: true }] } });
    await pressButton('Student mode');
    await pressButton('Someone else');
    expect(screen.getByText('Unnamed student is playing')).toBeOnTheScreen();
  });

  it('can each have a photo', async () => {
    const services = await openStudent();
    services.imagePicker.queueImages([createFakeInputFile('sam.jpg', createFakeJpeg('sam'))]);
    await pressButton(/^Add a photo/);
    await pressButton('Photo library');
    expect((await readStudent(services)).imageHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('can each be assigned lessons', async () => {
    const services = await openStudent();
    await setSwitch('All lessons', false);
    await pressControl('checkbox', 'Fruit or vehicle?');
    expect((await readStudent(services)).assignedLessonIds).toEqual(['lesson']);
  });

  it("keep a deleted student's results by default", async () => {
    const services = await openStudent();
    await pressButton('Delete student');
    await pressButton('Delete');
    expect((await readStoredData(services)).students).toEqual([noor]);
    expect(await readStoredSessions(services)).toHaveLength(2);
  });

  it("lose only the deleted student's results when the author chooses that", async () => {
    const services = await openStudent();
    await pressButton('Delete student');
    await pressControl('radio', 'Delete their 1 session too');
    await pressButton('Delete');
    expect(await readStoredSessions(services)).toMatchObject([{ id: 'other' }]);
  });

  it('are asked who is playing on entering Student mode', async () => {
    const { services } = await renderApp({ data });
    await pressButton('Student mode');
    await pressButton('Noor');
    expect((await readStoredData(services)).settings.activeStudentId).toBe('noor');
  });

  it('are not asked again after a restart in Student mode', async () => {
    const { services } = await renderApp({ data });
    await pressButton('Student mode');
    await pressButton('Noor');
    await restartApp(services, '/student');
    expect(await screen.findByText('Noor is playing')).toBeOnTheScreen();
    expect((await readStoredData(services)).settings.isStudentChoicePending).toBe(false);
  });

  it('can switch on Student Home', async () => {
    await renderApp({ url: '/student', data, settings: { mode: 'student' } });
    await pressButton('Sam is playing, Switch student');
    await pressButton('Noor');
    expect(screen.getByText('Noor is playing')).toBeOnTheScreen();
  });
});
