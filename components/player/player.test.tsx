import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Dimensions, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getAudioPath, getImagePath } from '@/lib/storage/filePaths';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  answerCard,
  findTargetName,
  getCardName,
  openLesson,
  playLesson,
  waitForNextCard,
} from '@/test/playLesson';
import { createLesson, createLibrary, createStudent } from '@/test/records';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { readActiveAttempts, renderPlayer, renderStudentHome } from '@/test/renderStudentApp';
import { readStoredSessions } from '@/test/seedStorage';
import { pressButton } from '@/test/userActions';

const getButton = (name) => screen.getByRole('button', { name });
const getProgressLabel = () => screen.getByRole('progressbar').props['aria-label'];
const pressWrongTarget = () => pressButton(findTargetName({ isCorrect: false }));

function createLibraryWithCardFields(fields) {
  const library = createLibrary();
  return { ...library, cards: library.cards.map((card) => ({ ...card, ...fields })) };
}

function createServicesWithEndlessSpeech() {
  const services = createFakeServices();
  services.speech.isAutoFinishing = false;
  return services;
}

describe('Student Home', () => {
  const library = createLibrary();
  const lessons = [...library.lessons, createLesson({ id: 'other', title: 'Other' })];
  const data = { ...library, lessons, students: [createStudent({ assignedLessonIds: ['other'] })] };
  const settings = { mode: 'student' };

  it('shows only the lessons assigned to the student', async () => {
    await renderApp({ url: '/student', data, settings });

    expect(screen.getByRole('button', { name: /^Play / })).toHaveAccessibleName('Play Other');
  });

  it('says that a lesson must be assigned when the student has none', async () => {
    const students = [createStudent({ assignedLessonIds: [] })];

    await renderApp({ url: '/student', data: { ...data, students }, settings });

    expect(screen.getByText('Ask an adult to assign a lesson to you.')).toBeOnTheScreen();
  });

  it.each([
    ['an unassigned lesson', data],
    ['a draft', { ...library, cards: library.cards.slice(0, 3) }],
  ])('does not play %s by its URL', async (_, storedData) => {
    await renderApp({ url: '/play/lesson', data: storedData, settings });

    expect(screen.getByText("We can't find that")).toBeOnTheScreen();
  });

  it('starts one session for a double tap on a tile', async () => {
    const services = await renderStudentHome();
    const tile = getButton('Play Fruit or vehicle?');

    act(() => [tile, tile].forEach((element) => fireEvent.press(element)));
    await advanceTime(0);

    expect(services.device.wakeLockCount).toBe(1);
  });
});

describe.each(['تفاحة', 'תפוח 2', 'りんご', 'सेब', '🍌'])('the label %s', (label) => {
  const library = createLibraryWithCardFields({ label });

  it('is shown as typed', async () => {
    await renderPlayer({ library });

    expect(within(screen.getByTestId('player-card')).getByText(label)).toBeOnTheScreen();
  });

  it('is spoken as typed', async () => {
    const { speech } = await renderPlayer({ library });

    expect(speech.getSpokenTexts()).toContain(label);
  });
});

describe('feedback', () => {
  it('confirms a correct answer with a tick, words, a sound and a haptic', async () => {
    const { audioPlayer, device } = await renderPlayer();

    await pressButton(findTargetName());

    expect(screen.getByTestId('correct-badge')).toBeOnTheScreen();
    expect(screen.getByText(`Yes! ${getCardName()} goes in ${findTargetName()}`)).toBeOnTheScreen();
    expect([audioPlayer.playedEffects, device.playedHaptics]).toEqual([['correct'], ['success']]);
  });

  it('names the right category after a wrong answer', async () => {
    await renderPlayer();

    await pressWrongTarget();

    expect(screen.getByTestId('incorrect-badge')).toBeOnTheScreen();
    expect(
      screen.getByText(`Not quite. ${getCardName()} goes in ${findTargetName()}`),
    ).toBeOnTheScreen();
  });

  it('stays neutral with feedback "none"', async () => {
    const { audioPlayer, screenReader } = await renderPlayer({ lesson: { feedback: 'none' } });

    await pressButton('Fruit');

    expect(screen.queryByTestId(/badge/)).toBeNull();
    expect(audioPlayer.playedEffects).toEqual([]);
    expect(screenReader.getAnnouncements().at(-1)).toBe('Placed in Fruit');
  });

  it('moves to the next card after 1.2 s', async () => {
    await renderPlayer();
    fireEvent.press(getButton('Fruit'));

    await advanceTime(1199);
    expect(getProgressLabel()).toBe('Card 1 of 6');
    await advanceTime(1);
    expect(getProgressLabel()).toBe('Card 2 of 6');
  });

  it('counts the retry pass separately', async () => {
    await renderPlayer({ lesson: { retryWrong: true }, teaching: { cardLimit: 2 } });

    await answerCard({ isCorrect: false });
    await answerCard();

    expect(getProgressLabel()).toBe('Try again: 1 of 1');
  });
});

describe('accidental input', () => {
  it('records one attempt for five taps in 300 ms without feedback', async () => {
    const services = await renderPlayer({ lesson: { feedback: 'none' } });

    for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
      fireEvent.press(getButton('Fruit'));
      await advanceTime(60);
    }

    expect(await readActiveAttempts(services)).toHaveLength(1);
  });

  it('ignores a finger that is held across a card change', async () => {
    const services = await renderPlayer();
    await pressButton('Fruit');

    fireEvent(getButton('Fruit'), 'pressIn');
    await waitForNextCard();
    await advanceTime(1500);
    await pressButton('Fruit');

    expect(await readActiveAttempts(services)).toHaveLength(1);
  });

  it('ignores a held finger that leaves a target and re-enters it on the next card', async () => {
    const services = await renderPlayer();
    await pressButton('Fruit');
    fireEvent(getButton('Fruit'), 'touchStart');
    await waitForNextCard();

    fireEvent(getButton('Fruit'), 'pressIn');
    await pressButton('Fruit');

    expect(await readActiveAttempts(services)).toHaveLength(1);
  });

  it('ignores a double tap that carries from the Summary to a tile', async () => {
    await renderPlayer({ teaching: { cardLimit: 2 } });
    await playLesson();

    await pressButton('Back to lessons');
    await pressButton('Play Fruit or vehicle?');

    expect(screen.queryByTestId('player-card')).toBeNull();
  });

  it('ignores a tap that lands as the Summary appears', async () => {
    await renderPlayer({ teaching: { cardLimit: 2 } });
    await answerCard();
    await pressButton(findTargetName());
    await advanceTime(1200);

    await pressButton('Replay');

    expect(screen.getByText('2/2')).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  const OVER_SECOND_TARGET = { x: 280, y: 550 };
  const WINDOW_RECTS = { 'target-0': [16, 600, 170, 180], 'target-1': [200, 600, 170, 180] };
  const SLOT_RECT = [16, 100, 358, 440];
  const initialWindow = Dimensions.get('window');
  const getDragHandlers = () => getByGestureTestId('card-drag').handlers;

  beforeAll(() => {
    View.prototype.measureInWindow.mockImplementation(function measureView(onMeasure) {
      onMeasure(...(WINDOW_RECTS[this.props.testID] ?? SLOT_RECT));
    });
  });
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  async function dragCard(point) {
    getDragHandlers().onBegin({ x: 100, y: 100 });
    await advanceTime(0);
    getDragHandlers().onStart({ x: 100, y: 120 });
    getDragHandlers().onUpdate(point);
  }

  async function releaseCard(point) {
    getDragHandlers().onEnd(point, true);
    await advanceTime(0);
    await advanceTime(0);
  }

  it('answers with the target under the finger', async () => {
    const services = await renderPlayer();

    await dragCard(OVER_SECOND_TARGET);
    await releaseCard(OVER_SECOND_TARGET);

    expect(await readActiveAttempts(services)).toMatchObject([{ chosenCategoryId: 'vehicles' }]);
  });

  it('renders nothing while the card moves', async () => {
    await renderPlayer();
    const expectedProps = screen.getByTestId('target-1').props;

    await dragCard(OVER_SECOND_TARGET);
    await advanceTime(200);

    // Each render of the stage or the target creates a new props object.
    expect(screen.getByTestId('target-1').props === expectedProps).toBe(true);
  });

  it('does not score a drop outside the targets', async () => {
    const services = await renderPlayer();

    await dragCard(OVER_SECOND_TARGET);
    await releaseCard({ x: 280, y: 300 });

    expect(await readActiveAttempts(services)).toEqual([]);
  });

  it('cancels the drag when the device rotates', async () => {
    const services = await renderPlayer();
    await dragCard(OVER_SECOND_TARGET);

    act(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }));
    await releaseCard(OVER_SECOND_TARGET);

    expect(await readActiveAttempts(services)).toEqual([]);
  });

  it('is off for a student who only taps', async () => {
    await renderPlayer({ access: { isDragEnabled: false } });

    expect(getByGestureTestId('card-drag').config.enabled).toBe(false);
  });
});

describe('speech', () => {
  it('says the label and the description, and repeats them on request', async () => {
    const { speech } = await renderPlayer({
      library: createLibraryWithCardFields({ label: 'Pear', description: 'It is green' }),
    });

    await pressButton('Say it again');

    expect(speech.getSpokenTexts()).toEqual(['Pear. It is green', 'Pear. It is green']);
  });

  it('stops a long description when the card is answered', async () => {
    const library = createLibraryWithCardFields({ description: 'a'.repeat(200) });
    const { speech } = await renderPlayer({ library, services: createServicesWithEndlessSpeech() });

    await pressButton('Fruit');

    expect(speech.utterances.map(({ status }) => status)).toEqual(['stopped', 'speaking']);
  });

  it('waits for the outcome to be spoken before the next card', async () => {
    const { speech } = await renderPlayer({ services: createServicesWithEndlessSpeech() });
    await answerCard();
    expect(getProgressLabel()).toBe('Card 1 of 6');

    await act(async () => speech.finishUtterance());
    await advanceTime(1);

    expect(getProgressLabel()).toBe('Card 2 of 6');
  });

  it('advances when speech never reports its end', async () => {
    await renderPlayer({ services: createServicesWithEndlessSpeech() });
    await pressButton('Fruit');

    await advanceTime(6000);
    await advanceTime(1);

    expect(getProgressLabel()).toBe('Card 2 of 6');
  });

  it('announces two cards in a row that have the same label', async () => {
    const library = createLibraryWithCardFields({ label: 'Dog' });
    const { screenReader } = await renderPlayer({ library });

    await answerCard({ library });

    const texts = screenReader.transcript.map(({ text }) => text);
    expect(texts.filter((text) => text === 'Dog')).toHaveLength(2);
  });

  it('announces the instructions on the first card only', async () => {
    const { screenReader } = await renderPlayer();

    await answerCard();

    const texts = screenReader.transcript.map(({ text }) => text);
    expect(texts.filter((text) => text === 'Choose where each card goes.')).toHaveLength(1);
  });

  describe('with a recorded clip', () => {
    const audioHash = 'c'.repeat(64);
    const library = createLibraryWithCardFields({ audioHash });

    it('plays the clip in place of the label, for the card and in the outcome', async () => {
      const services = createFakeServices();
      await services.fileStore.writeBytes(getAudioPath(audioHash), new Uint8Array([1]));
      await renderPlayer({ library, services });

      await pressButton(findTargetName());

      expect(services.audioPlayer.playedClipUris).toHaveLength(2);
      expect(services.speech.getSpokenTexts()).toEqual(['Yes!', findTargetName()]);
    });

    it('speaks the label when the clip file is missing', async () => {
      const { speech } = await renderPlayer({ library });

      expect(speech.getSpokenTexts()).toEqual([getCardName()]);
    });
  });
});

describe('teaching options', () => {
  it('keeps the card and disables a wrong target under "Keep trying"', async () => {
    await renderPlayer({ teaching: { method: 'keepTrying' } });

    await answerCard({ isCorrect: false });

    expect(getProgressLabel()).toBe('Card 1 of 6');
    expect(getButton(findTargetName({ isCorrect: false }))).toBeDisabled();
  });

  it('highlights and announces the right target after the "Show me" delay', async () => {
    const { speech } = await renderPlayer({ teaching: { method: 'showMe', promptDelayMs: 3000 } });
    expect(screen.queryByTestId('prompted-badge')).toBeNull();

    await advanceTime(2700);

    expect(getButton(findTargetName())).toContainElement(screen.getByTestId('prompted-badge'));
    expect(speech.getSpokenTexts()).toEqual([
      getCardName(),
      `Look: ${getCardName()} goes in ${findTargetName()}`,
    ]);
  });

  it('reports prompted answers as "with help" on the Summary', async () => {
    await renderPlayer({ teaching: { method: 'showMe', promptDelayMs: 0, cardLimit: 2 } });

    await playLesson();

    expect(screen.getByText('0/2')).toBeOnTheScreen();
    expect(screen.getByText('You sorted 2 cards with help. Good learning!')).toBeOnTheScreen();
  });

  it.each([
    ['imageAndLabel', { labelCount: 1, imageCount: 2 }],
    ['image', { labelCount: 0, imageCount: 2 }],
    ['label', { labelCount: 1, imageCount: 0 }],
  ])(
    'shows the card content "%s", with the next image already mounted',
    async (cardContent, expectedCounts) => {
      const services = createFakeServices();
      for (const { imageHash } of createLibrary().cards) {
        await services.fileStore.writeBytes(getImagePath(imageHash), new Uint8Array([1]));
      }

      await renderPlayer({ teaching: { cardContent }, services });

      const cardViews = screen.getAllByLabelText(/^(Apple|Banana|Grapes|Boat|Bus|Train)$/, {
        hidden: true,
      });
      expect({
        labelCount: screen.queryAllByText(getCardName()).length,
        imageCount: cardViews.flatMap((view) =>
          within(view).queryAllByTestId('stored-image', { hidden: true }),
        ).length,
      }).toEqual(expectedCounts);
    },
  );

  it('shows the label of an image-only card whose image file is missing', async () => {
    await renderPlayer({ teaching: { cardContent: 'image' } });

    expect(screen.getByText(getCardName())).toBeOnTheScreen();
  });

  it('replaces the numbers with stars', async () => {
    await renderPlayer({ teaching: { progressStyle: 'stars' } });

    expect(screen.getByRole('img', { name: 'Card 1 of 6' })).toBeOnTheScreen();
    expect(screen.queryByText('Card 1 of 6', { hidden: true })).toBeNull();
  });
});

describe('the stored session', () => {
  const isSessionWrite = (name) => /session/i.test(name);

  it('records origin ids, category snapshots, target indices and the input method', async () => {
    const library = {
      ...createLibraryWithCardFields({ originId: 'card-origin' }),
      lessons: [createLesson({ originId: 'lesson-origin' })],
    };
    const services = await renderPlayer({ library });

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
    expect(screen.getByText('Hello, Sam')).toBeOnTheScreen();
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

describe('Summary', () => {
  it.each([
    [0, 'Perfect, Sam!'],
    [1, 'Good effort, Sam!'],
    [2, 'You finished, Sam!'],
  ])('with %i of 2 cards missed is headed "%s"', async (wrongCount, expectedHeading) => {
    await renderPlayer({ teaching: { cardLimit: 2 } });

    await playLesson({ wrongCount });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('lets the display sleep again', async () => {
    const { device } = await renderPlayer({ teaching: { cardLimit: 2 } });
    expect(device.wakeLockCount).toBe(1);

    await playLesson();

    expect(device.wakeLockCount).toBe(0);
  });

  it('lists only the missed cards', async () => {
    await renderPlayer({ teaching: { cardLimit: 2 } });

    const [missedName, correctName] = await playLesson({ wrongCount: 1 });

    expect(screen.getByText(missedName)).toBeOnTheScreen();
    expect(screen.queryByText(correctName)).toBeNull();
  });
});
