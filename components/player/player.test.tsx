import { fireEvent, screen, within } from '@testing-library/react-native';

import { getImagePath } from '@/lib/storage/filePaths';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  answerCard,
  findTargetName,
  getCardName,
  getProgressLabel,
  playLesson,
} from '@/test/playLesson';
import { createLibrary, createLibraryWithCardFields } from '@/test/records';
import { advanceTime } from '@/test/renderApp';
import { renderPlayer } from '@/test/renderStudentApp';
import { getButton, pressButton } from '@/test/userActions';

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
  it('confirms a correct answer with a tick and words', async () => {
    await renderPlayer();

    await pressButton(findTargetName());

    expect(screen.getByTestId('correct-badge')).toBeOnTheScreen();
    expect(screen.getByText(`Yes! ${getCardName()} goes in ${findTargetName()}`)).toBeOnTheScreen();
  });

  it('confirms a correct answer with a sound and a haptic', async () => {
    const { audioPlayer, device } = await renderPlayer();

    await pressButton(findTargetName());

    expect([audioPlayer.playedEffects, device.playedHaptics]).toEqual([['correct'], ['success']]);
  });

  it('names the right category after a wrong answer', async () => {
    await renderPlayer();

    await pressButton(findTargetName({ isCorrect: false }));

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

describe('teaching options', () => {
  it('keeps the card after a wrong answer under "Keep trying"', async () => {
    await renderPlayer({ teaching: { method: 'keepTrying' } });

    await answerCard({ isCorrect: false });

    expect(getProgressLabel()).toBe('Card 1 of 6');
  });

  it('disables a wrong target under "Keep trying"', async () => {
    await renderPlayer({ teaching: { method: 'keepTrying' } });

    await answerCard({ isCorrect: false });

    expect(getButton(findTargetName({ isCorrect: false }))).toBeDisabled();
  });

  it('highlights the right target after the "Show me" delay', async () => {
    await renderPlayer({ teaching: { method: 'showMe', promptDelayMs: 3000 } });
    expect(screen.queryByTestId('prompted-badge')).toBeNull();

    await advanceTime(2700);

    expect(getButton(findTargetName())).toContainElement(screen.getByTestId('prompted-badge'));
  });

  it('names the right target after the "Show me" delay', async () => {
    const { speech } = await renderPlayer({ teaching: { method: 'showMe', promptDelayMs: 3000 } });

    await advanceTime(2700);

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
