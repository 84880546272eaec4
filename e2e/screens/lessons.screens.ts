import { defineScreens } from '../support/defineScreens';
import { pressButton, pressInOrder } from '../support/pageActions';

const MENU_BUTTON_NAME = 'More options for Fruit or vegetable?';

defineScreens([
  { name: 'lesson-editor-conflict', url: '/lesson/colors' },
  {
    name: 'lesson-editor-excluded',
    url: '/lesson/colors',
    runSteps: pressInOrder(/^Leave Banana out/),
  },
  {
    name: 'lesson-editor-invalid',
    url: '/lesson/new',
    runSteps: pressInOrder('Save'),
  },
  { name: 'lesson-editor-long-content', url: '/lesson/empty-category', states: ['longContent'] },
  {
    name: 'lesson-choose-categories',
    url: '/lesson/colors',
    runSteps: pressInOrder('Choose categories'),
  },
  { name: 'lesson-menu', url: '/', runSteps: pressInOrder(MENU_BUTTON_NAME) },
  {
    name: 'lesson-print',
    url: '/',
    async runSteps(page) {
      await pressButton(page, MENU_BUTTON_NAME);
      await pressButton(page, 'Print');
    },
  },
  { name: 'lesson-delete', url: '/', runSteps: pressInOrder(MENU_BUTTON_NAME, 'Delete lesson') },
  { name: 'lesson-editor-image-hint', url: '/lesson/road-or-sky' },
  {
    name: 'lesson-category-menu',
    url: '/lesson/habitats',
    runSteps: pressInOrder('More options for Sea animals'),
  },
  {
    name: 'lesson-print-preparing',
    url: '/',
    states: ['stalledExports'],
    runSteps: pressInOrder(MENU_BUTTON_NAME, 'Print', 'Print'),
    expectedText: 'Loading',
  },
  {
    name: 'lesson-print-failure',
    url: '/',
    states: ['failingExports'],
    runSteps: pressInOrder(MENU_BUTTON_NAME, 'Print', 'Print'),
    expectedText: "Couldn't open the print dialog",
  },
]);
