import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { answerCard, findTargetName, getCardName, waitForNextCard } from '@/test/playLesson';
import { advanceTime } from '@/test/renderApp';
import { readActiveAttempts, renderPlayer, renderStudentHome } from '@/test/renderStudentApp';
import { readStoredSessions } from '@/test/seedStorage';
import { getButton, pressButton } from '@/test/userActions';

const SCAN_INTERVAL_MS = 2000;
const MAX_SCAN_STEP_COUNT = 4;
const ONE_SWITCH = { scanMode: 'oneSwitch' };
const TWO_SWITCHES = { scanMode: 'twoSwitches' };

/** The highlight is a descendant or a sibling of its button, so the nearest button is the one. */
function isHighlighted(name) {
  let view = screen.queryByTestId('scan-highlight');
  while (view && within(view).queryAllByRole('button').length === 0) view = view.parent;
  return view !== null && within(view).queryByRole('button', { name }) !== null;
}

async function pressKey({ keyboard }, key) {
  act(() => keyboard.pressKey(key));
  await advanceTime(0);
}

async function touchScreenSwitch(name) {
  fireEvent(screen.getByTestId(`screen-switch-${name}`), 'touchStart');
  await advanceTime(0);
}

describe('from Student Home to Replay', () => {
  const waitForScanStep = () => advanceTime(SCAN_INTERVAL_MS);

  it.each([
    {
      input: 'one switch',
      access: ONE_SWITCH,
      moveHighlight: waitForScanStep,
      selectItem: (services) => pressKey(services, 'Space'),
    },
    {
      input: 'two switches',
      access: TWO_SWITCHES,
      moveHighlight: (services) => pressKey(services, '1'),
      selectItem: (services) => pressKey(services, '3'),
    },
    {
      input: 'the screen as a switch',
      access: { ...ONE_SWITCH, isScreenSwitchEnabled: true },
      moveHighlight: waitForScanStep,
      selectItem: () => touchScreenSwitch('first'),
    },
    {
      input: 'the screen as two switches',
      access: { ...TWO_SWITCHES, isScreenSwitchEnabled: true },
      moveHighlight: () => touchScreenSwitch('first'),
      selectItem: () => touchScreenSwitch('second'),
    },
  ])('with $input', async ({ access, moveHighlight, selectItem }) => {
    const services = await renderStudentHome({ access });
    async function scanToButton(name) {
      for (
        let stepCount = 0;
        stepCount < MAX_SCAN_STEP_COUNT && !isHighlighted(name);
        stepCount += 1
      ) {
        await moveHighlight(services);
      }
      await selectItem(services);
    }

    await scanToButton('Play Fruit or vehicle?');
    await advanceTime(300);
    for (let cardIndex = 0; cardIndex < 6; cardIndex += 1) {
      await scanToButton(findTargetName());
      await waitForNextCard();
    }
    await scanToButton('Replay');

    expect(await readStoredSessions(services)).toMatchObject([
      { status: 'completed', correct: 6, inputMethod: 'switch' },
    ]);
    expect(screen.getByLabelText('Card 1 of 6')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  async function waitForThreeLoops() {
    for (let stepCount = 0; stepCount < 6; stepCount += 1) await advanceTime(SCAN_INTERVAL_MS);
  }

  it('pauses after three loops with nothing scored', async () => {
    await renderPlayer({ access: ONE_SWITCH });

    await waitForThreeLoops();

    expect(screen.getByText('Press your switch to carry on')).toBeOnTheScreen();
  });

  it('resumes on a press without choosing', async () => {
    const services = await renderPlayer({ access: ONE_SWITCH });
    await waitForThreeLoops();

    await pressKey(services, 'Space');

    expect(isHighlighted('Fruit')).toBe(true);
    expect(await readActiveAttempts(services)).toEqual([]);
  });

  it('stops, with its speech, during feedback', async () => {
    const access = { ...ONE_SWITCH, isScanSpeechEnabled: true, advanceDelayMs: 10_000 };
    const services = await renderPlayer({ access, lesson: { feedback: 'none' } });
    await advanceTime(SCAN_INTERVAL_MS);

    await pressKey(services, 'Space');
    await advanceTime(SCAN_INTERVAL_MS);

    expect(screen.queryByTestId('scan-highlight')).toBeNull();
    expect(services.speech.getSpokenTexts().slice(-4)).toEqual([
      getCardName(),
      'Fruit',
      'Vehicles',
      'Placed in Vehicles',
    ]);
  });

  it('does not speak over the card', async () => {
    const services = createFakeServices();
    services.speech.isAutoFinishing = false;

    await renderPlayer({ access: { ...ONE_SWITCH, isScanSpeechEnabled: true }, services });

    expect(services.speech.utterances.at(-1)).toMatchObject({
      text: getCardName(),
      status: 'speaking',
    });
  });

  it('does not handle keys while a dialog is open', async () => {
    const { keyboard } = await renderPlayer({ access: ONE_SWITCH });

    await pressButton('Stop the lesson');

    expect(keyboard.getListenerCount()).toBe(0);
  });

  it('selects the item that was highlighted when a held switch went down', async () => {
    const services = await renderPlayer({ access: { ...ONE_SWITCH, holdDurationMs: 3000 } });

    act(() => services.keyboard.emitKey({ key: 'Space', type: 'down' }));
    await advanceTime(3000);
    await advanceTime(0);

    expect(await readActiveAttempts(services)).toMatchObject([{ chosenCategoryId: 'fruit' }]);
  });

  it('reaches the Next button', async () => {
    const services = await renderPlayer({ access: { ...ONE_SWITCH, advanceMode: 'manual' } });
    await pressKey(services, 'Space');
    await advanceTime(300);

    await pressKey(services, 'Space');

    expect(screen.getByLabelText('Card 2 of 6')).toBeOnTheScreen();
  });

  it('lets an adult uncover the screen by holding the lock', async () => {
    await renderPlayer({ access: { ...ONE_SWITCH, isScreenSwitchEnabled: true } });

    fireEvent(getButton('Hold to use the buttons'), 'pressIn');
    await advanceTime(2000);

    expect(screen.queryByTestId('screen-switch-first')).toBeNull();
  });
});

describe('after the clock is set back', () => {
  it('accepts a tap, with its real response time', async () => {
    const services = await renderPlayer();
    await advanceTime(5000);
    jest.setSystemTime(Date.now() - DAY_MS);

    await pressButton('Fruit');

    expect((await readActiveAttempts(services))[0].responseMs).toBeGreaterThanOrEqual(5000);
  });

  it('accepts a switch', async () => {
    const services = await renderPlayer({ access: TWO_SWITCHES });
    jest.setSystemTime(Date.now() - DAY_MS);

    await pressKey(services, 'Space');
    await pressKey(services, 'Enter');

    expect(await readActiveAttempts(services)).toHaveLength(1);
  });
});

describe('other access settings', () => {
  it('chooses a target with its number key when scanning is off', async () => {
    const services = await renderPlayer();

    await pressKey(services, '2');

    expect(await readActiveAttempts(services)).toMatchObject([{ chosenCategoryId: 'vehicles' }]);
  });

  it.each([
    [499, 0],
    [500, 1],
  ])(
    'with a hold time of 500 ms, records for a touch of %i ms %i attempts',
    async (durationMs, expectedCount) => {
      const services = await renderPlayer({ access: { holdDurationMs: 500 } });

      fireEvent(getButton('Fruit'), 'pressIn');
      await advanceTime(durationMs);
      fireEvent(getButton('Fruit'), 'pressOut');
      await pressButton('Fruit');

      expect(await readActiveAttempts(services)).toHaveLength(expectedCount);
    },
  );

  it('waits for the Next button', async () => {
    await renderPlayer({ access: { advanceMode: 'manual' } });
    await answerCard();
    expect(screen.getByLabelText('Card 1 of 6')).toBeOnTheScreen();

    await pressButton('Next');

    expect(screen.getByLabelText('Card 2 of 6')).toBeOnTheScreen();
  });

  it('shows only the card, the targets and the exit on a plain background', async () => {
    await renderPlayer({ access: { background: 'black' } });

    expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual([
      getCardName(),
      'Fruit',
      'Vehicles',
    ]);
    expect(screen.getAllByRole('button')).toHaveLength(3);
  });

  it("reads the categories after the card, in the student's voice and speed", async () => {
    const { speech } = await renderPlayer({
      access: { isCategorySpeechEnabled: true, voiceId: 'voice-en-us', speechRate: 0.75 },
    });

    expect(speech.getSpokenTexts()).toEqual([getCardName(), 'Fruit', 'Vehicles']);
    expect(speech.utterances[0].options).toEqual({
      language: 'en-GB',
      voiceId: 'voice-en-us',
      rate: 0.75,
    });
  });

  it('is silent for a student whose sound is off', async () => {
    const { audioPlayer, speech } = await renderPlayer({ access: { soundOn: false } });

    await answerCard();

    expect([...speech.utterances, ...audioPlayer.playedEffects]).toEqual([]);
  });
});
