import { screen } from '@testing-library/react-native';

import { version } from '@/package.json';
import { createSession, createStudent } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { enterText, pressButton, pressControl, setSwitch } from '@/test/userActions';

const sam = createStudent();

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
