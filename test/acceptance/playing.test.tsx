import { screen } from '@testing-library/react-native';

import { createFakeScreenReader } from '../fakes/createFakeScreenReader';
import { createFakeServices } from '../fakes/createFakeServices';
import { getCardName, playLesson } from '../playLesson';
import { renderPlayer } from '../renderStudentApp';
import { readStoredSessions } from '../seedStorage';
import { pressButton } from '../userActions';

it('check 6: scores 5 correct answers of 6 as 83% and stores the session as completed', async () => {
  const services = await renderPlayer();

  await playLesson({ wrongCount: 1 });

  expect(screen.getByText('5/6')).toBeOnTheScreen();
  expect(screen.getByText('83%')).toBeOnTheScreen();
  expect(await readStoredSessions(services)).toMatchObject([
    { status: 'completed', correct: 5, total: 6, studentName: 'Sam' },
  ]);
});

it('check 7: shows every card once per run, in an order that varies', async () => {
  await renderPlayer();

  const runs = [];
  for (let runIndex = 0; runIndex < 3; runIndex += 1) {
    runs.push(await playLesson());
    await pressButton('Replay');
  }

  expect(new Set(runs.map(([firstCardName]) => firstCardName)).size).toBeGreaterThan(1);
  for (const cardNames of runs) {
    expect([...cardNames].sort()).toEqual(['Apple', 'Banana', 'Boat', 'Bus', 'Grapes', 'Train']);
  }
});

describe('with a screen reader', () => {
  const renderWithScreenReader = () =>
    renderPlayer({
      services: createFakeServices({ screenReader: createFakeScreenReader({ isEnabled: true }) }),
    });

  it('check 8: reaches the card and each category in visual order', async () => {
    await renderWithScreenReader();

    const elements = screen.getAllByRole(/button|heading|progressbar/);

    expect(
      elements.map(
        ({ props }) => `${props['aria-label'] ?? props.accessibilityLabel}, ${props.role}`,
      ),
    ).toEqual([
      'Stop the lesson, button',
      'Card 1 of 6, progressbar',
      'Say it again, button',
      `${getCardName()}, heading`,
      'Fruit, button',
      'Vehicles, button',
    ]);
  });

  it('check 8: speaks every card and outcome from Student Home to Replay', async () => {
    const { screenReader, speech } = await renderWithScreenReader();

    await playLesson({ wrongCount: 1 });
    await pressButton('Replay');

    expect(screenReader.transcript.map(({ type, text }) => `${type}: ${text}`)).toEqual([
      'focus: Hello, Sam',
      'focus: Train',
      'announcement: Choose where each card goes.',
      'announcement: Not quite. Train goes in Vehicles',
      'focus: Banana',
      'announcement: Yes! Banana goes in Fruit',
      'focus: Grapes',
      'announcement: Yes! Grapes goes in Fruit',
      'focus: Bus',
      'announcement: Yes! Bus goes in Vehicles',
      'focus: Boat',
      'announcement: Yes! Boat goes in Vehicles',
      'focus: Apple',
      'announcement: Yes! Apple goes in Fruit',
      'focus: Well done, Sam!',
      'announcement: 5 out of 6 correct, 83%',
      'focus: Grapes',
      'announcement: Choose where each card goes.',
    ]);
    expect(speech.utterances).toEqual([]);
  });
});
