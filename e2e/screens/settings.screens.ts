import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/pageActions';

defineScreens([
  { name: 'settings', url: '/settings', states: ['pin'] },
  { name: 'settings-students', url: '/settings', states: ['classroom'] },
  { name: 'settings-student', url: '/students/noor', states: ['classroom'] },
  {
    name: 'who-is-playing',
    url: '/',
    states: ['classroom'],
    runSteps: (page) => pressButton(page, 'Student mode'),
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
    async runSteps(page) {
      for (const name of ['Author mode', '2', '4']) await pressButton(page, name);
    },
  },
  {
    name: 'pin-forgotten',
    url: '/student',
    states: ['studentMode', 'pin'],
    async runSteps(page) {
      for (const name of ['Author mode', 'Forgot the PIN?']) await pressButton(page, name);
    },
  },
]);
