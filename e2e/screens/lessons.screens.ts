import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/pageActions';

const MENU_BUTTON_NAME = 'More options for Fruit or vegetable?';

defineScreens([
  { name: 'lesson-editor-conflict', url: '/lesson/colors' },
  {
    name: 'lesson-editor-excluded',
    url: '/lesson/colors',
    runSteps: (page) => pressButton(page, /^Leave Banana out/),
  },
  {
    name: 'lesson-editor-invalid',
    url: '/lesson/new',
    runSteps: (page) => pressButton(page, 'Save'),
  },
  { name: 'lesson-editor-long-content', url: '/lesson/empty-category', states: ['longContent'] },
  {
    name: 'lesson-choose-categories',
    url: '/lesson/colors',
    runSteps: (page) => pressButton(page, 'Choose categories'),
  },
  { name: 'lesson-menu', url: '/', runSteps: (page) => pressButton(page, MENU_BUTTON_NAME) },
  {
    name: 'lesson-print',
    url: '/',
    async runSteps(page) {
      await pressButton(page, MENU_BUTTON_NAME);
      await pressButton(page, 'Print');
    },
  },
]);
