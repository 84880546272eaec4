import { act, screen } from '@testing-library/react-native';

import { answerCard, playLesson } from '@/test/playLesson';
import { createLibrary, createStudent } from '@/test/records';
import { advanceTime, renderApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { pressButton, pressControl, setSwitch } from '@/test/userActions';

describe('the access settings screen', () => {
  async function renderAccessScreen(library = createLibrary()) {
    const { services } = await renderApp({
      url: '/access/sam',
      data: { ...library, students: [createStudent()] },
    });
    return services;
  }
  const readAccessSettings = async (services) =>
    (await readStoredData(services)).students[0].accessSettings;

  it('stores each change at once', async () => {
    const services = await renderAccessScreen();

    await setSwitch('Allow dragging', false);
    await pressButton('Increase: Hold time');

    expect(await readAccessSettings(services)).toMatchObject({
      isDragEnabled: false,
      holdDurationMs: 250,
    });
  });

  it('reports a failed write and keeps the stored value', async () => {
    const services = await renderAccessScreen();
    services.disk.failWrites();

    await pressControl('radio', /^One switch,/);

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Off/ })).toBeChecked();
  });

  it("learns a switch's key", async () => {
    const services = await renderAccessScreen();
    await pressControl('radio', /^Two switches/);
    await pressButton(/^Switch to choose/);
    expect(screen.getByText('Press your switch now')).toBeOnTheScreen();

    act(() => services.keyboard.pressKey('K'));
    await advanceTime(0);

    expect(await readAccessSettings(services)).toMatchObject({ secondSwitchKeys: ['K'] });
  });

  it('offers the voices of the interface language', async () => {
    await renderAccessScreen();

    await pressButton(/^Voice/);

    expect(screen.getByRole('radio', { name: /Daniel/ })).toBeOnTheScreen();
    expect(screen.queryByText('Mónica')).toBeNull();
  });

  it("tries a lesson with the student's settings", async () => {
    await renderAccessScreen();
    await setSwitch('Wait for a Next button', true);

    await pressButton('Try it');
    await advanceTime(300);
    await answerCard();

    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });

  it('says what to do when there is no lesson to try', async () => {
    await renderAccessScreen({});

    await pressButton('Try it');

    expect(screen.getByText(/^Make a lesson first/)).toBeOnTheScreen();
  });
});

describe("the Lesson editor's teaching options", () => {
  async function openTeachingOptions(lessonFields) {
    const { services } = await renderApp({
      url: '/lesson/lesson',
      data: createLibrary(lessonFields),
    });
    await pressButton(/^Teaching options/);
    return services;
  }

  it('are saved with the lesson', async () => {
    const services = await openTeachingOptions();

    await pressControl('radio', /^Show me/);
    await pressButton('Decrease: Wait before helping');
    await pressButton('Done');
    await pressButton('Save');

    const { lessons } = await readStoredData(services);
    expect(lessons[0].teachingOptions).toMatchObject({ method: 'showMe', promptDelayMs: 2000 });
  });

  it('offer no teaching method without immediate feedback', async () => {
    await openTeachingOptions({ feedback: 'none' });

    expect(screen.queryByRole('radio', { name: /^(Keep trying|Show me)/ })).toBeNull();
    expect(screen.getByText(/need immediate feedback/)).toBeOnTheScreen();
  });

  it('apply unsaved to a preview, which records nothing', async () => {
    const services = await openTeachingOptions({ title: '100%22 & "more"' });
    await setSwitch('Shorter sessions', true);
    await pressButton('Decrease: Cards per session');
    await pressButton('Done');

    await pressButton('Preview');
    await playLesson();

    expect(screen.getByText('5/5')).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toEqual([]);
  });
});
