import { defineScreens } from '../support/defineScreens';

defineScreens([
  { name: 'home', url: '/' },
  { name: 'home-sidebar', url: '/', viewports: ['desktop'] },
  { name: 'home-empty', url: '/', states: ['empty'] },
  { name: 'home-long-content', url: '/', states: ['longContent'] },
  { name: 'home-missing-images', url: '/', states: ['missingImages'] },
]);
