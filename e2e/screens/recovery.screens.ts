import { defineScreens } from '../support/defineScreens';
import { getButton, pressButton, pressInOrder } from '../support/pageActions';

defineScreens([
  {
    name: 'recovery-unreadable',
    url: '/',
    states: ['failingReads'],
    runSteps: (page) => pressButton(page, 'Retry'),
  },
  {
    name: 'recovery-read-only',
    url: '/',
    states: ['failingReads'],
    runSteps: (page) => pressButton(page, 'Continue without saving'),
  },
  { name: 'recovery-newer-data', url: '/', states: ['newerData'] },
  { name: 'recovery-open-elsewhere', url: '/', states: ['openElsewhere'] },
  {
    name: 'recovery-render-error',
    url: '/',
    states: ['renderError'],
    expectedErrorPattern: /TypeError/,
  },
  { name: 'recovery-snapshot-restored', url: '/', states: ['wipedStore'] },
  {
    name: 'recovery-undo',
    url: '/card/banana',
    async runSteps(page) {
      await pressButton(page, 'Delete card');
      await pressButton(page, 'Delete');
      await getButton(page, 'Undo').waitFor();
    },
  },
  { name: 'recovery-corrupt-data', url: '/', states: ['corruptData'] },
  {
    name: 'recovery-delete-damaged-data',
    url: '/',
    states: ['corruptData'],
    runSteps: pressInOrder('Dismiss'),
    expectedText: 'Delete the damaged work?',
  },
]);
