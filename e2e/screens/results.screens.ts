import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { createSession } from '@/test/records';

import { defineScreens } from '../support/defineScreens';
import { createJsonFile } from '../support/packageFiles';
import { chooseFiles, getButton, pressButton, pressInOrder } from '../support/pageActions';

async function openProgress(page: Page, ...rowNames: RegExp[]): Promise<void> {
  await page.getByRole('radio', { name: 'Progress' }).click();
  for (const name of rowNames) await pressButton(page, name);
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

defineScreens([
  { name: 'results', url: '/results', states: ['classroom'] },
  { name: 'results-empty', url: '/results' },
  { name: 'results-session', url: '/session/sam-habitats-11', states: ['classroom'] },
  {
    name: 'results-report',
    url: '/results',
    states: ['results'],
    runSteps: pressInOrder('Report'),
  },
  { name: 'progress-students', url: '/results', states: ['classroom'], runSteps: openProgress },
  {
    name: 'progress-chart',
    url: '/results',
    states: ['classroom'],
    async runSteps(page) {
      await openProgress(page, /^Sam/, /^Where does it live/);
      await scrollToText(page, '7 days');
    },
  },
  {
    name: 'progress-mix-ups',
    url: '/results',
    states: ['classroom'],
    async runSteps(page) {
      await openProgress(page, /^Leo/, /^Around the house/);
      await scrollToText(page, 'Mix-ups');
    },
  },
  {
    name: 'results-filter',
    url: '/results',
    states: ['results'],
    runSteps: pressInOrder(/All lessons/),
  },
  {
    name: 'results-long-filter',
    url: '/results',
    async runSteps(page) {
      const sessions = range(1, 21).map((weekNumber) =>
        createSession({
          id: `session-${weekNumber}`,
          lessonId: `lesson-${weekNumber}`,
          lessonTitle: `Homework, week ${weekNumber}`,
          startedAt: new Date(2026, 0, 7 * weekNumber).toISOString(),
        }),
      );
      await chooseFiles(
        getButton(page, /^Import a file/),
        createJsonFile({ formatVersion: 1, sessions }),
      );
      await pressInOrder('Import', 'Done', /All lessons/)(page);
    },
    expectedText: 'Cancel',
  },
  {
    name: 'results-csv',
    url: '/results',
    states: ['results'],
    runSteps: pressInOrder('Report', /^Sessions \(CSV\)/),
  },
  {
    name: 'session-note',
    url: '/session/sam-habitats-11',
    states: ['classroom'],
    runSteps: pressInOrder('Add a note'),
  },
  {
    name: 'session-reassign',
    url: '/session/sam-habitats-11',
    states: ['classroom'],
    runSteps: pressInOrder(/^Student, /),
  },
  {
    name: 'session-delete',
    url: '/session/sam-habitats-11',
    states: ['classroom'],
    runSteps: pressInOrder('Delete session'),
  },
  {
    name: 'results-loading',
    url: '/results',
    states: ['results', 'stalledSessionIndex'],
    expectedText: 'Loading',
  },
  {
    name: 'results-read-failure',
    url: '/results',
    states: ['results', 'failingSessionIndex'],
    expectedText: 'Try again',
  },
  {
    name: 'results-no-matches',
    url: '/results',
    states: ['classroom'],
    async runSteps(page) {
      await pressButton(page, /All lessons/);
      await page.getByRole('radio', { name: 'Fruit or vegetable?' }).click();
      await pressButton(page, /All students/);
      await page.getByRole('radio', { name: 'Leo' }).click();
    },
    expectedText: 'No sessions match',
  },
  {
    name: 'results-report-filter',
    url: '/results',
    states: ['classroom'],
    async runSteps(page) {
      await pressButton(page, 'Report');
      await pressButton(page.getByRole('dialog'), /All students/);
      await page.getByRole('radio', { name: 'Noor' }).waitFor();
    },
  },
  {
    name: 'results-report-preparing',
    url: '/results',
    states: ['results', 'stalledExports'],
    runSteps: pressInOrder('Report', /^Progress report/),
    expectedText: 'Loading',
  },
  {
    name: 'results-report-failure',
    url: '/results',
    states: ['results', 'failingExports'],
    runSteps: pressInOrder('Report', /^Progress report/),
    expectedText: "couldn't be made",
  },
  {
    name: 'results-csv-progress',
    url: '/results',
    states: ['results', 'stalledExports'],
    runSteps: pressInOrder('Report', /^Attempts \(CSV\)/, 'Save to a folder'),
    expectedText: 'Making the file',
  },
  {
    name: 'session-loading',
    url: '/session/sam-habitats-11',
    states: ['results', 'stalledSessionFiles'],
    runSteps: (page) => page.getByLabel('Loading').scrollIntoViewIfNeeded(),
  },
  {
    name: 'session-read-failure',
    url: '/session/sam-habitats-11',
    states: ['results', 'failingSessionFiles'],
    runSteps: (page) => scrollToText(page, 'Try again'),
  },
  { name: 'session-abandoned', url: '/session/sam-habitats-8', states: ['results'] },
  {
    name: 'progress-loading',
    url: '/results',
    states: ['results', 'stalledSessionFiles'],
    async runSteps(page) {
      await openProgress(page, /^Where does it live/);
      await page.getByLabel('Loading').scrollIntoViewIfNeeded();
    },
  },
  { name: 'results-long-content', url: '/results', states: ['longContent', 'classroom'] },
  {
    name: 'progress-long-content',
    url: '/results',
    states: ['longContent', 'results'],
    async runSteps(page) {
      await openProgress(page, /^Everything that we saw/);
      await scrollToText(page, 'Mix-ups');
    },
  },
  {
    name: 'progress-empty',
    url: '/session/sam-habitats-11',
    states: ['results'],
    async runSteps(page) {
      await page.getByRole('switch', { name: 'Leave out of progress' }).click();
      await pressInOrder('Back', 'Results')(page);
      await openProgress(page, /^Where does it live/);
      await page.getByRole('radio', { name: '7 days' }).click();
    },
    expectedText: 'Nothing to chart',
  },
  { name: 'progress-lessons', url: '/results', states: ['results'], runSteps: openProgress },
]);
