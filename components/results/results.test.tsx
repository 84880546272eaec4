import { fireEvent, screen } from '@testing-library/react-native';

import { captureWarnings } from '@/test/captureWarnings';
import { createLibrary, createSession, createStudent } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { createSessionWithAttempts, WRONG_CHOICE } from '@/test/resultRecords';
import { readStoredSessions } from '@/test/seedStorage';
import { enterText, pressButton, pressControl, setSwitch } from '@/test/userActions';

const data = {
  ...createLibrary(),
  students: [createStudent(), createStudent({ id: 'noor', name: 'Noor' })],
};
const BUS_ATTEMPT = {
  cardId: 'bus',
  cardLabel: 'Bus',
  chosenCategoryId: 'vehicles',
  correctCategoryId: 'vehicles',
};

function createDatedSession(day, correct, fields) {
  const startedAt = new Date(2020, 0, day, 9, 30).toISOString();
  const attempts = [WRONG_CHOICE, BUS_ATTEMPT, { cardId: 'apple', cardLabel: 'Apple' }];
  return createSessionWithAttempts(attempts, {
    id: `day-${day}`,
    startedAt,
    correct,
    total: 6,
    ...fields,
  });
}

const SESSIONS = [
  createDatedSession(1, 2, {
    studentId: 'noor',
    studentName: 'Noor',
    lessonId: 'deleted',
    lessonTitle: 'Colours',
    source: 'imported',
  }),
  createDatedSession(2, 3),
  createDatedSession(3, 5),
  createDatedSession(4, 5),
  createDatedSession(5, 6),
];

function openUrl(url, sessions = SESSIONS) {
  return renderApp({ url, data, sessions });
}

async function chooseOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
}

describe('the session list', () => {
  const listScores = () => screen.getAllByText(/^\d\/6$/).map((text) => text.props.children);

  it('says what to do when there are no results', async () => {
    await openUrl('/results', []);
    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });

  it('lists sessions newest first under their day', async () => {
    await openUrl('/results', SESSIONS.slice(0, 3));
    expect(
      await screen.findByRole('heading', { name: /Friday,? 3 January 2020/ }),
    ).toBeOnTheScreen();
    expect(listScores()).toEqual(['5/6', '3/6', '2/6']);
  });

  it('scores an abandoned session out of its answers', async () => {
    await openUrl('/results', [createDatedSession(1, 2, { status: 'abandoned' })]);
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
    await openUrl('/results');
    await chooseOption('Student: All students', 'Noor');
    expect(listScores()).toEqual(['2/6']);
  });

  it("includes a copy's sessions in the filter for the original lesson", async () => {
    const copy = createDatedSession(3, 4, { lessonId: 'copy', lessonOriginId: 'lesson' });
    await openUrl('/results', [...SESSIONS.slice(0, 2), copy]);
    await chooseOption('Lesson: All lessons', 'Fruit or vehicle?');
    expect(listScores()).toEqual(['4/6', '3/6']);
  });

  it('offers to clear filters that match nothing', async () => {
    await openUrl('/results');
    await chooseOption('Student: All students', 'Sam');
    await chooseOption('Lesson: All lessons', 'Colours');
    await pressButton('Clear filters');
    expect(screen.getByText('6/6')).toBeOnTheScreen();
  });

  it('loads on a retry after a failed read', async () => {
    const { services } = await openUrl('/');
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
    const { services } = await openUrl('/results', [createSession()]);
    services.fileStore.files.delete('sessions/session.json');
    await pressButton(/^Fruit or vehicle/);
    expect(await screen.findByText("The answers of 1 session couldn't be read.")).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    const { services } = await openUrl('/session/session', [createSession()]);
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(await readStoredSessions(services)).toEqual([]);
  });

  it('points to "Leave out of progress" before an imported one is deleted', async () => {
    await openUrl('/session/session', [createSession({ source: 'imported' })]);
    await pressButton('Delete session');
    expect(screen.getByText(/use “Leave out of progress” instead/)).toBeOnTheScreen();
  });

  it('can be reassigned', async () => {
    const { services } = await openUrl('/session/session', [createSession()]);
    await chooseOption('Student, Sam', 'Noor');
    expect(await readStoredSessions(services)).toMatchObject([
      { studentId: 'noor', studentName: 'Noor' },
    ]);
  });

  it('takes a note', async () => {
    const { services } = await openUrl('/session/session', [createSession()]);
    await pressButton('Add a note');
    await enterText('Note', 'Tired today');
    await pressButton('Save');
    expect(await readStoredSessions(services)).toMatchObject([{ note: 'Tired today' }]);
  });

  it('keeps a typed note when the author declines to discard it', async () => {
    await openUrl('/session/session', [createSession()]);
    await pressButton('Add a note');
    await enterText('Note', 'Tired today');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Tired today')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  async function openProgress(...rowNames) {
    await openUrl('/results');
    await pressControl('radio', 'Progress');
    for (const name of rowNames) await pressButton(name);
  }

  const openLessonProgress = () => openProgress(/^Sam/, /^Fruit or vehicle/);

  it("shows each student's last practice, trend and goal status", async () => {
    await openProgress();
    expect(
      screen.getByLabelText(
        /^Sam, Last practice: Sunday,? 5 January 2020, Improving, Goal met: 3 sessions in a row$/,
      ),
    ).toBeOnTheScreen();
  });

  it('lists a student who has not practised', async () => {
    await openUrl('/results', [createSession()]);
    await pressControl('radio', 'Progress');
    expect(screen.getByText('No practice yet')).toBeOnTheScreen();
  });

  it.each([
    ['commonest mix-up', 'Most often, Fruit went in Vehicles (4 times).'],
    ['hardest card', 'Missed 4 of 4'],
    ['median response time', '2.0 s'],
  ])("shows a lesson's %s", async (_figure, expectedText) => {
    await openLessonProgress();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['chart', /4 sessions, from 50% to 100%/],
    ['matrix', 'Fruit cards: 4 in Fruit, 4 in Vehicles'],
  ])('gives the %s a text equivalent', async (_graphic, expectedLabel) => {
    await openLessonProgress();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('describes the point nearest to a press', async () => {
    await openLessonProgress();
    fireEvent(screen.getByLabelText(/^Chart of/), 'responderRelease', {
      nativeEvent: { locationX: 0 },
    });
    expect(screen.getByText('50%, 3 of 6 correct')).toBeOnTheScreen();
  });

  it('steps through the points with buttons', async () => {
    await openLessonProgress();
    await pressButton('Previous session');
    expect(screen.getByText('83%, 5 of 6 correct')).toBeOnTheScreen();
  });

  it('explains a period without sessions', async () => {
    await openLessonProgress();
    await pressControl('radio', '7 days');
    expect(screen.getByText('Nothing to chart')).toBeOnTheScreen();
  });

  it('evaluates a changed goal at once', async () => {
    await openLessonProgress();
    await pressButton('Goal, 80% in 3 sessions in a row');
    await pressButton('Increase: Correct answers');
    await pressButton('Done');
    expect(screen.getByText('Towards the goal: 1 of 3 sessions')).toBeOnTheScreen();
  });

  it('applies both of two quick steps to the goal', async () => {
    await openLessonProgress();
    await pressButton('Goal, 80% in 3 sessions in a row');
    const increaseButton = screen.getByRole('button', { name: 'Increase: Sessions in a row' });
    fireEvent.press(increaseButton);
    fireEvent.press(increaseButton);
    await pressButton('Done');
    expect(screen.getByText('80% in 5 sessions in a row')).toBeOnTheScreen();
  });

  it('ignores a session that is left out', async () => {
    await openLessonProgress();
    await pressButton(/6 of 6 correct$/);
    await setSwitch('Leave out of progress', true);
    await pressButton('Back');
    expect(screen.getByText('Towards the goal: 2 of 3 sessions')).toBeOnTheScreen();
  });
});

describe('Report', () => {
  async function openReportForSam() {
    const { services } = await openUrl('/results');
    await chooseOption('Student: All students', 'Sam');
    await pressButton('Report');
    return services;
  }

  it('shares a PDF named after the student', async () => {
    const { printer } = await openReportForSam();
    await pressButton(/^Progress report/);
    expect(printer.sharedPdfs[0].fileName).toMatch(/^Progress report for Sam .*\.pdf$/);
  });

  it("leaves other students' results out of the PDF", async () => {
    const { printer } = await openReportForSam();
    await pressButton(/^Progress report/);
    expect(printer.sharedPdfs[0].html).toContain('Fruit or vehicle?');
    expect(printer.sharedPdfs[0].html).not.toContain('Colours');
  });

  it('prints the notes on request', async () => {
    const sessions = [createSession({ note: 'Tired today' })];
    const { services } = await renderApp({ url: '/results', sessions });
    await pressButton('Report');
    await setSwitch('Include my notes', true);
    await pressButton(/^Progress report/);
    expect(services.printer.sharedPdfs[0].html).toContain('Tired today');
  });

  it('is shown again after a CSV file', async () => {
    await openReportForSam();
    await pressButton(/^Sessions \(CSV\)/);
    await pressButton('Save to a folder');
    await pressButton('Done');
    expect(screen.getByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  });

  it('opens the print dialog where no PDF can be shared', async () => {
    const { printer } = await openReportForSam();
    printer.sharePdf = undefined;
    await pressButton(/^Progress report/);
    expect(printer.printedDocuments).toHaveLength(1);
  });

  it('says so when the PDF fails', async () => {
    captureWarnings();
    const { printer } = await openReportForSam();
    printer.sharePdf = () => Promise.reject(new Error('Injected failure'));
    await pressButton(/^Progress report/);
    expect(screen.getByText("The report couldn't be made. Try again.")).toBeOnTheScreen();
  });

  it('needs one student for the printable report', async () => {
    await openUrl('/results');
    await pressButton('Report');
    expect(
      screen.getByRole('button', { name: 'Progress report, Choose a student first' }),
    ).toBeDisabled();
  });

  it.each([
    [/^Sessions \(CSV\)/, 4],
    [/^Attempts \(CSV\)/, 12],
  ])('exports %s with the %i rows of the current filter', async (name, expectedRowCount) => {
    const { fileExporter } = await openReportForSam();
    await pressButton(name);
    await pressButton('Save to a folder');
    const rows = fileExporter.deliveredFiles[0].text.trim().split('\r\n').slice(1);
    expect(rows).toHaveLength(expectedRowCount);
  });

  it('names unreadable sessions after the Attempts CSV', async () => {
    const { fileStore } = await openReportForSam();
    fileStore.files.delete('sessions/day-2.json');
    await pressButton(/^Attempts \(CSV\)/);
    await pressButton('Save to a folder');
    expect(screen.getByText(/The answers of 1 session couldn't be read/)).toBeOnTheScreen();
  });
});
