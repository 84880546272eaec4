import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { createTestPinLock, enterPin, TEST_PIN } from '@/test/pin';
import { createLesson, createLibrary, createSession, createStudent } from '@/test/records';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { chooseOption, enterText, pressButton, pressControl, setSwitch } from '@/test/userActions';

const sam = createStudent();
const noor = createStudent({ id: 'noor', name: 'Noor' });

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

  it('cannot be added while a typed name is unsaved', async () => {
    await renderApp({ url: '/settings' });
    await enterText('Student name', 'Ana');
    expect(
      screen.getByRole('button', { name: 'Add a student, Save the name first' }),
    ).toBeDisabled();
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

  async function mergeIntoNoor() {
    await chooseOption(/^Merge into another student/, 'Noor');
    await pressButton('Merge');
  }

  it('can be merged into one', async () => {
    const services = await openStudent();
    await mergeIntoNoor();
    expect((await readStoredData(services)).students).toMatchObject([{ id: 'noor' }]);
  });

  it('are separated again by Undo in Settings', async () => {
    const services = await openStudent();
    await mergeIntoNoor();
    await pressButton('Undo');
    expect((await readStoredData(services)).students).toEqual([sam, noor]);
  });

  it('return to Settings after a merge despite an unsaved name', async () => {
    await openStudent();
    await enterText('Student name', 'Noor');
    await mergeIntoNoor();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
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

describe('the list of students', () => {
  it.each([
    ['Settings', { url: '/settings' }],
    [
      '"Who is playing?"',
      { url: '/student', settings: { mode: 'student', isStudentChoicePending: true } },
    ],
  ])('is alphabetical in %s', async (_screenName, options) => {
    const students = ['Zoë', 'ben', 'Álvaro'].map((name, index) =>
      createStudent({ id: `student-${index}`, name }),
    );
    await renderApp({ ...options, data: { students } });
    const names = await screen.findAllByText(/^(Zoë|ben|Álvaro)$/);
    expect(names.map((name) => name.props.children)).toEqual(['Álvaro', 'ben', 'Zoë']);
  });

  it.each([
    ['No lessons assigned', { assignedLessonIds: ['deleted'] }],
    [
      '1 lesson · One switch',
      {
        assignedLessonIds: ['lesson'],
        accessSettings: { ...DEFAULT_ACCESS_SETTINGS, scanMode: 'oneSwitch' },
      },
    ],
  ])('describes a student as "%s"', async (expectedText, fields) => {
    await renderApp({
      url: '/settings',
      data: { ...createLibrary(), students: [createStudent(fields), noor] },
    });
    expect(screen.getByRole('button', { name: `Sam, ${expectedText}` })).toBeOnTheScreen();
  });
});

describe('closing "Who is playing?"', () => {
  const data = { students: [sam, noor] };

  async function closeUnanswered(settings) {
    const app = await renderApp({ data, settings });
    await pressButton('Student mode');
    await pressButton('Close');
    return app;
  }

  it('returns to Author mode while nobody is chosen', async () => {
    const { getPathname } = await closeUnanswered();
    expect(getPathname()).toBe('/');
  });

  it('returns to Author mode through the PIN', async () => {
    const { getPathname } = await closeUnanswered({ pinLock: await createTestPinLock() });
    await enterPin(TEST_PIN);
    expect(getPathname()).toBe('/');
  });

  it('asks again when the PIN prompt is closed too', async () => {
    await closeUnanswered({ pinLock: await createTestPinLock() });
    await pressButton('Close');
    expect(await screen.findByRole('heading', { name: 'Who is playing?' })).toBeOnTheScreen();
  });

  it('stays on Student Home once somebody is chosen', async () => {
    const { getPathname } = await renderApp({
      url: '/student',
      data,
      settings: { mode: 'student' },
    });
    await pressButton(/Switch student$/);
    await pressButton('Close');
    expect(getPathname()).toBe('/student');
  });
});

describe('assigning lessons', () => {
  const lessons = [createLesson(), createLesson({ id: 'other', title: 'Other' })];
  const library = { ...createLibrary(), lessons };

  async function openLessonMenu(students) {
    const { services } = await renderApp({ data: { ...library, students } });
    await pressButton('More options for Fruit or vehicle?');
    return services;
  }

  it.each([
    ['adds the lesson for a student who lacks it', [], ['lesson']],
    ['keeps the other lessons of a student who had all', undefined, ['other']],
  ])("from a lesson's menu %s", async (_behaviour, assignedLessonIds, expectedIds) => {
    const services = await openLessonMenu([createStudent({ assignedLessonIds }), noor]);
    await pressButton('Assign to students…');
    await pressControl('checkbox', /^Sam/);
    expect((await readStoredData(services)).students[0].assignedLessonIds).toEqual(expectedIds);
  });

  it("is not in a lesson's menu with one student", async () => {
    await openLessonMenu([sam]);
    await screen.findByRole('button', { name: 'Print' });
    expect(screen.queryByRole('button', { name: 'Assign to students…' })).toBeNull();
  });

  it('stores both of two quick taps', async () => {
    const students = [createStudent({ assignedLessonIds: [] })];
    const { services } = await renderApp({ url: '/students/sam', data: { ...library, students } });
    for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
    await advanceTime(0);
    expect((await readStoredData(services)).students[0].assignedLessonIds).toEqual([
      'lesson',
      'other',
    ]);
  });
});
