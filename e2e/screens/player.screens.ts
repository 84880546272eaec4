import type { Page } from '@playwright/test';

import { defineScreens } from '../support/defineScreens';
import { getButton, pressButton, pressInOrder } from '../support/pageActions';
import { dragCardOver, waitForCard } from '../support/playerActions';
import { answerSampleCard, playRoadOrSky, ROAD_OR_SKY_CARD_COUNT } from '../support/sampleLessons';

const LONG_FEEDBACK_SETTINGS = { advanceDelayMs: 600_000 };
const LONG_SCAN_SETTINGS = { scanMode: 'oneSwitch', scanIntervalMs: 600_000 } as const;

async function chooseShowMe(page: Page): Promise<void> {
  await pressButton(page, /^Teaching options/);
  await page.getByRole('radio', { name: 'Show me' }).click();
}

defineScreens([
  { name: 'student-home', url: '/student', states: ['studentMode', 'pin'] },
  { name: 'student-home-empty', url: '/student', states: ['studentMode', 'empty'] },
  {
    name: 'student-home-scanning',
    url: '/student',
    states: ['studentMode', 'longContent'],
    accessSettings: { ...LONG_SCAN_SETTINGS, isScreenSwitchEnabled: true },
  },
  { name: 'player', url: '/play/fruit-or-vegetable', states: ['studentMode'] },
  {
    name: 'player-correct',
    url: '/play/house',
    states: ['studentMode'],
    accessSettings: { ...LONG_FEEDBACK_SETTINGS, reduceMotion: true },
    runSteps: (page) => answerSampleCard(page, { position: 1, isCorrect: true }),
  },
  {
    name: 'player-incorrect',
    url: '/play/habitats',
    states: ['studentMode', 'failingWrites'],
    accessSettings: { advanceMode: 'manual' },
    runSteps: (page) => answerSampleCard(page, { position: 1, isCorrect: false }),
  },
  { name: 'player-long-content', url: '/play/long-names', states: ['studentMode', 'longContent'] },
  {
    name: 'player-plain-scanning',
    url: '/play/road-or-sky',
    states: ['studentMode'],
    accessSettings: { ...LONG_SCAN_SETTINGS, background: 'black', highlightColor: 'yellow' },
    runSteps: (page) => page.getByTestId('scan-highlight').waitFor(),
  },
  {
    name: 'player-prompt',
    url: '/lesson/fruit-or-vegetable',
    async runSteps(page) {
      await chooseShowMe(page);
      await page.getByRole('switch', { name: 'Stars for progress' }).click();
      await pressButton(page, 'Done');
      await pressButton(page, 'Preview');
      await page.getByTestId('prompted-badge').waitFor();
    },
  },
  {
    name: 'summary',
    url: '/play/road-or-sky',
    states: ['studentMode'],
    accessSettings: { advanceDelayMs: 0 },
    runSteps: playRoadOrSky,
  },
  { name: 'teaching-options', url: '/lesson/fruit-or-vegetable', runSteps: chooseShowMe },
  {
    name: 'access-switches',
    url: '/access/sam',
    accessSettings: { scanMode: 'twoSwitches' },
    runSteps: pressInOrder(/^Switch to move/),
  },
  {
    name: 'access-display',
    url: '/access/sam',
    accessSettings: { background: 'black', highlightColor: 'yellow' },
    runSteps: (page) => getButton(page, /^Background/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'player-exit',
    url: '/play/house',
    states: ['studentMode'],
    runSteps: pressInOrder('Stop the lesson'),
  },
  {
    name: 'player-missing-images',
    url: '/play/habitats',
    states: ['studentMode', 'missingImages'],
  },
  {
    name: 'summary-write-failure',
    url: '/play/road-or-sky',
    states: ['studentMode', 'failingWrites'],
    accessSettings: { advanceDelayMs: 0 },
    runSteps: playRoadOrSky,
    expectedText: 'Save again',
  },
  { name: 'access', url: '/access/sam' },
  {
    name: 'access-voice',
    url: '/access/sam',
    runSteps: (page) => getButton(page, 'Hear the voice').scrollIntoViewIfNeeded(),
  },
  {
    name: 'access-highlight-color',
    url: '/access/sam',
    runSteps: pressInOrder(/^Highlight colour/),
  },
  {
    name: 'access-no-lesson',
    url: '/access/sam',
    states: ['corruptData'],
    runSteps: pressInOrder('Try it'),
  },
  {
    name: 'player-scanning-paused',
    url: '/play/road-or-sky',
    states: ['studentMode'],
    accessSettings: { scanMode: 'oneSwitch', scanIntervalMs: 50 },
    expectedText: 'Press your switch to carry on',
  },
  {
    name: 'player-dragging',
    url: '/play/road-or-sky',
    states: ['studentMode'],
    async runSteps(page) {
      await waitForCard(page, 1);
      await dragCardOver(page, page.getByTestId('target-0'));
    },
    isDragging: true,
  },
  {
    name: 'player-retry',
    url: '/lesson/road-or-sky',
    async runSteps(page) {
      await page.getByRole('switch', { name: 'Retry wrong cards' }).click();
      await pressButton(page, 'Preview');
      for (let position = 1; position <= ROAD_OR_SKY_CARD_COUNT; position += 1) {
        await answerSampleCard(page, { position, isCorrect: position > 2 });
      }
      await page.getByRole('progressbar', { name: 'Try again: 1 of 2' }).waitFor();
    },
  },
  {
    name: 'summary-preview-prompted',
    url: '/lesson/road-or-sky',
    async runSteps(page) {
      await page.getByRole('radio', { name: 'Immediate' }).click();
      await chooseShowMe(page);
      await pressButton(page, 'Done');
      await pressButton(page, 'Preview');
      await page.getByTestId('prompted-badge').waitFor();
      for (let position = 1; position <= ROAD_OR_SKY_CARD_COUNT; position += 1) {
        await answerSampleCard(page, { position, isCorrect: true });
      }
    },
    expectedText: 'With help',
  },
]);
