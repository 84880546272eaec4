import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { answerCard, findTargetName, playLesson, waitForNextCard } from '@/test/playLesson';
import { advanceTime } from '@/test/renderApp';
import { readActiveAttempts, renderPlayer } from '@/test/renderStudentApp';
import { getButton, pressButton } from '@/test/userActions';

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
