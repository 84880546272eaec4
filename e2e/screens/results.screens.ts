import type { Page } from '@playwright/test';

import { defineScreens } from '../support/defineScreens';
import { pressButton, pressInOrder } from '../support/pageActions';

async function openProgress(page: Page, ...rowNames: RegExp[]): Promise<void> {
  await page.getByRole('radio', { name: 'Progress' }).click();
  for (const name of rowNames) await pressButton(page, name);
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

defineScreens([
  { name: 'results', url: '/results', states: ['classroom'] },
  { name: 'results-empty', url: '/results', viewports: ['phone', 'small'] },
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
]);
