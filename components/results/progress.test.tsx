import { fireEvent, screen } from '@testing-library/react-native';

import { captureWarnings } from '@/test/captureWarnings';
import { createSession } from '@/test/records';
import { renderApp } from '@/test/renderApp';
import { renderWithResults } from '@/test/resultScreens';
import { chooseOption, pressButton, pressControl, setSwitch } from '@/test/userActions';

describe('progress', () => {
  async function openProgress(...rowNames) {
    await renderWithResults('/results');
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
    await renderWithResults('/results', [createSession()]);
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
    const { services } = await renderWithResults('/results');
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
    await renderWithResults('/results');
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
