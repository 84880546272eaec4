import { fireEvent, screen } from '@testing-library/react-native';

import { captureWarnings } from '@/test/captureWarnings';
import { createSession, createStudent } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { createSessionWithAttempts, WRONG_CHOICE } from '@/test/resultRecords';
import { createDatedSession, renderWithResults, SESSIONS } from '@/test/resultScreens';
import { readStoredSessions } from '@/test/seedStorage';
import { chooseOption, enterText, pressButton } from '@/test/userActions';

describe('the session list', () => {
  const listScores = () => screen.getAllByText(/^\d\/6$/).map((text) => text.props.children);

  it('says what to do when there are no results', async () => {
    await renderWithResults('/results', []);
    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });

  it('lists sessions newest first under their day', async () => {
    await renderWithResults('/results', SESSIONS.slice(0, 3));
    expect(
      await screen.findByRole('heading', { name: /Friday,? 3 January 2020/ }),
    ).toBeOnTheScreen();
    expect(listScores()).toEqual(['5/6', '3/6', '2/6']);
  });

  it('scores an abandoned session out of its answers', async () => {
    await renderWithResults('/results', [createDatedSession(1, 2, { status: 'abandoned' })]);
    expect(await screen.findByLabelText(/2 of 3, Stopped early$/)).toBeOnTheScreen();
  });

  it.each(['All students', /Unnamed student/])(
    'omits %s with one unnamed student',
    async (text) => {
      await renderApp({
        url: '/results',
        data: { students: [createStudent({ name: '' })] },
        sessions: [createSession({ studentName: '' })],
      });
      await screen.findByText('1/1');
      expect(screen.queryByText(text)).toBeNull();
    },
  );

  it('filters by student', async () => {
    await renderWithResults('/results');
    await chooseOption('Student: All students', 'Noor');
    expect(listScores()).toEqual(['2/6']);
  });

  it("includes a copy's sessions in the filter for the original lesson", async () => {
    const copy = createDatedSession(3, 4, { lessonId: 'copy', lessonOriginId: 'lesson' });
    await renderWithResults('/results', [...SESSIONS.slice(0, 2), copy]);
    await chooseOption('Lesson: All lessons', 'Fruit or vehicle?');
    expect(listScores()).toEqual(['4/6', '3/6']);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderWithResults('/results');
    await chooseOption('Student: All students', 'Sam');
    await chooseOption('Lesson: All lessons', 'Colours');
    await pressButton('Clear filters');
    expect(screen.getByText('6/6')).toBeOnTheScreen();
  });

  it('loads on a retry after a failed read', async () => {
    captureWarnings();
    const { services } = await renderWithResults('/');
    services.disk.failReads();
    fireEvent.press(screen.getByLabelText('Results'));
    await screen.findByText("The results couldn't be read.");
    services.disk.clearFaults();
    await pressButton('Try again');
    expect(screen.getByText('6/6')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  it('shows each attempt after its lesson and cards are deleted', async () => {
    const session = createSessionWithAttempts([WRONG_CHOICE, { isRetry: true, responseMs: 1240 }]);
    await renderApp({ url: '/session/session', sessions: [session] });
    expect(await screen.findByText('Chose Vehicles, goes in Fruit')).toBeOnTheScreen();
    expect(screen.getByText('Retry · 1.2 s')).toBeOnTheScreen();
  });

  it('keeps its score when its file is damaged', async () => {
    const { services } = await renderWithResults('/results', [createSession()]);
    services.fileStore.files.delete('sessions/session.json');
    await pressButton(/^Fruit or vehicle/);
    expect(await screen.findByText("The answers of 1 session couldn't be read.")).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    const { services } = await renderWithResults('/session/session', [createSession()]);
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(await readStoredSessions(services)).toEqual([]);
  });

  it('points to "Leave out of progress" before an imported one is deleted', async () => {
    await renderWithResults('/session/session', [createSession({ source: 'imported' })]);
    await pressButton('Delete session');
    expect(screen.getByText(/use “Leave out of progress” instead/)).toBeOnTheScreen();
  });

  it('can be reassigned', async () => {
    const { services } = await renderWithResults('/session/session', [createSession()]);
    await chooseOption('Student, Sam', 'Noor');
    expect(await readStoredSessions(services)).toMatchObject([
      { studentId: 'noor', studentName: 'Noor' },
    ]);
  });

  it('takes a note', async () => {
    const { services } = await renderWithResults('/session/session', [createSession()]);
    await pressButton('Add a note');
    await enterText('Note', 'Tired today');
    await pressButton('Save');
    expect(await readStoredSessions(services)).toMatchObject([{ note: 'Tired today' }]);
  });

  it('keeps a typed note when the author declines to discard it', async () => {
    await renderWithResults('/session/session', [createSession()]);
    await pressButton('Add a note');
    await enterText('Note', 'Tired today');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Tired today')).toBeOnTheScreen();
  });
});
