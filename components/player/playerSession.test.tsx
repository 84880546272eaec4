import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { answerCard, getProgressLabel, openLesson, playLesson } from '@/test/playLesson';
import { createLibrary, createLibraryWithCardFields } from '@/test/records';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readActiveAttempts, renderPlayer } from '@/test/renderStudentApp';
import { readStoredSessions } from '@/test/seedStorage';
import { pressButton } from '@/test/userActions';

describe('the stored session', () => {
  const isSessionWrite = (name) => /session/i.test(name);

  it('records who played which lesson, and how', async () => {
    const services = await renderPlayer({ lesson: { originId: 'lesson-origin' } });

    await playLesson();

    const [session] = await readStoredSessions(services);
    expect(session).toMatchObject({
      studentId: 'sam',
      lessonOriginId: 'lesson-origin',
      inputMethod: 'touch',
      teachingOptions: { method: 'standard' },
      categorySnapshots: [
        { originId: 'fruit', name: 'Fruit' },
        { originId: 'vehicles', name: 'Vehicles' },
      ],
    });
  });

  it("records each attempt with the card's origin id and the target indices", async () => {
    const library = createLibraryWithCardFields({ originId: 'card-origin' });
    const services = await renderPlayer({ library });

    await playLesson();

    const [session] = await readStoredSessions(services);
    expect(session.attempts.find(({ cardId }) => cardId === 'bus')).toMatchObject({
      cardOriginId: 'card-origin',
      chosenTargetIndex: 1,
      correctTargetIndex: 1,
    });
  });

  it('is abandoned after a confirmed exit', async () => {
    const services = await renderPlayer();
    await answerCard();

    await pressButton('Stop the lesson');
    await pressButton('Stop');

    expect(await readStoredSessions(services)).toMatchObject([
      { status: 'abandoned', correct: 1, total: 6 },
    ]);
  });

  it('is abandoned at the next start when the app is closed mid-lesson', async () => {
    const services = await renderPlayer();
    await answerCard();

    await restartApp(services, '/student');

    expect(await readStoredSessions(services)).toMatchObject([{ status: 'abandoned', correct: 1 }]);
  });

  it("waits behind the confirmation that the system's back button opens", async () => {
    await renderPlayer();
    await pressButton('Fruit');

    act(() => router.back());
    await advanceTime(5000);
    await pressButton('Keep playing');

    expect(getProgressLabel()).toBe('Card 1 of 6');
  });

  it('leaves time in the background out of the response time', async () => {
    AppState.addEventListener.mockClear();
    const services = await renderPlayer();
    const setAppState = (status) =>
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));

    setAppState('background');
    await advanceTime(60_000);
    setAppState('active');
    await advanceTime(500);
    await pressButton('Fruit');

    const [{ responseMs }] = await readActiveAttempts(services);
    expect(responseMs).toBeLessThan(1000);
  });

  it('shows a failed write without interrupting the lesson', async () => {
    const { disk } = await renderPlayer();
    disk.failWrites(isSessionWrite);

    await answerCard();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(getProgressLabel()).toBe('Card 2 of 6');
  });

  it('can be saved again from the Summary after failed writes', async () => {
    const services = await renderPlayer({ teaching: { cardLimit: 2 } });
    services.disk.failWrites(isSessionWrite);
    await playLesson();
    services.disk.clearFaults();

    await pressButton('Save again');

    expect(await readStoredSessions(services)).toMatchObject([{ status: 'completed', correct: 2 }]);
    expect(screen.queryByText("These results couldn't be saved")).toBeNull();
  });

  it('gets a student on a device that has none', async () => {
    const { services } = await renderApp({
      url: '/student',
      data: createLibrary(),
      settings: { mode: 'student' },
    });
    await openLesson();

    await restartApp(services, '/student');

    expect(await readStoredSessions(services)).toMatchObject([
      { studentId: expect.any(String), studentName: '' },
    ]);
  });
});
