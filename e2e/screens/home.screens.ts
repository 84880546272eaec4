import { defineScreens } from '../support/defineScreens';
import { pressInOrder } from '../support/pageActions';

defineScreens([
  { name: 'home', url: '/' },
  { name: 'home-sidebar', url: '/', viewports: ['desktop'] },
  { name: 'home-empty', url: '/', states: ['empty'] },
  { name: 'home-long-content', url: '/', states: ['longContent'] },
  { name: 'home-missing-images', url: '/', states: ['missingImages'] },
  { name: 'home-backup-reminder', url: '/', states: ['backupDue'] },
  {
    name: 'home-mode-switch-failure',
    url: '/',
    states: ['failingWrites'],
    runSteps: pressInOrder('Student mode'),
    expectedText: "couldn't be saved",
  },
]);
