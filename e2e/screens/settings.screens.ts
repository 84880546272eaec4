import type { Page } from '@playwright/test';

import { SAMPLE_PIN } from '@/dev/devStates';

import { defineScreens } from '../support/defineScreens';
import { pressButton, pressInOrder } from '../support/pageActions';

async function requestPinReset(page: Page): Promise<void> {
  await pressInOrder('Author mode', 'Forgot the PIN?')(page);
  await page.getByRole('textbox').fill('RESET');
  await pressButton(page, 'Start the 24-hour wait');
}

defineScreens([
  { name: 'settings', url: '/settings', states: ['pin'] },
  { name: 'settings-students', url: '/settings', states: ['classroom'] },
  { name: 'settings-student', url: '/students/noor', states: ['classroom'] },
  {
    name: 'who-is-playing',
    url: '/',
    states: ['classroom'],
    runSteps: pressInOrder('Student mode'),
  },
  {
    name: 'assign-lesson',
    url: '/',
    states: ['classroom'],
    async runSteps(page) {
      await pressButton(page, 'More options for Fruit or vegetable?');
      await pressButton(page, 'Assign to students…');
    },
  },
  {
    name: 'pin',
    url: '/student',
    states: ['studentMode', 'pin'],
    runSteps: pressInOrder('Author mode', '2', '4'),
  },
  {
    name: 'pin-forgotten',
    url: '/student',
    states: ['studentMode', 'pin'],
    runSteps: pressInOrder('Author mode', 'Forgot the PIN?'),
  },
  { name: 'settings-language', url: '/settings', runSteps: pressInOrder(/^Language/) },
  { name: 'student-add', url: '/settings', runSteps: pressInOrder(/^Add a student/) },
  {
    name: 'student-rename',
    url: '/settings',
    states: ['results'],
    async runSteps(page) {
      await page.getByRole('textbox').fill('Noor');
      await pressButton(page, 'Save name');
    },
  },
  {
    name: 'student-goal',
    url: '/students/noor',
    states: ['classroom'],
    runSteps: pressInOrder(/^Goal/),
  },
  {
    name: 'student-delete',
    url: '/students/noor',
    states: ['classroom'],
    runSteps: pressInOrder('Delete student'),
  },
  {
    name: 'student-merge',
    url: '/students/noor',
    states: ['classroom'],
    runSteps: pressInOrder(/^Merge into another student/),
  },
  {
    name: 'student-merge-confirmation',
    url: '/students/noor',
    states: ['classroom'],
    async runSteps(page) {
      await pressButton(page, /^Merge into another student/);
      await page.getByRole('radio').first().click();
    },
    expectedText: 'will be filed under',
  },
  {
    name: 'settings-undo',
    url: '/settings',
    states: ['classroom'],
    runSteps: pressInOrder(/^Noor/, 'Delete student', 'Delete'),
    expectedText: 'Dismiss',
  },
  { name: 'pin-new', url: '/settings', runSteps: pressInOrder('Set a PIN') },
  {
    name: 'pin-wrong',
    url: '/settings',
    states: ['pin'],
    runSteps: pressInOrder('Change the PIN', ...'0000'),
  },
  {
    name: 'pin-remove',
    url: '/settings',
    states: ['pin'],
    runSteps: pressInOrder('Remove the PIN', ...SAMPLE_PIN),
  },
  {
    name: 'settings-about',
    url: '/settings',
    runSteps: (page) => page.getByText('No accounts, no tracking').scrollIntoViewIfNeeded(),
  },
  {
    name: 'pin-lockout',
    url: '/student',
    states: ['studentMode', 'pin'],
    runSteps: pressInOrder('Author mode', ...'0000'.repeat(5)),
    expectedText: 'Too many tries',
  },
  {
    name: 'pin-reset-waiting',
    url: '/student',
    states: ['studentMode', 'pin'],
    runSteps: requestPinReset,
    expectedText: 'you have 24 hours',
  },
  {
    name: 'pin-reset-notice',
    url: '/student',
    states: ['studentMode', 'classroom', 'pin', 'pinResetDue'],
  },
  {
    name: 'pin-reset-available',
    url: '/student',
    states: ['studentMode', 'pin', 'pinResetDue'],
    runSteps: pressInOrder('Author mode', 'Forgot the PIN?'),
  },
  {
    name: 'pin-reset-completed',
    url: '/student',
    states: ['studentMode', 'pin', 'pinResetDue'],
    runSteps: pressInOrder('Author mode', 'Forgot the PIN?', 'Remove the PIN'),
    expectedText: 'The PIN was reset',
  },
  {
    name: 'student-assigned-lessons',
    url: '/students/sam',
    states: ['classroom', 'longContent'],
    runSteps: (page) => page.getByRole('switch', { name: 'All lessons' }).click(),
  },
]);
